import { LINK_TOKEN } from '@shopbell/contracts';
import { and, eq } from 'drizzle-orm';

import type { Change } from '../../core/change';
import { DAY, HOUR, MINUTE, SECOND, shift } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { devices, pushes, webPushKeys } from '../../core/db/schema';
import { isSuccess, type Reply } from '../../core/http/outbound';
import { backOff, defineJob, handleJob } from '../../core/outbox/jobs';
import { hashSecret } from '../../core/secrets';
import type { Services } from '../../core/services';
import { stillRecipient, type Recipient } from './recipients';
import { readSubscription } from './subscription';

const webPushJob = defineJob<{ receiptId: string }>('web-push', 64);

/** The server's own key pair, made the first time that a browser asks for it. */
export async function readWebPushKeys(db: Db): Promise<{ publicKey: string; privateKey: string }> {
  const [keys] = await db.select().from(webPushKeys);
  if (keys) return keys;
  const { generateVAPIDKeys } = await import('web-push');
  await db.insert(webPushKeys).values(generateVAPIDKeys()).onConflictDoNothing();
  return readWebPushKeys(db);
}

/** A device's pushes keep their order, so a withdrawal never overtakes what it withdraws. */
export function queueWebPush(change: Change, device: Recipient, receiptId: string): void {
  const { host } = new URL(readSubscription(device.pushToken).endpoint);
  change.enqueue(webPushJob, { receiptId }, { line: device.id, lane: host });
}

async function postEncrypted(
  { db, outbound, settings }: Services,
  pushToken: string,
  push: { tag: string },
): Promise<Reply> {
  const { generateRequestDetails } = await import('web-push');
  const { publicKey, privateKey } = await readWebPushKeys(db);
  const request = generateRequestDetails(readSubscription(pushToken), JSON.stringify(push), {
    vapidDetails: { subject: settings.publicUrl.replace('http:', 'https:'), publicKey, privateKey },
    urgency: 'high',
    TTL: DAY / SECOND,
    // For a device that is off, the push service keeps only the newest push of a topic.
    topic: hashSecret(push.tag).slice(0, 32),
  });
  return outbound.post(request.endpoint, request.headers, request.body);
}

export const deliverWebPush = handleJob(webPushJob, async (services, { receiptId }, attempt) => {
  const { db, clock, log } = services;
  const [stored] = await db
    .select()
    .from(pushes)
    .where(and(eq(pushes.receiptId, receiptId), pushes.relevant));
  if (!stored || clock.now() > shift(stored.createdAt, DAY)) return undefined;
  const device = await stillRecipient(db, clock.now(), stored.deviceId, stored.content);
  if (!device) return undefined;

  const push = { receiptId, sound: stored.sound, ...stored.content };
  if (device.pushToken === LINK_TOKEN) {
    services.realtime.push(device, push);
    return undefined;
  }

  const reply = await postEncrypted(services, device.pushToken, push);
  if (isSuccess(reply)) return undefined;
  const { status, retryAfterMs: askedMs } = reply;
  if (status === 404 || status === 410) {
    const isSame = and(eq(devices.id, device.id), eq(devices.pushToken, device.pushToken));
    await db.update(devices).set({ pushToken: null }).where(isSame);
    return undefined;
  }
  log.warn({ status, deviceId: device.id }, 'A push service did not take a push');
  const mayPass = status === 'unreachable' || status === 429 || status >= 500;
  if (!mayPass) return undefined;
  return backOff(clock.now(), attempt, { longestWaitMs: askedMs ? HOUR : MINUTE, askedMs });
});
