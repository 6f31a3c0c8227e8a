import type { Ringing } from '@shopbell/contracts';
import { countDistinct, eq, max, sql } from 'drizzle-orm';

import type { InProject } from '../../core/access/callers';
import { SECOND } from '../../core/clock';
import { prepared, type Slots } from '../../core/db/prepared';
import { alerts, conversations, ladders, pushes } from '../../core/db/schema';
import { opensAt } from '../../core/hours';
import { found } from '../../core/http/refusals';
import { isSpent, nextReminderAt } from './ladder';

/** The alert of a conversation's present handoff, and its ladder once it has one. */
export const selectHandoff = prepared((db, $: Slots<{ conversationId: string }>) =>
  db
    .select({
      alertId: alerts.id,
      words: alerts.detail,
      acknowledgedAt: alerts.acknowledgedAt,
      ladder: ladders,
    })
    .from(conversations)
    .innerJoin(alerts, eq(alerts.id, conversations.handoffAlertId))
    .leftJoin(
      ladders,
      sql`(${ladders.conversationId}, ${ladders.alertId}) = (${conversations.id}, ${alerts.id})`,
    )
    .where(eq(conversations.id, $.conversationId)),
);

export const selectReach = prepared((db, $: Slots<{ alertId: string | null }>) =>
  db
    .select({
      devices: countDistinct(pushes.deviceId),
      confirmed: countDistinct(
        sql`case when ${pushes.confirmedAt} is not null then ${pushes.deviceId} end`,
      ),
      lastConfirmedAt: max(pushes.confirmedAt),
    })
    .from(pushes)
    .where(eq(pushes.alertId, $.alertId)),
);

export const saveLadder = prepared((db, $: Slots<typeof ladders.$inferSelect>) => {
  const { conversationId, alertId, rangAt, reminders, confirmBy, membersMailed, reviewAt } = $;
  const state = { alertId, rangAt, reminders, confirmBy, membersMailed, reviewAt };
  return db
    .insert(ladders)
    .values({ conversationId, ...state })
    .onConflictDoUpdate({ target: ladders.conversationId, set: state });
});

export const deleteLadder = prepared((db, $: Slots<{ conversationId: string }>) =>
  db.delete(ladders).where(eq(ladders.conversationId, $.conversationId)),
);

export async function readRinging(
  { services: { db, clock }, project }: InProject,
  conversationId: string,
): Promise<Ringing> {
  const [handoff] = await selectHandoff(db, { conversationId });
  const { devices, confirmed } = found(
    await selectReach(db, { alertId: handoff?.alertId ?? null }),
  );
  const ladder = handoff?.ladder;
  const willRing = ladder && !isSpent(ladder) && handoff.acknowledgedAt === null;
  const opening = (willRing && opensAt(project, clock.now())) || null;
  const nextRingAt = willRing
    ? (opening ?? nextReminderAt(ladder, project.remindAfterSeconds * SECOND))
    : null;
  const mailed = ladder?.membersMailed ?? false;
  return { conversationId, devices, confirmed, nextRingAt, opensAt: opening, mailed };
}
