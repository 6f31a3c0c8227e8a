import fc from 'fast-check';
import { expect, test } from 'vitest';

import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

// Few keys, so that repeats are common. The actions of a burst run at the same moment.
const action = fc.record({
  kind: fc.constantFrom(
    ...['write', 'ask', 'ai', 'hold', 'take', 'take', 'reply', 'reply'],
    ...['returnToAi', 'close', 'reopen'],
  ),
  who: fc.nat(2),
  key: fc.nat(3),
});
const story = fc.array(fc.array(action, { minLength: 1, maxLength: 5 }), { minLength: 4 });

function perform(shop, team, customer, id, { kind, who, key }) {
  const { api } = team[who];
  const externalId = `${kind} ${key}`;
  switch (kind) {
    case 'write':
      return shop.customerSays(customer, externalId, { externalId });
    case 'ask':
      return shop.customerSays(customer, `${externalId} refund`, { externalId });
    case 'ai':
    case 'hold':
      return shop.aiSays(customer, externalId, { externalId, holdingLine: kind === 'hold' });
    case 'reply':
      return api.messages.reply({ id, body: { clientId: `${who} ${key}`, text: `${who} ${key}` } });
    default:
      return api.conversations[kind]({ id, body: {} });
  }
}

const legalMoves = {
  ai: 'handoff human closed',
  handoff: 'human closed',
  human: 'ai closed',
  closed: 'ai',
};

/** Replays every version of the conversation, in order, against the rules. */
function checkHistory(states, messages) {
  let before = { status: 'ai', assigneeId: null, version: 0 };
  let holdingLines = 0;
  for (const state of states) {
    expect(state.version).toBe(before.version + 1);
    const message = messages.find(({ position }) => position === state.version);
    if (!message) {
      expect(legalMoves[before.status]).toContain(state.status);
      holdingLines = 0;
    } else {
      expect([state.status, state.assigneeId]).toEqual([before.status, before.assigneeId]);
      if (message.sender === 'operator') expect(message.operatorId).toBe(state.assigneeId);
      if (message.sender === 'ai' && state.status !== 'ai') {
        expect([state.status, message.text.slice(0, 4), ++holdingLines]).toEqual([
          'handoff',
          'hold',
          1,
        ]);
      }
      if (message.sender === 'customer') {
        const next = states.slice(state.version).map(({ status }) => status);
        const reopens = state.status === 'closed' ? ['ai'] : [];
        const asks = message.text.includes('refund') && ['ai', 'closed'].includes(state.status);
        const expected = asks ? [...reopens, 'handoff'] : reopens;
        expect(next.slice(0, expected.length)).toEqual(expected);
      }
    }
    before = state;
  }
}

test(
  'any interleaving keeps one voice, no duplicate and true counts',
  { timeout: 180_000 },
  async () => {
    const shop = await world.openShop();
    const team = [shop.admin, await shop.hire('Sam'), await shop.hire('Kim')];
    const room = await world.listen(shop.admin);
    await room.join(shop.id);
    const finalStatuses = [];

    await fc.assert(
      fc.asyncProperty(story, async (bursts) => {
        const customer = crypto.randomUUID();
        const first = await shop.customerSays(customer, 'Hello');
        const id = first.conversationId;
        const accepted = new Set([first.messageId]);
        for (const burst of bursts) {
          const calls = burst.map((step) => refusal(perform(shop, team, customer, id, step)));
          for (const answer of await Promise.all(calls)) {
            if (answer.code) expect(answer.status).toBe(409);
            else if (answer.messageId || answer.clientId)
              accepted.add(answer.messageId ?? answer.id);
          }
        }
        finalStatuses.push((await shop.admin.api.conversations.get({ id })).status);
        await world.settle();
        await room.join(shop.id);

        const { items } = await shop.admin.api.messages.list({ id, query: { limit: 100 } });
        expect(new Set(items.map((message) => message.id))).toEqual(accepted);
        expect(new Set(items.map(({ text }) => text)).size).toBe(items.length);
        const states = room.heard('conversation:updated').filter((state) => state.id === id);
        checkHistory(
          states.sort((a, b) => a.version - b.version),
          items,
        );

        const delivered = shop.replies().filter(({ data }) => data.conversationId === id);
        const replies = items.filter(({ sender }) => sender === 'operator').reverse();
        expect(delivered.map(({ data }) => data.messageId)).toEqual(
          replies.map((reply) => reply.id),
        );

        const waiting = finalStatuses.filter((status) => status === 'handoff').length;
        expect(await shop.counts()).toEqual({
          openChats: finalStatuses.filter((status) => status !== 'closed').length,
          openHandoffs: waiting,
          unacknowledgedAlerts: waiting,
          openOrders: 0,
        });
      }),
      { numRuns: 60 },
    );
    expect(world.logs).toEqual([]);
  },
);
