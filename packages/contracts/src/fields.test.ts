import fc from 'fast-check';
import { expect, test } from 'vitest';

import { instantField, nameField } from './fields';

test('an accepted name is one storable line of 1 to 80 characters', () => {
  const unit = fc.constantFrom('a', '🎂', ' ', '\r\n', '\u2028', '\0', '\ud83c', '\u200b');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 100, size: 'max' }), (typed) => {
      const { data: name } = nameField().safeParse(typed);
      fc.pre(name !== undefined);
      expect(name).toMatch(/^(?! )[^\p{Cc}\p{Cs}\p{Zl}]{1,80}(?<! )$/u);
    }),
  );
});

test.each([
  ['2030-03-04T11:00:00+01:00', '2030-03-04T10:00:00.000Z'],
  ['2030-03-04T10:00:00.123456Z', '2030-03-04T10:00:00.123Z'],
  ['2030-03-04 10:00:00Z', '2030-03-04T10:00:00.000Z'],
  ['2030-03-04T15:30:00+0530', '2030-03-04T10:00:00.000Z'],
  ['2030-03-04T10:00:00', undefined],
  ['2030-02-30T10:00:00Z', undefined],
  ['0000-01-01T00:00:00Z', undefined],
  ['9999-12-31T23:59:59-12:00', undefined],
])('the time %s is read as %s', (given, instant) => {
  expect(instantField.safeParse(given).data).toBe(instant);
});
