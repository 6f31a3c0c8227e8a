import * as z from 'zod';

import { channelKinds } from './channels';
import { conversationStatuses, type ConversationStatus } from './conversationRules';
import type { Endpoint } from './endpoint';
import {
  choiceField,
  id,
  instant,
  pageOf,
  pageQuery,
  searchField,
  seenVersionField,
} from './fields';
import { senders } from './messages';

export const conversation = z.object({
  id,
  projectId: id,
  channelId: id,
  channelKind: z.enum(channelKinds),
  customerName: z.string(),
  customerHandle: z.string(),
  status: z.enum(conversationStatuses),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  lastMessageAt: instant,
  lastMessagePreview: z.string(),
  lastMessageSender: z.enum(senders),
  lastMessageOperatorId: id.nullable(),
  lastAttachmentKind: z.string().nullable(),
  lastCustomerMessageAt: instant.nullable(),
  handoffReason: z.string().nullable(),
  /** The words of the customer's that matched a keyword. */
  handoffMatch: z.string().nullable(),
  /** Since when the customer has been waiting. Null outside handoff. */
  handoffAt: instant.nullable(),
  version: z.int(),
  /** In search results: the line of the message that matched. */
  matchedLine: z.string().nullish(),
});
export type Conversation = z.infer<typeof conversation>;

const ringing = z.object({
  conversationId: id,
  /** How many devices were sent this handoff, and how many have shown it. */
  devices: z.int(),
  confirmed: z.int(),
  nextRingAt: instant.nullable(),
  /** Set while the ringing waits for business hours. */
  opensAt: instant.nullable(),
  mailed: z.boolean(),
});
export type Ringing = z.infer<typeof ringing>;

export const inboxFilters = ['all', 'open', 'handoff', 'mine', 'closed'] as const;
export type InboxFilter = (typeof inboxFilters)[number];

/** The statuses that each filter lists. `mine` also asks who the holder is. */
export const inboxFilterStatuses: Record<InboxFilter, readonly ConversationStatus[]> = {
  all: conversationStatuses,
  open: ['ai', 'handoff', 'human'],
  handoff: ['handoff'],
  mine: ['human'],
  closed: ['closed'],
};

const seenVersion = z.object({ version: seenVersionField });

const versionedMove = {
  method: 'POST',
  access: 'member',
  body: seenVersion,
  response: conversation,
} as const;

export const conversationEndpoints = {
  list: {
    method: 'GET',
    path: '/projects/:id/conversations',
    summary: 'The inbox: newest first, or the longest wait first for `handoff`',
    access: 'member',
    query: pageQuery.extend({
      filter: choiceField(inboxFilters).default('all'),
      channelId: id.optional(),
      q: searchField,
    }),
    response: pageOf(conversation),
  },
  get: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation',
    access: 'member',
    response: conversation,
  },
  take: {
    method: 'POST',
    path: '/conversations/:id/take',
    summary: 'Take over; 409 `taken` names whoever was first',
    access: 'member',
    response: conversation,
  },
  returnToAi: {
    ...versionedMove,
    path: '/conversations/:id/return-to-ai',
    summary: 'Give a held conversation back to the AI',
  },
  close: { ...versionedMove, path: '/conversations/:id/close', summary: 'Close a conversation' },
  reopen: {
    ...versionedMove,
    path: '/conversations/:id/reopen',
    summary: 'Reopen a closed conversation with the AI',
  },
  markSeen: {
    method: 'POST',
    path: '/conversations/:id/seen',
    summary: 'The holder has the newest message on screen',
    access: 'member',
    body: seenVersion,
  },
  ringing: {
    method: 'GET',
    path: '/conversations/:id/ringing',
    summary: 'Where a handoff has rung, and when it rings next',
    access: 'member',
    response: ringing,
  },
} as const satisfies Record<string, Endpoint>;
