import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

import { rootCause } from '../log';

// Connection exceptions, exhausted resources, shutdowns, and a primary that has become a standby.
const OUTAGE_CODES = /^(08|53|57|25006)/;
const DEADLOCK = '40P01';

export class DatabaseAwayError extends Error {
  static rethrow(this: unknown, cause: unknown): never {
    throw new DatabaseAwayError('The database cannot be reached.', { cause });
  }
}

export function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseAwayError;
  const { cause } = error;
  if (!(cause instanceof pg.DatabaseError)) return true;
  return cause.severity === 'FATAL' || OUTAGE_CODES.test(cause.code ?? '');
}

export function isDeadlock(error: unknown): boolean {
  return rootCause(error).code === DEADLOCK;
}
