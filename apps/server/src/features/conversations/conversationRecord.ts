import type { ChannelKind, Conversation } from '@shopbell/contracts';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Target } from '../../core/change';
import type { Db } from '../../core/db/database';
import { eqUnindexed, lookUp, nameOfUser } from '../../core/db/expressions';
import { prepared, type Slots } from '../../core/db/prepared';
import { channels, conversations } from '../../core/db/schema';
import { found } from '../../core/http/refusals';

const { newsVersion, handoffAlertId, holdingLineId, unseenSince, ...shown } =
  getTableColumns(conversations);

export const conversationColumns = {
  ...shown,
  channelKind: lookUp<ChannelKind>(channels.kind, conversations.channelId),
  assigneeName: nameOfUser(conversations.assigneeId),
};

export const lockedColumns = {
  conversation: conversationColumns,
  newsVersion,
  handoffAlertId,
  holdingLineId,
  unseenSince,
};

/** A conversation, with the bookkeeping that stays on the server. */
export interface LockedConversation {
  conversation: Conversation;
  newsVersion: number;
  handoffAlertId: string | null;
  holdingLineId: string | null;
  unseenSince: string | null;
}

export type Customer = Pick<Conversation, 'projectId' | 'channelId' | 'customerHandle'>;

export function isCustomer($: Slots<Customer>): SQL | undefined {
  return and(
    eq(conversations.customerHandle, $.customerHandle),
    eqUnindexed(conversations.channelId, $.channelId),
    eqUnindexed(conversations.projectId, $.projectId),
  );
}

const selectOne = prepared((db, $: Slots<{ id: string }>) =>
  db.select(conversationColumns).from(conversations).where(eq(conversations.id, $.id)),
);

const lockOne = prepared((db, $: Slots<{ id: string }>) =>
  db
    .select(lockedColumns)
    .from(conversations)
    .where(eq(conversations.id, $.id))
    .for('no key update'),
);

export async function readConversation(db: Db, id: string): Promise<Conversation> {
  return found(await selectOne(db, { id }));
}

/** Nothing else can change the conversation, or add to it, until the transaction ends. */
export async function lockConversation(tx: Db, id: string): Promise<LockedConversation> {
  return found(await lockOne(tx, { id }));
}

export function asTarget({ id, projectId, customerName }: Conversation): Target {
  return { id, projectId, name: customerName };
}
