import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase, query } from '../../dev/postgres';

const WAITING_FOR_LOCKS = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

export async function createTestDatabase() {
  const name = `shopbell_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  return {
    name,
    url,
    rows: async (text: string, values?: unknown[]) => (await query(url, text, values)).rows,
    lockWaits: async () => (await query(url, WAITING_FOR_LOCKS)).rowCount,
    drop: () => dropDatabase(name),
  };
}
