import {
  isHeldBy,
  type BodyOf,
  type Conversation,
  type endpoints,
  type Message,
} from '@shopbell/contracts';
import { and, eq } from 'drizzle-orm';

import type { Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { messages } from '../../core/db/schema';
import { found, Refusal } from '../../core/http/refusals';
import type { Stored } from '../../core/http/route';
import { appendMessage } from './appendMessage';
import { asTarget, lockConversation } from './conversationRecord';
import { queueReply } from './deliverReply';
import { setDelivery } from './deliveryState';
import { markSeen } from './markSeen';
import { messageColumns, selectRepeat } from './messageRecord';
import { whereItStands } from './standing';

function notHolder(conversation: Conversation): Refusal {
  const holderName = conversation.assigneeName ?? undefined;
  return new Refusal('not_holder', whereItStands(conversation), { holderName });
}

export function sendReply(
  staff: Staff,
  conversationId: string,
  { clientId, text, version }: BodyOf<typeof endpoints.messages.reply>,
): Promise<Stored<Message>> {
  const { user } = staff;
  const key = { sender: 'operator', senderKey: clientId } as const;
  return Change.apply(staff, async (change) => {
    const { conversation, unseenSince } = await lockConversation(change.tx, conversationId);

    if (isHeldBy(conversation, user.id)) {
      const now = change.now();
      const reply = { ...key, operator: user, text, attachment: null, sentAt: now, arrivedAt: now };
      const gate = { customer: conversation, status: conversation.status };
      const stored = await appendMessage(change.tx, change, gate, reply);
      if (stored) {
        if (unseenSince) await markSeen(change.tx, conversationId, user.id, version);
        queueReply(change, conversation, stored.message.id);
        return { record: stored.message, isNew: true };
      }
    }

    // A reply whose answer was lost settles as itself, whoever holds the chat by now.
    const [repeat] = await selectRepeat(change.tx, { conversationId, ...key });
    if (!repeat) throw notHolder(conversation);
    if (repeat.text !== text || repeat.operatorId !== user.id) {
      throw new Refusal('client_id_reused', 'This clientId belongs to a different reply.');
    }
    return { record: repeat, isNew: false };
  });
}

export function retryReply(staff: Staff, conversationId: string, id: string): Promise<Message> {
  return Change.apply(staff, async (change) => {
    const { conversation } = await lockConversation(change.tx, conversationId);
    const isReply = and(
      eq(messages.conversationId, conversationId),
      eq(messages.sender, 'operator'),
    );
    const reply = found(
      await change.tx
        .select(messageColumns)
        .from(messages)
        .where(and(eq(messages.id, id), isReply)),
    );
    if (!isHeldBy(conversation, staff.user.id)) throw notHolder(conversation);

    const retried = await setDelivery(change, conversation, id, {
      from: ['failed'],
      to: 'pending',
      channelMessageId: null,
    });
    if (!retried) return reply;
    queueReply(change, conversation, id);
    change.record('conversation.reply_retried', asTarget(conversation));
    return retried;
  });
}
