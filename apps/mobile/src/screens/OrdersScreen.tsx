import { endpoints, orderStatuses, type OrderFilter } from '@shopbell/contracts';
import { Chips, EmptyState, type Option } from '@shopbell/design';
import type { ReactElement } from 'react';

import { PagedList } from '../common/PagedList';
import { useRouter, type ScreenProps } from '../navigation/routes';
import { OrderRow } from '../orders/OrderRow';
import { orderLooks } from '../orders/statusLook';
import { useProject } from '../projects/currentProject';
import { TabPage } from '../projects/TabPage';
import { useList } from '../state/queries';

const filters: Option<OrderFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  ...orderStatuses.map((value) => ({ value, label: orderLooks[value].label })),
];

export function OrdersScreen({ route }: ScreenProps<'Orders'>): ReactElement {
  const { status = 'all' } = route.params ?? {};
  const router = useRouter<'Orders'>();
  const orders = useList(endpoints.orders.list, { id: useProject().id, query: { status } });
  const hint =
    status === 'all' ? 'Orders appear here as customers place them.' : 'Try another filter.';
  return (
    <TabPage read={orders.query}>
      <Chips
        label="Status"
        options={filters}
        value={status}
        onChange={(status) => router.setParams({ status })}
      />
      <PagedList
        key={status}
        list={orders}
        row={OrderRow}
        empty={<EmptyState icon="receipt-text" title="No orders here" hint={hint} />}
      />
    </TabPage>
  );
}
