import { limits, LINK_TOKEN, type Device, type DevicePlatform } from '@shopbell/contracts';
import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { SignedIn } from '../../core/access/callers';
import { Change } from '../../core/change';
import { devices, pushes } from '../../core/db/schema';
import { found } from '../../core/http/refusals';
import { recipientColumns, type Recipient } from './recipients';
import { sendPush } from './sendPush';
import { checkSubscription } from './subscription';

const TEST_TAG = 'test';

/** A device is found only through the session that registered it. */
export async function ownDevice(
  { services, sessionId }: SignedIn,
  installId: string,
): Promise<Recipient & { platform: DevicePlatform }> {
  const isOwn = and(eq(devices.sessionId, sessionId), eq(devices.installId, installId));
  const rows = await services.db
    .select({ ...recipientColumns, platform: devices.platform })
    .from(devices)
    .where(and(isOwn, isNotNull(devices.pushToken)));
  return found(rows, 'This device is not registered for notifications.');
}

export async function readDevice(caller: SignedIn, installId: string): Promise<Device> {
  const { id, platform, pushToken } = await ownDevice(caller, installId);
  const { receiptId, createdAt: sentAt, confirmedAt } = pushes;
  const [lastTest = null] = await caller.services.db
    .select({ receiptId, sentAt, confirmedAt })
    .from(pushes)
    .where(and(eq(pushes.deviceId, id), eq(pushes.tag, TEST_TAG), pushes.relevant));
  return { installId, platform, pushToken, lastTest };
}

export async function registerDevice(
  caller: SignedIn,
  installId: string,
  { platform, pushToken }: Pick<Device, 'platform' | 'pushToken'>,
): Promise<Device> {
  const { services, user, sessionId } = caller;
  const registration = { sessionId, platform, pushToken, registeredAt: services.clock.now() };
  await services.transaction(async (tx) => {
    if (pushToken !== LINK_TOKEN) {
      checkSubscription(pushToken, services.outbound);
      // Holding a subscription's secrets proves that this is that browser, whoever had it before.
      await tx.update(devices).set({ pushToken: null }).where(eq(devices.pushToken, pushToken));
    }
    await tx
      .insert(devices)
      .values({ id: newId(), userId: user.id, installId, ...registration })
      .onConflictDoUpdate({ target: [devices.userId, devices.installId], set: registration });

    // Each cleared browser leaves one behind, so the stalest make room rather than the newest being refused.
    const stalest = tx
      .select({ id: devices.id })
      .from(devices)
      .where(eq(devices.userId, user.id))
      .orderBy(desc(devices.registeredAt), desc(devices.id))
      .offset(limits.devicesPerPerson);
    await tx.delete(devices).where(inArray(devices.id, stalest));
  });
  return readDevice(caller, installId);
}

export async function sendTestPush(
  caller: SignedIn,
  installId: string,
): Promise<{ receiptId: string }> {
  const device = await ownDevice(caller, installId);
  await caller.services.rates.spend('tests', caller.user.id);
  const sent = await Change.apply(caller, (change) =>
    sendPush(change, [{ ...device, sound: true }], {
      action: 'show',
      tag: TEST_TAG,
      type: 'test',
      title: 'Shopbell is ringing',
      body: 'This is how you will hear that a customer needs a human.',
      projectId: null,
      targetType: null,
      targetId: null,
    }),
  );
  return { receiptId: found(sent) };
}
