import type { Counts, CountsChange } from '@shopbell/contracts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { QueryBuilder, type PgColumn } from 'drizzle-orm/pg-core';

import type { Db } from '../db/database';
import { increment, isOneOf } from '../db/expressions';
import { jsonRows } from '../db/jsonRows';
import { prepared, type Preparable, type Slots } from '../db/prepared';
import { conversations, countSlots } from '../db/schema';
import { found } from '../http/refusals';

export const NO_COUNTS: Counts = {
  openChats: 0,
  openHandoffs: 0,
  openOrders: 0,
  unacknowledgedAlerts: 0,
};

function forEachCount<Value>(value: (name: keyof Counts) => Value): Record<keyof Counts, Value> {
  const entries = Object.keys(NO_COUNTS).map((name) => [name, value(name as keyof Counts)]);
  return Object.fromEntries(entries) as Record<keyof Counts, Value>;
}

export function totalOfSlots(column: PgColumn): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`.mapWith(Number);
}

/** Takes a JSON array of `{ projectId, ...counts }`, and locks their slots in that order. */
export function addToCounts(db: Pick<Db, 'insert'>, differencesAsJson: SQL): Preparable<unknown> {
  const types = { projectId: 'uuid', ...forEachCount(() => 'integer') };
  const differences = new QueryBuilder()
    .select({
      projectId: sql`"projectId"`.as('project_id'),
      // By connection, so that transactions running at once seldom share a slot.
      slot: sql`pg_backend_pid() % 64`.as('slot'),
      ...forEachCount((name) => sql`${sql.identifier(name)}`.as(name)),
      changes: sql`1`.as('changes'),
    })
    .from(jsonRows(differencesAsJson, 'difference', types));
  return db
    .insert(countSlots)
    .select(differences)
    .onConflictDoUpdate({
      target: [countSlots.projectId, countSlots.slot],
      set: {
        changes: increment(countSlots.changes),
        ...forEachCount((name) =>
          increment(countSlots[name], sql.raw(`excluded.${toSnakeCase(name)}`)),
        ),
      },
    });
}

const selectCounts = prepared((db, $: Slots<{ projectId: string }>) => {
  const oldestHandoff = db
    .select({ at: conversations.handoffAt })
    .from(conversations)
    .where(
      and(eq(conversations.projectId, $.projectId), isOneOf(conversations.status, ['handoff'])),
    )
    .orderBy(conversations.handoffAt)
    .limit(1);
  return db
    .select({
      counts: forEachCount((name) => totalOfSlots(countSlots[name])),
      oldestHandoffAt: sql`${oldestHandoff}`.mapWith(conversations.handoffAt),
      version: totalOfSlots(countSlots.changes),
    })
    .from(countSlots)
    .where(eq(countSlots.projectId, $.projectId));
});

export async function readCounts(
  db: Db,
  projectId: string,
): Promise<Omit<CountsChange, 'projectId'>> {
  return found(await selectCounts(db, { projectId }));
}
