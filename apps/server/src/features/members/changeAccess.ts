import type { Member, Role } from '@shopbell/contracts';
import { and, eq, ne } from 'drizzle-orm';

import { editAccount, ensureAccount } from '../../core/access/accounts';
import { notSuperAdmin } from '../../core/access/admit';
import type { Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { takeTurn } from '../../core/db/locks';
import { users } from '../../core/db/schema';
import { Refusal } from '../../core/http/refusals';
import type { Stored } from '../../core/http/route';
import { releaseChatsOf } from '../conversations/handOff';
import { addMembership, dropMembership } from '../projects/memberships';
import { invitationJob } from './invitationMail';
import { asTarget, lockMember } from './memberRecord';

/** Changes of access run one at a time, so two super admins cannot demote each other at once. */
function changeAccess<Result>(
  staff: Staff,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return Change.apply(staff, async (change) => {
    await takeTurn(change.tx, 'access');
    // The caller may have been demoted while this call waited for its turn.
    const isStillAdmin = and(eq(users.id, staff.user.id), users.isSuperAdmin);
    if ((await change.tx.$count(users, isStillAdmin)) === 0) throw notSuperAdmin();
    return work(change);
  });
}

async function promote(change: Change, member: Member): Promise<Member> {
  await editAccount(change.tx, member.userId, { isSuperAdmin: true });
  change.record('member.promoted', asTarget(member));
  return { ...member, role: 'super_admin' };
}

async function demote(change: Change, member: Member): Promise<Member> {
  // One who was only invited may never turn up, so they do not count.
  const isAnother = and(users.isSuperAdmin, users.hasSignedIn, ne(users.id, member.userId));
  if ((await change.tx.$count(users, isAnother)) === 0) {
    throw new Refusal(
      'last_super_admin',
      'The last super admin cannot be demoted or removed. Another one must sign in first.',
    );
  }
  await editAccount(change.tx, member.userId, { isSuperAdmin: false });
  change.record('member.demoted', asTarget(member));
  return { ...member, role: 'operator' };
}

export async function inviteMember(
  staff: Staff,
  { email, role }: Pick<Member, 'email' | 'role'>,
): Promise<Stored<Member>> {
  const { services, project, user } = staff;
  await services.rates.spend('invitations', user.id);
  return changeAccess(staff, async (change) => {
    const { id: userId } = await ensureAccount(change, email);
    const isNew = await addMembership(change, project.id, userId);
    const member = await lockMember(change.tx, project.id, userId);
    if (isNew) {
      change.record('member.invited', asTarget(member));
      change.enqueue(invitationJob, { projectId: project.id, userId, from: user.shownName });
    }
    await change.recheckAccessOf(userId);
    // An invitation only ever adds, so it never demotes.
    const promotes = role === 'super_admin' && member.role !== role;
    return { record: promotes ? await promote(change, member) : member, isNew };
  });
}

export function setRole(staff: Staff, userId: string, role: Role): Promise<Member> {
  return changeAccess(staff, async (change) => {
    const member = await lockMember(change.tx, staff.project.id, userId);
    if (member.role === role) return member;
    await change.recheckAccessOf(userId);
    if (role === 'super_admin') return promote(change, member);

    const operator = await demote(change, member);
    await addMembership(change, staff.project.id, userId);
    await releaseChatsOf(change, userId);
    return operator;
  });
}

export function removeMember(staff: Staff, userId: string): Promise<void> {
  return changeAccess(staff, async (change) => {
    const member = await lockMember(change.tx, staff.project.id, userId);
    if (member.role === 'super_admin') await demote(change, member);
    await dropMembership(change, staff.project.id, userId);
    change.record('member.removed', asTarget(member));
    await releaseChatsOf(change, userId);
    await change.recheckAccessOf(userId);
  });
}
