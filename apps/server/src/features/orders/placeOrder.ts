import { formatMoney, totalOf, type IncomingOrder, type OrderDetail } from '@shopbell/contracts';
import { and, eq, max } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { InProject } from '../../core/access/callers';
import { Change } from '../../core/change';
import type { Db } from '../../core/db/database';
import { takeTurn } from '../../core/db/locks';
import { prepared, type Slots } from '../../core/db/prepared';
import { conversations, orderItems, orders } from '../../core/db/schema';
import { badField, found } from '../../core/http/refusals';
import type { Stored } from '../../core/http/route';
import { raiseAlert } from '../alerts/raiseAlert';
import { asTarget, readOrder } from './orderRecord';
import { priceLines } from './priceLines';

const selectRepeat = prepared((db, $: Slots<{ projectId: string; externalId: string }>) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.projectId, $.projectId), eq(orders.externalId, $.externalId))),
);

const selectLastNumber = prepared((db, $: Slots<{ projectId: string }>) =>
  db
    .select({ last: max(orders.number) })
    .from(orders)
    .where(eq(orders.projectId, $.projectId)),
);

async function channelOfChat(tx: Db, projectId: string, conversationId: string): Promise<string> {
  const [chat] = await tx
    .select({ channelId: conversations.channelId })
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), eq(conversations.projectId, projectId)))
    // The foreign key alone would take a shared lock, under which queued messages can deadlock.
    .for('no key update');
  if (!chat)
    throw badField('conversationId', `This project has no conversation ${conversationId}.`);
  return chat.channelId;
}

export function placeOrder(
  caller: InProject,
  { externalId, conversationId, customerName, items }: IncomingOrder,
): Promise<Stored<OrderDetail>> {
  const projectId = caller.project.id;
  return Change.apply(caller, async (change) => {
    const { tx } = change;
    // One at a time in a project, so that numbers have no gaps and a repeat finds the first.
    await takeTurn(tx, `orders:${projectId}`);
    const [repeat] = await selectRepeat(tx, { projectId, externalId });
    if (repeat) return { record: await readOrder(tx, repeat.id), isNew: false };

    const { currency, lines } = await priceLines(tx, projectId, items);
    const now = change.now();
    const order = {
      id: newId(),
      projectId,
      externalId,
      conversationId,
      customerName,
      currency,
      channelId: conversationId && (await channelOfChat(tx, projectId, conversationId)),
      number: (found(await selectLastNumber(tx, { projectId })).last ?? 0) + 1,
      total: totalOf(lines),
      alertId: newId(),
      createdAt: now,
      updatedAt: now,
    };
    await tx.insert(orders).values(order);
    await tx
      .insert(orderItems)
      .values(lines.map((line) => ({ id: newId(), orderId: order.id, ...line })));

    change.record('order.created', asTarget(order), `${order.total} ${currency}`);
    await raiseAlert(change, caller.project, {
      id: order.alertId,
      type: 'new_order',
      title: `New order #${order.number}`,
      detail: `${customerName} · ${formatMoney(order.total, currency)}`,
      targetType: 'order',
      targetId: order.id,
    });
    const record = await readOrder(tx, order.id);
    change.count(projectId, 'openOrders', 1);
    change.emit(projectId, 'order:updated', record);
    return { record, isNew: true };
  });
}
