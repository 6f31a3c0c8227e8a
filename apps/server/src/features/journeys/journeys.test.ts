import { expect, test } from 'vitest';

import { sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

const register = (shop, name) =>
  shop.platform.registerJourney({ key: 'orders/cake', body: { name, trigger: 'Asks for a cake' } });
const toggle = (shop, { id }, enabled) => shop.admin.api.journeys.toggle({ id, body: { enabled } });

test('a key is one journey in its project, and registering again never touches its switch', async () => {
  const shop = await world.openShop();
  const [journey] = await Promise.all([register(shop, 'Cakes'), register(shop, 'Cakes')]);
  await toggle(shop, journey, false);
  await register(shop, 'Cake orders');
  await register(await world.openShop(), 'Elsewhere');

  const { items } = await shop.admin.api.journeys.list(shop);
  expect(items).toEqual([{ ...journey, key: 'orders/cake', name: 'Cake orders', enabled: false }]);
  expect((await shop.platform.getProject()).journeys).toEqual(items);
});

test('the platform is told of each switch that changes something, in order', async () => {
  const shop = await world.openShop();
  const journey = await register(shop, 'Cakes');
  for (const enabled of [false, false, true]) await toggle(shop, journey, enabled);
  await world.settle();
  expect(shop.webhooks.received).toMatchObject(
    [false, true].map((enabled) => ({ type: 'journey.toggled', data: { ...journey, enabled } })),
  );
});
