import { channelKindNames, pathOfTarget, type Conversation } from '@shopbell/contracts';
import { and, eq } from 'drizzle-orm';

import { findUserWithAccess } from '../../core/access/projectAccess';
import { MINUTE, shift } from '../../core/clock';
import { readCounts } from '../../core/counts/counts';
import { isOneOf } from '../../core/db/expressions';
import { conversations, waitingMails, type ProjectRow } from '../../core/db/schema';
import { opensAt } from '../../core/hours';
import { found } from '../../core/http/refusals';
import type { Mail } from '../../core/mail/mailer';
import { defineJob, handleJob } from '../../core/outbox/jobs';
import { readProject } from '../../core/readProject';
import type { Services } from '../../core/services';
import { conversationColumns } from '../conversations/conversationRecord';
import { needsHuman } from '../conversations/handOff';

const BETWEEN_MAILS_MS = 5 * MINUTE;
const MOST_NAMED = 200;

export const waitingMailJob = defineJob<{ projectId: string; userId: string }>('waiting-mail');

/** Names everyone who is waiting, and never what they wrote. Undefined if there is no one to tell. */
async function compose(
  { db, clock, settings }: Services,
  project: ProjectRow,
  userId: string,
): Promise<Mail | undefined> {
  const person = await findUserWithAccess(db, userId, project.id);
  const waiting = await db
    .select(conversationColumns)
    .from(conversations)
    .where(and(eq(conversations.projectId, project.id), isOneOf(conversations.status, ['handoff'])))
    .orderBy(conversations.handoffAt)
    .limit(MOST_NAMED);
  const [first] = waiting;
  if (!person || !first || project.status === 'archived') return undefined;

  const app = `${settings.publicUrl}/app/`;
  const describe = ({ id, customerName, channelKind, handoffAt }: Conversation): string => {
    const waitedMs = Date.parse(clock.now()) - Date.parse(handoffAt ?? clock.now());
    const waited = waitedMs < MINUTE ? 'under a minute' : `${Math.floor(waitedMs / MINUTE)} min`;
    const heading = `${customerName} on ${channelKindNames[channelKind]}, waiting ${waited}`;
    const path = pathOfTarget({ projectId: project.id, targetType: 'conversation', targetId: id });
    return `${heading}\n${app}${path}`;
  };
  const paragraphs = [`Waiting for a human at ${project.name}:`, ...waiting.map(describe)];
  let total = waiting.length;
  if (total === MOST_NAMED) {
    total = (await readCounts(db, project.id)).counts.openHandoffs;
    paragraphs.push(
      `All ${total} are in the inbox:\n${app}projects/${project.id}/inbox?filter=handoff`,
    );
  }
  const headline = total === 1 ? needsHuman(first) : `${total} customers need a human`;
  return {
    to: person.email,
    subject: `${headline} · ${project.name}`,
    text: `${paragraphs.join('\n\n')}\n`,
  };
}

export const sendWaitingMail = handleJob(
  waitingMailJob,
  async (services, { projectId, userId }) => {
    const { db, clock, mailer } = services;
    const isThisDebt = and(eq(waitingMails.projectId, projectId), eq(waitingMails.userId, userId));
    const debt = found(await db.select().from(waitingMails).where(isThisDebt));
    if (debt.covered >= debt.requested) return undefined;

    const now = clock.now();
    const allowedAt = debt.sentAt && shift(debt.sentAt, BETWEEN_MAILS_MS);
    if (allowedAt && allowedAt > now) return { retryAt: allowedAt };
    const project = await readProject(db, projectId);
    const opening = opensAt(project, now);
    // The hours may be changed meanwhile, so it looks again rather than sleeping until they start.
    if (opening) return { retryAt: [opening, shift(now, MINUTE)].sort()[0] ?? opening };

    const mail = await compose(services, project, userId);
    if (mail) await mailer.send(mail);
    const after = await db
      .update(waitingMails)
      .set({ covered: debt.requested, sentAt: mail ? clock.now() : debt.sentAt })
      .where(isThisDebt)
      .returning();
    return found(after).requested > debt.requested ? { retryAt: now } : undefined;
  },
);
