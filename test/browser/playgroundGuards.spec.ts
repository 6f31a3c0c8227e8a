import { Webhook } from 'standardwebhooks';

import { apiClient } from '../../dev/apiClient';
import { listenOnLoopback } from '../../dev/loopback';
import { databaseUrl } from '../../dev/postgres';
import { spawnDev } from '../support/devServer';
import { freePort } from '../support/productionServer';
import { expect, test } from './playgroundFixtures';

test.describe.configure({ timeout: 240_000 });

async function complaintAbout(env: Record<string, string>) {
  const run = spawnDev({ PORT: String(await freePort()), ...env });
  expect(await run.exitCode).toBe(1);
  return run.output.trim();
}

test('an unreachable PostgreSQL gets a sentence and a line to copy', async () => {
  const DATABASE_URL = `postgres://postgres@127.0.0.1:${await freePort()}/`;
  expect(await complaintAbout({ DATABASE_URL })).toMatch(
    /^PostgreSQL cannot be reached .+\s+DATABASE_URL=\S+ npm run dev$/,
  );
});

test('a refused login gets a sentence and a line to copy', async () => {
  const url = Object.assign(new URL(databaseUrl('shopbell_never')), {
    username: 'shopbell_nobody',
  });
  expect(await complaintAbout({ DATABASE_URL: url.href })).toMatch(
    /^PostgreSQL refused the login .+\s+DATABASE_URL=\S+ npm run dev$/,
  );
});

test('a busy port gets a sentence and a line to copy', async () => {
  const port = await freePort();
  const other = await listenOnLoopback(port);
  const complaint = await complaintAbout({ PORT: String(port) }).finally(() => other.close());
  expect(complaint).toMatch(/^Port \d+ is already in use.+\s+PORT=\d+ npm run dev$/);
});

test('the stand-ins refuse other sites, forged webhooks and repeats', async ({ dev, request }) => {
  const call = (path: string, data: object, headers = {}) =>
    request.post(`${dev.url}/playground/api/${path}`, { data, headers });
  for (const headers of [
    { origin: 'https://elsewhere.example' },
    { 'sec-fetch-site': 'same-site' },
    { host: 'elsewhere.example' },
  ]) {
    expect((await call('codes', { name: 'Ada' }, headers)).status()).toBe(403);
  }

  const login = await (await call('codes', { name: 'Ada' })).json();
  const api = apiClient(dev.url, (await apiClient(dev.url).auth.signIn({ body: login })).token);
  const { id } = await api.projects.create({ body: { name: 'Bakery North', timezone: 'UTC' } });
  const write = (text: string) =>
    call(`projects/${id}/messages`, { name: 'Tom', channel: 'whatsapp', text });
  const lines = async () =>
    (await (await request.get(`${dev.url}/playground/api/projects/${id}`)).json()).lines;
  await expect(await write('Hello')).toBeOK();

  const { url, secret } = (await api.platformConnection.get({ id })).webhook;
  const [{ channelId }] = await lines();
  async function deliver(webhookId: string, text: string, key = secret) {
    const now = new Date();
    const reply = { messageId: text, channelId, text };
    const data = JSON.stringify({ type: 'reply.created', timestamp: now, data: reply });
    const headers = {
      'webhook-id': webhookId,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': new Webhook(key).sign(webhookId, now, data),
    };
    return (await request.post(url, { data, headers })).status();
  }
  expect(await deliver('1', 'Forged', btoa('another secret'))).toBe(401);
  expect(await deliver('1', 'Real')).toBe(204);
  expect(await deliver('1', 'Repeat')).toBe(204);
  expect((await lines()).filter(({ sender }) => sender === 'operator')).toMatchObject([
    { text: 'Real' },
  ]);

  // A key that the user replaces in Settings does not lock the stand-in out.
  await api.platformConnection.createKey({ id });
  await expect(await write('Still here')).toBeOK();
});
