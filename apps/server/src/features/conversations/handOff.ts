import type { ActivityAction, Conversation } from '@shopbell/contracts';
import { and, eq, not } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { InProject } from '../../core/access/callers';
import { hasAccessTo } from '../../core/access/projectAccess';
import { Change } from '../../core/change';
import { isOneOf } from '../../core/db/expressions';
import { conversations, projects, users, type ProjectRow } from '../../core/db/schema';
import { Refusal } from '../../core/http/refusals';
import { raiseAlert } from '../alerts/raiseAlert';
import { detectHandoff } from '../detection/detectHandoff';
import { changeStatus } from './changeStatus';
import { readConversation } from './conversationRecord';
import { lastCustomerWords } from './messageRecord';
import { whereItStands } from './standing';

export interface HandoffCause {
  move: 'handOff' | 'release';
  action: ActivityAction;
  /** A sentence for the operator. */
  reason: string;
  detail?: string;
  match?: string;
}

export function causeInMessage(text: string, project: ProjectRow): HandoffCause | undefined {
  const detection = detectHandoff(text, project.handoffKeywords);
  if (!detection) return undefined;
  if (detection.kind === 'request') {
    return {
      move: 'handOff',
      action: 'conversation.human_requested',
      reason: 'Asked for a human.',
    };
  }
  return {
    move: 'handOff',
    action: 'conversation.keyword_matched',
    reason: `Matched the keyword “${detection.keyword}”.`,
    detail: detection.keyword,
    match: detection.matchedText,
  };
}

export function holderGone(reason: string): HandoffCause {
  return { move: 'release', action: 'conversation.released', reason, detail: reason };
}

export function needsHuman({ customerName }: Conversation): string {
  return `${customerName} needs a human`;
}

/** Moves a chat to handoff and raises its one alert. Undefined when its status forbids that. */
export async function handOff(
  change: Change,
  project: ProjectRow,
  id: string,
  { reason, match, ...cause }: HandoffCause,
  words?: string,
): Promise<Conversation | undefined> {
  const handoff = { reason, match, alertId: newId() };
  const conversation = await changeStatus(change, project, id, { ...cause, handoff });
  if (!conversation) return undefined;
  const detail = words ?? (await lastCustomerWords(change.tx, id)) ?? reason;
  const alert = { id: handoff.alertId, detail };
  await raiseAlert(change, project, {
    ...alert,
    type: 'handoff',
    title: needsHuman(conversation),
    targetType: 'conversation',
    targetId: id,
  });
  // A release is rung by its job instead, since it can also happen in an archived project.
  if (cause.move === 'handOff')
    await change.services.startRinging(change, project, conversation, alert);
  return conversation;
}

/** The AI asks for a person. If one is already called for or there, that is the answer. */
export function requestHandoff(
  caller: InProject,
  id: string,
  reason: string,
): Promise<Conversation> {
  return Change.apply(caller, async (change) => {
    const cause = { move: 'handOff', action: 'conversation.handed_off', reason } as const;
    const conversation =
      (await handOff(change, caller.project, id, { ...cause, detail: reason })) ??
      (await readConversation(change.tx, id));
    if (conversation.status === 'closed') {
      throw new Refusal('wrong_status', whereItStands(conversation));
    }
    return conversation;
  });
}

/** Sends back to handoff the chats that someone holds in projects they can no longer open. */
export async function releaseChatsOf(change: Change, userId: string): Promise<void> {
  const stranded = await change.tx
    .select({ id: conversations.id, project: projects, holderName: users.shownName })
    .from(conversations)
    .innerJoin(projects, eq(projects.id, conversations.projectId))
    .innerJoin(users, eq(users.id, conversations.assigneeId))
    .where(
      and(
        eq(conversations.assigneeId, userId),
        isOneOf(conversations.status, ['human']),
        not(hasAccessTo(conversations.projectId)),
      ),
    )
    .for('no key update', { of: conversations });
  for (const { id, project, holderName } of stranded) {
    await handOff(change, project, id, holderGone(`${holderName} no longer has access.`));
  }
}
