import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { found } from '../http/refusals';
import type { Db } from './database';

/** Reads a row, and keeps others from changing it until the transaction ends. */
export async function lockRow<Table extends PgTable & { id: PgColumn }>(
  tx: Db,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  const selection = tx.select().from<PgTable>(table);
  return found(await selection.where(eq(table.id, id)).for('no key update'));
}

export function lockKey(name: string): SQL {
  return sql`hashtextextended(${`shopbell:${name}`}, 0)`;
}

/** Makes transactions that name the same thing run one after another. */
export async function takeTurn(tx: Db, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${lockKey(name)})`);
}
