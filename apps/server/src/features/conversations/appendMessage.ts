import type { Conversation, ConversationStatus, Message } from '@shopbell/contracts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { v7 as newId } from 'uuid';

import type { Actor, Change } from '../../core/change';
import type { Db } from '../../core/db/database';
import { increment } from '../../core/db/expressions';
import { prepared, type Slots } from '../../core/db/prepared';
import { conversations, messages } from '../../core/db/schema';
import { fold } from '../../core/text/fold';
import { conversationColumns } from './conversationRecord';
import { previewOf } from './messageRecord';

export type Customer = Pick<Conversation, 'projectId' | 'channelId' | 'customerHandle'>;

export interface NewMessage extends Pick<Message, 'sender' | 'text' | 'attachment' | 'sentAt'> {
  senderKey: string;
  arrivedAt: string;
  operator?: Actor;
}

/** What must hold of the conversation, under its lock, for the message to be stored. */
export interface Gate extends Customer {
  statuses: readonly ConversationStatus[];
  /** When given, the name that it must already have. */
  customerName?: string;
}

/** The realtime link itself, or a change that holds events back until its commit. */
type Announcer = Pick<Change, 'emit'>;

export function isCustomer($: Slots<Customer>): SQL | undefined {
  return and(
    eq(conversations.channelId, $.channelId),
    eq(conversations.customerHandle, $.customerHandle),
    // Written so that no index serves it, which leaves the planner only the unique one.
    sql`${conversations.projectId} is not distinct from ${$.projectId}`,
  );
}

type Values = Customer &
  Omit<Message, 'conversationId' | 'position'> &
  Record<'senderKey' | 'arrivedAt' | 'preview' | 'searchText', string> & {
    statuses: Gate['statuses'];
    customerName: string | null;
  };

// One statement locks, gates, drops a repeat, stores and updates the inbox row. It needs no
// transaction around it when nothing else changes, which is most of the traffic.
const append = prepared((db, $: Slots<Values>) => {
  const admitted = db.$with('admitted').as(
    db
      .select({ id: conversations.id, version: conversations.version })
      .from(conversations)
      .where(
        and(
          isCustomer($),
          sql`${conversations.status} = any(${$.statuses})`,
          sql`(${conversations.customerName} <> ${$.customerName}) is not true`,
        ),
      )
      .for('no key update'),
  );
  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (
      id, conversation_id, position, sender, operator_id, sender_key,
      text, search_text, attachment, sent_at, delivery_state
    )
    select
      ${$.id}, id, version + 1, ${$.sender}, ${$.operatorId}, ${$.senderKey},
      ${$.text}, ${$.searchText}, ${$.attachment}, ${$.sentAt}, ${$.deliveryState}
    from admitted
    on conflict on constraint messages_once do nothing
    returning conversation_id`);

  const setIf = (condition: SQL) => (column: PgColumn, value: SQL) =>
    sql`case when ${condition} then ${value} else ${column} end`;
  const ifNewest = setIf(sql`${$.sentAt} >= ${conversations.lastMessageAt}`);
  const ifFromCustomer = setIf(sql`${$.sender} = 'customer'`);
  const ifForHolder = setIf(sql`${$.sender} = 'customer' and ${conversations.status} = 'human'`);
  const { lastCustomerMessageAt: heardAt, unseenSince, version } = conversations;

  return db
    .with(admitted, stored)
    .update(conversations)
    .set({
      version: increment(version),
      lastMessageAt: ifNewest(conversations.lastMessageAt, $.sentAt),
      lastMessagePreview: ifNewest(conversations.lastMessagePreview, $.preview),
      lastMessageSender: ifNewest(conversations.lastMessageSender, $.sender),
      lastMessageOperatorId: ifNewest(conversations.lastMessageOperatorId, $.operatorId),
      lastAttachmentKind: ifNewest(
        conversations.lastAttachmentKind,
        sql`${$.attachment}::jsonb ->> 'kind'`,
      ),
      newsVersion: ifFromCustomer(conversations.newsVersion, increment(version)),
      lastCustomerMessageAt: ifFromCustomer(heardAt, sql`greatest(${heardAt}, ${$.sentAt})`),
      unseenSince: ifForHolder(unseenSince, sql`coalesce(${unseenSince}, ${$.arrivedAt})`),
    })
    .where(sql`${conversations.id} = (select conversation_id from stored)`)
    .returning(conversationColumns);
});

/** The only way a message is stored. Undefined if the gate is shut or the message is a repeat. */
export async function appendMessage(
  db: Db,
  announcer: Announcer,
  { projectId, channelId, customerHandle, statuses, customerName }: Gate,
  { senderKey, arrivedAt, operator, ...content }: NewMessage,
): Promise<{ conversation: Conversation; message: Message } | undefined> {
  const draft = {
    id: newId(),
    ...content,
    operatorId: operator?.id ?? null,
    operatorName: operator?.shownName ?? null,
    clientId: operator ? senderKey : null,
    deliveryState: operator ? 'pending' : 'sent',
    failureReason: null,
    version: 1,
  } as const;
  const [conversation] = await append(db, {
    ...draft,
    ...{ projectId, channelId, customerHandle, statuses, senderKey, arrivedAt },
    customerName: customerName ?? null,
    preview: previewOf(content),
    searchText: fold(content.text),
  });
  if (!conversation) return undefined;

  const message = { ...draft, conversationId: conversation.id, position: conversation.version };
  announcer.emit(projectId, 'message:created', message);
  announcer.emit(projectId, 'conversation:updated', conversation);
  return { conversation, message };
}
