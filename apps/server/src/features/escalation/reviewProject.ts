import { and, eq, isNotNull, or } from 'drizzle-orm';

import { Change } from '../../core/change';
import { isOneOf } from '../../core/db/expressions';
import { conversations } from '../../core/db/schema';
import { handleJob } from '../../core/outbox/jobs';
import { reviewProjectJob, reviewRingingJob } from '../conversations/attentionJobs';
import { nudgeHolderJob } from './watchHolder';

const { id, status, unseenSince } = conversations;

const needsSomeone = or(
  isOneOf(status, ['handoff']),
  and(isOneOf(status, ['human']), isNotNull(unseenSince)),
);

export const reviewProject = handleJob(reviewProjectJob, (services, { projectId, isRestored }) =>
  Change.apply({ services }, async (change) => {
    const chats = await change.tx
      .select({ conversationId: id, unseenSince })
      .from(conversations)
      .where(and(eq(conversations.projectId, projectId), needsSomeone));
    for (const { conversationId, unseenSince } of chats) {
      change.enqueue(
        reviewRingingJob,
        { conversationId, mayRestart: isRestored },
        { lane: projectId },
      );
      if (isRestored && unseenSince) {
        const countedFrom = change.now();
        change.enqueue(nudgeHolderJob, { conversationId, unseenSince, countedFrom });
      }
    }
  }),
);
