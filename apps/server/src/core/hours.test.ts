import { weekdays } from '@shopbell/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE, shift } from './clock';
import { opensAt } from './hours';

// In 2030 Berlin skips from 02:00 to 03:00 on Sunday 31 March, and repeats that hour on 27 October.
test.each([
  ['before opening', 'mon 09:00 17:00', '03-04T07:59', '03-04T08:00'],
  ['at opening', 'mon 09:00 17:00', '03-04T08:00', undefined],
  ['at closing', 'mon 09:00 17:00', '03-04T16:00', '03-11T08:00'],
  ['overnight, past the end of the week', 'sun 22:00 02:00', '03-04T00:30', undefined],
  ['round the clock', 'mon 09:00 09:00', '03-05T07:59', undefined],
  ['across a clock change', 'mon 09:00 17:00', '03-29T12:00', '04-01T07:00'],
  ['opening in the skipped hour', 'sun 02:30 05:00', '03-31T00:00', '03-31T01:00'],
  ['wholly in the skipped hour', 'sun 02:15 02:45', '03-31T00:00', '04-07T00:15'],
  ['between the two repeated hours', 'sun 02:15 02:45', '10-27T00:50', '10-27T01:15'],
])('%s', (_, opening, now, expected) => {
  const [day, open, close] = opening.split(' ');
  const hours = { timezone: 'Europe/Berlin', businessHours: { [day]: [{ open, close }] } };
  expect(opensAt(hours, `2030-${now}:30.000Z`)).toBe(expected && `2030-${expected}:00.000Z`);
});

test('unset hours mean always open', () => {
  expect(
    opensAt({ timezone: 'UTC', businessHours: null }, '2030-03-03T03:00:00.000Z'),
  ).toBeUndefined();
});

/** Reads the shop's wall clock, minute after minute, until it shows a time within the hours. */
function watchTheClock({ businessHours, timezone }, now: string) {
  const wallClock = new Intl.DateTimeFormat('en-GB', {
    ...{ timeZone: timezone, weekday: 'short' },
    ...{ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  });
  for (let at = now; ; at = shift(at, MINUTE)) {
    const [day, time] = wallClock.format(new Date(at)).toLowerCase().split(/,? /);
    const today = businessHours[day] ?? [];
    const yesterday = businessHours[weekdays.at(weekdays.indexOf(day) - 1)] ?? [];
    const isOpen =
      today.some(({ open, close }) => open <= time && (time < close || close <= open)) ||
      yesterday.some(({ open, close }) => close <= open && time < close);
    if (isOpen) return at === now ? undefined : at;
  }
}

test('it agrees with watching the clock, around clock changes of every sort', () => {
  const clockChange = fc.constantFrom(
    ['Europe/Berlin', '2030-03-31T01:00Z'],
    ['Europe/Berlin', '2030-10-27T01:00Z'],
    ['America/St_Johns', '2030-03-10T05:30Z'],
    ['America/Santiago', '2030-04-07T03:00Z'],
    ['America/Santiago', '2030-09-08T04:00Z'],
    ['Australia/Lord_Howe', '2030-10-05T15:30Z'],
    ['Pacific/Chatham', '2030-04-06T14:00Z'],
    ['Pacific/Apia', '2011-12-30T10:00Z'],
  );
  const time = fc
    .tuple(fc.constantFrom('00', '01', '02', '03', '12', '23'), fc.constantFrom('00', '15', '59'))
    .map((parts) => parts.join(':'));
  const opening = fc.record({ open: time, close: fc.option(time, { nil: '24:00' }) });
  const week = fc.dictionary(
    fc.oneof(fc.constantFrom('sat', 'sun'), fc.constantFrom(...weekdays)),
    fc.array(opening, { minLength: 1, maxLength: 3 }),
    { minKeys: 1, maxKeys: 4 },
  );
  const minutesAway = fc.oneof(...[90, 3000].map((max) => fc.integer({ min: -max, max })));

  fc.assert(
    fc.property(clockChange, week, minutesAway, ([timezone, change], businessHours, minutes) => {
      const now = shift(change, minutes * MINUTE);
      const hours = { timezone, businessHours };
      expect(opensAt(hours, now)).toBe(watchTheClock(hours, now));
    }),
    { numRuns: 200 },
  );
});
