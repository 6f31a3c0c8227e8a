import { isHeldBy, type ActivityAction, type Conversation } from '@shopbell/contracts';
import { eq } from 'drizzle-orm';

import { notYourProject } from '../../core/access/admit';
import type { Staff } from '../../core/access/callers';
import { findUserWithAccess } from '../../core/access/projectAccess';
import { Change } from '../../core/change';
import { prepared, type Slots } from '../../core/db/prepared';
import { users } from '../../core/db/schema';
import { Refusal } from '../../core/http/refusals';
import { changeStatus } from './changeStatus';
import { lockConversation, readConversation } from './conversationRecord';
import { whereItStands } from './standing';

const holdUser = prepared((db, $: Slots<{ id: string }>) =>
  db.select({ id: users.id }).from(users).where(eq(users.id, $.id)).for('share'),
);

export function takeOver(staff: Staff, id: string): Promise<Conversation> {
  const { user, project } = staff;
  return Change.apply(staff, async (change) => {
    // A removal at this very moment either comes first, or waits and then releases this chat too.
    await holdUser(change.tx, user);
    if (!(await findUserWithAccess(change.tx, user.id, project.id))) throw notYourProject();

    const take = { move: 'take', action: 'conversation.taken' } as const;
    const conversation =
      (await changeStatus(change, project, id, take)) ?? (await readConversation(change.tx, id));
    if (isHeldBy(conversation, user.id)) return conversation;

    const holderName = conversation.assigneeName;
    if (holderName === null) throw new Refusal('wrong_status', whereItStands(conversation));
    throw new Refusal('taken', `Taken by ${holderName}`, { holderName });
  });
}

const actions = {
  returnToAi: 'conversation.returned',
  close: 'conversation.closed',
  reopen: 'conversation.reopened',
} satisfies Record<string, ActivityAction>;

/** A move that must not be made from a screen that has fallen behind. */
export function moveAsSeen(
  staff: Staff,
  id: string,
  move: keyof typeof actions,
  seenVersion: number | undefined,
): Promise<Conversation> {
  return Change.apply(staff, async (change) => {
    const action = actions[move];
    const moved = await changeStatus(change, staff.project, id, { move, action, seenVersion });
    if (moved) return moved;

    const { conversation, newsVersion } = await lockConversation(change.tx, id);
    if (move === 'close' && conversation.status === 'closed') return conversation;
    if (seenVersion !== undefined && newsVersion > seenVersion) {
      throw new Refusal('stale', 'This conversation has changed. Read what is new first.');
    }
    throw new Refusal('wrong_status', whereItStands(conversation));
  });
}
