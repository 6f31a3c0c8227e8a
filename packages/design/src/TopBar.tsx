import type { ReactElement, ReactNode } from 'react';

import { IconButton } from './Button';
import { Column, Line } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { space } from './tokens';

interface TopBarProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  onBack?(): void;
  /** Actions, at the end. */
  children?: ReactNode;
}

export function TopBar({ title, subtitle, leading, onBack, children }: TopBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Line gap="none" style={[styles.bar, !onBack && styles.inset]}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      <Line gap="md" fills>
        {leading}
        <Column gap="none" fills>
          <Text role="heading" variant="heading" numberOfLines={1} style={styles.start}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.start}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Line>
      {children}
    </Line>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.line, minHeight: 64, padding: space.xs },
  inset: { paddingLeft: space.lg },
  start: { textAlign: 'left' },
}));
