import { channelKindNames, endpoints } from '@shopbell/contracts';
import { Badge, Row, RowText, Text } from '@shopbell/design';
import type { ReactElement } from 'react';

import { ChannelMark } from '../common/CustomerAvatar';
import { Pending } from '../common/Pending';
import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { useUser, useWholeList } from '../state/queries';
import { SettingsPanel } from './SettingsPanel';

export function ChannelsPanel(): ReactElement {
  const router = useRouter();
  const { isSuperAdmin } = useUser();
  const { items, query } = useWholeList(endpoints.channels.list, { id: useProject().id });
  return (
    <SettingsPanel title="Channels" verb="Add" onEdit={() => router.navigate('NewChannel')}>
      {!query.data && <Pending read={query} rows={1} />}
      {query.data !== undefined && items.length === 0 && (
        <Text variant="small" tone="muted">
          No channels yet. Each account that customers write to needs one.
        </Text>
      )}
      {items.map(({ id, kind, label, connected }) => (
        <Row key={id} onPress={isSuperAdmin ? () => router.navigate('Channel', { id }) : undefined}>
          <ChannelMark kind={kind} size={28} />
          <RowText title={label} detail={channelKindNames[kind]} />
          <Badge label={connected ? 'Connected' : 'Down'} tone={connected ? 'success' : 'danger'} />
        </Row>
      ))}
    </SettingsPanel>
  );
}
