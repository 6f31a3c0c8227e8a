import { customType } from 'drizzle-orm/pg-core';

/** Rewrites "2027-01-08 14:03:00.5+00" by hand, since a Date would take ten times as long. */
function toIso(time: string): string {
  if (!time.endsWith('+00')) return new Date(time).toISOString();
  return `${time.slice(0, 10)}T${time.slice(11, 19)}.${time.slice(20, -3).padEnd(3, '0')}Z`;
}

/** A time as ISO 8601 text in UTC, so a row is fit to send and times compare as strings. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toIso,
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
