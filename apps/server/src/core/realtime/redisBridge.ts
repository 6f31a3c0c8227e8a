import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';

import { rootCause, type Log } from '../log';
import { StartupError } from '../settings';
import type { Realtime } from './realtime';

/** Carries socket events between server processes. Returns the function that ends it. */
export async function bridgeOverRedis(
  realtime: Realtime,
  redisUrl: string,
  log: Log,
): Promise<() => void> {
  const publisher = new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    retryStrategy: () => 500,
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
  }
  try {
    await Promise.all(clients.map((client) => client.connect()));
  } catch (error) {
    end();
    throw new StartupError(`REDIS_URL cannot be reached: ${rootCause(outage ?? error).message}`);
  }
  realtime.io.adapter(createAdapter(publisher, subscriber));

  for (const client of clients) {
    client.on('ready', () => {
      outage = undefined;
      realtime.reconnectAll();
    });
  }
  return end;
}
