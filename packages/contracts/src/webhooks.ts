import * as z from 'zod';

import { channelKinds } from './channels';
import { conversationStatuses } from './conversationRules';
import { id, instant } from './fields';
import { journey } from './journeys';
import { orderDetail } from './orders';

const customerAddress = z.object({ conversationId: id, channelId: id, customerHandle: z.string() });

export const webhookData = {
  'reply.created': customerAddress.extend({
    messageId: id,
    channelKind: z.enum(channelKinds),
    text: z.string(),
  }),
  'conversation.status_changed': customerAddress.extend({
    status: z.enum(conversationStatuses),
    version: z.int(),
    opensAt: instant.optional(),
  }),
  'order.status_changed': orderDetail,
  'journey.toggled': journey,
  'webhook.test': z.object({ projectId: id }),
};
export type WebhookData = z.infer<z.ZodObject<typeof webhookData>>;

export type WebhookEvent = {
  [Type in keyof WebhookData]: { type: Type; data: WebhookData[Type] };
}[keyof WebhookData];

export type WebhookBody = WebhookEvent & { timestamp: string };
