import type { Conversation, PushType } from '@shopbell/contracts';

import { Change } from '../../core/change';
import { SECOND, shift } from '../../core/clock';
import type { ProjectRow } from '../../core/db/schema';
import { opensAt } from '../../core/hours';
import { found } from '../../core/http/refusals';
import { handleJob } from '../../core/outbox/jobs';
import { readProject } from '../../core/readProject';
import type { Services } from '../../core/services';
import { reviveAlert } from '../alerts/acknowledgeAlert';
import { reviewRingingJob } from '../conversations/attentionJobs';
import { lockConversation } from '../conversations/conversationRecord';
import { needsHuman } from '../conversations/handOff';
import { lastCustomerWords } from '../conversations/messageRecord';
import { rationSound } from '../notifications/rationSound';
import { findRecipients } from '../notifications/recipients';
import { sendPush, withdrawPushes } from '../notifications/sendPush';
import { chatPush } from './chatPush';
import { deleteLadder, saveLadder, selectHandoff, selectReach } from './handoffState';
import { CONFIRM_WITHIN_MS, isSpent, nextReviewAt, nextStep, type Ladder } from './ladder';
import { oweWaitingMail } from './oweWaitingMail';

type Handoff = Awaited<ReturnType<typeof selectHandoff>>[number];

function whyItEnded({ status, assigneeName }: Conversation, project: ProjectRow): string {
  if (project.status === 'archived') return 'Project archived';
  if (status === 'human') return `Taken by ${assigneeName}`;
  return status === 'closed' ? 'Closed' : 'Returned to the AI';
}

async function stopRinging(change: Change, project: ProjectRow, chat: Conversation): Promise<void> {
  await deleteLadder(change.tx, { conversationId: chat.id });
  const isStillHeld = chat.status === 'human' && project.status === 'active';
  const types: PushType[] = isStillHeld ? ['handoff'] : ['handoff', 'message'];
  const title = whyItEnded(chat, project);
  const wording = chatPush(project, chat, { type: 'handoff', title, words: chat.customerName });
  await withdrawPushes(change, types, wording);
}

async function isConfirmed({ tx }: Change, alertId: string, ladder?: Ladder): Promise<boolean> {
  if (!ladder?.confirmBy) return false;
  const { lastConfirmedAt } = found(await selectReach(tx, { alertId }));
  return (lastConfirmedAt ?? '') >= shift(ladder.confirmBy, -CONFIRM_WITHIN_MS);
}

/** Does what is due for a chat in handoff, which the change has locked. */
async function keepRinging(
  change: Change,
  project: ProjectRow,
  chat: Conversation,
  handoff: Handoff,
  restartAskedAt?: string,
): Promise<void> {
  const { tx } = change;
  const conversationId = chat.id;
  const { alertId, acknowledgedAt, ladder: stored } = handoff;

  const restarts =
    restartAskedAt !== undefined &&
    (acknowledgedAt ? acknowledgedAt <= restartAskedAt : stored !== null && isSpent(stored));
  if (restarts) await reviveAlert(change, alertId);
  const ladder = restarts ? undefined : (stored ?? undefined);

  const now = change.now();
  const intervalMs = project.remindAfterSeconds * SECOND;
  const subject = { action: 'show', type: 'handoff', projectId: project.id } as const;
  const devices = await findRecipients(tx, now, subject);
  const situation = {
    now,
    intervalMs,
    opensAt: opensAt(project, now),
    hasDevices: devices.length > 0,
    isConfirmed: await isConfirmed(change, alertId, ladder),
    isAcknowledged: acknowledgedAt !== null && !restarts,
  };
  const step = nextStep(ladder, situation);

  if (step.ring) {
    const words = (stored && (await lastCustomerWords(tx, conversationId))) ?? handoff.words;
    const push = chatPush(project, chat, { type: 'handoff', title: needsHuman(chat), words });
    const reminderIntervalMs = step.ring === 'reminder' ? intervalMs : undefined;
    const recipients =
      step.ring === 'silent'
        ? devices
        : await rationSound(change, devices, now, reminderIntervalMs);
    await sendPush(change, recipients, push, alertId);
  }
  await oweWaitingMail(change, project.id, step);

  const reviewAt = nextReviewAt(step.ladder, situation);
  await saveLadder(tx, { ...step.ladder, conversationId, alertId, reviewAt });
  if (reviewAt && reviewAt !== stored?.reviewAt) {
    change.enqueue(reviewRingingJob, { conversationId }, { runAt: reviewAt, lane: 'reminders' });
  }
}

export const startRinging: Services['startRinging'] = (change, project, chat, alert) =>
  keepRinging(change, project, chat, {
    alertId: alert.id,
    words: alert.detail,
    acknowledgedAt: null,
    ladder: null,
  });

// Under the conversation's lock, so two reviews cannot both ring, nor one ring a chat just taken.
export const reviewRinging = handleJob(reviewRingingJob, (services, review, { createdAt }) =>
  Change.apply({ services }, async (change) => {
    const { conversation } = await lockConversation(change.tx, review.conversationId);
    const project = await readProject(change.tx, conversation.projectId);
    if (conversation.status === 'handoff' && project.status === 'active') {
      const handoff = found(await selectHandoff(change.tx, review));
      const restartAskedAt = review.mayRestart ? createdAt : undefined;
      await keepRinging(change, project, conversation, handoff, restartAskedAt);
    } else {
      await stopRinging(change, project, conversation);
    }
  }),
);
