import * as z from 'zod';

import { businessHoursField } from './businessHours';
import { catalogItem, catalogQuery } from './catalog';
import { channel } from './channels';
import { conversationStatuses } from './conversationRules';
import type { Endpoint } from './endpoint';
import {
  choiceField,
  externalIdField,
  id,
  instant,
  instantField,
  nameField,
  optionalTextField,
  pageOf,
  textField,
} from './fields';
import { journey } from './journeys';
import { limits } from './limits';
import { message } from './messages';
import { orderDetail } from './orders';
import { project } from './projects';
import { cleanText, isBlank, shorten, toOneLine } from './text';

/** Wording that comes from a customer or a channel is cut to fit, never a reason to refuse. */
function clippedField(max: number): z.ZodString {
  return z.string().overwrite((text) => shorten(toOneLine(cleanText(text)), max));
}

const reasonField = clippedField(limits.note).min(1, 'Give a reason.');

const attachmentField = z.object({
  kind: clippedField(40).toLowerCase(),
  url: z
    .string()
    .nullish()
    .transform((typed) => {
      const url = cleanText(typed ?? '').trim();
      return /^https:\/\/\S+$/i.test(url) && url.length <= limits.url ? url : null;
    }),
});

const incomingTextField = z
  .string()
  // A message made only of NULs still tells the operator that the customer wrote.
  .overwrite((text) => (text.includes('\0') && isBlank(cleanText(text)) ? '\uFFFD' : text))
  .pipe(optionalTextField(limits.incomingText))
  .meta({ maxLength: limits.incomingText });

const incomingMessage = z
  .object({
    externalId: externalIdField,
    channelId: id,
    customerHandle: textField(limits.externalId, "Give the customer's handle."),
    customerName: clippedField(limits.name).nullish(),
    sender: choiceField(['customer', 'ai']),
    text: incomingTextField.nullish(),
    sentAt: instantField.nullish(),
    attachment: attachmentField.nullish(),
    holdingLine: z.boolean().nullish(),
  })
  .refine((incoming) => incoming.text || incoming.attachment, {
    path: ['text'],
    error: 'Give a text or an attachment.',
  });
export type IncomingMessage = z.output<typeof incomingMessage>;

const turn = z.object({
  conversationId: id,
  status: z.enum(conversationStatuses),
  aiMayReply: z.boolean(),
  /** Given outside business hours. */
  opensAt: instant.optional(),
});
export type Turn = z.infer<typeof turn>;

const QUANTITY_ERROR = `The quantity must be a whole number from 1 to ${limits.quantity}.`;

const incomingOrder = z.object({
  externalId: externalIdField,
  conversationId: id.nullish(),
  customerName: clippedField(limits.name).min(1, "Give the customer's name."),
  items: z
    .array(
      z.object({
        catalogItemId: id,
        qty: z.int(QUANTITY_ERROR).min(1, QUANTITY_ERROR).max(limits.quantity, QUANTITY_ERROR),
      }),
    )
    .min(1, 'An order needs at least one item.')
    .max(limits.orderLines, `An order holds at most ${limits.orderLines} lines.`),
});
export type IncomingOrder = z.output<typeof incomingOrder>;

export const platformEndpoints = {
  postMessage: {
    method: 'POST',
    path: '/platform/messages',
    summary: "Store a customer's message, or the AI's answer before it is sent",
    access: 'platform',
    body: incomingMessage,
    response: turn.extend({ messageId: id }),
    creates: true,
    repeatable: true,
  },
  requestHandoff: {
    method: 'POST',
    path: '/platform/conversations/:id/handoff',
    summary: 'The AI asks for a person itself',
    access: 'platform',
    body: z.object({ reason: reasonField }),
    response: turn,
  },
  reportReplyFailure: {
    method: 'POST',
    path: '/platform/reply-failures',
    summary: 'The channel rejected a reply after it was accepted',
    access: 'platform',
    body: z
      .object({
        messageId: id.nullish(),
        externalId: externalIdField.nullish(),
        reason: reasonField,
      })
      .refine((report) => report.messageId || report.externalId, {
        path: ['messageId'],
        error: 'Give the messageId or the externalId.',
      }),
    response: message,
  },
  placeOrder: {
    method: 'POST',
    path: '/platform/orders',
    summary: "Place an order at the catalog's prices",
    access: 'platform',
    body: incomingOrder,
    response: orderDetail,
    creates: true,
    repeatable: true,
  },
  getProject: {
    method: 'GET',
    path: '/platform/project',
    summary: 'Channels, journeys and hours for the AI to use',
    access: 'platform',
    response: project.pick({ id: true, name: true, timezone: true, status: true }).extend({
      businessHours: businessHoursField,
      opensAt: instant.optional(),
      channels: z.array(channel),
      journeys: z.array(journey),
    }),
  },
  getCatalog: {
    method: 'GET',
    path: '/platform/catalog',
    summary: 'Products and services for the AI to offer',
    access: 'platform',
    query: catalogQuery,
    response: pageOf(catalogItem),
  },
  registerJourney: {
    method: 'PUT',
    path: '/platform/journeys/:key',
    summary: 'Register or rename a journey, leaving `enabled` alone',
    access: 'platform',
    body: z.object({ name: nameField(), trigger: textField(limits.note, 'Describe the trigger.') }),
    response: journey,
    creates: true,
    repeatable: true,
  },
  setChannelStatus: {
    method: 'PATCH',
    path: '/platform/channels/:id',
    summary: 'Report a channel up or down',
    access: 'platform',
    body: z.object({ connected: z.boolean() }),
    response: channel,
  },
} as const satisfies Record<string, Endpoint>;
