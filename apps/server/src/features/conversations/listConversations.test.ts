import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { refusal, sharedTestServer } from '../../../../../test/support/testServer';
import { fold } from '../../core/text/fold';

const world = sharedTestServer();

async function listAll(shop, query, person = shop.admin) {
  const found = [];
  let cursor;
  do {
    const page = await person.api.conversations.list({ id: shop.id, query: { ...query, cursor } });
    found.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return found;
}
const namesIn = async (...args) => (await listAll(...args)).map((chat) => chat.customerName);

test('each filter lists its own, and Handoff puts the longest wait first', async () => {
  const shop = await world.openShop();
  const { conversations, channels } = shop.admin.api;
  const instagram = await channels.create({
    id: shop.id,
    body: { kind: 'instagram', label: 'IG' },
  });
  const ids = {};
  for (const [name, text] of Object.entries({ A: 'refund', B: 'refund', C: 'Hi', D: 'Hi' })) {
    ids[name] = (await shop.customerSays(name, text)).conversationId;
    await world.advance(1);
  }
  await shop.customerSays('E', 'Hi', { channelId: instagram.id });
  await conversations.take({ id: ids.C });
  await conversations.close({ id: ids.D, body: {} });

  const listed = async (query) => (await namesIn(shop, { limit: 1, ...query })).join('');
  expect(await listed({})).toBe('EDCBA');
  expect(await listed({ filter: 'open' })).toBe('ECBA');
  expect(await listed({ filter: 'handoff' })).toBe('AB');
  expect(await listed({ filter: 'mine' })).toBe('C');
  expect(await listed({ filter: 'closed' })).toBe('D');
  expect(await listed({ channelId: instagram.id })).toBe('E');
  expect(await listed({ filter: 'open', q: 'hi' })).toBe('EC');
  expect(await namesIn(shop, { filter: 'mine' }, await shop.hire('Sam'))).toEqual([]);

  const madeUp = conversations.list({ id: shop.id, query: { cursor: 'nonsense' } });
  expect((await refusal(madeUp)).fields).toHaveProperty('cursor');
});

describe('search', () => {
  let shop;
  beforeAll(async () => {
    shop = await world.openShop();
    await shop.customerSays('João Reis', 'Bom dia');
    await shop.customerSays('Mei', 'ケーキの返金をお願いします');
    await shop.customerSays('Erik', "Hello\nIs it 50% off_peak? it's a\\b\nThanks");
    await shop.customerSays('Long', `${'Crème brûlée, '.repeat(40)}and a pavlova too`);
    await (await world.openShop()).customerSays('João Elsewhere', '返金 50%');
  });

  test.each([
    ['joao', ['João Reis']],
    [' JOÃO  reis ', ['João Reis']],
    ['返金', ['Mei']],
    ['金', ['Mei']],
    ['%', ['Erik']],
    ['％', ['Erik']],
    ['_', ['Erik']],
    ["it's a\\b", ['Erik']],
    ['b_m', []],
    ["':*&|!", []],
  ])('%j finds %j', async (q, names) => {
    expect(await namesIn(shop, { q })).toEqual(names);
  });

  test('shows the line that matched', async () => {
    expect((await listAll(shop, { q: '50%' }))[0].matchedLine).toBe(
      "Is it 50% off_peak? it's a\\b",
    );
    expect((await listAll(shop, { q: 'pavlova' }))[0].matchedLine).toMatch(/^….{30}.?avlova too$/);
  });

  test('finds a word that is common only in old chats', async () => {
    const busy = await world.openShop();
    for (let n = 0; n < 300; n++) await busy.customerSays('Old', 'Stollen');
    for (let n = 0; n < 40; n++) await busy.customerSays(`New ${n}`, 'Hi');
    expect(await namesIn(busy, { q: 'stollen', limit: 1 })).toEqual(['Old']);
  });

  test('finds exactly what reading every message would, at any page size', async () => {
    const busy = await world.openShop();
    const word = (maxLength) =>
      fc.string({ unit: fc.constantFrom(...'abÉ返🎂%'), minLength: 1, maxLength });
    const texts = fc.sample(word(7), 60);
    for (const [index, text] of texts.entries()) await busy.customerSays(`${index}`, text);

    await fc.assert(
      fc.asyncProperty(word(4), fc.integer({ min: 2, max: 9 }), async (q, limit) => {
        const expected = texts.flatMap((text, index) =>
          fold(text).includes(fold(q)) ? `${index}` : [],
        );
        expect(await namesIn(busy, { q, limit })).toEqual(expected.reverse());
      }),
      { numRuns: 40 },
    );
  });
});
