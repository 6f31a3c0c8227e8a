import * as z from 'zod';

const MAX_WHOLE_DIGITS = 10;

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
// 1,000.50 and 1.000,50, 1 000 and 1'000, and India's 1,00,000.
const GROUPED = /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export type PriceReading = { price: string } | { problem: string };

function toWesternDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٬', ' ')
    .replace('٫', '.');
}

/** Reads a price as people type it, and refuses to guess where it could mean two things. */
export function readPrice(typed: string): PriceReading {
  const text = toWesternDigits(typed).trim();
  if (/^[-−–]/.test(text)) return { problem: 'The price must be 0 or more.' };
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    const whole = text.replace(/\D/, '');
    return {
      problem: `Use at most 2 decimals. If you mean ${whole}, leave out the thousands separator.`,
    };
  }

  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  const whole = (plain ?? grouped)?.[1]?.replace(/\D/g, '');
  const decimals = (plain ? plain[2] : grouped?.[3]) ?? '';
  if (whole === undefined || whole + decimals === '') {
    return { problem: 'Enter the price in digits, such as 2.50.' };
  }
  if (decimals.length > 2) return { problem: 'Use at most 2 decimals.' };

  const units = whole.replace(/^0+/, '') || '0';
  if (units.length > MAX_WHOLE_DIGITS) return { problem: 'This price is too high.' };
  return { price: `${units}.${decimals.padEnd(2, '0')}` };
}

export const priceField = z
  .union([z.string().max(40, 'This price is too long.'), z.number()], 'Enter a price.')
  .transform((typed, context) => {
    const reading = readPrice(String(typed));
    if ('price' in reading) return reading.price;
    context.addIssue(reading.problem);
    return z.NEVER;
  });

export const CURRENCY_ERROR = 'Use an ISO currency code, such as EUR.';

export const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, CURRENCY_ERROR);

/** The exact sum of `unitPrice × qty`, for prices with two decimals. */
export function totalOf(lines: readonly { unitPrice: string; qty: number }[]): string {
  const cents = lines.reduce(
    (sum, line) => sum + BigInt(line.unitPrice.replace('.', '')) * BigInt(line.qty),
    BigInt(0),
  );
  const digits = cents.toString().padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const currencySigns = new Map<string, string>();

function signOf(currency: string): string {
  const sign =
    currencySigns.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency }).format(0).replace(/[\d.]+$/, '');
  currencySigns.set(currency, sign);
  return sign;
}

/** Formats the digits themselves, because a float would round a large total. */
export function formatMoney(amount: string, currency: string): string {
  return signOf(currency) + amount.replace(/\B(?=(\d{3})+\.)/g, ',');
}
