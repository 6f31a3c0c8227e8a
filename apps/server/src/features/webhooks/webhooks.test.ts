import { describe, expect, test } from 'vitest';

import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

async function connectedShop() {
  const shop = await world.openShop();
  const connection = shop.admin.api.platformConnection;
  return {
    ...shop,
    setUrl: (url) => refusal(connection.setWebhook({ id: shop.id, body: { url } })),
    pressTest: () => connection.testWebhook(shop),
    connection: () => connection.get(shop),
  };
}

describe('the connection', () => {
  test('the test button sends a signed webhook, and its result is the last delivery', async () => {
    const { id, webhooks, pressTest, connection } = await connectedShop();
    expect(await pressTest()).toMatchObject({ ok: true, at: world.now() });
    expect(webhooks.received).toMatchObject([{ type: 'webhook.test', data: { projectId: id } }]);

    webhooks.answer = () => ({ status: 500 });
    expect(await pressTest()).toMatchObject({ ok: false, detail: 'The platform answered 500.' });
    webhooks.stop();
    await pressTest();
    expect((await connection()).lastDelivery.detail).toContain('could not be reached');
  });

  test('with no address, the test button says so', async () => {
    const { api } = await world.admin();
    const project = await api.projects.create({ body: { name: 'Bare', timezone: 'UTC' } });
    expect((await refusal(api.platformConnection.testWebhook(project))).status).toBe(409);
  });

  test('the same address keeps its secret, another gets a new one, and a private one is refused', async () => {
    const { webhooks, setUrl, connection } = await connectedShop();
    const { webhook } = await connection();
    expect(await setUrl(webhooks.url)).toEqual(webhook);
    expect((await setUrl(`${webhooks.url}moved`)).secret).not.toBe(webhook.secret);
    const unlisted = await setUrl(webhooks.url.replace('127.0.0.1', 'localhost'));
    expect(unlisted.fields.url).toContain('ALLOWED_PRIVATE_HOSTS');
  });

  test("a late answer from the former address is not shown as the new one's", async () => {
    const { webhooks, setUrl, pressTest, connection } = await connectedShop();
    webhooks.answer = () => setUrl(`${webhooks.url}moved`).then(() => ({ status: 200 }));
    await pressTest();
    expect((await connection()).lastDelivery).toBeNull();
  });
});

describe('retries', () => {
  /** A chat's two status webhooks, the first of which gets `answer`. */
  async function lineBehind(answer) {
    const shop = await world.openShop();
    const { webhooks } = shop;
    webhooks.answer = ({ data }) => (data.status === 'handoff' ? answer : { status: 200 });
    const { conversationId: id } = await shop.customerSays('Tom', 'refund');
    await shop.admin.api.conversations.take({ id });
    async function heardAfter(seconds) {
      await world.advance(seconds);
      return webhooks.received.map(({ data }) => data.status).join(' ');
    }
    return { webhooks, heardAfter };
  }

  test('the waits double from a second, the webhook stays the same, and its line waits', async () => {
    const { webhooks, heardAfter } = await lineBehind({ status: 500 });
    expect(await heardAfter(0.9)).toBe('handoff');
    expect(await heardAfter(0.4)).toBe('handoff handoff');
    webhooks.answer = () => ({ status: 204 });
    expect(await heardAfter(1.9)).toBe('handoff handoff');
    expect(await heardAfter(0.7)).toBe('handoff handoff handoff human');
    expect(webhooks.received[2]).toEqual(webhooks.received[0]);
  });

  test('Retry-After is honoured', async () => {
    const { heardAfter } = await lineBehind({ status: 429, headers: { 'retry-after': '300' } });
    expect(await heardAfter(299)).toBe('handoff');
    expect(await heardAfter(1)).toBe('handoff handoff');
  });

  test('422 is final', async () => {
    const { heardAfter } = await lineBehind({ status: 422 });
    expect(await heardAfter(60)).toBe('handoff human');
  });

  test('after a day it is given up, and its line moves on', async () => {
    const { heardAfter } = await lineBehind({ status: 500 });
    expect(await heardAfter(86_000)).toBe('handoff handoff');
    expect(await heardAfter(401)).toBe('handoff handoff handoff human');
    expect(await heardAfter(7200)).toBe('handoff handoff handoff human');
    expect(world.logs.join()).toContain('given up after a day');
  });
});
