import type { Conversation, Message } from '@shopbell/contracts';
import { and, eq, inArray } from 'drizzle-orm';

import type { Change } from '../../core/change';
import { increment } from '../../core/db/expressions';
import { messages } from '../../core/db/schema';
import { readProject } from '../../core/readProject';
import { raiseAlert } from '../alerts/raiseAlert';
import { asTarget } from './conversationRecord';
import { messageColumns } from './messageRecord';

type DeliveryState = Message['deliveryState'];

interface DeliveryChange {
  from: DeliveryState[];
  to: DeliveryState;
  failureReason?: string;
  channelMessageId?: string | null;
  /** The platform said no, so it has spent the webhook id. */
  isRefusal?: boolean;
  /** Applies only to the sending with this many refusals behind it, and not to a later retry. */
  refusals?: number;
}

/** Undefined when the message is no longer in one of the `from` states. */
export async function setDelivery(
  change: Change,
  { projectId }: Conversation,
  messageId: string,
  { from, to, failureReason, channelMessageId, isRefusal, refusals }: DeliveryChange,
): Promise<Message | undefined> {
  const [message] = await change.tx
    .update(messages)
    .set({
      deliveryState: to,
      failureReason: failureReason ?? null,
      channelMessageId,
      refusals: increment(messages.refusals).if(isRefusal),
      version: increment(messages.version),
    })
    .where(
      and(
        eq(messages.id, messageId),
        inArray(messages.deliveryState, from),
        refusals === undefined ? undefined : eq(messages.refusals, refusals),
      ),
    )
    .returning(messageColumns);
  if (message) change.emit(projectId, 'message:updated', message);
  return message;
}

/** Marks a reply failed and makes sure that someone hears of it. */
export async function failReply(
  change: Change,
  conversation: Conversation,
  messageId: string,
  failure: Omit<DeliveryChange, 'to'> & { failureReason: string },
): Promise<Message | undefined> {
  const message = await setDelivery(change, conversation, messageId, { ...failure, to: 'failed' });
  if (!message) return undefined;
  change.record('conversation.reply_failed', asTarget(conversation), failure.failureReason);
  await raiseAlert(change, await readProject(change.tx, conversation.projectId), {
    type: 'system',
    title: `A reply to ${conversation.customerName} failed`,
    detail: failure.failureReason,
    targetType: 'conversation',
    targetId: conversation.id,
  });
  return message;
}
