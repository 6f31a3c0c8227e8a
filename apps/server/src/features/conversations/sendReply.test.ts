import { describe, expect, test } from 'vitest';

import { apiClient } from '../../../../../dev/apiClient';
import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

async function heldChat() {
  const shop = await world.openShop();
  const { api } = shop.admin;
  const { conversationId: id } = await shop.customerSays('Tom', 'Hi');
  await api.conversations.take({ id });
  return {
    ...{ shop, api, id },
    reply: (text, clientId = text) => refusal(api.messages.reply({ id, body: { clientId, text } })),
    retry: (message) => refusal(api.messages.retry({ id, messageId: message.id })),
    answerReplies: (answer) => {
      shop.webhooks.answer = (hook) =>
        hook.type === 'reply.created' ? answer(hook) : { status: 200 };
    },
    async stored() {
      await world.settle();
      const { items } = await api.messages.list({ id });
      return items.filter(({ sender }) => sender === 'operator').reverse();
    },
  };
}

describe('the reply gate', () => {
  test('only the holder may reply', async () => {
    const { shop, api, id, reply } = await heldChat();
    const sam = await shop.hire('Sam');
    expect(
      await refusal(sam.api.messages.reply({ id, body: { clientId: 'a', text: 'Hi' } })),
    ).toMatchObject({ status: 409, code: 'not_holder', holderName: 'Ada' });

    await api.conversations.returnToAi({ id, body: {} });
    expect((await reply('Hi')).code).toBe('not_holder');
  });

  test('a repeat is the same message, even after the chat has changed hands', async () => {
    const { shop, api, id, reply, stored } = await heldChat();
    const [first, second] = await Promise.all([reply('Hi'), reply('Hi')]);
    await api.conversations.returnToAi({ id, body: {} });
    await (await shop.hire('Sam')).api.conversations.take({ id });

    expect([second.id, (await reply('Hi')).id]).toEqual([first.id, first.id]);
    expect((await reply('Other words', 'Hi')).code).toBe('client_id_reused');
    expect(await stored()).toMatchObject([{ text: 'Hi', deliveryState: 'sent' }]);
    expect(shop.replies()).toHaveLength(1);
  });

  test.each([
    ['nothing', '', 400],
    ['white space', ' \n\u00a0\u200b', 400],
    ['2,000 emoji', '🎂'.repeat(2000), undefined],
    ['2,001 letters', 'a'.repeat(2001), 400],
  ])('a reply of %s', async (_, text, status) => {
    const { reply } = await heldChat();
    expect((await reply(text, 'id')).status).toBe(status);
  });
});

describe('delivery', () => {
  test('replies stay pending through an outage, then arrive in order under their own ids', async () => {
    const { shop, reply, stored, answerReplies } = await heldChat();
    answerReplies(() => ({ status: 500, headers: { 'retry-after': '3600' } }));
    for (const text of ['one', 'two', 'three']) await reply(text);
    await world.advance(10);
    expect((await stored()).map((message) => message.deliveryState)).toEqual(
      Array(3).fill('pending'),
    );

    answerReplies(() => ({ status: 200 }));
    await world.advance(10);
    expect(shop.replies().map(({ data }) => data.text)).toEqual([
      'one',
      'one',
      'one',
      'two',
      'three',
    ]);
    expect(new Set(shop.replies().map(({ id }) => id)).size).toBe(3);
    expect((await stored()).map((message) => message.deliveryState)).toEqual(Array(3).fill('sent'));
  });

  test('a failing status webhook does not block replies', async () => {
    const { shop, api, id, reply, stored } = await heldChat();
    shop.webhooks.answer = ({ type }) => ({ status: type === 'reply.created' ? 200 : 500 });
    await api.conversations.returnToAi({ id, body: {} });
    await api.conversations.take({ id });
    await reply('Hi');
    expect(await stored()).toMatchObject([{ deliveryState: 'sent' }]);
  });

  test('a refusal fails with its reason and an alert, and its retry has a new webhook id', async () => {
    const { shop, reply, retry, stored, answerReplies } = await heldChat();
    answerReplies(() => ({ status: 422, json: { reason: 'Outside the 24-hour window' } }));
    const message = await reply('Hi');
    expect(await stored()).toMatchObject([
      { deliveryState: 'failed', failureReason: 'Outside the 24-hour window' },
    ]);
    expect(await shop.alerts()).toMatchObject([{ type: 'system', title: 'A reply to Tom failed' }]);

    answerReplies(() => ({ status: 200 }));
    await Promise.all([retry(message), retry(message)]);
    expect(await stored()).toMatchObject([{ id: message.id, deliveryState: 'sent' }]);
    expect(shop.replies().map(({ id }) => id)).toEqual([message.id, `${message.id}-1`]);
  });

  test('after 10 minutes it fails, and its retry keeps the id since it may have gone out', async () => {
    const { shop, reply, retry, stored, answerReplies } = await heldChat();
    answerReplies(() => ({ status: 302, headers: { location: shop.webhooks.url } }));
    const message = await reply('Hi');
    await world.advance(590);
    expect(await stored()).toMatchObject([{ deliveryState: 'pending' }]);
    await world.advance(10);
    expect((await stored())[0].failureReason).toContain('10 minutes');

    answerReplies(() => ({ status: 200 }));
    await retry(message);
    expect(await stored()).toMatchObject([{ deliveryState: 'sent', failureReason: null }]);
    expect(shop.replies().map(({ id }) => id)).toEqual(Array(3).fill(message.id));
  });

  test("a later failure is found by the channel's id, alerts once, and only the holder retries", async () => {
    const { shop, api, id, reply, retry, stored, answerReplies } = await heldChat();
    answerReplies(() => ({ status: 200, json: { externalId: 'wamid.1' } }));
    const message = await reply('Hi');
    await world.settle();
    const body = { externalId: 'wamid.1', reason: 'Blocked by the customer' };
    const elsewhere = await world.openShop();
    expect((await refusal(elsewhere.platform.reportReplyFailure({ body }))).status).toBe(404);
    await shop.platform.reportReplyFailure({ body });
    await shop.platform.reportReplyFailure({ body });
    expect(await shop.alerts()).toMatchObject([{ detail: 'Blocked by the customer' }]);

    await api.conversations.returnToAi({ id, body: {} });
    const sam = await shop.hire('Sam');
    await sam.api.conversations.take({ id });
    expect((await retry(message)).code).toBe('not_holder');
    await sam.api.messages.retry({ id, messageId: message.id });
    expect(await stored()).toMatchObject([{ deliveryState: 'sent' }]);
  });

  test('a failure report that overtakes the acceptance is not overwritten by it', async () => {
    const { shop, reply, stored, answerReplies } = await heldChat();
    answerReplies(async ({ data: { messageId } }) => {
      await shop.platform.reportReplyFailure({ body: { messageId, reason: 'No such number' } });
      return { status: 200 };
    });
    await reply('Hi');
    expect(await stored()).toMatchObject([{ deliveryState: 'failed' }]);
  });

  test('with no webhook a reply fails and says so', async () => {
    const { api } = await world.admin();
    const project = await api.projects.create({ body: { name: 'Bare', timezone: 'UTC' } });
    const channel = await api.channels.create({
      id: project.id,
      body: { kind: 'other', label: 'X' },
    });
    const { apiKey } = await api.platformConnection.createKey(project);
    const { conversationId: id } = await apiClient(world.url, apiKey).platform.postMessage({
      body: {
        externalId: '1',
        channelId: channel.id,
        customerHandle: 't',
        sender: 'customer',
        text: 'Hi',
      },
    });
    await api.conversations.take({ id });
    await api.messages.reply({ id, body: { clientId: 'a', text: 'Hello' } });
    await world.settle();
    expect((await api.messages.list({ id })).items[0].failureReason).toContain('No webhook');
  });
});
