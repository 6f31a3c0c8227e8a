import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatMoney, readPrice, totalOf } from './money';

const cents = fc.bigInt(0n, 999_999_999_999n);
const asPrice = (amount: bigint) => `${amount / 100n}.${String(amount % 100n).padStart(2, '0')}`;

describe('a typed price', () => {
  test.each([
    ['2.50', ['2.5', '2,50', ' 2.50 ', '02.5', '２．５', '٢٫٥', '۲٫۵']],
    ['0.00', ['0', '0,', '.0']],
    ['1000.00', ['1000', '1 000', "1'000", '1,000.00', '1.000,0']],
  ])('%s can be typed as %j', (price, spellings) => {
    expect(spellings.map(readPrice)).toEqual(spellings.map(() => ({ price })));
  });

  test.each([
    ['0 or more', ['-1', '−0.5']],
    ['at most 2 decimals', ['2.555', '0,001', '1,000.555']],
    ['thousands separator', ['1,000', '1.000']],
    ['in digits', ['', '.', 'free', '1e3', '0x10', '1.2.3', '2 50', '1,00,0', 'Infinity']],
    ['too high', ['10000000000']],
  ])('"%s" is said of %j', (cause, spellings) => {
    const refused = { problem: expect.stringContaining(cause) };
    expect(spellings.map(readPrice)).toEqual(spellings.map(() => refused));
  });

  test('any amount is read back from the way that a locale writes it', () => {
    const locale = fc.constantFrom(
      'en-US',
      'en-IN',
      'de-DE',
      'de-CH',
      'fr-FR',
      'pl',
      'ar-EG',
      'fa',
    );
    fc.assert(
      fc.property(cents, locale, (amount, language) => {
        const written = new Intl.NumberFormat(language, { minimumFractionDigits: 2 });
        expect(readPrice(written.format(Number(amount) / 100))).toEqual({ price: asPrice(amount) });
      }),
      { numRuns: 500 },
    );
  });

  test('whatever is accepted keeps its digits and fits the database', () => {
    const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0159., '"), maxLength: 14 }), (typed) => {
        const { price } = readPrice(typed);
        fc.pre(price !== undefined);
        expect(price).toMatch(/^(0|[1-9]\d{0,9})\.\d\d$/);
        expect(significant(price)).toBe(significant(typed));
      }),
      { numRuns: 1000 },
    );
  });
});

test('a total is exact however large the order', () => {
  const line = fc.tuple(cents, fc.integer({ min: 1, max: 1_000_000 }));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 200 }), (lines) => {
      const total = totalOf(lines.map(([amount, qty]) => ({ unitPrice: asPrice(amount), qty })));
      expect(total).toBe(asPrice(lines.reduce((sum, [each, qty]) => sum + each * BigInt(qty), 0n)));
    }),
  );
});

test('money is shown with its sign and every digit', () => {
  expect(formatMoney('0.05', 'USD')).toBe('$0.05');
  expect(formatMoney('9999999999990000.31', 'EUR')).toBe('€9,999,999,999,990,000.31');
});
