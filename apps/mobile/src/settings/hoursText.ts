import {
  businessHoursField,
  weekdays,
  type BusinessHours,
  type Opening,
  type Weekday,
} from '@shopbell/contracts';
import * as z from 'zod';

export const weekdayNames: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

const USUAL_DAY = '09:00–17:00';
const ONE_DIGIT_HOUR = /^[1-9](\D\d\d)?$/;

export function dayText(openings: Opening[] = []): string {
  return openings.map(({ open, close }) => `${open}–${close}`).join(', ');
}

/** Reads "9-17", "9.30 to 5 pm" or "08:00–12:00, 14:00–18:00". A string is what is wrong with it. */
export function readDayText(typed: string): Opening[] | string {
  if (/^\s*(closed)?\s*$/i.test(typed)) return [];
  const ranges = typed
    // In 9,30 the comma is part of the time. After a space or whole minutes it parts two ranges.
    .split(/;|,\s|(?<=[:.h]\d\d),/)
    .filter((range) => range.trim() !== '')
    .map((range) => range.split(/[-–—]|to/i).map((time) => time.trim()));
  const mon = ranges.map(([open, close, ...extra]) => extra.length === 0 && { open, close });
  const openings = businessHoursField.safeParse({ mon }).data?.mon;
  if (!openings) {
    return `Use times such as ${USUAL_DAY}, with a comma and a space between up to four of them.`;
  }

  // Whoever types 9-5 or 2-6 hardly means the small hours, but it is not for us to guess.
  const unclear = ranges.map(([, close = '']) => close).find((close) => ONE_DIGIT_HOUR.test(close));
  if (unclear === undefined) return openings;
  return `Does it close at ${unclear} in the day or the night? Use the 24-hour clock, such as 17:00 or 05:00.`;
}

export const hoursForm = z
  .object({ isAlwaysOpen: z.boolean(), days: z.record(z.enum(weekdays), z.string()) })
  .transform(({ isAlwaysOpen, days }, context) => {
    if (isAlwaysOpen) return { businessHours: null };
    const businessHours: BusinessHours = {};
    for (const day of weekdays) {
      const reading = readDayText(days[day]);
      if (typeof reading !== 'string') businessHours[day] = reading;
      else context.addIssue({ code: 'custom', path: ['days', day], message: reading });
    }
    const [problem] = businessHoursField.safeParse(businessHours).error?.issues ?? [];
    if (problem && context.issues.length === 0) {
      context.addIssue({ code: 'custom', path: ['days', 'mon'], message: problem.message });
    }
    return { businessHours };
  });

export function toHoursForm(hours: BusinessHours): z.input<typeof hoursForm> {
  const texts = weekdays.map((day, index) => [
    day,
    hours ? dayText(hours[day]) : index < 5 ? USUAL_DAY : '',
  ]);
  return {
    isAlwaysOpen: hours === null,
    days: Object.fromEntries(texts) as Record<Weekday, string>,
  };
}
