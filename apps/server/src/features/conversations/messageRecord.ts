import {
  attachmentLabel,
  limits,
  shorten,
  toOneLine,
  type Message,
  type Page,
  type PageQuery,
  type Sender,
} from '@shopbell/contracts';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Db } from '../../core/db/database';
import { nameOfUser } from '../../core/db/expressions';
import { ordering, type Bookmark } from '../../core/db/paging';
import { prepared, type Slots } from '../../core/db/prepared';
import { messages } from '../../core/db/schema';

const { senderKey, searchText, refusals, channelMessageId, ...shown } = getTableColumns(messages);

export const messageColumns = {
  ...shown,
  operatorName: nameOfUser(messages.operatorId),
  clientId: sql<string | null>`case when ${messages.sender} = 'operator' then ${senderKey} end`,
};

export const threadOrder = ordering<Message>(
  'newest',
  [messages.sentAt, messages.position],
  (message) => [message.sentAt, message.position],
);

const selectPage = prepared((db, $: Slots<Bookmark & { conversationId: string; rows: number }>) =>
  db
    .select(messageColumns)
    .from(messages)
    .where(and(eq(messages.conversationId, $.conversationId), threadOrder.after($)))
    .orderBy(...threadOrder.by)
    .limit(sql.placeholder('rows')),
);

export async function listMessages(
  db: Db,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const values = { conversationId, ...threadOrder.bookmark(cursor), rows: limit + 1 };
  return threadOrder.page(await selectPage(db, values), limit);
}

export const selectRepeat = prepared(
  (db, $: Slots<{ conversationId: string; sender: Sender; senderKey: string }>) =>
    db
      .select(messageColumns)
      .from(messages)
      .where(
        and(
          eq(messages.conversationId, $.conversationId),
          eq(messages.sender, $.sender),
          eq(senderKey, $.senderKey),
        ),
      ),
);

export function previewOf({ text, attachment }: Pick<Message, 'text' | 'attachment'>): string {
  const line = toOneLine(text) || (attachment ? attachmentLabel(attachment.kind) : '');
  return shorten(line, limits.preview);
}

const selectLastFromCustomer = prepared((db, $: Slots<{ conversationId: string }>) =>
  db
    .select({ text: messages.text, attachment: messages.attachment })
    .from(messages)
    .where(and(eq(messages.conversationId, $.conversationId), eq(messages.sender, 'customer')))
    .orderBy(...threadOrder.by)
    .limit(1),
);

export async function lastCustomerWords(
  db: Db,
  conversationId: string,
): Promise<string | undefined> {
  const [message] = await selectLastFromCustomer(db, { conversationId });
  return message && previewOf(message);
}
