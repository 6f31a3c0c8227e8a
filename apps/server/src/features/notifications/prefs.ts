import type { DevicePrefs } from '@shopbell/contracts';
import { and, eq } from 'drizzle-orm';

import type { Staff } from '../../core/access/callers';
import { devicePrefs } from '../../core/db/schema';
import { found } from '../../core/http/refusals';
import { ownDevice } from './devices';

const { handoffs, orders, alerts } = devicePrefs;

/** Members are rung without ever opening the screen; a visiting super admin opts in. */
function untouchedPrefs({ isMember }: Staff): DevicePrefs {
  return { handoffs: isMember, orders: isMember, alerts: isMember };
}

export async function readPrefs(staff: Staff, installId: string): Promise<DevicePrefs> {
  const device = await ownDevice(staff, installId);
  const [prefs] = await staff.services.db
    .select({ handoffs, orders, alerts })
    .from(devicePrefs)
    .where(and(eq(devicePrefs.deviceId, device.id), eq(devicePrefs.projectId, staff.project.id)));
  return prefs ?? untouchedPrefs(staff);
}

export async function setPrefs(
  staff: Staff,
  installId: string,
  switched: Partial<DevicePrefs>,
): Promise<DevicePrefs> {
  const device = await ownDevice(staff, installId);
  const key = { deviceId: device.id, projectId: staff.project.id };
  const rows = await staff.services.db
    .insert(devicePrefs)
    .values({ ...key, ...untouchedPrefs(staff), ...switched })
    .onConflictDoUpdate({
      target: [devicePrefs.deviceId, devicePrefs.projectId],
      set: { ...key, ...switched },
    })
    .returning({ handoffs, orders, alerts });
  return found(rows);
}
