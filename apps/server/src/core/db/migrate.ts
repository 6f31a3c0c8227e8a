import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { connect, dbOn } from './database';
import { lockKey } from './locks';

/** Processes that start together take turns; the later ones find nothing left to do. */
export async function migrateDatabase(url: string, migrationsFolder: string): Promise<void> {
  const client = await connect(url);
  try {
    const db = dbOn(client);
    await db.execute(sql`select pg_advisory_lock(${lockKey('migrations')})`);
    await migrate(db, { migrationsFolder });
  } finally {
    await client.end();
  }
}
