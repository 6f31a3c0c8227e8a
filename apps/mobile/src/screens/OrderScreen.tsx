import { endpoints } from '@shopbell/contracts';
import { ScrollBody } from '@shopbell/design';
import type { ReactElement } from 'react';

import { dayAndTime } from '../common/time';
import type { ScreenProps } from '../navigation/routes';
import { OrderActions } from '../orders/OrderActions';
import { OrderCustomer, OrderItems, OrderTimeline } from '../orders/OrderPanels';
import { DetailPage } from '../projects/DetailPage';
import { WhenLoaded } from '../projects/WhenLoaded';
import { useRecord } from '../state/queries';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const read = useRecord(endpoints.orders.get, { id: route.params.id });
  return (
    <WhenLoaded title="Order" read={read} data={read.data}>
      {(order) => (
        <DetailPage
          title={`Order #${order.number}`}
          subtitle={dayAndTime(order.createdAt)}
          read={read}
        >
          <ScrollBody>
            <OrderCustomer order={order} />
            <OrderItems order={order} />
            <OrderTimeline order={order} />
          </ScrollBody>
          <OrderActions order={order} />
        </DetailPage>
      )}
    </WhenLoaded>
  );
}
