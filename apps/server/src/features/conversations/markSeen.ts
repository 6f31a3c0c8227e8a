import { and, eq, isNotNull, lte } from 'drizzle-orm';

import type { Db } from '../../core/db/database';
import { conversations } from '../../core/db/schema';

/** With a version, a message that arrived after the one on screen stays unseen. */
export async function markSeen(
  db: Db,
  id: string,
  userId: string,
  seenVersion: number | undefined,
): Promise<void> {
  await db
    .update(conversations)
    .set({ unseenSince: null })
    .where(
      and(
        eq(conversations.id, id),
        eq(conversations.assigneeId, userId),
        isNotNull(conversations.unseenSince),
        seenVersion === undefined ? undefined : lte(conversations.newsVersion, seenVersion),
      ),
    );
}
