import { SECOND, shift } from '../../core/clock';

export const CONFIRM_WITHIN_MS = 30 * SECOND;
const MOST_REMINDERS = 5;
const REMINDER_THAT_MAILS = 2;

export interface Ladder {
  /** Null while the ringing waits for business hours. */
  rangAt: string | null;
  reminders: number;
  /** When the members are mailed, unless a device has confirmed by then. */
  confirmBy: string | null;
  membersMailed: boolean;
}

export interface Situation {
  now: string;
  intervalMs: number;
  /** Set outside business hours. */
  opensAt: string | undefined;
  hasDevices: boolean;
  isConfirmed: boolean;
  isAcknowledged: boolean;
}

export interface Step {
  ladder: Ladder;
  ring?: 'silent' | 'first' | 'reminder';
  mailsMembers?: boolean;
  mailsAdmins?: boolean;
}

const WAITING_FOR_HOURS: Ladder = {
  rangAt: null,
  reminders: 0,
  confirmBy: null,
  membersMailed: false,
};

export function isSpent(ladder: Ladder): boolean {
  return ladder.reminders >= MOST_REMINDERS;
}

export function nextReminderAt(ladder: Ladder, intervalMs: number): string | null {
  return ladder.rangAt === null || isSpent(ladder) ? null : shift(ladder.rangAt, intervalMs);
}

export function nextReviewAt(ladder: Ladder, { opensAt, intervalMs }: Situation): string | null {
  if (ladder.rangAt === null) return opensAt ?? null;
  const times = [ladder.confirmBy, nextReminderAt(ladder, intervalMs)];
  return times.filter((time) => time !== null).sort()[0] ?? null;
}

function ringFirst({ now, hasDevices, isAcknowledged }: Situation): Step {
  const confirmBy = hasDevices && !isAcknowledged ? shift(now, CONFIRM_WITHIN_MS) : null;
  return {
    ladder: { rangAt: now, reminders: 0, confirmBy, membersMailed: !hasDevices },
    ring: isAcknowledged ? undefined : 'first',
    mailsMembers: !hasDevices,
  };
}

/** What is due now for a waiting customer. With no ladder yet, the ringing starts afresh. */
export function nextStep(ladder: Ladder | undefined, situation: Situation): Step {
  const { now, intervalMs, opensAt, isConfirmed, isAcknowledged } = situation;
  if (ladder && isSpent(ladder)) return { ladder };
  if (opensAt) return { ladder: WAITING_FOR_HOURS, ring: ladder ? undefined : 'silent' };
  if (!ladder?.rangAt) return ringFirst(situation);

  const isDue = (time: string | null): boolean => time !== null && time <= now;
  const reminds = isDue(nextReminderAt(ladder, intervalMs));
  const reminders = ladder.reminders + Number(reminds);
  const mailsAdmins = reminds && reminders === REMINDER_THAT_MAILS;
  const wentUnheard = isDue(ladder.confirmBy) && !isConfirmed;
  const membersMailed = ladder.membersMailed || mailsAdmins || wentUnheard;
  return {
    ladder: {
      rangAt: reminds ? now : ladder.rangAt,
      reminders,
      confirmBy: membersMailed || isDue(ladder.confirmBy) ? null : ladder.confirmBy,
      membersMailed,
    },
    ring: reminds && !isAcknowledged ? 'reminder' : undefined,
    mailsMembers: membersMailed && !ladder.membersMailed,
    mailsAdmins,
  };
}
