import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Icon } from './Icon';
import { Line } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface Toaster {
  done(text: string): void;
  problem(text: string): void;
}

const ToastContext = createContext<Toaster | undefined>(undefined);

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) throw new Error('Toasts need a ToastProvider.');
  return toaster;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [toast, setToast] = useState<{ text: string; isProblem: boolean }>();
  const toaster = useMemo<Toaster>(
    () => ({
      done: (text) => setToast({ text, isProblem: false }),
      problem: (text) => setToast({ text, isProblem: true }),
    }),
    [],
  );

  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), toast.isProblem ? 6000 : 3000);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && (
        <Line role="alert" gap="md" style={styles.toast}>
          {toast.isProblem ? (
            <Icon name="triangle-alert" tone="danger" />
          ) : (
            <Icon name="circle-check" tone="success" />
          )}
          <Text variant="control" fills>
            {toast.text}
          </Text>
        </Line>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    backgroundColor: colors.raised,
    borderColor: colors.line,
    borderRadius: radius.row,
    borderWidth: 1,
    boxShadow: `0 6px 24px -8px ${colors.scrim}`,
    left: space.lg,
    padding: space.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: space.lg,
    top: 72,
  },
}));
