import { and, eq } from 'drizzle-orm';

import type { Change } from '../../core/change';
import { memberships } from '../../core/db/schema';

/** True if they were not a member before. */
export async function addMembership(
  change: Change,
  projectId: string,
  userId: string,
): Promise<boolean> {
  const { rowCount } = await change.tx
    .insert(memberships)
    .values({ projectId, userId, createdAt: change.now() })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function dropMembership(
  { tx }: Change,
  projectId: string,
  userId: string,
): Promise<void> {
  await tx
    .delete(memberships)
    .where(and(eq(memberships.projectId, projectId), eq(memberships.userId, userId)));
}
