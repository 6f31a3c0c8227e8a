import { formatMoney, type Order } from '@shopbell/contracts';
import { Badge, Column, Line, Row, Text } from '@shopbell/design';
import { memo } from 'react';

import { Ago } from '../common/Ago';
import { CustomerAvatar } from '../common/CustomerAvatar';
import { useRouter } from '../navigation/routes';
import { orderLooks } from './statusLook';

export const OrderRow = memo(function OrderRow({ item: order }: { item: Order }) {
  const router = useRouter();
  return (
    <Row onPress={() => router.navigate('Order', { id: order.id })}>
      <CustomerAvatar name={order.customerName} channelKind={order.channelKind} />
      <Column gap="xs" fills>
        <Line wraps>
          <Text variant="strong" numberOfLines={1} fills>
            {order.customerName}
          </Text>
          <Ago time={order.createdAt} />
        </Line>
        <Line wraps>
          <Text variant="small" tone="soft" fills>
            {`#${order.number} · ${formatMoney(order.total, order.currency)}`}
          </Text>
          <Badge {...orderLooks[order.status]} />
        </Line>
      </Column>
    </Row>
  );
});
