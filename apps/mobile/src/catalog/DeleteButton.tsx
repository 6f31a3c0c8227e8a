import { IconButton, useDialogs } from '@shopbell/design';
import type { ReactElement } from 'react';

import { useAction } from '../common/useAction';
import { useCanWrite } from '../projects/currentProject';

export function DeleteButton({
  name,
  remove,
}: {
  name: string;
  remove(): Promise<void>;
}): ReactElement {
  const dialogs = useDialogs();
  const canWrite = useCanWrite();
  const removal = useAction(remove);

  function confirm(): void {
    dialogs.ask({
      title: `Delete ${name}?`,
      message: 'This cannot be undone.',
      choices: [{ label: 'Delete', kind: 'danger', onPress: removal.run }],
      dismissLabel: 'Keep it',
    });
  }

  return (
    <IconButton
      icon="trash-2"
      label="Delete"
      disabled={!canWrite || removal.isBusy}
      onPress={confirm}
    />
  );
}
