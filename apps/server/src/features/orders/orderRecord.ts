import {
  orderFilterStatuses,
  type endpoints,
  type Order,
  type OrderDetail,
  type OrderStatus,
  type Page,
  type QueryOf,
} from '@shopbell/contracts';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import type { InProject } from '../../core/access/callers';
import type { Target } from '../../core/change';
import type { Db } from '../../core/db/database';
import { isOneOf, lookUp, nameOfUser } from '../../core/db/expressions';
import { fetchPage, newestCreated } from '../../core/db/paging';
import { prepared, type Slots } from '../../core/db/prepared';
import { activity, channels, orderItems, orders } from '../../core/db/schema';
import { found } from '../../core/http/refusals';

const { channelId, alertId, ...shown } = getTableColumns(orders);

const orderColumns = {
  ...shown,
  number: sql<string>`${orders.number}::text`,
  channelKind: lookUp<Order['channelKind']>(channels.kind, channelId),
};

type ById = Slots<{ id: string }>;

const selectOrder = prepared((db, $: ById) =>
  db.select(orderColumns).from(orders).where(eq(orders.id, $.id)),
);

const selectItems = prepared((db, $: ById) =>
  db.select().from(orderItems).where(eq(orderItems.orderId, $.id)).orderBy(orderItems.id),
);

// Each move is an activity entry named for the status that it reached.
const selectTimeline = prepared((db, $: ById) =>
  db
    .select({
      status: sql<OrderStatus>`split_part(${activity.action}, '.', 2)`,
      actorId: activity.actorId,
      actorName: nameOfUser(activity.actorId),
      at: activity.at,
    })
    .from(activity)
    .where(and(eq(activity.targetId, $.id), ne(activity.action, 'order.created')))
    .orderBy(activity.at, activity.id),
);

export async function readOrder(db: Db, id: string): Promise<OrderDetail> {
  return {
    ...found(await selectOrder(db, { id })),
    items: await selectItems(db, { id }),
    timeline: await selectTimeline(db, { id }),
  };
}

export function listOrders(
  { services, project }: InProject,
  { status, conversationId, ...page }: QueryOf<typeof endpoints.orders.list>,
): Promise<Page<Order>> {
  return fetchPage(
    services.db.select(orderColumns).from(orders),
    newestCreated(orders),
    page,
    eq(orders.projectId, project.id),
    isOneOf(orders.status, orderFilterStatuses(status)).if(status !== 'all'),
    conversationId ? eq(orders.conversationId, conversationId) : undefined,
  );
}

export function asTarget(order: { id: string; projectId: string; number: number }): Target {
  return { id: order.id, projectId: order.projectId, name: `#${order.number}` };
}
