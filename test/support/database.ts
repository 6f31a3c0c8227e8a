import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase, query } from '../../dev/postgres';

export async function createTestDatabase() {
  const name = `shopbell_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  return {
    name,
    url,
    rows: async (text: string, values?: unknown[]) => (await query(url, text, values)).rows,
    drop: () => dropDatabase(name),
  };
}
