import { endpoints, formatMoney, type Order } from '@shopbell/contracts';
import { Badge, Button, Icon, IconTile, Row, space, Text, useDialogs } from '@shopbell/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { useList } from '../state/queries';
import { orderLooks } from './statusLook';

/** A conversation's newest order as a card, with its earlier ones a tap away. */
export function LinkedOrders({ conversationId }: { conversationId: string }): ReactElement | null {
  const router = useRouter();
  const dialogs = useDialogs();
  const { items } = useList(endpoints.orders.list, {
    id: useProject().id,
    query: { conversationId },
  });
  const [newest, ...earlier] = items;
  if (!newest) return null;

  const open = ({ id }: Order): void => router.navigate('Order', { id }, { pop: true });
  function showEarlier(): void {
    const choices = earlier.map((order) => ({
      label: `#${order.number} · ${formatMoney(order.total, order.currency)} · ${orderLooks[order.status].label}`,
      onPress: () => open(order),
    }));
    dialogs.ask({ title: 'Earlier orders', choices, dismissLabel: 'Back to the chat' });
  }

  const more = earlier.length > 0 && (
    <Button
      kind="accent"
      compact
      label={`+${earlier.length}`}
      spokenLabel="Earlier orders"
      onPress={showEarlier}
    />
  );
  return (
    <Row action={more} style={styles.card} onPress={() => open(newest)}>
      <IconTile name="receipt-text" />
      <Text variant="strong" fills>
        Order #{newest.number}
        <Text
          variant="caption"
          tone="muted"
        >{`  ${formatMoney(newest.total, newest.currency)}`}</Text>
      </Text>
      <Badge {...orderLooks[newest.status]} />
      {!more && <Icon name="chevron-right" tone="text" size={18} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginVertical: space.sm },
});
