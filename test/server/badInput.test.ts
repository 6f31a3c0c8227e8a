import { once } from 'node:events';
import { connect } from 'node:net';

import { limits } from '@shopbell/contracts';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { addItem, orderOf } from '../support/commerce';
import { startProductionServer, type ProductionServer } from '../support/productionServer';
import { call } from '../support/rawCall';
import { refusal } from '../support/testServer';
import { until } from '../support/until';

let world: ProductionServer;
beforeAll(async () => void (world = await startProductionServer()));
afterAll(() => world.end());
afterEach(async () => {
  expect((await world.visitor.system.health()).status).toBe('ok');
  expect(world.process.output).not.toContain('A request failed');
});

describe('limits', () => {
  test('a body over 256 KB is refused, whether or not it states its length', async () => {
    const bytes = Buffer.alloc(limits.bodyBytes + 1, ' ');
    for (const sent of [bytes, new Blob([bytes]).stream()]) {
      const { status, body } = await call(world.url, 'POST /auth/code', undefined, sent);
      expect([status, body.error.message]).toEqual([413, 'The request is larger than 256 KB.']);
    }
  });

  test('the longest message is stored and found, and a longer one is refused with the limit', async () => {
    const shop = await world.openShop();
    const text = String.fromCodePoint(
      ...Array.from({ length: limits.incomingText }, (_, at) => 0x20000 + at),
    );
    await shop.customerSays('Tom', text);
    const found = await shop.admin.api.conversations.list({
      id: shop.id,
      query: { q: text.slice(-200) },
    });
    expect(found.items).toHaveLength(1);
    expect((await refusal(shop.customerSays('Tom', `${text}!`))).fields.text).toContain('16000');
  });

  test('the largest order is stored, and a longer list is refused with the limit', async () => {
    const shop = await world.openShop();
    const line = { ...(await addItem(shop, { price: '9999999999.99' })), qty: limits.quantity };
    const orderLines = (count) => refusal(orderOf(shop, Array(count).fill(line)));
    expect((await orderLines(limits.orderLines)).total).toBe('1999999999998000000.00');
    expect((await orderLines(limits.orderLines + 1)).fields.items).toContain('200 lines');
  });

  test('a caller who goes too fast is told how long to wait, and nobody else is slowed', async () => {
    const shop = await world.openShop();
    const sam = await shop.hire('Sam');
    const attempt = ({ token }) => call(world.url, 'POST /uploads', token);
    for (let count = 0; count < 60; count++) await attempt(sam);
    const { status, headers } = await attempt(sam);
    expect([status, headers.get('retry-after')]).toEqual([429, expect.stringMatching(/^\d+$/)]);
    expect((await attempt(shop.admin)).status).toBe(400);
  });

  test.each([
    ['too many events', Array(601).fill('x')],
    ['too long an event', ['x'.repeat(5000)]],
  ])('a socket that sends %s is closed', async (_, payloads) => {
    const { socket } = await world.listen(await world.admin());
    const closing = once(socket, 'disconnect');
    for (const payload of payloads) socket.emit('project:leave', payload);
    expect((await closing)[0]).toBe('transport close');
  });
});

describe('odd requests', () => {
  function sendRaw(requestLine: string, headers: string[], body = '') {
    const socket = connect(Number(world.env.PORT), '127.0.0.1').setEncoding('utf8');
    socket.write([`${requestLine} HTTP/1.1`, 'Host: shopbell', ...headers, '', body].join('\r\n'));
    return socket;
  }

  test.each([
    ['cut-off JSON', '{"email": "ada@'],
    ['a form', 'email=ada@example.com'],
    ['deep nesting', `{"email": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ])('%s is a 400', async (_, text) => {
    expect((await call(world.url, 'POST /auth/code', undefined, Buffer.from(text))).status).toBe(
      400,
    );
  });

  test.each([
    '/uploads/%00',
    '/uploads/%E0%A4%A',
    '/app/%00.js',
    '/app/..%2f..%2fpackage.json',
    '/nowhere',
  ])('%s is a 404', async (path) => {
    expect((await call(world.url, `GET ${path}`)).status).toBe(404);
  });

  test('a caller that offers HTTP/2, as Java does, is told what to do and may hang up rudely', async () => {
    const socket = sendRaw('GET /health', ['Connection: Upgrade', 'Upgrade: h2c']);
    const [answer] = await once(socket, 'data', { signal: AbortSignal.timeout(10_000) }).finally(
      () => socket.resetAndDestroy(),
    );
    expect(answer).toMatch(/^HTTP\/1.1 400 .*Use HTTP\/1.1/s);
  });

  test.each(['Transfer-Encoding: chunked', 'Content-Length: 99'])(
    'hanging up within a body (%s) is not logged as our failure',
    async (framing) => {
      const socket = sendRaw('POST /auth/code', [framing], '5\r\n{"ema\r\n');
      await once(socket.end().resume(), 'close');
      expect((await world.visitor.system.health()).status).toBe('ok');
    },
  );
});

describe("a customer's words", () => {
  test('stay text in the database and in mail, and add no header or recipient', async () => {
    const shop = await world.openShop('Café\r\nBcc: eve@example.com');
    const text = `refund'); drop table messages; -- <script>alert(1)</script> $1 %s`;
    const { conversationId: id } = await shop.customerSays(
      '<b>Tom</b>\r\nBcc: eve@example.com\r\n.\r\n',
      text,
    );
    const mail = await until(() => world.smtp.sentTo(shop.admin.email, /needs a human/)[0]);

    expect((await shop.admin.api.messages.list({ id })).items).toMatchObject([{ text }]);
    expect(mail.subject).toBe(
      '<b>Tom</b> Bcc: eve@example.com . needs a human · Café Bcc: eve@example.com',
    );
    expect(mail.raw).not.toMatch(/^Bcc:|text\/html|drop table/im);
    expect(world.smtp.sentTo('eve@example.com')).toEqual([]);
  });

  test('stay out of the log, with tokens and codes, even when their query fails', async () => {
    const shop = await world.openShop();
    const { api, email, token } = shop.admin;
    const code = await world.readCode(email);
    const { conversationId: id } = await shop.customerSays('Tom', 'Hi');
    await api.conversations.take({ id });
    await world.database.rows(
      `alter table messages add check (sender <> 'operator' or delivery_state = 'pending')`,
    );
    await api.messages.reply({ id, body: { clientId: 'a', text: 'The key is under the mat' } });

    await until(() => world.process.output.includes('violates check constraint'));
    expect(world.process.output).not.toMatch(
      new RegExp(`under the mat|${token}|${shop.apiKey}|whsec_|(?<!"pid":)\\b${code}\\b`),
    );
  });
});

test('the app is served under a strict content security policy', async () => {
  const policy = (await call(world.url, 'GET /app/')).headers.get('content-security-policy');
  expect(policy.split('; ')).toEqual(
    expect.arrayContaining(["default-src 'self'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
  expect(policy).not.toContain('unsafe');
});
