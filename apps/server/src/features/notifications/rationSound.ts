import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Change } from '../../core/change';
import { SECOND, shift } from '../../core/clock';
import { prepared, type Slots } from '../../core/db/prepared';
import { devices } from '../../core/db/schema';
import type { Recipient } from './recipients';

const QUIET_AFTER_SOUND_MS = 5 * SECOND;

interface Claim {
  deviceIds: string[];
  now: string;
  soundedBy: string;
  remindedBy: string;
  remindedAt: string | null;
}

const notAfter = (column: PgColumn, time: SQL): SQL => sql`(${column} > ${time}) is not true`;

const claimSound = prepared((db, $: Slots<Claim>) => {
  const rested = db
    .select({ id: devices.id })
    .from(devices)
    .where(
      and(
        sql`${devices.id} = any(${$.deviceIds})`,
        notAfter(devices.soundedAt, $.soundedBy),
        notAfter(devices.remindedAt, $.remindedBy),
      ),
    )
    .orderBy(devices.id)
    .for('no key update');
  return db
    .update(devices)
    .set({ soundedAt: $.now, remindedAt: sql`coalesce(${$.remindedAt}, ${devices.remindedAt})` })
    .where(sql`${devices.id} = any(array${rested})`)
    .returning({ id: devices.id });
});

/** Marks the devices that may sound: once in 5 s, and for reminders once an interval. */
export async function rationSound(
  { tx }: Change,
  recipients: Recipient[],
  now: string,
  reminderIntervalMs?: number,
): Promise<Recipient[]> {
  if (recipients.length === 0) return [];
  const claimed = await claimSound(tx, {
    deviceIds: recipients.map((device) => device.id),
    now,
    soundedBy: shift(now, -QUIET_AFTER_SOUND_MS),
    remindedBy: reminderIntervalMs ? shift(now, -reminderIntervalMs) : 'infinity',
    remindedAt: reminderIntervalMs ? now : null,
  });
  const sounding = new Set(claimed.map((device) => device.id));
  return recipients.map((device) => ({ ...device, sound: sounding.has(device.id) }));
}
