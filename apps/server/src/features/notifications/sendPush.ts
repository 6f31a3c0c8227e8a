import { randomUUID } from 'node:crypto';

import { LINK_TOKEN, shorten, type PushType } from '@shopbell/contracts';
import { and, eq, sql } from 'drizzle-orm';

import type { Change } from '../../core/change';
import { prepared, type Slots } from '../../core/db/prepared';
import { pushes, type PushContent } from '../../core/db/schema';
import { findRecipients, type Recipient } from './recipients';
import { queueWebPush } from './webPush';

// At six bytes for the worst character, these keep a push within Web Push's 4 KB.
const TITLE_LENGTH = 120;
const BODY_LENGTH = 400;

interface Batch {
  receiptIds: string[];
  deviceIds: string[];
  sounds: boolean[];
  tag: string;
  content: PushContent;
  alertId: string | null;
  now: string;
}

const storePushes = prepared((db, $: Slots<Batch>) => {
  const replaced = db.$with('replaced').as(
    db
      .update(pushes)
      .set({ relevant: false })
      .where(
        and(eq(pushes.tag, $.tag), pushes.relevant, sql`${pushes.deviceId} = any(${$.deviceIds})`),
      ),
  );
  return db.with(replaced).insert(pushes).select(sql`
    select receipt_id, device_id, ${$.tag}, ${$.content}, sound, ${$.alertId}, true, ${$.now}, null
    from unnest(${$.receiptIds}::uuid[], ${$.deviceIds}::uuid[], ${$.sounds}::boolean[])
      as batch (receipt_id, device_id, sound)`);
});

/** Stores a push for each device, in place of its last one with that tag. Returns the receipt ids. */
export async function sendPush(
  change: Change,
  recipients: Recipient[],
  wording: PushContent,
  alertId: string | null = null,
): Promise<string[]> {
  if (recipients.length === 0) return [];
  const content = {
    ...wording,
    title: shorten(wording.title, TITLE_LENGTH),
    body: shorten(wording.body, BODY_LENGTH),
  };
  const batch = recipients.map((device) => ({ sound: false, ...device, receiptId: randomUUID() }));
  const receiptIds = batch.map(({ receiptId }) => receiptId);
  await storePushes(change.tx, {
    receiptIds,
    deviceIds: batch.map(({ id }) => id),
    sounds: batch.map(({ sound }) => sound),
    tag: content.tag,
    content,
    alertId,
    now: change.now(),
  });

  for (const { receiptId, sound, ...device } of batch) {
    if (device.pushToken === LINK_TOKEN) {
      const push = { receiptId, sound, ...content };
      change.afterCommit(() => change.services.realtime.push(device, push));
    } else {
      queueWebPush(change, device, receiptId);
    }
  }
  return receiptIds;
}

const retireShown = prepared((db, $: Slots<{ tag: string; types: PushType[] }>) =>
  db
    .update(pushes)
    .set({ relevant: false })
    .where(
      and(
        eq(pushes.tag, $.tag),
        pushes.relevant,
        sql`${pushes.content} ->> 'action' = 'show'`,
        sql`${pushes.content} ->> 'type' = any(${$.types})`,
      ),
    )
    .returning({ deviceId: pushes.deviceId }),
);

/** Takes pushes of these types back from the devices that were sent them. */
export async function withdrawPushes(
  change: Change,
  types: PushType[],
  wording: Omit<PushContent, 'action'>,
): Promise<void> {
  const shown = await retireShown(change.tx, { tag: wording.tag, types });
  if (shown.length === 0) return;
  const content = { ...wording, action: 'withdraw' } as const;
  const reachable = await findRecipients(change.tx, change.now(), content);
  const recipients = reachable.filter(({ id }) => shown.some((push) => push.deviceId === id));
  await sendPush(change, recipients, content);
}

/** An alert that has been dealt with is no longer worth delivering late. */
export async function dropPushesOfAlert({ tx }: Change, alertId: string): Promise<void> {
  await tx.update(pushes).set({ relevant: false }).where(eq(pushes.alertId, alertId));
}
