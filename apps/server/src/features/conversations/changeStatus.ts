import {
  moves,
  type ActivityAction,
  type Conversation,
  type ConversationStatus,
  type Move,
} from '@shopbell/contracts';
import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Change } from '../../core/change';
import { increment } from '../../core/db/expressions';
import { prepared, type Slots } from '../../core/db/prepared';
import { conversations, type ProjectRow } from '../../core/db/schema';
import { opensAt } from '../../core/hours';
import { settleAlert } from '../alerts/acknowledgeAlert';
import { tellPlatform } from '../webhooks/tellPlatform';
import { reviewRingingJob } from './attentionJobs';
import { asTarget, conversationColumns } from './conversationRecord';

export interface StatusChange {
  move: Move;
  action: ActivityAction;
  detail?: string;
  /** Refuses the move if the chat was taken, or the customer wrote, after this version. */
  seenVersion?: number;
  handoff?: { reason: string; match?: string; alertId: string };
}

interface Values {
  id: string;
  from: ConversationStatus[];
  to: ConversationStatus;
  seenVersion: number | null;
  assigneeId: string | null;
  handoffAt: string | null;
  reason: string | null;
  match: string | null;
  alertId: string | null;
}

// The one conditional update. It locks the row even when the condition fails, so the caller can
// then read exactly what stood in the way.
const moveIfAllowed = prepared((db, $: Slots<Values>) => {
  const { id, status, newsVersion, handoffAlertId, version } = conversations;
  const before = db
    .$with('before')
    .as(
      db
        .select({ id, status, newsVersion, handoffAlertId })
        .from(conversations)
        .where(eq(id, $.id))
        .for('no key update'),
    );
  // Whoever takes over can still read why the chat was handed off.
  const keptWhenTaken = (column: PgColumn, value: Slots<Values>['reason']) =>
    sql`case when ${$.to} = 'human' then ${column} else ${value} end`;

  return db
    .with(before)
    .update(conversations)
    .set({
      status: $.to,
      assigneeId: $.assigneeId,
      version: increment(version),
      newsVersion: increment(version),
      handoffAt: $.handoffAt,
      handoffAlertId: $.alertId,
      handoffReason: keptWhenTaken(conversations.handoffReason, $.reason),
      handoffMatch: keptWhenTaken(conversations.handoffMatch, $.match),
      holdingLineId: null,
      unseenSince: null,
    })
    .from(before)
    .where(
      and(
        eq(id, before.id),
        sql`${before.status} = any(${$.from})`,
        sql`(${before.newsVersion} > ${$.seenVersion}) is not true`,
      ),
    )
    .returning({
      conversation: conversationColumns,
      from: before.status,
      endedAlertId: before.handoffAlertId,
    });
});

/** Makes every change of a conversation's status. Undefined when its state forbids the move. */
export async function changeStatus(
  change: Change,
  project: ProjectRow,
  id: string,
  { move, action, detail, seenVersion, handoff }: StatusChange,
): Promise<Conversation | undefined> {
  const { to } = moves[move];
  const [moved] = await moveIfAllowed(change.tx, {
    id,
    ...moves[move],
    seenVersion: seenVersion ?? null,
    assigneeId: to === 'human' ? (change.actor?.id ?? null) : null,
    handoffAt: handoff ? change.now() : null,
    reason: handoff?.reason ?? null,
    match: handoff?.match ?? null,
    alertId: handoff?.alertId ?? null,
  });
  if (!moved) return undefined;

  const { conversation, from, endedAlertId } = moved;
  const entered = (status: ConversationStatus): number => +(to === status) - +(from === status);
  change.count(project.id, 'openChats', -entered('closed'));
  change.count(project.id, 'openHandoffs', entered('handoff'));
  change.emit(project.id, 'conversation:updated', conversation);

  // A chat that comes from the AI is rung by `handOff` itself, once it has its alert.
  if (move !== 'handOff' && (entered('handoff') || entered('human'))) {
    change.enqueue(reviewRingingJob, { conversationId: id });
  }
  if (endedAlertId) await settleAlert(change, endedAlertId);
  change.record(action, asTarget(conversation), detail);
  tellPlatform(change, conversation, {
    type: 'conversation.status_changed',
    data: {
      conversationId: id,
      channelId: conversation.channelId,
      customerHandle: conversation.customerHandle,
      status: to,
      version: conversation.version,
      opensAt: opensAt(project, change.now()),
    },
  });
  return conversation;
}
