import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { DatabaseAwayError, isDatabaseAway } from './failures';

export type Db = NodePgDatabase;

export interface Database {
  db: Db;
  pool: pg.Pool;
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
}

const CONNECTION = { connectionTimeoutMillis: 5000, keepAlive: true };

// A lost connection fails the query that uses it. Unheard, its event would end the process.
const ignoreLostConnection = (): void => {};

export function dbOn(client: pg.Pool | pg.PoolClient | pg.Client): Db {
  return drizzle({ client, casing: 'snake_case' });
}

/** One connection outside the pool, for work that needs a session of its own. */
export async function connect(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, ...CONNECTION });
  client.on('error', ignoreLostConnection);
  await client.connect().catch(DatabaseAwayError.rethrow);
  return client;
}

export function openDatabase(connectionString: string, options: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString,
    ...CONNECTION,
    max: 12,
    query_timeout: 12_000,
    idleTimeoutMillis: 300_000,
    ...options,
  });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));

  // One Drizzle for each connection lets transactions reuse their prepared statements.
  const dbByClient = new WeakMap<pg.PoolClient, Db>();

  async function transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch(DatabaseAwayError.rethrow);
    const tx = dbByClient.get(client) ?? dbOn(client);
    dbByClient.set(client, tx);
    try {
      const result = await tx.transaction(() => work(tx));
      client.release();
      return result;
    } catch (error) {
      client.release(isDatabaseAway(error));
      throw error;
    }
  }

  return { db: dbOn(pool), pool, transaction };
}
