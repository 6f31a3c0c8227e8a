import type { Conversation } from '@shopbell/contracts';

import { Change } from '../../core/change';
import { SECOND, shift } from '../../core/clock';
import type { ProjectRow } from '../../core/db/schema';
import { opensAt } from '../../core/hours';
import { defineJob, handleJob, type JobHandler, type JobKind } from '../../core/outbox/jobs';
import { readProject } from '../../core/readProject';
import { tellHolderJob, type UnseenSpell } from '../conversations/attentionJobs';
import { lockConversation } from '../conversations/conversationRecord';
import { handOff, holderGone } from '../conversations/handOff';
import { lastCustomerWords } from '../conversations/messageRecord';
import { rationSound } from '../notifications/rationSound';
import { findRecipients } from '../notifications/recipients';
import { sendPush } from '../notifications/sendPush';
import { chatPush } from './chatPush';

const INTERVALS_UNTIL_RELEASE = 5;

/** `countedFrom` replaces `unseenSince` as the start of the wait, after a restore. */
export const nudgeHolderJob = defineJob<UnseenSpell & { countedFrom?: string }>('nudge-holder');
const releaseChatJob = defineJob<UnseenSpell>('release-chat');

interface HeldChat {
  change: Change;
  project: ProjectRow;
  chat: Conversation;
}

function whileUnseen<Spell extends UnseenSpell>(
  kind: JobKind<Spell>,
  act: (held: HeldChat, spell: Spell) => Promise<unknown>,
): JobHandler {
  return handleJob(kind, (services, spell) =>
    Change.apply({ services }, async (change) => {
      const locked = await lockConversation(change.tx, spell.conversationId);
      if (locked.unseenSince !== spell.unseenSince) return;
      const chat = locked.conversation;
      const project = await readProject(change.tx, chat.projectId);
      if (project.status === 'active') await act({ change, project, chat }, spell);
    }),
  );
}

async function pushToHolder(held: HeldChat, title: string, words: string): Promise<void> {
  const { change, project, chat } = held;
  const now = change.now();
  const push = chatPush(project, chat, { type: 'message', title, words });
  const everyone = await findRecipients(change.tx, now, push);
  const devices = everyone.filter((device) => device.userId === chat.assigneeId);
  const isAfterHours = opensAt(project, now) !== undefined;
  await sendPush(change, isAfterHours ? devices : await rationSound(change, devices, now), push);
}

function intervalsAfter(time: string, count: number, project: ProjectRow): { runAt: string } {
  return { runAt: shift(time, count * project.remindAfterSeconds * SECOND) };
}

/** A holder is told of a message, then nudged, and at last loses the chat, unless they look. */
export const watchHolder: JobHandler[] = [
  whileUnseen(tellHolderJob, async (held, { preview, beginsSpell, ...spell }) => {
    await pushToHolder(held, held.chat.customerName, preview);
    const nudgeTime = intervalsAfter(spell.unseenSince, 1, held.project);
    if (beginsSpell) held.change.enqueue(nudgeHolderJob, spell, nudgeTime);
  }),

  whileUnseen(nudgeHolderJob, async (held, { countedFrom, ...spell }) => {
    const { change, project, chat } = held;
    const words = (await lastCustomerWords(change.tx, chat.id)) ?? '';
    await pushToHolder(held, `${chat.customerName} is waiting for you`, words);
    const start = countedFrom ?? spell.unseenSince;
    const releaseTime = intervalsAfter(start, INTERVALS_UNTIL_RELEASE, project);
    change.enqueue(releaseChatJob, spell, releaseTime);
  }),

  whileUnseen(releaseChatJob, ({ change, project, chat }) => {
    const cause = holderGone(`${chat.assigneeName} has not seen the customer's last message.`);
    return handOff(change, project, chat.id, cause);
  }),
];
