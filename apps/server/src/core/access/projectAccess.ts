import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { memberships, users } from '../db/schema';

/** For a query over `users`. */
export function isMemberOf(projectId: SQLWrapper | string): SQL<boolean> {
  const membership = and(eq(memberships.userId, users.id), eq(memberships.projectId, projectId));
  return sql`exists (select from ${memberships} where ${membership})`;
}

/** The rule of access, for a query over `users`: members, and every super admin. */
export function hasAccessTo(projectId: SQLWrapper | string): SQL<boolean> {
  return sql`(${users.isSuperAdmin} or ${isMemberOf(projectId)})`;
}

const selectUser = prepared((db, $: Slots<{ userId: string; projectId: string }>) =>
  db
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.id, $.userId), hasAccessTo($.projectId))),
);

export async function findUserWithAccess(
  db: Db,
  userId: string,
  projectId: string,
): Promise<{ email: string } | undefined> {
  const [user] = await selectUser(db, { userId, projectId });
  return user;
}
