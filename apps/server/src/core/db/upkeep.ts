import { setTimeout as pause } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import type pg from 'pg';

import { SECOND } from '../clock';
import type { Services } from '../services';
import { connect, dbOn } from './database';
import { isDatabaseAway } from './failures';

const SHORTEST_REST_MS = 3 * SECOND;
/** During a backup no vacuum can remove anything, and it must not be tried without a break. */
const REST_PER_WORK = 5;

type TableState = { name: string; columns: string; isCluttered: boolean };

const tablesInNeed = sql`
  select relid::regclass::text as name, is_cluttered as "isCluttered", (
    select string_agg(quote_ident(attname), ', ') from pg_attribute
    where attrelid = relid and attnum > 0 and not attisdropped
  ) as columns
  from pg_stat_user_tables join pg_class on pg_class.oid = relid, lateral (
    select n_dead_tup > 2000 + greatest(n_live_tup, reltuples) / 5 as is_cluttered,
      case when analyze_count + autoanalyze_count > 0 then reltuples else 0 end as analysed_rows
  ) as state
  where schemaname = current_schema() and pg_has_role(relowner, 'usage')
    and (is_cluttered or greatest(n_live_tup, reltuples) > 200 + 2 * analysed_rows)`;

function tidying({ name, columns, isCluttered }: TableState): string {
  // Truncating would lock writers out. Naming the columns skips the search index's costly function.
  const command = isCluttered
    ? 'vacuum (analyze, skip_locked, truncate off)'
    : 'analyze (skip_locked)';
  return `${command} ${name} (${columns})`;
}

/**
 * Analyses a table that has doubled, which renews the plans made while it was small, and vacuums
 * one that is full of dead rows. Autovacuum looks only once a minute, which is long in a rush, and
 * it may be switched off. Returns the function that stops it.
 */
export function startUpkeep({ db, settings, log }: Services): () => Promise<void> {
  let client: pg.Client | undefined;
  const stopping = new AbortController();
  const { signal } = stopping;

  async function look(): Promise<void> {
    try {
      const { rows } = await db.execute<TableState>(tablesInNeed);
      if (rows.length === 0) return;
      // Outside the pool, since a large table takes longer than a statement there is given.
      client = await connect(settings.databaseUrl);
      const own = dbOn(client);
      await own.execute('set default_statistics_target = 20');
      for (const table of rows) if (!signal.aborted) await own.execute(tidying(table));
    } catch (err) {
      if (!isDatabaseAway(err)) log.warn({ err }, 'The tables could not be tidied');
    } finally {
      await client?.end();
      client = undefined;
    }
  }

  async function keepLooking(): Promise<void> {
    while (!signal.aborted) {
      const start = performance.now();
      await look();
      const restMs = Math.max(SHORTEST_REST_MS, REST_PER_WORK * (performance.now() - start));
      await pause(restMs, undefined, { signal }).catch(() => {});
    }
  }

  const looking = keepLooking();
  return async () => {
    stopping.abort();
    await client?.end();
    await looking;
  };
}
