import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Button, type ButtonKind } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './glyphs';
import { Column } from './layout';

interface Choice {
  label: string;
  icon?: IconName;
  kind?: ButtonKind;
  disabled?: boolean;
  onPress(): unknown;
}

interface Question {
  title: string;
  message?: string;
  choices: (Choice | false)[];
  dismissLabel?: string;
}

interface Dialogs {
  /** A confirmation or a menu. A choice may ask a further question, which takes its place. */
  ask(question: Question): void;
  dismiss(): void;
}

const DialogsContext = createContext<Dialogs | undefined>(undefined);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('Dialogs need a DialogProvider.');
  return dialogs;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [question, setQuestion] = useState<Question>();
  const dialogs = useMemo(() => ({ ask: setQuestion, dismiss: () => setQuestion(undefined) }), []);
  const { dismiss } = dialogs;

  function pick(choice: Choice): void {
    dismiss();
    choice.onPress();
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {question && (
        <Dialog title={question.title} message={question.message} onDismiss={dismiss}>
          <Column gap="sm">
            {question.choices.map(
              (choice, index) =>
                choice && (
                  <Button key={index} kind="outlined" {...choice} onPress={() => pick(choice)} />
                ),
            )}
            <Button kind="bare" label={question.dismissLabel ?? 'Not now'} onPress={dismiss} />
          </Column>
        </Dialog>
      )}
    </DialogsContext>
  );
}
