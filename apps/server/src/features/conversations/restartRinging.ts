import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Change } from '../../core/change';
import { prepared, type Slots } from '../../core/db/prepared';
import { alerts, ladders } from '../../core/db/schema';
import { reviewRingingJob } from './attentionJobs';

const selectStillRinging = prepared(
  (db, $: Slots<{ conversationId: string; alertId: string | null }>) =>
    db
      .select({ reviewAt: ladders.reviewAt })
      .from(ladders)
      .innerJoin(alerts, eq(alerts.id, ladders.alertId))
      .where(
        and(
          eq(ladders.conversationId, $.conversationId),
          eq(ladders.alertId, $.alertId),
          isNotNull(ladders.reviewAt),
          isNull(alerts.acknowledgedAt),
        ),
      ),
);

/** A waiting customer wrote again. Mostly the ringing has not stopped, and a job would be wasted. */
export async function restartRinging(
  change: Change,
  conversationId: string,
  alertId: string | null,
): Promise<void> {
  const [stillRinging] = await selectStillRinging(change.tx, { conversationId, alertId });
  if (!stillRinging) change.enqueue(reviewRingingJob, { conversationId, mayRestart: true });
}
