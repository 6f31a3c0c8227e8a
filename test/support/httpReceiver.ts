import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

type Answer = { status: number; json?: unknown; headers?: Record<string, string> };

/** A loopback server that records what `read` makes of each request, and answers as told. */
export async function startReceiver<Received>(
  read: (body: Buffer, headers: Record<string, string>) => Received,
) {
  const receiver = {
    url: '',
    received: [] as Received[],
    answer: (() => ({ status: 200 })) as (received: Received) => Answer | Promise<Answer>,
    stop: () => void server.close().closeAllConnections(),
  };
  const server = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => undefined);
    if (!body) return;
    const received = read(body, request.headers as Record<string, string>);
    receiver.received.push(received);
    const { status, json, headers } = await receiver.answer(received);
    response.writeHead(status, headers).end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  receiver.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  return receiver;
}
