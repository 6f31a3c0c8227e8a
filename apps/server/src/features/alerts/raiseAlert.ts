import type { Alert } from '@shopbell/contracts';
import { v7 as newId } from 'uuid';

import type { Change } from '../../core/change';
import { prepared, type Slots } from '../../core/db/prepared';
import { alerts, type ProjectRow } from '../../core/db/schema';
import { findRecipients } from '../notifications/recipients';
import { sendPush } from '../notifications/sendPush';

type NewAlert = Pick<Alert, 'type' | 'title' | 'detail' | 'targetType' | 'targetId'> & {
  id?: string;
};

const insertAlert = prepared((db, $: Slots<Alert>) => {
  const { id, projectId, type, severity, title, detail, targetType, targetId, createdAt } = $;
  return db
    .insert(alerts)
    .values({ id, projectId, type, severity, title, detail, targetType, targetId, createdAt });
});

// These never sound, so that they cannot use up the moment in which a handoff would have.
async function pushQuietly(change: Change, project: ProjectRow, alert: Alert): Promise<void> {
  const { type, title, projectId, targetType, targetId } = alert;
  const content = {
    action: 'show',
    tag: `${type}:${targetId}`,
    body: `${project.name} · ${alert.detail}`,
    type,
    title,
    projectId,
    targetType,
    targetId,
  } as const;
  await sendPush(change, await findRecipients(change.tx, change.now(), content), content, alert.id);
}

/** A handoff's ringing is the escalation's business; every other alert is pushed from here. */
export async function raiseAlert(
  change: Change,
  project: ProjectRow,
  { id = newId(), ...wording }: NewAlert,
): Promise<void> {
  const alert: Alert = {
    id,
    projectId: project.id,
    severity: wording.type === 'new_order' ? 'info' : 'urgent',
    ...wording,
    acknowledgedBy: null,
    acknowledgedByName: null,
    createdAt: change.now(),
    version: 1,
  };
  await insertAlert(change.tx, alert);
  change.count(project.id, 'unacknowledgedAlerts', 1);
  change.emit(project.id, 'alert:created', alert);
  if (alert.type !== 'handoff') await pushQuietly(change, project, alert);
}
