import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { batched } from '../../core/db/batched';
import { increment } from '../../core/db/expressions';
import { jsonRows } from '../../core/db/jsonRows';
import { prepared, type Slots } from '../../core/db/prepared';
import { conversations, messages } from '../../core/db/schema';
import { conversationColumns, isCustomer, type Customer } from './conversationRecord';

const FIELD_TYPES = {
  projectId: 'uuid',
  channelId: 'uuid',
  customerHandle: 'text',
  customerName: 'text',
  status: 'text',
  id: 'uuid',
  sender: 'text',
  senderKey: 'text',
  operatorId: 'uuid',
  text: 'text',
  attachment: 'jsonb',
  sentAt: 'timestamptz',
  arrivedAt: 'timestamptz',
  deliveryState: 'text',
  preview: 'text',
  searchText: 'text',
};
type Arrival = Record<keyof typeof FIELD_TYPES, unknown> & Customer;

const arrival = Object.fromEntries(
  Object.keys(FIELD_TYPES).map((name) => [name, sql.raw(`arrival."${name}"`)]),
) as Slots<Arrival>;

// One statement locks, gates, drops repeats, stores and updates the inbox rows. It needs no
// transaction around it when nothing else changes, which is most of the traffic.
const storeAll = prepared((db, $: Slots<{ arrivals: string }>) => {
  const gate = db
    .select({ id: conversations.id, version: conversations.version })
    .from(conversations)
    .where(
      and(
        isCustomer(arrival),
        eq(conversations.status, arrival.status),
        sql`(${conversations.customerName} <> ${arrival.customerName}) is not true`,
      ),
    )
    // Waiting for one chat would hold up the whole batch, and could deadlock.
    .for('no key update', { skipLocked: true });
  const admitted = db.$with('admitted', {}).as(sql`
    select arrival.*, chat.id as chat_id, chat.version + 1 as position
    from ${jsonRows($.arrivals, 'arrival', FIELD_TYPES)}, lateral ${gate} as chat`);
  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (
      id, conversation_id, position, sender, operator_id, sender_key,
      text, search_text, attachment, sent_at, delivery_state
    )
    select
      id, chat_id, position, sender, "operatorId", "senderKey",
      text, "searchText", attachment, "sentAt", "deliveryState"
    from admitted
    on conflict on constraint messages_once do nothing
    returning id`);

  const { sender, sentAt } = arrival;
  const setIf = (condition: SQL) => (column: PgColumn, value: SQL) =>
    sql`case when ${condition} then ${value} else ${column} end`;
  const ifNewest = setIf(sql`${sentAt} >= ${conversations.lastMessageAt}`);
  const ifFromCustomer = setIf(sql`${sender} = 'customer'`);
  const ifForHolder = setIf(sql`${sender} = 'customer' and ${conversations.status} = 'human'`);
  const { lastCustomerMessageAt: heardAt, unseenSince, version } = conversations;

  return db
    .with(admitted, stored)
    .update(conversations)
    .set({
      version: increment(version),
      lastMessageAt: ifNewest(conversations.lastMessageAt, sentAt),
      lastMessagePreview: ifNewest(conversations.lastMessagePreview, arrival.preview),
      lastMessageSender: ifNewest(conversations.lastMessageSender, sender),
      lastMessageOperatorId: ifNewest(conversations.lastMessageOperatorId, arrival.operatorId),
      lastAttachmentKind: ifNewest(
        conversations.lastAttachmentKind,
        sql`${arrival.attachment} ->> 'kind'`,
      ),
      newsVersion: ifFromCustomer(conversations.newsVersion, increment(version)),
      lastCustomerMessageAt: ifFromCustomer(heardAt, sql`greatest(${heardAt}, ${sentAt})`),
      unseenSince: ifForHolder(unseenSince, sql`coalesce(${unseenSince}, ${arrival.arrivedAt})`),
    })
    .from(sql`admitted as arrival join stored using (id)`)
    .where(eq(conversations.id, sql`arrival.chat_id`))
    .returning(conversationColumns);
});

const chatKey = ({ channelId, customerHandle }: Customer): string => channelId + customerHandle;

/** Answers with the conversation as the message left it, or undefined if it was not stored. */
export const storeMessage = batched(
  async (db, arrivals: Arrival[]) => {
    const rows = await storeAll(db, { arrivals: JSON.stringify(arrivals) });
    const updated = new Map(rows.map((chat) => [chatKey(chat), chat]));
    return arrivals.map((each) => updated.get(chatKey(each)));
  },
  { atOnce: 3, keyOf: chatKey },
);
