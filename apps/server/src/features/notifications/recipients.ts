import type { DevicePrefs, PushType } from '@shopbell/contracts';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import { hasAccessTo, isMemberOf } from '../../core/access/projectAccess';
import { isSessionAlive } from '../../core/access/sessions';
import type { Db } from '../../core/db/database';
import { prepared, type Slots } from '../../core/db/prepared';
import { devicePrefs, devices, sessions, users, type PushContent } from '../../core/db/schema';
import type { DeviceAddress } from '../../core/realtime/rooms';

export interface Recipient extends DeviceAddress {
  id: string;
  userId: string;
  pushToken: string;
  sound?: boolean;
}

export const recipientColumns = {
  id: devices.id,
  userId: devices.userId,
  installId: devices.installId,
  sessionId: sql<string>`${devices.sessionId}`,
  pushToken: sql<string>`${devices.pushToken}`,
};

type Subject = Pick<PushContent, 'action' | 'type' | 'projectId'>;

const switches: Record<PushType, keyof DevicePrefs | null> = {
  handoff: 'handoffs',
  message: 'handoffs',
  new_order: 'orders',
  system: 'alerts',
  test: null,
};

type Values = { projectId: string | null; now: string; deviceId?: string };

function selectDevices(only: ($: Slots<Required<Values>>) => SQL | undefined) {
  return prepared((db, $: Slots<Values>) => {
    const isOn = (name: keyof DevicePrefs): SQL<boolean> =>
      sql`coalesce(${devicePrefs[name]}, ${isMemberOf($.projectId)})`;
    return db
      .select({
        ...recipientColumns,
        handoffs: isOn('handoffs'),
        orders: isOn('orders'),
        alerts: isOn('alerts'),
      })
      .from(devices)
      .innerJoin(sessions, and(eq(sessions.id, devices.sessionId), isSessionAlive($.now)))
      .innerJoin(users, eq(users.id, devices.userId))
      .leftJoin(
        devicePrefs,
        and(eq(devicePrefs.deviceId, devices.id), eq(devicePrefs.projectId, $.projectId)),
      )
      .where(
        and(
          isNotNull(devices.pushToken),
          sql`(${$.projectId}::uuid is null or ${hasAccessTo($.projectId)})`,
          only($ as Slots<Required<Values>>),
        ),
      );
  });
}

/** Every signed-in device whose user has access to the project, with its switches. */
export const selectProjectDevices = selectDevices(() => undefined);
const selectOneDevice = selectDevices(($) => eq(devices.id, $.deviceId));

// A withdrawal takes back what was shown, so it passes whatever the switch says now.
function wants(prefs: DevicePrefs, { action, type }: Subject): boolean {
  const name = switches[type];
  return action === 'withdraw' || name === null || prefs[name];
}

export async function findRecipients(db: Db, now: string, subject: Subject): Promise<Recipient[]> {
  const candidates = await selectProjectDevices(db, { projectId: subject.projectId, now });
  return candidates.filter((device) => wants(device, subject));
}

/** Decides again for a push that leaves later than it was made. */
export async function stillRecipient(
  db: Db,
  now: string,
  deviceId: string,
  subject: Subject,
): Promise<Recipient | undefined> {
  const candidates = await selectOneDevice(db, { projectId: subject.projectId, now, deviceId });
  return candidates.find((device) => wants(device, subject));
}
