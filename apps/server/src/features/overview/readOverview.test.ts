import { expect, test } from 'vitest';

import { addItem } from '../../../../../test/support/commerce';
import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

test('the log is filtered by kind, person and time', async () => {
  const shop = await world.openShop();
  const sam = await shop.hire('Sam');
  await world.advanceTo('2030-03-04T11:00:00Z');
  const { conversationId: id } = await shop.customerSays('Tom', 'Hi');
  await sam.api.conversations.take({ id });
  await world.advanceTo('2030-03-04T12:00:00Z');
  await sam.api.catalog.remove(await addItem(shop));
  const actions = async (query) =>
    (await shop.admin.api.activity.list({ id: shop.id, query })).items.map(({ action }) => action);

  expect(await actions({ kind: 'member' })).toEqual(['member.invited']);
  expect(await actions({ actorId: sam.id })).toEqual([
    'catalog_item.deleted',
    'conversation.taken',
  ]);
  expect(await actions({ actorId: sam.id, kind: 'conversation' })).toEqual(['conversation.taken']);
  expect(await actions({ from: '2030-03-04T12:00:00+01:00', to: world.now() })).toEqual([
    'conversation.taken',
    'conversation.started',
  ]);
  expect((await refusal(actions({ from: '04/03/2030' }))).fields.from).toContain('ISO 8601');
});

test('pages skip and repeat nothing within one instant, and the feed is the latest 20', async () => {
  const shop = await world.openShop();
  const { api } = shop.admin;
  const names = Array.from({ length: 25 }, (_, index) => `Loaf ${index}`);
  for (const name of names.toReversed()) await addItem(shop, { name });

  const entries = [];
  for (let cursor; cursor !== null;) {
    const page = await api.activity.list({
      id: shop.id,
      query: { kind: 'catalog_item', limit: 5, cursor },
    });
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(entries.map(({ targetName }) => targetName)).toEqual(names);
  expect((await api.overview.get(shop)).activity).toEqual(entries.slice(0, 20));
});
