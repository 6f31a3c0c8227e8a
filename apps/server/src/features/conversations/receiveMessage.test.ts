import { describe, expect, test } from 'vitest';

import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

const chatOf = (shop, id) => shop.admin.api.conversations.get({ id });
const threadOf = async (shop, id) => (await shop.admin.api.messages.list({ id })).items.reverse();
const minutesAgo = (minutes) => new Date(Date.parse(world.now()) - minutes * 60_000).toISOString();

describe('messages coming in', () => {
  test('five first messages at once, one of them twice, make one conversation of five', async () => {
    const shop = await world.openShop();
    const answers = await Promise.all(
      ['a', 'b', 'c', 'd', 'e', 'c'].map((id) => shop.customerSays('Tom', id, { externalId: id })),
    );
    expect(new Set(answers.map((answer) => answer.conversationId)).size).toBe(1);
    expect(answers[5].messageId).toBe(answers[2].messageId);
    expect(await threadOf(shop, answers[0].conversationId)).toHaveLength(5);
    expect((await shop.counts()).openChats).toBe(1);
  });

  test('the thread follows sentAt, then arrival, and a late message is not the preview', async () => {
    const shop = await world.openShop();
    const { conversationId } = await shop.customerSays('Tom', 'two', { sentAt: minutesAgo(5) });
    await shop.customerSays('Tom', 'three', { sentAt: minutesAgo(5) });
    await shop.customerSays('Tom', 'one', { sentAt: minutesAgo(9) });
    expect((await chatOf(shop, conversationId)).lastMessagePreview).toBe('three');

    await shop.customerSays('Tom', 'four', { sentAt: minutesAgo(-60) });
    const thread = await threadOf(shop, conversationId);
    expect(thread.map(({ text }) => text)).toEqual(['one', 'two', 'three', 'four']);
    expect(thread[3].sentAt).toBe(world.now());
  });

  test('a customer reopens a closed chat and detection applies, but a repeat does not', async () => {
    const shop = await world.openShop();
    const { conversations } = shop.admin.api;
    const { conversationId: id } = await shop.customerSays('Tom', 'Hi', { externalId: 'first' });
    await conversations.take({ id });
    await conversations.close({ id, body: {} });

    expect((await shop.customerSays('Tom', 'Hi', { externalId: 'first' })).status).toBe('closed');
    await shop.customerSays('Tom', 'Hello again');
    expect(await chatOf(shop, id)).toMatchObject({ status: 'ai', assigneeId: null });
    await conversations.close({ id, body: {} });
    expect((await shop.customerSays('Tom', 'A refund, please')).status).toBe('handoff');
    expect(await shop.counts()).toMatchObject({ openChats: 1, openHandoffs: 1 });
  });

  test.each([
    ['audio', 'https://cdn.example.com/a.ogg', 'Voice message', 'https://cdn.example.com/a.ogg'],
    [' IMAGE ', 'http://cdn.example.com/a.jpg', 'Photo', null],
    ['location', undefined, 'Location', null],
    ['constructor', 'javascript:alert(1)', 'Attachment', null],
  ])(
    'a %s attachment is labelled, and keeps only an HTTPS link',
    async (kind, url, label, kept) => {
      const shop = await world.openShop();
      const { conversationId } = await shop.customerSays('Tom', undefined, {
        attachment: { kind, url },
      });
      expect((await chatOf(shop, conversationId)).lastMessagePreview).toBe(label);
      expect((await threadOf(shop, conversationId))[0].attachment.url).toBe(kept);
    },
  );

  test('NUL and broken surrogates are cleaned', async () => {
    const shop = await world.openShop();
    const { conversationId } = await shop.customerSays('To\0m', 'ca\0ke \ud83d 🎂');
    await shop.customerSays('Tom', '\0');
    const thread = await threadOf(shop, conversationId);
    expect(thread.map(({ text }) => text)).toEqual(['cake \ufffd 🎂', '\ufffd']);
  });

  test('the handle stands in until a name comes, and a missing name erases none', async () => {
    const shop = await world.openShop();
    const names = [];
    for (const customerName of [undefined, 'Tom Becker', '  ', null]) {
      const { conversationId } = await shop.customerSays('tom', 'Hi', { customerName });
      names.push((await chatOf(shop, conversationId)).customerName);
    }
    expect(names).toEqual(['@tom', 'Tom Becker', 'Tom Becker', 'Tom Becker']);
  });

  test("another project's channel takes no message, even for a customer it knows", async () => {
    const [ours, theirs] = [await world.openShop(), await world.openShop()];
    const { conversationId } = await theirs.customerSays('Tom', 'Hi');
    const answer = await refusal(ours.customerSays('Tom', 'Hi', { channelId: theirs.channel.id }));
    expect(answer).toMatchObject({ status: 404, fields: { channelId: expect.any(String) } });
    expect(await threadOf(theirs, conversationId)).toHaveLength(1);
  });
});

describe('handing off', () => {
  test('a keyword raises one urgent alert however often it comes, and the room hears', async () => {
    const shop = await world.openShop();
    const room = await world.listen(shop.admin);
    await room.join(shop.id);
    const [{ conversationId }] = await Promise.all(
      [1, 2, 3].map(() => shop.customerSays('Tom', 'I want a REFUND!')),
    );

    expect(await chatOf(shop, conversationId)).toMatchObject({
      status: 'handoff',
      handoffReason: 'Matched the keyword “refund”.',
      handoffMatch: 'REFUND',
    });
    expect(await shop.alerts()).toMatchObject([{ severity: 'urgent', title: 'Tom needs a human' }]);
    await expect.poll(() => room.heard('counts:changed').at(-1)?.counts.openHandoffs).toBe(1);
    await expect.poll(() => room.heard('message:created').length).toBe(3);
    expect(room.heard('alert:created')).toHaveLength(1);
  });

  test('a request for a person needs no keyword, and the try box agrees', async () => {
    const shop = await world.openShop('Shop', { handoffKeywords: [] });
    const text = 'quiero hablar con una persona';
    expect(await shop.customerSays('Lucía', text)).toMatchObject({
      status: 'handoff',
      aiMayReply: false,
    });
    expect(await shop.admin.api.settings.trySentence({ id: shop.id, body: { text } })).toEqual({
      handoff: true,
      reason: 'Asked for a human.',
    });
  });

  test('the platform can ask with its own reason', async () => {
    const shop = await world.openShop();
    const { conversationId: id } = await shop.customerSays('Tom', 'Is there nut in it?');
    for (const reason of ['Allergy question', 'Again']) {
      await shop.platform.requestHandoff({ id, body: { reason } });
    }
    expect((await chatOf(shop, id)).handoffReason).toBe('Allergy question');
    expect(await shop.alerts()).toMatchObject([{ detail: 'Is there nut in it?' }]);
  });
});

describe("the AI's gate", () => {
  test('each handoff allows one holding line and nothing else', async () => {
    const shop = await world.openShop();
    const { conversationId: id } = await shop.customerSays('Tom', 'refund');
    const hold = (externalId) =>
      refusal(shop.aiSays('Tom', 'One moment', { holdingLine: true, externalId }));

    expect((await refusal(shop.aiSays('Tom', 'Sure'))).code).toBe('ai_paused');
    const answers = await Promise.all([hold('a'), hold('b')]);
    expect(answers.filter(({ code }) => code === 'ai_paused')).toHaveLength(1);
    const accepted = answers[0].messageId ? 0 : 1;
    expect((await hold('ab'[accepted])).messageId).toBe(answers[accepted].messageId);

    await shop.admin.api.conversations.close({ id, body: {} });
    expect((await hold('c')).code).toBe('ai_paused');
    await shop.customerSays('Tom', 'refund');
    expect((await hold('d')).messageId).toBeDefined();
  });

  test('an answer begun before a takeover is refused on its repeat, and marked failed', async () => {
    const shop = await world.openShop();
    const answer = () => shop.aiSays('Tom', 'We open at 7', { externalId: 'answer' });
    const { conversationId: id } = await answer();
    await shop.admin.api.conversations.take({ id });

    expect(await refusal(answer())).toMatchObject({ status: 409, code: 'ai_paused' });
    expect(await threadOf(shop, id)).toMatchObject([{ sender: 'ai', deliveryState: 'failed' }]);
  });
});
