import dns from 'node:dns';
import { once } from 'node:events';
import { syncBuiltinESMExports } from 'node:module';
import { createServer } from 'node:net';

import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { Outbound } from './outbound';

// Every name leads to loopback, and no query leaves the machine.
const lookup = vi.spyOn(dns, 'lookup').mockImplementation((_, options, answer = options) => {
  const address = '127.0.0.1';
  process.nextTick(answer, null, options.all ? [{ address, family: 4 }] : address, 4);
});
syncBuiltinESMExports();
beforeEach(() => void lookup.mockClear());

/** A loopback server that counts its connections and gives each the same answer. */
async function serve(head = '200 OK', body = '') {
  const peer = { port: 0, connections: 0 };
  const server = createServer((socket) => {
    peer.connections++;
    socket.on('error', () => {}).once('data', () => socket.end(`HTTP/1.1 ${head}\r\n\r\n${body}`));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return Object.assign(peer, { port: server.address().port });
}

const post = (origin: string, { port }, listed = ['127.0.0.1']) =>
  new Outbound(listed).post(`${origin}:${port}/`, {}, '{}');

describe('the private-address rule', () => {
  test.each([
    'http://127.0.0.1',
    'https://127.0.0.1',
    'https://2130706433',
    'https://0x7f.1',
    'https://[::ffff:127.0.0.1]',
    'https://localhost.',
    'https://shop.localhost',
    'https://platform.test@127.0.0.1',
    'http://platform.test',
  ])('%s is refused as it stands', async (origin) => {
    const peer = await serve();
    expect((await post(origin, peer, [])).cause).toContain('ALLOWED_PRIVATE_HOSTS');
    expect(peer.connections).toBe(0);
  });

  test('a public name that resolves to a private address is never connected to', async () => {
    const peer = await serve();
    expect((await post('https://platform.test', peer)).cause).toContain('private IP address');
    expect(lookup.mock.lastCall[0]).toBe('platform.test');
    expect(peer.connections).toBe(0);
  });

  test('a listed host may be private, and listing a port allows only that one', async () => {
    const [peer, neighbour] = [await serve(), await serve()];
    const listed = [`127.0.0.1:${peer.port}`];
    expect((await post('http://127.0.0.1', peer, listed)).status).toBe(200);
    expect((await post('http://127.0.0.1', neighbour, listed)).status).toBe('unreachable');
  });

  test('a redirect is not followed', async () => {
    const inner = await serve();
    const outer = await serve(`307 Moved\r\nLocation: http://127.0.0.1:${inner.port}/`);
    expect((await post('http://127.0.0.1', outer)).status).toBe(307);
    expect(inner.connections).toBe(0);
  });
});

describe('odd answers', () => {
  test('a switch of protocols ends the attempt', { timeout: 5000 }, async () => {
    const peer = await serve('101 Switching\r\nConnection: Upgrade\r\nUpgrade: websocket');
    expect((await post('http://127.0.0.1', peer)).status).toBe('unreachable');
  });

  test('a 200 counts even when its body is cut off', async () => {
    const peer = await serve('200 OK\r\nContent-Length: 99', '{"ext');
    expect((await post('http://127.0.0.1', peer)).status).toBe(200);
  });

  test('only the start of a long body is read', async () => {
    const peer = await serve('200 OK', 'x'.repeat(5_000_000));
    expect((await post('http://127.0.0.1', peer)).body.length).toBeLessThan(200_000);
  });

  test('a password with a bare % is a failed attempt, not an error', async () => {
    expect((await post('http://bell:100%@127.0.0.1', await serve())).status).toBe('unreachable');
  });
});
