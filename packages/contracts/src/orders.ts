import * as z from 'zod';

import { channelKinds } from './channels';
import type { Endpoint } from './endpoint';
import { choiceField, id, instant, optionalTextField, pageOf, pageQuery } from './fields';
import { limits } from './limits';
import { countCodePoints, isBlank } from './text';

export const orderStatuses = ['new', 'confirmed', 'fulfilled', 'closed', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];
export type LaterOrderStatus = Exclude<OrderStatus, 'new'>;

export const openOrderStatuses: readonly OrderStatus[] = ['new', 'confirmed', 'fulfilled'];

export const nextOrderStatus: Partial<Record<OrderStatus, LaterOrderStatus>> = {
  new: 'confirmed',
  confirmed: 'fulfilled',
  fulfilled: 'closed',
};

export function canCancelOrder(status: OrderStatus): boolean {
  return status === 'new' || status === 'confirmed';
}

export const orderFilters = ['all', 'open', ...orderStatuses] as const;
export type OrderFilter = (typeof orderFilters)[number];

export function orderFilterStatuses(filter: OrderFilter): readonly OrderStatus[] {
  if (filter === 'all') return orderStatuses;
  return filter === 'open' ? openOrderStatuses : [filter];
}

const order = z.object({
  id,
  projectId: id,
  externalId: z.string(),
  conversationId: id.nullable(),
  channelKind: z.enum(channelKinds).nullable(),
  number: z.string(),
  customerName: z.string(),
  status: z.enum(orderStatuses),
  total: z.string(),
  currency: z.string(),
  cancelReason: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
  version: z.int(),
});
export type Order = z.infer<typeof order>;

export const orderDetail = order.extend({
  items: z.array(
    z.object({
      id,
      orderId: id,
      catalogItemId: id,
      name: z.string(),
      unitPrice: z.string(),
      qty: z.int(),
    }),
  ),
  timeline: z.array(
    z.object({
      status: z.enum(orderStatuses),
      actorId: id.nullable(),
      actorName: z.string().nullable(),
      at: instant,
    }),
  ),
});
export type OrderDetail = z.infer<typeof orderDetail>;

const cancelReasonField = optionalTextField(limits.cancelReason.max).refine(
  (reason) => !isBlank(reason) && countCodePoints(reason) >= limits.cancelReason.min,
  `Give a reason of at least ${limits.cancelReason.min} characters.`,
);

export const orderEndpoints = {
  list: {
    method: 'GET',
    path: '/projects/:id/orders',
    summary: "A project's orders",
    access: 'member',
    query: pageQuery.extend({
      status: choiceField(orderFilters).default('all'),
      conversationId: id.optional(),
    }),
    response: pageOf(order),
  },
  get: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'An order with its items and timeline',
    access: 'member',
    response: orderDetail,
  },
  advance: {
    method: 'POST',
    path: '/orders/:id/advance',
    summary: 'Move an order one step on from the status that the user saw',
    access: 'member',
    body: z.object({ from: choiceField(orderStatuses) }),
    response: orderDetail,
  },
  cancel: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel a new or confirmed order',
    access: 'member',
    body: z.object({ reason: cancelReasonField }),
    response: orderDetail,
  },
} as const satisfies Record<string, Endpoint>;
