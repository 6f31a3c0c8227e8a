import { limits, shorten, toOneLine } from '@shopbell/contracts';
import { and, eq, sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { Change } from '../../core/change';
import { prepared, type Slots } from '../../core/db/prepared';
import { channels, conversations, customerNames } from '../../core/db/schema';
import { found, Refusal } from '../../core/http/refusals';
import { fold } from '../../core/text/fold';
import {
  asTarget,
  conversationColumns,
  isCustomer,
  lockedColumns,
  type Customer,
  type LockedConversation,
} from './conversationRecord';

const lockByCustomer = prepared((db, $: Slots<Customer>) =>
  db.select(lockedColumns).from(conversations).where(isCustomer($)).for('no key update'),
);

const selectChannel = prepared((db, $: Slots<Customer>) =>
  db
    .select({ id: channels.id })
    .from(channels)
    .where(and(eq(channels.id, $.channelId), eq(channels.projectId, $.projectId))),
);

const insertConversation = prepared(
  (db, $: Slots<Customer & { id: string; customerName: string; lastMessageAt: string }>) => {
    const { id, projectId, channelId, customerHandle, customerName, lastMessageAt } = $;
    return db
      .insert(conversations)
      .values({ id, projectId, channelId, customerHandle, customerName, lastMessageAt })
      .onConflictDoNothing()
      .returning(conversationColumns);
  },
);

const storeName = prepared((db, $: Slots<{ conversationId: string; searchText: string }>) =>
  db
    .insert(customerNames)
    .values({ conversationId: $.conversationId, searchText: $.searchText })
    .onConflictDoUpdate({
      target: customerNames.conversationId,
      set: { searchText: sql`excluded.search_text` },
    }),
);

async function start(
  change: Change,
  customer: Customer,
  givenName: string | undefined,
  lastMessageAt: string,
): Promise<LockedConversation> {
  const { tx } = change;
  const [channel] = await selectChannel(tx, customer);
  if (!channel) {
    const message = 'This project has no such channel.';
    throw new Refusal('not_found', message, { fields: { channelId: message } });
  }

  const id = newId();
  const customerName = givenName ?? shorten(toOneLine(customer.customerHandle), limits.name);
  const [started] = await insertConversation(tx, { ...customer, id, customerName, lastMessageAt });
  // Another first message got there first.
  if (!started) return found(await lockByCustomer(tx, customer));

  await storeName(tx, { conversationId: id, searchText: fold(customerName) });
  change.record('conversation.started', asTarget(started));
  change.count(customer.projectId, 'openChats', 1);
  const untouched = {
    newsVersion: 0,
    handoffAlertId: null,
    holdingLineId: null,
    unseenSince: null,
  };
  return { conversation: started, ...untouched };
}

/** Locks the customer's one conversation on this channel, starting it if need be. */
export async function openConversation(
  change: Change,
  customer: Customer,
  givenName: string | undefined,
  firstMessageAt: string,
): Promise<LockedConversation> {
  const [existing] = await lockByCustomer(change.tx, customer);
  return existing ?? start(change, customer, givenName, firstMessageAt);
}

export async function renameCustomer({ tx }: Change, id: string, name: string): Promise<void> {
  await tx.update(conversations).set({ customerName: name }).where(eq(conversations.id, id));
  await storeName(tx, { conversationId: id, searchText: fold(name) });
}
