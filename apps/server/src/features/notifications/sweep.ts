import { and, isNull, lt, not, or } from 'drizzle-orm';

import { DAY, shift } from '../../core/clock';
import { devices, pushes } from '../../core/db/schema';
import type { Services } from '../../core/services';

export async function sweepNotifications({ db, clock }: Services): Promise<void> {
  const daysAgo = (days: number): string => shift(clock.now(), -days * DAY);
  const isSpent = and(not(pushes.relevant), lt(pushes.createdAt, daysAgo(7)));
  await db.delete(pushes).where(or(isSpent, lt(pushes.createdAt, daysAgo(30))));
  await db
    .delete(devices)
    .where(and(isNull(devices.sessionId), lt(devices.registeredAt, daysAgo(90))));
}
