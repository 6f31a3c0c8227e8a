import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { startOfToday } from 'date-fns/startOfToday';

export const periodNames = {
  always: 'Any time',
  today: 'Today',
  yesterday: 'Yesterday',
  week: 'Last 7 days',
  month: 'Last 30 days',
  day: 'A certain day',
};
export type Period = keyof typeof periodNames;

/** The year must come first, since 01/02/2027 is a different day in different countries. */
export function readDay(typed: string): Date | undefined {
  const parts = /^(\d{4})\D+(\d{1,2})\D+(\d{1,2})$/.exec(typed.trim()) ?? [];
  const [, year = 0, month = 0, day = 0] = [...parts].map(Number);
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : undefined;
}

export function rangeOf(period: Period, typedDay: string): { from?: string; to?: string } {
  const daysAgo = (days: number): Date => addDays(startOfToday(), -days);
  const start = {
    always: undefined,
    today: daysAgo(0),
    yesterday: daysAgo(1),
    week: daysAgo(6),
    month: daysAgo(29),
    day: readDay(typedDay),
  }[period];
  const end = start && (period === 'yesterday' || period === 'day') ? addDays(start, 1) : undefined;
  return { from: start?.toISOString(), to: end?.toISOString() };
}
