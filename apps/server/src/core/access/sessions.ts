import { limits } from '@shopbell/contracts';
import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { MINUTE, shift } from '../clock';
import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { projects, sessions, users, type ProjectRow } from '../db/schema';
import { hashSecret } from '../secrets';
import type { SignedIn } from './callers';
import { forEachOwner, type PathRecord } from './owners';
import { hasAccessTo, isMemberOf } from './projectAccess';

const userColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  isSuperAdmin: users.isSuperAdmin,
  lastProjectId: users.lastProjectId,
};

export function isSessionAlive(now: SQLWrapper | string): SQL {
  const lifetime = sql.raw(`interval '${limits.sessionDays * 24} hours'`);
  return gt(sessions.lastUsedAt, sql`${now}::timestamptz - ${lifetime}`);
}

// The session and the project come in one round trip, and neither is cached, so that signing out
// and losing access take effect on the very next call in every process.
const selectSession = forEachOwner((projectIdOf) =>
  prepared((db, $: Slots<{ tokenHash: string; now: string; recordId: string | null }>) =>
    db
      .select({
        sessionId: sessions.id,
        lastUsedAt: sessions.lastUsedAt,
        user: { ...userColumns, shownName: users.shownName },
        project: projects,
        isMember: isMemberOf(projects.id),
        hasAccess: hasAccessTo(projects.id),
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(projects, eq(projects.id, projectIdOf($.recordId)))
      .where(and(eq(sessions.tokenHash, $.tokenHash), isSessionAlive($.now))),
  ),
);

export interface Session extends Omit<SignedIn, 'services'> {
  /** The project that owns the record asked about, if both exist. */
  project: ProjectRow | null;
  isMember: boolean;
  hasAccess: boolean;
}

/** Finds a live session, which counts as a use of it. */
export async function resumeSession(
  db: Db,
  now: string,
  token: string,
  { collection, recordId }: PathRecord = { collection: 'projects', recordId: null },
): Promise<Session | undefined> {
  const tokenHash = hashSecret(token);
  const [session] = await selectSession[collection](db, { tokenHash, now, recordId });
  if (session && session.lastUsedAt < shift(now, -MINUTE)) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.sessionId));
  }
  return session;
}
