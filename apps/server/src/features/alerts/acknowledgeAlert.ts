import type { Alert } from '@shopbell/contracts';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { increment } from '../../core/db/expressions';
import { prepared, type Slots } from '../../core/db/prepared';
import { alerts } from '../../core/db/schema';
import { found } from '../../core/http/refusals';
import { dropPushesOfAlert } from '../notifications/sendPush';
import { alertColumns } from './alertColumns';

const markAcknowledged = prepared((db, $: Slots<{ id: string; userId: string; now: string }>) =>
  db
    .update(alerts)
    .set({ acknowledgedBy: $.userId, acknowledgedAt: $.now, version: increment(alerts.version) })
    .where(and(eq(alerts.id, $.id), isNull(alerts.acknowledgedBy)))
    .returning(alertColumns),
);

/** Acknowledges in the name of whoever is acting. Undefined if that had been done already. */
export async function settleAlert(change: Change, id: string): Promise<Alert | undefined> {
  const { tx, actor } = change;
  if (!actor) return undefined;
  const [alert] = await markAcknowledged(tx, { id, userId: actor.id, now: change.now() });
  if (!alert) return undefined;
  if (alert.type !== 'handoff') await dropPushesOfAlert(change, id);
  change.count(alert.projectId, 'unacknowledgedAlerts', -1);
  change.emit(alert.projectId, 'alert:updated', alert);
  return alert;
}

export function acknowledgeAlert(staff: Staff, id: string): Promise<Alert> {
  return Change.apply(staff, async (change) => {
    const alert = await settleAlert(change, id);
    if (alert) change.record('alert.acknowledged', { ...alert, name: alert.title });
    return (
      alert ?? found(await change.tx.select(alertColumns).from(alerts).where(eq(alerts.id, id)))
    );
  });
}

/** When its ringing starts again, an alert needs attention again, and can be silenced again. */
export async function reviveAlert(change: Change, id: string): Promise<void> {
  const [alert] = await change.tx
    .update(alerts)
    .set({ acknowledgedBy: null, acknowledgedAt: null, version: increment(alerts.version) })
    .where(and(eq(alerts.id, id), isNotNull(alerts.acknowledgedBy)))
    .returning(alertColumns);
  if (!alert) return;
  change.count(alert.projectId, 'unacknowledgedAlerts', 1);
  change.emit(alert.projectId, 'alert:updated', alert);
}
