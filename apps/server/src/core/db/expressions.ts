import { inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { users } from './schema';

/** A column of the row that `reference` points to. Unlike a join, it also works in RETURNING. */
export function lookUp<Value>(column: PgColumn, reference: PgColumn): SQL<Value> {
  const table = column.table as PgTable & { id: PgColumn };
  // Nested, because Drizzle drops table names from the top level of a selected expression.
  return sql<Value>`(${sql`select ${column} from ${table} where ${table.id} = ${reference}`})`;
}

export function nameOfUser(reference: PgColumn): SQL<string | null> {
  return lookUp(users.shownName, reference);
}

/** Writes our own constants into the SQL, so that a cached plan can use a partial index. */
export function isOneOf(column: PgColumn, constants: readonly string[]): SQL {
  return inArray(column, constants).inlineParams();
}

/** An equality that no index serves, which leaves the planner only the index that was meant. */
export function eqUnindexed(column: PgColumn, value: SQL | string): SQL {
  return sql`${column} is not distinct from ${value}`;
}

export function increment(column: PgColumn, by: SQL | number = 1): SQL<number> {
  return sql`${column} + ${by}`;
}
