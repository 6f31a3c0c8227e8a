import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { SECOND } from '../clock';
import { rootCause } from '../log';
import type { Services } from '../services';
import { StartupError } from '../settings';
import type { HttpApp } from './api';
import { watchUpgrades } from './upgrades';

const LONGEST_FAREWELL_MS = 20 * SECOND;
const SOCKET_FAREWELL_MS = SECOND;

export interface Listener {
  port: number;
  /** Takes no more connections, and answers the requests in flight. */
  close(): Promise<void>;
}

export async function listen({ settings, realtime }: Services, app: HttpApp): Promise<Listener> {
  const answer = getRequestListener(app.fetch);
  // Longer than a proxy keeps an idle connection, so that it is never the proxy that is surprised.
  const server = createServer({ keepAliveTimeout: 95 * SECOND }, (request, response) => {
    if (!server.listening) response.setHeader('connection', 'close');
    void answer(request, response);
  });
  realtime.attach(server);
  const dropSockets = watchUpgrades(server, `${realtime.io.path()}/`);

  await once(server.listen(settings.port, settings.host), 'listening').catch((error: unknown) => {
    throw new StartupError(`HOST and PORT cannot be listened on: ${rootCause(error).message}`);
  });

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closingIdle = setInterval(() => server.closeIdleConnections(), 100);
      const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_FAREWELL_MS);
      // A phone that is out of reach never answers the goodbye.
      const socketDeadline = setTimeout(dropSockets, SOCKET_FAREWELL_MS);
      await realtime.close();
      clearInterval(closingIdle);
      [deadline, socketDeadline].forEach(clearTimeout);
    },
  };
}
