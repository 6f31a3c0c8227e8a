import { eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { Change } from '../change';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { found } from '../http/refusals';

// Signing in and managing members both change accounts, so their writes live here, below both.

type Account = typeof users.$inferSelect;
type AccountEdits = Partial<
  Pick<Account, 'displayName' | 'lastProjectId' | 'isSuperAdmin' | 'hasSignedIn'>
>;

/** Finds or makes the account for an address, and locks it. */
export async function ensureAccount(
  change: Change,
  email: string,
  edits: AccountEdits = {},
): Promise<Account> {
  const { tx } = change;
  const fresh = { id: newId(), email, createdAt: change.now() };
  await tx.insert(users).values(fresh).onConflictDoNothing();
  const { id } = found(await tx.select({ id: users.id }).from(users).where(eq(users.email, email)));
  return editAccount(tx, id, edits);
}

export async function editAccount(db: Db, id: string, edits: AccountEdits): Promise<Account> {
  // An update must set something, even when there are no edits.
  const set = { createdAt: users.createdAt, ...edits };
  return found(await db.update(users).set(set).where(eq(users.id, id)).returning());
}

export async function hasSuperAdmin(db: Db): Promise<boolean> {
  return (await db.$count(users, eq(users.isSuperAdmin, true))) > 0;
}
