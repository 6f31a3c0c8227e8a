import { cleanText, limits, shorten, type Conversation } from '@shopbell/contracts';
import { and, eq } from 'drizzle-orm';

import { Change } from '../../core/change';
import { MINUTE, SECOND, shift } from '../../core/clock';
import { prepared, type Slots } from '../../core/db/prepared';
import { conversations, messages } from '../../core/db/schema';
import type { Reply } from '../../core/http/outbound';
import { backOff, defineJob, handleJob } from '../../core/outbox/jobs';
import { postWebhook } from '../webhooks/postWebhook';
import { FINAL_REFUSAL } from '../webhooks/tellPlatform';
import { conversationColumns } from './conversationRecord';
import { failReply, setDelivery } from './deliveryState';

const GIVE_UP_AFTER_MS = 10 * MINUTE;
const LONGEST_WAIT_MS = 10 * SECOND;

const replyJob = defineJob<{ messageId: string }>('reply', 256);

/** A chat's replies form a line of their own, which no other webhook can block. */
export function queueReply(change: Change, chat: Conversation, messageId: string): void {
  change.enqueue(replyJob, { messageId }, { line: chat.id, lane: chat.projectId });
}

const selectPending = prepared((db, $: Slots<{ messageId: string }>) => {
  const { text, sentAt, refusals } = messages;
  return db
    .select({ conversation: conversationColumns, text, sentAt, refusals })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(eq(messages.id, $.messageId), eq(messages.deliveryState, 'pending')));
});

/** The platform's answer need not be JSON, nor hold the field. */
function fieldOf(reply: Reply, name: 'externalId' | 'reason', max: number): string | undefined {
  try {
    const value: unknown = 'body' in reply && JSON.parse(reply.body)[name];
    return (typeof value === 'string' && shorten(cleanText(value).trim(), max)) || undefined;
  } catch {
    return undefined;
  }
}

export const deliverReply = handleJob(replyJob, async (services, { messageId }, attempt) => {
  const [pending] = await selectPending(services.db, { messageId });
  if (!pending) return undefined;
  const { conversation, text, sentAt, refusals } = pending;
  const thisSending = { from: ['pending' as const], refusals };

  async function fail(failureReason: string, isRefusal = false): Promise<undefined> {
    await Change.apply({ services }, (change) =>
      failReply(change, conversation, messageId, { ...thisSending, failureReason, isRefusal }),
    );
  }

  if (services.clock.now() >= shift(attempt.createdAt, GIVE_UP_AFTER_MS)) {
    return fail('The platform did not accept it within 10 minutes.');
  }
  // After a time-out the platform may have sent it after all, so only a refusal changes the id.
  const webhookId = refusals === 0 ? messageId : `${messageId}-${refusals}`;
  const { id: conversationId, projectId, channelId, channelKind, customerHandle } = conversation;
  const delivery = await postWebhook(services, projectId, webhookId, {
    type: 'reply.created',
    timestamp: sentAt,
    data: { messageId, conversationId, channelId, channelKind, customerHandle, text },
  });
  if (!delivery) return fail('No webhook is set, so the reply had nowhere to go.');

  const { reply, report } = delivery;
  if (report.ok) {
    const channelMessageId = fieldOf(reply, 'externalId', limits.externalId);
    await Change.apply({ services }, (change) =>
      setDelivery(change, conversation, messageId, {
        ...thisSending,
        to: 'sent',
        channelMessageId,
      }),
    );
    return undefined;
  }
  if (reply.status === FINAL_REFUSAL) {
    return fail(fieldOf(reply, 'reason', limits.note) ?? 'The platform refused it.', true);
  }
  const wait = { longestWaitMs: LONGEST_WAIT_MS, askedMs: reply.retryAfterMs };
  return backOff(services.clock.now(), attempt, wait);
});
