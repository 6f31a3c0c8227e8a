import type { Alert } from '@shopbell/contracts';
import { Badge, Column, IconButton, IconTile, Line, Row, Text } from '@shopbell/design';
import { memo, type ReactElement } from 'react';

import { Ago } from '../common/Ago';
import { DOUBLE_TAP_MS, useAction } from '../common/useAction';
import { useRouter } from '../navigation/routes';
import { useCanWrite } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { alertLooks } from './alertLook';

let lastTapAt = 0;

// An acknowledged row leaves its list, and half a double tap must not silence the one that moves up.
function isFreshTap(): boolean {
  const previous = lastTapAt;
  lastTapAt = Date.now();
  return lastTapAt - previous > DOUBLE_TAP_MS;
}

function AcknowledgeButton({ alert: { id, title } }: { alert: Alert }): ReactElement {
  const { api, cache } = useAccount();
  const canWrite = useCanWrite();
  const acknowledge = useAction(async () =>
    cache.put('alert:updated', await api.alerts.acknowledge({ id })),
  );
  return (
    <IconButton
      icon="check"
      kind="accent"
      label={`Acknowledge ${title}`}
      disabled={!canWrite || acknowledge.isBusy}
      onPress={() => isFreshTap() && acknowledge.run()}
    />
  );
}

export const AlertRow = memo(function AlertRow({ item: alert }: { item: Alert }) {
  const router = useRouter();
  const { targetType, targetId: id, acknowledgedBy } = alert;
  const who = acknowledgedBy === useAccount().userId ? 'you' : alert.acknowledgedByName;
  const isOpen = acknowledgedBy === null;
  const { icon, tone } = alertLooks[alert.type];

  function openTarget(): void {
    if (targetType === 'conversation') router.navigate('Conversation', { id });
    else if (targetType === 'order') router.navigate('Order', { id });
    else router.navigate('Settings');
  }

  return (
    <Row
      waiting={isOpen && alert.type === 'handoff'}
      action={isOpen && <AcknowledgeButton key={alert.id} alert={alert} />}
      onPress={openTarget}
    >
      <IconTile name={icon} tone={isOpen ? tone : 'soft'} />
      <Column gap="xs" fills>
        <Text variant="strong" tone={isOpen ? 'text' : 'soft'} numberOfLines={2}>
          {alert.title}
        </Text>
        <Text variant="small" tone="soft" numberOfLines={2}>
          {alert.detail}
        </Text>
        <Line wraps>
          <Badge
            label={alert.severity === 'urgent' ? 'Urgent' : 'Info'}
            tone={isOpen ? tone : 'muted'}
          />
          <Ago time={alert.createdAt} />
          {!isOpen && (
            <Text variant="caption" tone="muted">
              Acknowledged by {who}
            </Text>
          )}
        </Line>
      </Column>
    </Row>
  );
});
