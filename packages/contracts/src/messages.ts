import * as z from 'zod';

import type { Endpoint } from './endpoint';
import {
  externalIdField,
  id,
  instant,
  pageOf,
  pageQuery,
  seenVersionField,
  textField,
} from './fields';
import { limits } from './limits';

export const senders = ['customer', 'ai', 'operator'] as const;
export type Sender = (typeof senders)[number];

export const message = z.object({
  id,
  conversationId: id,
  sender: z.enum(senders),
  operatorId: id.nullable(),
  operatorName: z.string().nullable(),
  clientId: z.string().nullable(),
  text: z.string(),
  attachment: z.object({ kind: z.string(), url: z.string().nullable() }).nullable(),
  sentAt: instant,
  /** Rises with each arrival in a conversation, and orders messages with the same `sentAt`. */
  position: z.int(),
  deliveryState: z.enum(['pending', 'sent', 'failed']),
  failureReason: z.string().nullable(),
  version: z.int(),
});
export type Message = z.infer<typeof message>;

export const replyTextField = textField(limits.reply, 'Write something to send.');

export const messageEndpoints = {
  list: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: "A conversation's messages",
    access: 'member',
    query: pageQuery,
    response: pageOf(message),
  },
  reply: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Reply as the holder; a repeated `clientId` stores nothing more',
    access: 'member',
    body: z.object({ clientId: externalIdField, text: replyTextField, version: seenVersionField }),
    response: message,
    creates: true,
    repeatable: true,
  },
  retry: {
    method: 'POST',
    path: '/conversations/:id/messages/:messageId/retry',
    summary: 'Send a failed reply again as the same message',
    access: 'member',
    response: message,
  },
} as const satisfies Record<string, Endpoint>;
