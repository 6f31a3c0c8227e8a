import { endpoints } from '@shopbell/contracts';

import { route, type Route } from '../../core/http/route';
import { advanceOrder, cancelOrder } from './moveOrder';
import { listOrders, readOrder } from './orderRecord';

const { orders } = endpoints;

export const orderRoutes: Route[] = [
  route(orders.list, (staff, { query }) => listOrders(staff, query)),
  route(orders.get, ({ services }, { params }) => readOrder(services.db, params.id)),
  route(orders.advance, (staff, { params, body }) => advanceOrder(staff, params.id, body.from)),
  route(orders.cancel, (staff, { params, body }) => cancelOrder(staff, params.id, body.reason)),
];
