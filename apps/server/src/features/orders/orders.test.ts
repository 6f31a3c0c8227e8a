import { describe, expect, test } from 'vitest';

import { addItem, orderOf } from '../../../../../test/support/commerce';
import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

async function newOrder() {
  const shop = await world.openShop();
  const loaf = await addItem(shop);
  const { id } = await orderOf(shop, [loaf]);
  const { api } = shop.admin;
  return {
    ...{ shop, loaf, api, id },
    advance: (from) => refusal(api.orders.advance({ id, body: { from } })),
    cancel: (reason) => refusal(api.orders.cancel({ id, body: { reason } })),
  };
}

describe('placing', () => {
  test('names and prices are copied at that moment, and the total is exact', async () => {
    const shop = await world.openShop();
    const { api } = shop.admin;
    const roll = await addItem(shop, { name: 'Roll', price: '0.10' });
    const oven = await addItem(shop, { name: 'Oven', price: '9999999999.99' });
    const { id } = await orderOf(shop, [
      { ...roll, qty: 3 },
      { ...oven, qty: 1_000_000 },
    ]);
    await api.catalog.update({ id: roll.id, body: { name: 'Bun', price: '5' } });

    expect(await api.orders.get({ id })).toMatchObject({
      ...{ number: '1', status: 'new', total: '9999999999990000.30', currency: 'EUR' },
      items: [{ name: 'Roll', unitPrice: '0.10', qty: 3 }, { name: 'Oven' }],
      timeline: [],
    });
  });

  test('orders at once are stored once each, numbered without gaps within their project', async () => {
    await newOrder();
    const shop = await world.openShop();
    const loaf = await addItem(shop);
    const placed = await Promise.all(
      [...'abcdeabcde'].map((externalId) => orderOf(shop, [loaf], { externalId })),
    );
    expect(placed.slice(5)).toEqual(placed.slice(0, 5));
    expect(
      placed
        .slice(5)
        .map(({ number }) => number)
        .sort(),
    ).toEqual([...'12345']);
    expect(await shop.counts()).toMatchObject({ openOrders: 5, unacknowledgedAlerts: 5 });
  });

  test('the room hears of it, and phones are told without a sound', async () => {
    const shop = await world.openShop();
    const phone = await world.addPhone(await shop.hire('Sam'));
    await phone.join(shop.id);
    const order = await orderOf(shop, [await addItem(shop)]);

    expect(await phone.pushes()).toMatchObject([{ title: 'New order #1', sound: false }]);
    expect(phone.heard('order:updated')).toEqual([order]);
    expect(phone.heard('alert:created')).toMatchObject([
      { type: 'new_order', severity: 'info', detail: 'Tom · €4.20', targetId: order.id },
    ]);
  });

  test('what cannot be ordered is refused by name, and leaves nothing behind', async () => {
    const [shop, elsewhere] = [await world.openShop(), await world.openShop()];
    const loaf = await addItem(shop);
    const bagel = await addItem(shop, { name: 'Bagel', currency: 'USD' });
    const stollen = await addItem(shop, { name: 'Stollen', available: false });
    const foreign = await addItem(elsewhere);
    const { conversationId } = await elsewhere.customerSays('Tom', 'Hi');
    const problems = async (items, fields?) => (await refusal(orderOf(shop, items, fields))).fields;
    const naming = (text) => expect.stringContaining(text);

    expect(await problems([loaf, bagel])).toEqual({ 'items.1.catalogItemId': naming('Bagel') });
    expect(await problems([stollen])).toEqual({ 'items.0.catalogItemId': naming('Stollen') });
    expect(await problems([foreign])).toEqual({ 'items.0.catalogItemId': naming(foreign.id) });
    expect(await problems([loaf], { conversationId })).toHaveProperty('conversationId');
    expect(await problems([])).toHaveProperty('items');
    for (const qty of [0, -1, 1.5, '2', null, 1e9]) {
      expect(await problems([{ ...loaf, qty }])).toEqual({ 'items.0.qty': naming('whole number') });
    }
    expect(await shop.alerts()).toEqual([]);
    expect((await orderOf(shop, [loaf])).number).toBe('1');
  });

  test('orders and messages in one chat at once do not deadlock', async () => {
    const { shop, loaf } = await newOrder();
    const write = () => shop.customerSays('Tom', 'One more');
    const { conversationId } = await write();
    const calls = [...Array(8).fill(write), () => orderOf(shop, [loaf], { conversationId })];
    await Promise.all(
      calls.map(async (call) => {
        for (let turn = 0; turn < 50; turn++) await call();
      }),
    );
    expect((await shop.counts()).openOrders).toBe(51);
  });

  test('a linked order and its conversation lead to each other', async () => {
    const { shop, loaf, api } = await newOrder();
    const { conversationId } = await shop.customerSays('Tom', 'One loaf');
    const { id } = await orderOf(shop, [loaf], { conversationId });
    const { items } = await api.orders.list({ id: shop.id, query: { conversationId } });
    expect(items).toMatchObject([{ id, conversationId, channelKind: 'whatsapp' }]);
  });
});

describe('moving', () => {
  test('three steps close it, with three entries, and the platform hears of each in order', async () => {
    const { shop, api, id, advance } = await newOrder();
    const steps = [await advance('new'), await advance('confirmed'), await advance('fulfilled')];
    await world.settle();

    expect((await api.orders.get({ id })).timeline).toMatchObject(
      ['confirmed', 'fulfilled', 'closed'].map((status) => ({
        status,
        actorName: 'Ada',
        at: world.now(),
      })),
    );
    expect(shop.webhooks.received).toMatchObject(
      steps.map((data) => ({ type: 'order.status_changed', data })),
    );
    expect((await shop.counts()).openOrders).toBe(0);
    expect(await advance('closed')).toMatchObject({ status: 409, code: 'wrong_status' });
  });

  test('taps at once make one step, which acknowledges the alert', async () => {
    const { shop, advance } = await newOrder();
    const answers = await Promise.all(Array(4).fill('new').map(advance));
    expect(answers.map(({ status }) => status).sort()).toEqual([409, 409, 409, 'confirmed']);
    expect(await shop.alerts()).toMatchObject([{ acknowledgedByName: 'Ada' }]);
    expect(await shop.counts()).toMatchObject({ openOrders: 1, unacknowledgedAlerts: 0 });
  });

  test('cancelling needs a reason of 3 to 200 characters', async () => {
    const { shop, advance, cancel } = await newOrder();
    await advance('new');
    for (const reason of ['', '  no  ', '\u200b'.repeat(3), 'x'.repeat(201)]) {
      expect((await cancel(reason)).fields).toHaveProperty('reason');
    }
    const cancelled = { status: 'cancelled', cancelReason: 'Out of stock' };
    expect(await cancel(' Out of stock ')).toMatchObject(cancelled);
    await world.settle();
    expect(shop.webhooks.received.at(-1).data).toMatchObject(cancelled);
  });

  test('a fulfilled order cannot be cancelled', async () => {
    const { advance, cancel } = await newOrder();
    await advance('new');
    await advance('confirmed');
    expect((await cancel('Too late')).code).toBe('wrong_status');
  });

  test('the open filter lists what the tile counts, and each status its own', async () => {
    const { shop, loaf, api, cancel } = await newOrder();
    await orderOf(shop, [loaf]);
    await cancel('Out of stock');
    const numbers = async (status) =>
      (await api.orders.list({ id: shop.id, query: { status } })).items.map(({ number }) => number);

    expect(await Promise.all(['all', 'open', 'cancelled', 'closed'].map(numbers))).toEqual([
      ['2', '1'],
      ['2'],
      ['1'],
      [],
    ]);
    expect((await shop.counts()).openOrders).toBe(1);
  });
});
