import { Avatar, Button, Column, Icon, IconTile, Row, RowText, ScrollBody } from '@shopbell/design';
import type { ReactElement } from 'react';

import { useSignOut } from '../auth/useSignOut';
import { roleNames } from '../members/roles';
import { useRouter } from '../navigation/routes';
import { TabPage } from '../projects/TabPage';
import { useUser } from '../state/queries';

const forEveryone = [
  { screen: 'Alerts', icon: 'bell', title: 'Alerts', detail: 'Handoffs, orders and problems' },
  {
    screen: 'Notifications',
    icon: 'bell-ring',
    title: 'Notifications',
    detail: 'What rings on this device',
  },
  { screen: 'Journeys', icon: 'route', title: 'Journeys', detail: "The AI's conversation flows" },
  {
    screen: 'Settings',
    icon: 'settings',
    title: 'Settings',
    detail: 'Hours, keywords and channels',
  },
] as const;

const forSuperAdmins = [
  { screen: 'Admin', icon: 'users', title: 'Admin', detail: 'Members and roles' },
  {
    screen: 'ActivityLog',
    icon: 'history',
    title: 'Activity log',
    detail: 'Who did what, and when',
  },
] as const;

export function MoreScreen(): ReactElement {
  const router = useRouter();
  const signOut = useSignOut();
  const { displayName, email, isSuperAdmin } = useUser();
  const entries = [...forEveryone, ...(isSuperAdmin ? forSuperAdmins : [])];
  const role = roleNames[isSuperAdmin ? 'super_admin' : 'operator'];
  return (
    <TabPage>
      <ScrollBody>
        <Row onPress={() => router.navigate('Profile')}>
          <Avatar name={displayName} />
          <RowText title={displayName} detail={`${role} · ${email}`} />
          <Icon name="chevron-right" tone="muted" />
        </Row>
        <Column gap="sm">
          {entries.map(({ screen, icon, title, detail }) => (
            <Row key={screen} spokenLabel={title} onPress={() => router.navigate(screen)}>
              <IconTile name={icon} size={36} />
              <RowText title={title} detail={detail} />
              <Icon name="chevron-right" tone="muted" />
            </Row>
          ))}
        </Column>
        <Button kind="danger" icon="log-out" label="Sign out" onPress={signOut} />
      </ScrollBody>
    </TabPage>
  );
}
