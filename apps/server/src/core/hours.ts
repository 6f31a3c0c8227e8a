import { tzOffset } from '@date-fns/tz';
import { weekdays, type BusinessHours } from '@shopbell/contracts';

import { DAY, HOUR, MINUTE } from './clock';

export interface Hours {
  businessHours: BusinessHours;
  timezone: string;
}

type Week = NonNullable<BusinessHours>;

const WEEK = 7 * DAY;
const A_MONDAY = Date.UTC(2024, 0, 1);

const wrap = (ms: number, period: number): number => ((ms % period) + period) % period;
const startOfMinute = (ms: number): number => ms - wrap(ms, MINUTE);

function sinceMidnight(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * HOUR + minutes * MINUTE;
}

/** How far a wall clock must run until it shows a time within the hours. */
function waitOnWallClock(week: Week, wallTime: number): number {
  const waits = weekdays.flatMap((weekday, day) =>
    (week[weekday] ?? []).map(({ open, close }) => {
      const length = wrap(sinceMidnight(close) - sinceMidnight(open), DAY) || DAY;
      const sinceOpening = wrap(wallTime - (A_MONDAY + day * DAY + sinceMidnight(open)), WEEK);
      return sinceOpening < length ? 0 : WEEK - sinceOpening;
    }),
  );
  return Math.min(...waits);
}

/** The hours follow the wall clock: a skipped hour never comes, and a repeated one comes twice. */
function firstOpenMinute(week: Week, timezone: string, from: number): number {
  const offsetAt = (time: number): number => tzOffset(timezone, new Date(time)) * MINUTE;
  const offset = offsetAt(from);
  const opening = from + waitOnWallClock(week, from + offset);
  if (offsetAt(opening) === offset) return opening;

  // The clocks change on the way, so find that minute by halving and look again from there.
  let [before, after] = [from, opening];
  while (after - before > MINUTE) {
    const middle = startOfMinute((before + after) / 2);
    if (offsetAt(middle) === offset) before = middle;
    else after = middle;
  }
  return firstOpenMinute(week, timezone, after);
}

function findOpensAt(week: Week, timezone: string, now: number): string | null {
  const opening = firstOpenMinute(week, timezone, startOfMinute(now));
  return opening > now ? new Date(opening).toISOString() : null;
}

// Every incoming message asks, time zone arithmetic is slow, and the answer holds for a minute.
let thisMinute = { minute: '', answers: new Map<string, string | null>() };

/** When the business next opens, or undefined while it is open. */
export function opensAt({ businessHours, timezone }: Hours, now: string): string | undefined {
  if (!businessHours) return undefined;
  const minute = now.slice(0, 'yyyy-mm-ddThh:mm'.length);
  if (thisMinute.minute !== minute) thisMinute = { minute, answers: new Map() };
  const { answers } = thisMinute;
  const key = timezone + JSON.stringify(businessHours);
  if (!answers.has(key)) answers.set(key, findOpensAt(businessHours, timezone, Date.parse(now)));
  return answers.get(key) ?? undefined;
}
