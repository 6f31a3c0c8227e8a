import { endpoints, type Project } from '@shopbell/contracts';
import { Badge, IconButton, Row, RowText, useDialogs } from '@shopbell/design';
import type { ReactElement } from 'react';

import { useAction } from '../common/useAction';
import { counted } from '../common/words';
import { projectHome } from '../navigation/paths';
import { useRouter } from '../navigation/routes';
import { useIsOnline } from '../state/connectivity';
import { useAccount } from '../state/contexts';
import { useUser } from '../state/queries';
import { useRefresh } from '../state/useRefresh';
import { timezoneName } from './timezoneName';

function ArchiveButton({ project: { id, name, status } }: { project: Project }): ReactElement {
  const { api } = useAccount();
  const dialogs = useDialogs();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const move = useAction(async (how: 'archive' | 'restore') => {
    await api.projects[how]({ id });
    await refresh(endpoints.projects.list, endpoints.projects.get);
  });
  const confirm = useAction(async () => {
    const { openHandoffs } = await api.projects.get({ id });
    const waiting = counted(openHandoffs, 'customer is', 'customers are');
    const warning =
      openHandoffs > 0 ? `${waiting} waiting for a human and will get no answer. ` : '';
    dialogs.ask({
      title: `Archive ${name}?`,
      message: `${warning}It becomes read-only and takes no messages or orders until it is restored.`,
      choices: [{ label: 'Archive', kind: 'danger', onPress: () => move.run('archive') }],
    });
  });

  const disabled = !isOnline || move.isBusy;
  return status === 'archived' ? (
    <IconButton
      icon="archive-restore"
      label={`Restore ${name}`}
      disabled={disabled}
      onPress={() => move.run('restore')}
    />
  ) : (
    <IconButton
      icon="archive"
      label={`Archive ${name}`}
      disabled={disabled}
      onPress={confirm.run}
    />
  );
}

export function ProjectRow({ item }: { item: Project }): ReactElement {
  const router = useRouter();
  const isArchived = item.status === 'archived';
  const isWaiting = item.openHandoffs > 0 && !isArchived;
  return (
    <Row
      waiting={isWaiting}
      action={useUser().isSuperAdmin && <ArchiveButton project={item} />}
      onPress={() => router.reset(projectHome(item.id))}
    >
      <RowText title={item.name} detail={timezoneName(item.timezone)} />
      <Badge
        label={isArchived ? 'Archived' : counted(item.openHandoffs, 'handoff')}
        tone={isWaiting ? 'waiting' : 'muted'}
      />
    </Row>
  );
}
