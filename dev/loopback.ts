import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

/** Anyone who reaches the dev server can sign in as a super admin, so it listens nowhere else. */
export const LOOPBACK = '127.0.0.1';

export async function listenOnLoopback(port: number): Promise<Server> {
  const server = createServer();
  await once(server.listen(port, LOOPBACK), 'listening');
  return server;
}
