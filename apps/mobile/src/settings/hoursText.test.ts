import { expect, test } from 'vitest';

import { dayText, hoursForm, readDayText, toHoursForm } from './hoursText';

test.each([
  ['9-17', '09:00–17:00'],
  [' 9.30 to 5 PM ', '09:30–17:00'],
  ['9,30-17,30', '09:30–17:30'],
  ['08:00–12:00,14:00–18:00', '08:00–12:00, 14:00–18:00'],
  ['8h-12h; 14h30-18h;', '08:00–12:00, 14:30–18:00'],
  ['22:00 — 02:00', '22:00–02:00'],
  ['Closed', ''],
])('%j is read as %j', (typed, text) => {
  expect(dayText(readDayText(typed))).toBe(text);
});

test.each([
  ['9-5', 'day or the night'],
  ['8-12, 2-6', 'day or the night'],
  ['9', 'Use times such as'],
  ['9-12-17', 'Use times such as'],
  ['9-25', 'Use times such as'],
])('%j is refused', (typed, cause) => {
  expect(readDayText(typed)).toContain(cause);
});

test('a week that never opens is refused', () => {
  const { error } = hoursForm.safeParse(toHoursForm({ mon: [] }));
  expect(error.issues[0].message).toContain('at least one day');
});
