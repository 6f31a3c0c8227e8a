import { id } from '@shopbell/contracts';
import { sql, type SQL } from 'drizzle-orm';

import {
  alerts,
  catalogItems,
  channels,
  conversations,
  journeys,
  orders,
  partners,
} from '../db/schema';

/** The table behind each collection that a path can name. A project owns itself. */
const tables = {
  projects: null,
  alerts,
  'catalog-items': catalogItems,
  channels,
  conversations,
  journeys,
  orders,
  partners,
};
type Collection = keyof typeof tables;

export interface PathRecord {
  collection: Collection;
  /** Null when the path holds something that cannot be an id. */
  recordId: string | null;
}

/** The record whose project decides access: `/conversations/:id/take` names a conversation. */
export function recordInPath(path: string, params: Record<string, string>): PathRecord | undefined {
  const [, collection, param] = /([\w-]+)\/:(id|projectId)\b/.exec(path) ?? [];
  if (!param) return undefined;
  const recordId = id.safeParse(params[param]).data ?? null;
  return { collection: collection as Collection, recordId };
}

/** Builds something for each collection, given the SQL that finds a record's project. */
export function forEachOwner<Built>(
  build: (projectIdOf: (recordId: SQL) => SQL) => Built,
): Record<Collection, Built> {
  const entries = Object.entries(tables).map(([collection, table]) => [
    collection,
    build((recordId) =>
      table
        ? sql`(select ${table.projectId} from ${table} where ${table.id} = ${recordId})`
        : sql`${recordId}::uuid`,
    ),
  ]);
  return Object.fromEntries(entries) as Record<Collection, Built>;
}
