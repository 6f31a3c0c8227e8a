import { CURRENCY_ERROR } from '@shopbell/contracts';

import { badField } from './http/refusals';

let knownTimezones: string[] | undefined;
let knownCurrencies: string[] | undefined;

// ICU leaves UTC out, and lists these cities only under names that they no longer have.
const UNLISTED = [
  'UTC',
  'America/Nuuk',
  'Asia/Ho_Chi_Minh',
  'Asia/Kathmandu',
  'Asia/Kolkata',
  'Asia/Yangon',
  'Europe/Kyiv',
];

export function timezones(): string[] {
  return (knownTimezones ??= [
    ...new Set([...Intl.supportedValuesOf('timeZone'), ...UNLISTED]),
  ].sort());
}

export function currencies(): string[] {
  return (knownCurrencies ??= Intl.supportedValuesOf('currency'));
}

/** Takes "america/new york" for America/New_York, and aliases such as Asia/Kolkata. */
export function requireTimezone(typed: string): string {
  const timeZone = typed.replace(/ ?\/ ?/g, '/').replaceAll(' ', '_');
  try {
    const resolved = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    // ICU resolves some cities to their former names, which is not what was asked for.
    return resolved.toLowerCase() === timeZone.toLowerCase() ? resolved : timeZone;
  } catch {
    throw badField('timezone', 'Choose a time zone such as Europe/Berlin.');
  }
}

export function requireCurrency(code: string): void {
  if (!currencies().includes(code)) throw badField('currency', CURRENCY_ERROR);
}
