import fc from 'fast-check';
import { expect, test } from 'vitest';

import { settingsInput, splitKeywords } from './settings';

test('pasted keywords lose their blanks and repeats, and keep their first spelling', () => {
  expect(splitKeywords(['Refund, ,talk  to us;\u200b', 'refund\r\nc++\t担当者、返金'])).toEqual([
    'Refund',
    'talk to us',
    'c++',
    '担当者',
    '返金',
  ]);
});

test('a list is the same list with any separator', () => {
  const keywords = fc.uniqueArray(fc.stringMatching(/^[a-zã+]{1,8}( [a-z]{1,8})?$/));
  const separator = fc.constantFrom(',', ' ; ', '\n', '\r\n', ',\n', '，', '،');
  fc.assert(
    fc.property(keywords, separator, (list, between) => {
      expect(splitKeywords([list.join(between)])).toEqual(list);
    }),
  );
});

test('saving saved keywords changes nothing', () => {
  const pasted = fc.string({ unit: fc.constantFrom(...'aA ,;\n\0\u200b\ud83c') });
  fc.assert(
    fc.property(fc.array(pasted), (entries) => {
      expect(splitKeywords(splitKeywords(entries))).toEqual(splitKeywords(entries));
    }),
  );
});

test('the limits apply after splitting', () => {
  const fits = (pasted: string) => settingsInput.shape.handoffKeywords.safeParse([pasted]).success;
  const numbersUpTo = (length: number) => [...Array(length).keys()].join();
  expect([numbersUpTo(200), '🎂'.repeat(80)].map(fits)).toEqual([true, true]);
  expect([numbersUpTo(201), '🎂'.repeat(81)].map(fits)).toEqual([false, false]);
});
