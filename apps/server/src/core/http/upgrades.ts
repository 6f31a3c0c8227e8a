import type { Server } from 'node:http';
import type { Duplex } from 'node:stream';

import type { ErrorDetails } from '@shopbell/contracts';

// Java's HTTP client offers an upgrade on every plain HTTP call unless it is told not to.
const error: ErrorDetails = {
  code: 'bad_input',
  message: 'Use HTTP/1.1 without an Upgrade header.',
};

const REFUSAL = [
  'HTTP/1.1 400 Bad Request',
  'content-type: application/json',
  'connection: close',
  '',
  JSON.stringify({ error }),
].join('\r\n');

/**
 * Node lets go of a connection that asks for an upgrade: it neither answers it, closes it, nor
 * hears its errors. Returns the function that drops those still open.
 */
export function watchUpgrades(server: Server, socketPath: string): () => void {
  const connections = new Set<Duplex>();
  server.on('upgrade', (request, connection) => {
    const drop = (): unknown => connection.destroy();
    connections.add(connection);
    connection.on('error', drop).on('close', () => connections.delete(connection));
    if (!request.url?.startsWith(socketPath)) connection.end(REFUSAL, drop);
  });
  return () => connections.forEach((connection) => connection.destroy());
}
