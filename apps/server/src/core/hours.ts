import { TZDateMini } from '@date-fns/tz';
import { weekdays, type BusinessHours } from '@shopbell/contracts';

export interface Hours {
  businessHours: BusinessHours;
  timezone: string;
}

function* openingsAround(
  week: NonNullable<BusinessHours>,
  timezone: string,
  now: number,
): Generator<{ start: number; end: number }> {
  const today = new TZDateMini(now, timezone);
  const instantOf = (daysAhead: number, time: string): number => {
    const [hours = 0, minutes = 0] = time.split(':').map(Number);
    const day = today.getDate() + daysAhead;
    return +new TZDateMini(today.getFullYear(), today.getMonth(), day, hours, minutes, timezone);
  };

  // From yesterday, whose hours may run past midnight. A clock change can swallow a short opening,
  // so the search spans two weeks.
  for (let daysAhead = -1; daysAhead <= 14; daysAhead++) {
    const weekday = weekdays.at((today.getDay() + daysAhead - 1) % 7) ?? 'mon';
    const openings = (week[weekday] ?? []).toSorted((a, b) => (a.open < b.open ? -1 : 1));
    for (const { open, close } of openings) {
      const start = instantOf(daysAhead, open);
      const end = instantOf(close > open ? daysAhead : daysAhead + 1, close);
      if (start < end) yield { start, end };
    }
  }
}

function findOpensAt(
  week: NonNullable<BusinessHours>,
  timezone: string,
  now: number,
): string | null {
  for (const { start, end } of openingsAround(week, timezone, now)) {
    if (now < start) return new Date(start).toISOString();
    if (now < end) break;
  }
  return null;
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
