import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

const USUAL_PORTS = { 'postgres:': 5432, 'postgresql:': 5432, 'redis:': 6379 };

/** Stands in front of a service, so that a test can break its own connections and nobody else's. */
export async function startProxy(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port) || USUAL_PORTS[url.protocol] };
  const sockets = new Set<Socket>();
  const silenced = new WeakSet<Socket>();
  let isCut = false;

  function relay(from: Socket, to: Socket) {
    sockets.add(from);
    from.setNoDelay().on('error', () => {});
    from.on('data', (chunk) => silenced.has(from) || to.write(chunk));
    from.on('close', () => {
      sockets.delete(from);
      if (!silenced.has(from)) to.end();
    });
  }

  const server = createServer((client) => {
    if (isCut) return client.resetAndDestroy();
    const upstream = connect(service);
    relay(client, upstream);
    relay(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  const proxy = {
    url: url.href,
    /** Drops the connections, and turns new ones away until `mend`. */
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend() {
      isCut = false;
    },
    /** The present connections go dead with neither end being told, as when a machine vanishes. */
    silence() {
      for (const socket of sockets) silenced.add(socket);
    },
    stop() {
      server.close();
      proxy.cut();
    },
  };
  return proxy;
}
