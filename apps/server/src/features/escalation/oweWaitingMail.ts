import { and, notInArray, or, sql } from 'drizzle-orm';

import { isMemberOf } from '../../core/access/projectAccess';
import type { Change } from '../../core/change';
import { increment } from '../../core/db/expressions';
import { users, waitingMails } from '../../core/db/schema';
import { selectProjectDevices } from '../notifications/recipients';
import type { Step } from './ladder';
import { waitingMailJob } from './sendWaitingMail';

/** People with handoffs switched off on every device that they are signed in on. */
async function whoOptedOut(change: Change, projectId: string): Promise<string[]> {
  const devices = await selectProjectDevices(change.tx, { projectId, now: change.now() });
  const listening = new Set(
    devices.filter((device) => device.handoffs).map(({ userId }) => userId),
  );
  return devices.map(({ userId }) => userId).filter((userId) => !listening.has(userId));
}

/** Notes that the people whom this step mails are owed one. The mail's own job keeps the cap. */
export async function oweWaitingMail(
  change: Change,
  projectId: string,
  { mailsMembers, mailsAdmins }: Step,
): Promise<void> {
  if (!mailsMembers && !mailsAdmins) return;
  const optedOut = await whoOptedOut(change, projectId);
  const isWillingMember = and(isMemberOf(projectId), notInArray(users.id, optedOut));
  const people = await change.tx
    .select({ userId: users.id })
    .from(users)
    .where(or(isWillingMember?.if(mailsMembers), sql`${users.isSuperAdmin}`.if(mailsAdmins)))
    .orderBy(users.id);
  if (people.length === 0) return;

  const debts = await change.tx
    .insert(waitingMails)
    .values(people.map(({ userId }) => ({ projectId, userId })))
    .onConflictDoUpdate({
      target: [waitingMails.projectId, waitingMails.userId],
      set: { requested: increment(waitingMails.requested) },
    })
    .returning();
  for (const { userId, requested, covered } of debts) {
    const hasJob = requested - covered > 1;
    const line = `${projectId}:${userId}`;
    if (!hasJob) change.enqueue(waitingMailJob, { projectId, userId }, { line });
  }
}
