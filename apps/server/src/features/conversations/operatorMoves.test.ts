import { expect, test } from 'vitest';

import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

test('200 races of eight operators give 200 single winners', { timeout: 180_000 }, async () => {
  const shop = await world.openShop();
  const team = await Promise.all([...'ABCDEFGH'].map((name) => shop.hire(name)));
  for (let race = 0; race < 200; race++) {
    const customer = `Customer ${race}`;
    const { conversationId: id } = await shop.customerSays(customer, race % 2 ? 'refund' : 'Hi');
    const [, ...answers] = await Promise.all([
      shop.customerSays(customer, 'still typing'),
      ...team.map(({ api }) => refusal(api.conversations.take({ id }))),
    ]);

    const winners = team.filter((_, index) => answers[index].status === 'human');
    expect(winners).toHaveLength(1);
    const { name } = winners[0];
    expect(answers.filter(({ status }) => status === 409)).toEqual(
      Array(7).fill({ status: 409, code: 'taken', holderName: name, message: `Taken by ${name}` }),
    );
  }
  expect(await shop.counts()).toMatchObject({ openHandoffs: 0, unacknowledgedAlerts: 0 });
});

test("the holder's own repeat changes nothing", async () => {
  const shop = await world.openShop();
  const { conversations, activity } = shop.admin.api;
  const { conversationId: id } = await shop.customerSays('Tom', 'refund');
  const taken = await conversations.take({ id });

  expect(await conversations.take({ id })).toEqual(taken);
  expect(taken.handoffReason).toContain('refund');
  expect((await activity.ofConversation({ id })).items.map(({ action }) => action)).toEqual([
    'conversation.taken',
    'conversation.keyword_matched',
    'conversation.started',
  ]);
});

test("closing acknowledges the handoff's alert, and a closed chat cannot be taken", async () => {
  const shop = await world.openShop();
  const { conversations } = shop.admin.api;
  const { conversationId: id } = await shop.customerSays('Tom', 'refund');
  await conversations.close({ id, body: {} });

  expect(await shop.alerts()).toMatchObject([{ acknowledgedByName: 'Ada' }]);
  expect((await refusal(conversations.take({ id }))).code).toBe('wrong_status');
  expect((await conversations.reopen({ id, body: {} })).status).toBe('ai');
});

test.each(['close', 'returnToAi'])('%s is refused from a screen that fell behind', async (move) => {
  const shop = await world.openShop();
  const sam = await shop.hire('Sam');
  const { conversations } = shop.admin.api;
  const { conversationId: id } = await shop.customerSays('Tom', 'Hi');
  const moveAt = ({ version }) => refusal(conversations[move]({ id, body: { version } }));

  const beforeTaken = await conversations.get({ id });
  const beforeWritten = await sam.api.conversations.take({ id });
  expect((await moveAt(beforeTaken)).code).toBe('stale');
  await shop.customerSays('Tom', 'One more thing');
  expect((await moveAt(beforeWritten)).code).toBe('stale');

  const beforeReply = await conversations.get({ id });
  await sam.api.messages.reply({ id, body: { clientId: 'a', text: 'Bye' } });
  expect(await moveAt(beforeReply)).toMatchObject({ id, assigneeId: null });
});

test('the platform hears each status in order', async () => {
  const shop = await world.openShop();
  const { conversations } = shop.admin.api;
  const { conversationId: id } = await shop.customerSays('Tom', 'refund');
  await conversations.take({ id });
  await conversations.returnToAi({ id, body: {} });
  await conversations.close({ id, body: {} });
  await world.settle();

  const statuses = shop.webhooks.received.map(({ data }) => data.status);
  expect(statuses).toEqual(['handoff', 'human', 'ai', 'closed']);
});

test('a removal racing a takeover never leaves the chat with someone who has no access', async () => {
  const shop = await world.openShop();
  const sam = await shop.hire('Sam');
  const { members, conversations } = shop.admin.api;
  for (let race = 0; race < 20; race++) {
    await members.invite({ id: shop.id, body: { email: sam.email, role: 'operator' } });
    const { conversationId: id } = await shop.customerSays(`Customer ${race}`, 'refund');
    await Promise.all([
      members.remove({ id: shop.id, userId: sam.id }),
      refusal(sam.api.conversations.take({ id })),
    ]);
    expect(await conversations.get({ id })).toMatchObject({ status: 'handoff', assigneeId: null });
  }
});
