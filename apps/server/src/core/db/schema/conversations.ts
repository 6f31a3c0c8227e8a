import type { ConversationStatus, Message, Sender } from '@shopbell/contracts';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { instant } from './columns';
import { channels, projectReference } from './projects';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    projectId: projectReference(),
    channelId: uuid()
      .notNull()
      .references(() => channels.id),
    customerHandle: text().notNull(),
    customerName: text().notNull(),
    status: text().$type<ConversationStatus>().notNull().default('ai'),
    assigneeId: uuid().references(() => users.id),
    version: integer().notNull().default(0),
    /** The version of the last status change or customer message: what a screen must have seen. */
    newsVersion: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
    lastMessagePreview: text().notNull().default(''),
    lastMessageSender: text().$type<Sender>().notNull().default('customer'),
    lastMessageOperatorId: uuid(),
    lastAttachmentKind: text(),
    lastCustomerMessageAt: instant(),
    handoffReason: text(),
    handoffMatch: text(),
    handoffAt: instant(),
    handoffAlertId: uuid(),
    /** The external id of the one AI message that this handoff has allowed. */
    holdingLineId: text(),
    /** When the oldest customer message that the holder has not seen arrived. */
    unseenSince: instant(),
  },
  (table) => {
    const newest = [table.lastMessageAt, table.id] as const;
    return [
      unique('conversations_customer').on(table.customerHandle, table.channelId),
      ...Object.entries({ inbox: table.projectId, channel: table.channelId }).flatMap(
        ([name, scope]) => [
          index(`${name}_all`).on(scope, ...newest),
          index(`${name}_open`)
            .on(scope, ...newest)
            .where(sql`status <> 'closed'`),
          index(`${name}_closed`)
            .on(scope, ...newest)
            .where(sql`status = 'closed'`),
          index(`${name}_mine`)
            .on(table.assigneeId, scope, ...newest)
            .where(sql`status = 'human'`),
          index(`${name}_handoff`)
            .on(scope, table.handoffAt, table.id)
            .where(sql`status = 'handoff'`),
        ],
      ),
    ];
  },
);

// Every search reads the whole pending list, so it is kept short.
function searchIndex(name: string): IndexBuilder {
  return index(name)
    .using('gin', sql`search_grams(search_text)`)
    .with({ gin_pending_list_limit: 256 });
}

/** Apart from `conversations`, whose indexes are all rewritten by every message. */
export const customerNames = pgTable(
  'customer_names',
  {
    conversationId: uuid()
      .primaryKey()
      .references(() => conversations.id),
    searchText: text().notNull(),
  },
  () => [searchIndex('customer_names_search')],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    sender: text().$type<Sender>().notNull(),
    operatorId: uuid().references(() => users.id),
    /** The sender's own id for it: the platform's `externalId` or the app's `clientId`. */
    senderKey: text().notNull(),
    text: text().notNull(),
    searchText: text().notNull(),
    attachment: jsonb().$type<NonNullable<Message['attachment']>>(),
    sentAt: instant().notNull(),
    position: integer().notNull(),
    deliveryState: text().$type<Message['deliveryState']>().notNull(),
    failureReason: text(),
    /** How often the platform has turned it down. Each time earns a retry a new webhook id. */
    refusals: integer().notNull().default(0),
    /** The channel's id for a delivered reply. */
    channelMessageId: text(),
    version: integer().notNull().default(1),
  },
  (table) => [
    unique('messages_once').on(table.conversationId, table.sender, table.senderKey),
    index('messages_thread').on(table.conversationId, table.sentAt, table.position),
    index('messages_by_channel_id')
      .on(table.channelMessageId)
      .where(sql`channel_message_id is not null`),
    searchIndex('messages_search'),
  ],
);
