import type { User } from '@shopbell/contracts';

import { editAccount } from '../../core/access/accounts';
import { notYourProject } from '../../core/access/admit';
import type { SignedIn } from '../../core/access/callers';
import { findUserWithAccess } from '../../core/access/projectAccess';
import { readProject } from '../../core/readProject';

export function toUser({ id, email, displayName, isSuperAdmin, lastProjectId }: User): User {
  return { id, email, displayName, isSuperAdmin, lastProjectId };
}

export async function updateProfile(
  { services: { db }, user }: SignedIn,
  edits: Partial<Pick<User, 'displayName' | 'lastProjectId'>>,
): Promise<User> {
  if (edits.lastProjectId) {
    const project = await readProject(db, edits.lastProjectId);
    if (!(await findUserWithAccess(db, user.id, project.id))) throw notYourProject();
  }
  return toUser(await editAccount(db, user.id, edits));
}
