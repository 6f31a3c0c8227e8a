import type { Overview } from '@shopbell/contracts';
import {
  Column,
  Icon,
  Line,
  radius,
  Row,
  space,
  Text,
  withText,
  type IconName,
} from '@shopbell/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { roughDuration, useNow } from '../common/time';
import { useRouter } from '../navigation/routes';

interface TileProps {
  label: string;
  icon: IconName;
  figure: number;
  note: string;
  isWaiting?: boolean;
  onPress(): void;
}

function Tile({ label, icon, figure, note, isWaiting, onPress }: TileProps): ReactElement {
  const tone = isWaiting ? 'waiting' : 'muted';
  return (
    <Row
      waiting={isWaiting}
      spokenLabel={`${label}: ${figure}. ${note}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Column gap="xs" fills style={styles.content}>
        <Line gap="none">
          <Text variant="label" tone={tone} fills style={styles.label}>
            {label}
          </Text>
          <Icon name={icon} tone={tone} size={16} />
        </Line>
        <Text variant={figure < 100_000 ? 'figure' : 'title'} tone={isWaiting ? 'waiting' : 'text'}>
          {figure}
        </Text>
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      </Column>
    </Row>
  );
}

export function Tiles({
  overview: { counts, oldestHandoffAt },
}: {
  overview: Overview;
}): ReactElement {
  const router = useRouter();
  const now = useNow();
  return (
    <>
      <Line gap="md" wraps style={styles.pair}>
        <Tile
          label="Open chats"
          icon="messages-square"
          figure={counts.openChats}
          note="AI, handoff and human"
          onPress={() => router.navigate('Inbox', { filter: 'open' })}
        />
        <Tile
          label="Open handoffs"
          icon="concierge-bell"
          figure={counts.openHandoffs}
          note={
            oldestHandoffAt
              ? `Longest wait ${roughDuration(now - Date.parse(oldestHandoffAt))}`
              : 'Nobody is waiting'
          }
          isWaiting={counts.openHandoffs > 0}
          onPress={() => router.navigate('Inbox', { filter: 'handoff' })}
        />
      </Line>
      <Line gap="md" wraps style={styles.pair}>
        <Tile
          label="Open orders"
          icon="receipt-text"
          figure={counts.openOrders}
          note="Not yet closed"
          onPress={() => router.navigate('Orders', { status: 'open' })}
        />
        <Tile
          label="Alerts"
          icon="bell"
          figure={counts.unacknowledgedAlerts}
          note="Not acknowledged"
          onPress={() => router.navigate('Alerts', { filter: 'unacknowledged' })}
        />
      </Line>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  tile: { borderRadius: radius.panel, flex: 1, minWidth: withText(130) },
  // Tighter, so that the longest label fits on the narrowest phone.
  label: { letterSpacing: 0 },
  content: { alignSelf: 'stretch', paddingVertical: space.xs / 2 },
});
