import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Button, Footer, ScrollBody, useDialogs } from '@shopbell/design';
import type { ReactElement, ReactNode } from 'react';

import { DetailPage } from '../projects/DetailPage';
import { useCanWrite } from '../projects/currentProject';
import type { ServerForm } from './useServerForm';

interface FormPageProps {
  title: string;
  form: Pick<ServerForm<object>, 'submit' | 'hasUnsavedChanges'>;
  submitLabel?: string;
  isBlocked?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function FormPage(props: FormPageProps): ReactElement {
  const { title, form, submitLabel = 'Save', isBlocked, actions, children } = props;
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const canWrite = useCanWrite();

  usePreventRemove(form.hasUnsavedChanges, ({ data }) =>
    dialogs.ask({
      title: 'Discard your changes?',
      choices: [
        { label: 'Discard', kind: 'danger', onPress: () => navigation.dispatch(data.action) },
      ],
      dismissLabel: 'Keep editing',
    }),
  );

  return (
    <DetailPage title={title} actions={actions}>
      <ScrollBody>{children}</ScrollBody>
      <Footer>
        <Button
          label={submitLabel}
          busy={form.submit.isBusy}
          disabled={!canWrite || isBlocked}
          onPress={form.submit.run}
        />
      </Footer>
    </DetailPage>
  );
}
