import fc from 'fast-check';
import { expect, test } from 'vitest';

import { businessHoursField } from './businessHours';

const readTime = (close: string) =>
  businessHoursField.safeParse({ mon: [{ open: '08:00', close }] }).data?.mon[0].close;

test.each([
  ['09:00', ['9', '09', '9h', '9 AM']],
  ['09:30', ['9:30', '9.30', '930', '0930', '9h30', '９：３０']],
  ['00:00', ['0', '12 a.m.']],
  ['24:00', ['24', '24:00']],
  [undefined, ['', 'noon', '25', '24:01', '9:60', '9.5', '13 pm', '0 am', '-9']],
])('%s is what %j mean', (time, spellings) => {
  expect(spellings.map(readTime)).toEqual(spellings.map(() => time));
});

test('any time of day is read back from the way that a locale writes it', () => {
  const locale = fc.constantFrom('en-US', 'en-CA', 'de', 'fi', 'fr-CA');
  fc.assert(
    fc.property(fc.nat(24 * 60 - 1), locale, (minutes, language) => {
      const time = new Date(minutes * 60_000);
      const written = time.toLocaleTimeString(language, { timeStyle: 'short', timeZone: 'UTC' });
      expect(readTime(written)).toBe(time.toISOString().slice(11, 16));
    }),
  );
});

test.each([
  ['no open day', { mon: [] }],
  ['an unknown day', { monday: [{ open: '9', close: '17' }] }],
  ['too many openings', { mon: Array(5).fill({ open: '9', close: '17' }) }],
])('a week with %s is refused', (_, week) => {
  expect(businessHoursField.safeParse(week).success).toBe(false);
});
