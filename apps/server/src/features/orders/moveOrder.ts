import {
  canCancelOrder,
  nextOrderStatus,
  openOrderStatuses,
  type LaterOrderStatus,
  type OrderDetail,
  type OrderStatus,
} from '@shopbell/contracts';
import { eq } from 'drizzle-orm';

import type { Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { lockRow } from '../../core/db/locks';
import { orders } from '../../core/db/schema';
import { Refusal } from '../../core/http/refusals';
import { settleAlert } from '../alerts/acknowledgeAlert';
import { tellPlatform } from '../webhooks/tellPlatform';
import { asTarget, readOrder } from './orderRecord';

function moveOrder(
  staff: Staff,
  id: string,
  destinationFrom: (status: OrderStatus) => LaterOrderStatus | undefined,
  cancelReason?: string,
): Promise<OrderDetail> {
  return Change.apply(staff, async (change) => {
    const before = await lockRow(change.tx, orders, id);
    const status = destinationFrom(before.status);
    if (!status) throw new Refusal('wrong_status', `This order is ${before.status} now.`);

    await change.tx
      .update(orders)
      .set({ status, cancelReason, updatedAt: change.now(), version: before.version + 1 })
      .where(eq(orders.id, id));
    const { actorId, actorName, at } = change.record(
      `order.${status}`,
      asTarget(before),
      cancelReason,
    );
    if (before.status === 'new') await settleAlert(change, before.alertId);
    if (!openOrderStatuses.includes(status)) change.count(before.projectId, 'openOrders', -1);

    const order = await readOrder(change.tx, id);
    // This step's own entry is stored only as the change ends.
    order.timeline.push({ status, actorId, actorName, at });
    change.emit(order.projectId, 'order:updated', order);
    tellPlatform(change, order, { type: 'order.status_changed', data: order });
    return order;
  });
}

/** Moves on only from the status that the user saw, so two taps make one step. */
export function advanceOrder(staff: Staff, id: string, seen: OrderStatus): Promise<OrderDetail> {
  return moveOrder(staff, id, (status) => (status === seen ? nextOrderStatus[status] : undefined));
}

export function cancelOrder(staff: Staff, id: string, reason: string): Promise<OrderDetail> {
  return moveOrder(
    staff,
    id,
    (status) => (canCancelOrder(status) ? 'cancelled' : undefined),
    reason,
  );
}
