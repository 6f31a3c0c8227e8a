import { endpoints, type Member, type Role } from '@shopbell/contracts';
import { Avatar, Badge, Column, Row, RowText, useDialogs } from '@shopbell/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../common/useAction';
import { useCanWrite, useProject } from '../projects/currentProject';
import { useIsOnline } from '../state/connectivity';
import { useAccount } from '../state/contexts';
import { useRefresh } from '../state/useRefresh';
import { roleNames, SUPER_ADMIN_REACH } from './roles';

function useMemberMenu({ userId, email, role }: Member, name: string): () => void {
  const { api } = useAccount();
  const { id, name: projectName } = useProject();
  const dialogs = useDialogs();
  const refresh = useRefresh();
  const canWrite = useCanWrite();
  const isOnline = useIsOnline();
  const isSuperAdmin = role === 'super_admin';

  const change = useAction(async (to: Role | 'removed') => {
    await (to === 'removed'
      ? api.members.remove({ id, userId })
      : api.members.setRole({ id, userId, body: { role: to } }));
    await refresh(endpoints.members.list, endpoints.auth.me);
  });

  const roleLabel = isSuperAdmin ? 'Make operator' : 'Make super admin';
  function confirmRole(): void {
    dialogs.ask({
      title: `Make ${name} ${isSuperAdmin ? 'an operator' : 'a super admin'}?`,
      message: isSuperAdmin
        ? 'They keep only this project and the others that they are a member of.'
        : SUPER_ADMIN_REACH,
      choices: [
        {
          label: roleLabel,
          kind: 'primary',
          onPress: () => change.run(isSuperAdmin ? 'operator' : 'super_admin'),
        },
      ],
    });
  }

  function confirmRemoval(): void {
    const alsoLost = isSuperAdmin ? ' They also stop being a super admin, in every project.' : '';
    dialogs.ask({
      title: `Remove ${name} from ${projectName}?`,
      message: `Chats that they hold go back to handoff.${alsoLost}`,
      choices: [{ label: 'Remove', kind: 'danger', onPress: () => change.run('removed') }],
    });
  }

  return () =>
    dialogs.ask({
      title: name,
      message: `${roleNames[role]} · ${email}`,
      choices: [
        { label: roleLabel, disabled: !canWrite, onPress: confirmRole },
        { label: 'Remove', kind: 'danger', disabled: !isOnline, onPress: confirmRemoval },
      ],
    });
}

export function MemberRow({ item: member }: { item: Member }): ReactElement {
  const { displayName, email, role, invited } = member;
  const name = displayName || email;
  const isSelf = useAccount().userId === member.userId;
  return (
    <Row onPress={useMemberMenu(member, name)}>
      <Avatar name={name} />
      <RowText title={isSelf ? `${name} (you)` : name} detail={displayName && email} />
      <Column gap="xs" style={styles.badges}>
        <Badge label={roleNames[role]} tone={role === 'super_admin' ? 'accent' : 'soft'} />
        {invited && <Badge label="Invited" tone="muted" />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end' },
});
