import { customType } from 'drizzle-orm/pg-core';

/** A time as ISO 8601 text in UTC, so a row is fit to send and times compare as strings. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
