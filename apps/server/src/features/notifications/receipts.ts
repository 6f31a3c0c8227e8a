import { LINK_TOKEN, type Push } from '@shopbell/contracts';
import { and, desc, eq, gt, isNull, or, sql } from 'drizzle-orm';

import { DAY, shift } from '../../core/clock';
import { prepared, type Slots } from '../../core/db/prepared';
import { devices, pushes } from '../../core/db/schema';
import { found } from '../../core/http/refusals';
import type { DeviceAddress } from '../../core/realtime/rooms';
import type { Services } from '../../core/services';
import { stillRecipient } from './recipients';

const CATCH_UP_LIMIT = 200;

const markConfirmed = prepared((db, $: Slots<{ receiptId: string; now: string }>) =>
  db
    .update(pushes)
    .set({ confirmedAt: sql`coalesce(${pushes.confirmedAt}, ${$.now})` })
    .where(eq(pushes.receiptId, $.receiptId))
    .returning({ receiptId: pushes.receiptId }),
);

export async function confirmPush({ db, clock }: Services, receiptId: string): Promise<void> {
  found(await markConfirmed(db, { receiptId, now: clock.now() }));
}

/** What a device on the link has yet to confirm, oldest first, with one sound for all of it. */
export async function missedPushes(
  { db, clock }: Services,
  device: DeviceAddress,
): Promise<Push[]> {
  const now = clock.now();
  const isWaitingCustomer = sql`${pushes.content} @> '{"type": "handoff", "action": "show"}'`;
  const rows = await db
    .select({ push: pushes })
    .from(pushes)
    .innerJoin(devices, eq(devices.id, pushes.deviceId))
    .where(
      and(
        eq(devices.sessionId, device.sessionId),
        eq(devices.installId, device.installId),
        eq(devices.pushToken, LINK_TOKEN),
        pushes.relevant,
        isNull(pushes.confirmedAt),
        or(isWaitingCustomer, gt(pushes.createdAt, shift(now, -DAY))),
      ),
    )
    .orderBy(desc(isWaitingCustomer), desc(pushes.createdAt))
    .limit(CATCH_UP_LIMIT);

  const missed: Push[] = [];
  for (const { push } of rows.toReversed()) {
    if (!(await stillRecipient(db, now, push.deviceId, push.content))) continue;
    const sound = push.sound && !missed.some((earlier) => earlier.sound);
    missed.push({ receiptId: push.receiptId, sound, ...push.content });
  }
  return missed;
}
