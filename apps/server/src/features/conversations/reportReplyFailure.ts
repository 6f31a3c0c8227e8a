import type { Message } from '@shopbell/contracts';
import { and, desc, eq } from 'drizzle-orm';

import type { InProject } from '../../core/access/callers';
import { Change } from '../../core/change';
import { conversations, messages } from '../../core/db/schema';
import { found } from '../../core/http/refusals';
import { conversationColumns } from './conversationRecord';
import { failReply } from './deliveryState';
import { messageColumns } from './messageRecord';

interface FailureReport {
  messageId?: string | null;
  externalId?: string | null;
  reason: string;
}

/** The channel rejected a reply after the platform had accepted it. */
export function reportReplyFailure(
  caller: InProject,
  { messageId, externalId, reason }: FailureReport,
): Promise<Message> {
  return Change.apply(caller, async (change) => {
    const rows = await change.tx
      .select({ reply: messageColumns, conversation: conversationColumns })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(
        and(
          messageId ? eq(messages.id, messageId) : eq(messages.channelMessageId, externalId ?? ''),
          eq(messages.sender, 'operator'),
          eq(conversations.projectId, caller.project.id),
        ),
      )
      .orderBy(desc(messages.sentAt));
    const { reply, conversation } = found(rows, 'This project has no such reply.');
    // The report can overtake the platform's own acceptance, so it also applies while pending.
    const failed = await failReply(change, conversation, reply.id, {
      from: ['pending', 'sent'],
      failureReason: reason,
      isRefusal: true,
    });
    return failed ?? reply;
  });
}
