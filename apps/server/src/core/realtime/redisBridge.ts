import { RedisAdapter } from '@socket.io/redis-adapter';
import { sql } from 'drizzle-orm';
import { Redis } from 'ioredis';
import type { Namespace } from 'socket.io';

import { SECOND } from '../clock';
import { rootCause } from '../log';
import type { Services } from '../services';
import { StartupError } from '../settings';

const HEARTBEAT_MS = 5 * SECOND;
const EVENTS_LOST = 'events:lost';

/** Carries socket events between server processes. Returns the function that ends it. */
export async function bridgeOverRedis(
  { db, realtime, log }: Services,
  redisUrl: string,
): Promise<() => void> {
  // Keeps apart the installations that share one Redis.
  const { rows } = await db.execute<{ name: string }>(sql`select current_database() as name`);
  const key = `shopbell:${rows[0]?.name}`;

  const publisher = new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    retryStrategy: () => 500,
    socketTimeout: HEARTBEAT_MS,
  });
  const subscriber = publisher.duplicate({ enableOfflineQueue: true, maxRetriesPerRequest: null });
  const clients = [publisher, subscriber];
  const end = (): void => clients.forEach((client) => client.disconnect());

  // The adapter does not wait for its publishing, so a failure there would go unhandled.
  const publish = publisher.publish.bind(publisher);
  publisher.publish = (channel, message) => publish(channel, message).catch(() => 0);

  let outage: unknown;
  for (const client of clients) {
    client.on('error', (err) => {
      if (!outage) log.error({ err }, 'Redis cannot be reached');
      outage = err;
    });
    client.on('ready', () => (outage = undefined));
  }
  try {
    await Promise.all(clients.map((client) => client.connect()));
  } catch (error) {
    end();
    throw new StartupError(`REDIS_URL cannot be reached: ${rootCause(outage ?? error).message}`);
  }
  realtime.io.adapter(
    class extends RedisAdapter {
      constructor(namespace: Namespace) {
        super(namespace, publisher, subscriber, { key });
      }

      // Its unsubscribing fails unhandled while Redis is away, and disconnecting does the same job.
      override close(): void {}
    },
  );

  // What this process did not hear is lost to its own sockets; what it did not say, to the others'.
  subscriber.on('ready', () => realtime.reconnectAll());
  publisher.on('ready', () => realtime.io.serverSideEmit(EVENTS_LOST));
  realtime.io.on(EVENTS_LOST, () => realtime.reconnectAll());

  // A connection that only listens would never learn that it has gone dead.
  const heartbeat = setInterval(() => {
    for (const client of clients) if (client.status === 'ready') client.ping().catch(() => {});
  }, HEARTBEAT_MS);
  return () => {
    clearInterval(heartbeat);
    end();
  };
}
