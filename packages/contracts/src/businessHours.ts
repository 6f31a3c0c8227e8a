import * as z from 'zod';

import { limits } from './limits';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof weekdays)[number];

const TIME_OF_DAY = /^(\d{1,2})[:.,h]?(\d{2})?(?:([ap])\.?m\.?)?$/;

/** Reads "9", "9:30", "9.30", "0930", "9h30" and "9:30 pm" as HH:mm. */
function readTimeOfDay(typed: string): string | null {
  const match = TIME_OF_DAY.exec(typed.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, typedHour, minutes = '00', half] = match;
  let hour = Number(typedHour);
  if (half) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  return Number(minutes) < 60 && time <= '24:00' ? time : null;
}

const timeOfDayField = z
  .string()
  .transform((typed, context) => {
    const time = readTimeOfDay(typed);
    if (time === null) context.addIssue('Use a time such as 09:00.');
    return time ?? z.NEVER;
  })
  .meta({ examples: ['09:00'] });

/** An opening whose `close` is not after its `open` runs into the next day. */
const opening = z.object({ open: timeOfDayField, close: timeOfDayField });
export type Opening = z.output<typeof opening>;

/** A day that is left out is closed. Null means always open. */
export const businessHoursField = z
  .partialRecord(
    z.enum(weekdays),
    z.array(opening).max(limits.openingsPerDay, `Use at most ${limits.openingsPerDay} a day.`),
  )
  .refine(
    (week) => Object.values(week).some((day) => day.length > 0),
    'Open on at least one day, or nobody would ever be rung.',
  )
  .nullable();
export type BusinessHours = z.output<typeof businessHoursField>;
