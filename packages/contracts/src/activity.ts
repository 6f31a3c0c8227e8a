import * as z from 'zod';

import type { Endpoint } from './endpoint';
import { choiceField, id, instant, instantField, pageOf, pageQuery } from './fields';

export const targetTypes = [
  'conversation',
  'order',
  'alert',
  'catalog_item',
  'partner',
  'journey',
  'channel',
  'member',
  'project',
] as const;
export type TargetType = (typeof targetTypes)[number];

const activityActions = [
  'conversation.started',
  'conversation.keyword_matched',
  'conversation.human_requested',
  'conversation.handed_off',
  'conversation.released',
  'conversation.taken',
  'conversation.returned',
  'conversation.closed',
  'conversation.reopened',
  'conversation.reply_failed',
  'conversation.reply_retried',
  'order.created',
  'order.confirmed',
  'order.fulfilled',
  'order.closed',
  'order.cancelled',
  'alert.acknowledged',
  'catalog_item.created',
  'catalog_item.updated',
  'catalog_item.marked_available',
  'catalog_item.marked_unavailable',
  'catalog_item.deleted',
  'partner.created',
  'partner.updated',
  'partner.deleted',
  'journey.registered',
  'journey.updated',
  'journey.enabled',
  'journey.disabled',
  'channel.created',
  'channel.updated',
  'channel.connected',
  'channel.disconnected',
  'member.invited',
  'member.promoted',
  'member.demoted',
  'member.removed',
  'project.created',
  'project.settings_updated',
  'project.key_created',
  'project.webhook_set',
  'project.archived',
  'project.restored',
] as const satisfies `${TargetType}.${string}`[];
export type ActivityAction = (typeof activityActions)[number];

export const activityEntry = z.object({
  id,
  projectId: id,
  /** Null when a customer, the platform or Shopbell itself acted. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  action: z.enum(activityActions),
  targetType: z.enum(targetTypes),
  targetId: id,
  /** What the target was called at the time, so that the entry outlives it. */
  targetName: z.string(),
  /** The keyword, the reason, or an order's total as "46.50 EUR". */
  detail: z.string().nullable(),
  at: instant,
});
export type ActivityEntry = z.infer<typeof activityEntry>;

export const activityEndpoints = {
  list: {
    method: 'GET',
    path: '/projects/:id/activity',
    summary: 'The activity log, from `from` up to but not including `to`',
    access: 'projectAdmin',
    query: pageQuery.extend({
      kind: choiceField(targetTypes).optional(),
      actorId: id.optional(),
      from: instantField.optional(),
      to: instantField.optional(),
    }),
    response: pageOf(activityEntry),
  },
  ofConversation: {
    method: 'GET',
    path: '/conversations/:id/activity',
    summary: "A conversation's handoffs, take-overs, returns and closes",
    access: 'member',
    query: pageQuery,
    response: pageOf(activityEntry),
  },
} as const satisfies Record<string, Endpoint>;
