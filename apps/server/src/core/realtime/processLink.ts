import { setTimeout as pause } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import type pg from 'pg';

import { connect, dbOn, type Db } from '../db/database';
import { lockKey } from '../db/locks';
import { rootCause } from '../log';
import { StartupError, type Settings } from '../settings';
import type { Realtime } from './realtime';

const ACCESS_CHANNEL = 'access_changed';
const LOCK_NOT_AVAILABLE = '55P03';
const HEARTBEAT_MS = 10_000;

/** On commit, makes every process recheck this user's sockets, whether or not Redis is up. */
export async function signalAccessChange(tx: Db, userId: string): Promise<void> {
  await tx.execute(sql`select pg_notify(${ACCESS_CHANNEL}, ${userId})`);
}

/**
 * This process's standing connection to PostgreSQL. It hears of access changes, and holds the lock
 * that keeps a second process out unless all of them share their events through Redis.
 */
export class ProcessLink {
  private client: pg.Client | undefined;
  private isClosed = false;

  constructor(
    private readonly settings: Settings,
    private readonly realtime: Realtime,
    private readonly onDisplaced: (error: StartupError) => void,
  ) {}

  async open(): Promise<void> {
    const client = await connect(this.settings.databaseUrl);
    try {
      await this.takePlace(dbOn(client));
      await client.query(`listen ${ACCESS_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.isClosed) return client.end();

    this.client = client;
    const heartbeat = this.startHeartbeat(client);
    client.on('notification', ({ payload = '' }) => void this.realtime.recheckUser(payload));
    client.once('end', () => {
      clearInterval(heartbeat);
      void this.reopen();
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.client?.end();
  }

  private async takePlace(db: Db): Promise<void> {
    const lock = sql.raw(this.settings.redisUrl ? 'pg_advisory_lock_shared' : 'pg_advisory_lock');
    try {
      // The wait covers a process that is just ending; the keepalives, a machine that has vanished.
      await db.execute(sql`
        set lock_timeout = '3s';
        set tcp_keepalives_idle = 10;
        set tcp_keepalives_interval = 3;
        set tcp_keepalives_count = 3`);
      await db.execute(sql`select ${lock}(${lockKey('processes')})`);
    } catch (error) {
      if (rootCause(error).code !== LOCK_NOT_AVAILABLE) throw error;
      throw new StartupError(
        'Another Shopbell process is using this database. To run more than one, set REDIS_URL on ' +
          "all of them; without it they would miss each other's events.",
      );
    }
  }

  // A connection that only listens would never learn that it has gone dead.
  private startHeartbeat(client: pg.Client): NodeJS.Timeout {
    const ping = { text: 'select 1', query_timeout: HEARTBEAT_MS };
    return setInterval(() => void client.query(ping).catch(() => client.end()), HEARTBEAT_MS);
  }

  private async reopen(): Promise<void> {
    // PostgreSQL can take the keepalives' 19 s to let go of this process's own former lock.
    let lockTriesLeft = 10;
    while (!this.isClosed) {
      try {
        await this.open();
        return this.realtime.reconnectAll();
      } catch (error) {
        if (error instanceof StartupError && --lockTriesLeft === 0) return this.onDisplaced(error);
        await pause(500);
      }
    }
  }
}
