import { describe, expect, test } from 'vitest';

import { addItem, orderOf } from '../../../../../test/support/commerce';
import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

describe('products and services', () => {
  test('they are listed by type, searched without case or accents, and paged', async () => {
    const shop = await world.openShop();
    await addItem(await world.openShop(), { name: 'Crème elsewhere' });
    await addItem(shop, { name: 'Crème brûlée' });
    await addItem(shop, { name: 'Rye', description: '100% wholegrain' });
    await addItem(shop, { name: 'Delivery', type: 'service' });
    const list = (query) => shop.admin.api.catalog.list({ id: shop.id, query });
    const names = async (query) => (await list(query)).items.map(({ name }) => name);

    expect(await names({ type: 'service' })).toEqual(['Delivery']);
    expect(await names({ q: 'CREME' })).toEqual(['Crème brûlée']);
    expect(await names({ q: '%' })).toEqual(['Rye']);
    expect(await names({ cursor: (await list({ limit: 2 })).nextCursor })).toEqual([
      'Crème brûlée',
    ]);
    expect(await shop.platform.getCatalog()).toEqual(await list({}));
  });

  test.each([
    { name: ' ' },
    { name: 'x'.repeat(81) },
    { price: '-1' },
    { price: 2.555 },
    { currency: 'ABC' },
    { type: 'partner' },
    { photoUrl: 'loaf.jpg' },
  ])('%j is refused under its field, on creating and on editing', async (body) => {
    const shop = await world.openShop();
    const { id } = await addItem(shop);
    const refusals = [addItem(shop, body), shop.admin.api.catalog.update({ id, body })].map(
      refusal,
    );
    for (const { fields } of await Promise.all(refusals)) {
      expect(Object.keys(fields)).toEqual(Object.keys(body));
    }
  });

  test('edits of different fields at once both hold, and an edit of nothing is not logged', async () => {
    const shop = await world.openShop();
    const { api } = shop.admin;
    const item = await addItem(shop, { description: 'Dark', available: false });
    const edit = (body) => api.catalog.update({ id: item.id, body });
    await Promise.all([{ price: '2,5' }, { name: 'Spelt' }, { currency: 'eur' }, {}].map(edit));

    const { items } = await api.catalog.list({ id: shop.id, query: { q: 'spelt' } });
    expect(items).toEqual([{ ...item, name: 'Spelt', price: '2.50' }]);
    const log = await api.activity.list({ id: shop.id, query: { kind: 'catalog_item' } });
    expect(log.items).toHaveLength(3);
  });
});

describe('the delete guard', () => {
  test('an item stays while its order is open, and the closed order outlives it', async () => {
    const shop = await world.openShop();
    const { api } = shop.admin;
    const loaf = await addItem(shop);
    const { id, items } = await orderOf(shop, [loaf]);
    for (const from of ['new', 'confirmed', 'fulfilled']) {
      expect(await refusal(api.catalog.remove(loaf))).toMatchObject({
        ...{ status: 409, code: 'in_open_order' },
        message: expect.stringContaining('mark it unavailable'),
      });
      await api.orders.advance({ id, body: { from } });
    }
    await api.catalog.remove(loaf);

    expect((await refusal(api.catalog.get(loaf))).status).toBe(404);
    expect(await api.orders.get({ id })).toMatchObject({ items, total: '4.20' });
  });

  test('of a delete and an order at the same moment, exactly one happens', async () => {
    const shop = await world.openShop();
    for (let round = 0; round < 40; round++) {
      const loaf = await addItem(shop);
      const rivals = [() => orderOf(shop, [loaf]), () => shop.admin.api.catalog.remove(loaf)];
      if (round % 2) rivals.reverse();
      const answers = await Promise.all(rivals.map((rival) => refusal(rival())));
      const refusals = answers.flatMap((answer) => answer?.code ?? []);
      expect(refusals).toEqual([expect.stringMatching(/in_open_order|bad_input/)]);
    }
  });
});

test('an operator creates, edits, finds and deletes a partner', async () => {
  const shop = await world.openShop();
  const { partners } = (await shop.hire('Sam')).api;
  const search = async (q) => (await partners.list({ id: shop.id, query: { q } })).items;
  const mill = await partners.create({ id: shop.id, body: { name: 'Mühle', kind: 'Supplier' } });
  expect(mill).toMatchObject({ contactNote: '', active: true });

  const edits = { contactNote: 'Ask for João', active: false };
  await partners.update({ id: mill.id, body: edits });
  expect(await search('joao')).toEqual([{ ...mill, ...edits }]);
  expect(await search('MUHLE')).toHaveLength(1);
  expect(await search('courier')).toEqual([]);

  await partners.remove(mill);
  expect((await refusal(partners.get(mill))).status).toBe(404);
  const log = await shop.admin.api.activity.list({ id: shop.id, query: { kind: 'partner' } });
  expect(log.items).toMatchObject(
    ['deleted', 'updated', 'created'].map((verb) => ({
      action: `partner.${verb}`,
      targetName: 'Mühle',
    })),
  );
});
