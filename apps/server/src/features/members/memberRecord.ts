import type { Member, Page, PageQuery, Role } from '@shopbell/contracts';
import { and, eq, not, sql } from 'drizzle-orm';

import type { InProject } from '../../core/access/callers';
import { hasAccessTo } from '../../core/access/projectAccess';
import type { Target } from '../../core/change';
import type { Db } from '../../core/db/database';
import { fetchPage, ordering } from '../../core/db/paging';
import { users } from '../../core/db/schema';
import { found } from '../../core/http/refusals';

const newestFirst = ordering<Member>('newest', [users.createdAt, users.id], (member) => [
  member.createdAt,
  member.userId,
]);

function selectPeople(db: Db, projectId: string) {
  return db
    .select({
      projectId: sql<string>`${projectId}::uuid`,
      userId: users.id,
      email: users.email,
      displayName: users.displayName,
      role: sql<Role>`case when ${users.isSuperAdmin} then 'super_admin' else 'operator' end`,
      invited: sql<boolean>`${not(users.hasSignedIn)}`,
      createdAt: users.createdAt,
    })
    .from(users);
}

export function listMembers(
  { services, project }: InProject,
  query: PageQuery,
): Promise<Page<Member>> {
  const everyone = selectPeople(services.db, project.id);
  return fetchPage(everyone, newestFirst, query, hasAccessTo(project.id));
}

/** The lock keeps them from taking over a chat while their access is being changed. */
export async function lockMember(tx: Db, projectId: string, userId: string): Promise<Member> {
  const rows = await selectPeople(tx, projectId)
    .where(and(eq(users.id, userId), hasAccessTo(projectId)))
    .for('no key update');
  return found(rows, 'This person is not a member of the project.');
}

export function asTarget({ userId, projectId, displayName, email }: Member): Target {
  return { id: userId, projectId, name: displayName || email };
}
