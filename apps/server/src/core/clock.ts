export interface Clock {
  /** ISO 8601 in UTC, like every time on the server. */
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function shift(time: string, ms: number): string {
  return new Date(Date.parse(time) + ms).toISOString();
}
