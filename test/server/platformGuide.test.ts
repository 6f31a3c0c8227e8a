import { exec } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { freePort } from '../support/productionServer';
import { sharedTestServer } from '../support/testServer';

const world = sharedTestServer();

const guide = await readFile(new URL('../../docs/platform.md', import.meta.url), 'utf8');
const examples = (language) =>
  [...guide.matchAll(new RegExp(`\`\`\`${language}\\n(.*?)\`\`\``, 'gs'))].map(([, code]) => code);

async function startGuideReceiver(shop, sendToCustomer) {
  const folder = new URL('../../test-results/', import.meta.url);
  const file = new URL('guideReceiver.js', folder);
  await mkdir(folder, { recursive: true });
  await writeFile(file, examples('js')[0]);
  const { createReceiver } = await import(file.href);

  const port = await freePort();
  const body = { url: `http://127.0.0.1:${port}/` };
  const { secret } = await shop.admin.api.platformConnection.setWebhook({ id: shop.id, body });
  const server = createReceiver(secret, new Map(), sendToCustomer).listen(port, '127.0.0.1');
  world.onEnd(() => server.close().closeAllConnections());
  await once(server, 'listening');
}

test("the guide's receiver and every one of its curl examples work as written", async () => {
  const shop = await world.openShop();
  const { api } = shop.admin;
  const delivered = [];
  await startGuideReceiver(shop, ({ text }) => delivered.push(text) && 'wamid.2');
  const tart = { type: 'product', name: 'Lemon tart', price: '22', currency: 'EUR' };
  const env = {
    PATH: process.env.PATH,
    SHOPBELL: world.url,
    KEY: shop.apiKey,
    CHANNEL: shop.channel.id,
    ITEM: (await api.catalog.create({ id: shop.id, body: tart })).id,
  };

  const answers = [];
  for (const command of examples('sh')) {
    if (command.includes('reply-failures')) {
      const id = env.CONVERSATION;
      await api.conversations.take({ id });
      await api.messages.reply({ id, body: { clientId: '1', text: 'No nuts.' } });
      await world.settle();
    }
    const answer = JSON.parse((await promisify(exec)(command, { env })).stdout);
    env.CONVERSATION ??= answer.conversationId;
    answers.push(answer);
  }

  expect(delivered).toEqual(['No nuts.']);
  expect(answers).toMatchObject([
    { channels: [{ id: shop.channel.id }] },
    { aiMayReply: true },
    { status: 'ai' },
    { status: 'handoff' },
    { deliveryState: 'failed' },
    { items: [{ name: 'Lemon tart' }] },
    { total: '44.00' },
    { key: 'cake-order', enabled: true },
    { connected: false },
  ]);
});
