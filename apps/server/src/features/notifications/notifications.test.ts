import { describe, expect, test } from 'vitest';

import { startPushService } from '../../../../../test/support/pushService';
import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

const titles = async (phone) => (await phone.pushes()).map(({ title }) => title);

async function ask(shop, customer = 'Tom', text = 'refund') {
  const { conversationId } = await shop.customerSays(customer, text);
  await world.settle();
  return conversationId;
}

describe('who is told', () => {
  test('switches start on for members and off for a visiting super admin', async () => {
    const [north, south] = [await world.openShop(), await world.openShop()];
    const kim = await north.hire('Kim', 'super_admin');
    const phone = await world.addPhone(kim);
    const prefsOf = ({ id }) => ({ installId: phone.installId, projectId: id });
    await ask(north, 'North');
    await ask(south, 'South');
    expect((await kim.api.notifications.getPrefs(prefsOf(north))).handoffs).toBe(true);
    expect(
      await kim.api.notifications.setPrefs({ ...prefsOf(south), body: { handoffs: true } }),
    ).toEqual({ handoffs: true, orders: false, alerts: false });
    await ask(south, 'Later');
    expect(await titles(phone)).toEqual(['North needs a human', 'Later needs a human']);
  });

  test('each device has its own switches, and system alerts come quietly', async () => {
    const shop = await world.openShop();
    const sam = await shop.hire('Sam');
    const [phone, tablet] = [await world.addPhone(sam), await world.addPhone(sam)];
    const prefs = { installId: tablet.installId, projectId: shop.id, body: { alerts: false } };
    await sam.api.notifications.setPrefs(prefs);
    await shop.platform.setChannelStatus({ id: shop.channel.id, body: { connected: false } });

    expect(await phone.pushes()).toMatchObject([
      { type: 'system', sound: false, title: 'Counter is disconnected' },
    ]);
    expect(await tablet.pushes()).toEqual([]);
  });

  test('someone who has lost access is told nothing', async () => {
    const shop = await world.openShop();
    const sam = await shop.hire('Sam');
    const phone = await world.addPhone(sam, { confirms: false });
    await ask(shop, 'Before');
    await shop.admin.api.members.remove({ id: shop.id, userId: sam.id });
    await ask(shop, 'After');
    const { installId } = phone;
    await sam.api.notifications.sendTest({ installId });
    expect(await titles(phone)).toEqual(['Before needs a human', 'Shopbell is ringing']);

    const again = await world.listen(sam, { installId });
    await expect.poll(() => again.heard('push').map(({ type }) => type)).toEqual(['test']);
  });

  test("an install id lets nobody read, change or listen to another's device", async () => {
    const shop = await world.openShop();
    const [sam, kim] = [await shop.hire('Sam'), await shop.hire('Kim')];
    const phone = await world.addPhone(sam);
    const { installId } = phone;
    const prefs = { installId, projectId: shop.id, body: { handoffs: false } };
    for (const call of ['getDevice', 'getPrefs', 'setPrefs', 'sendTest']) {
      const request = call === 'setPrefs' ? prefs : { ...prefs, body: undefined };
      expect((await refusal(kim.api.notifications[call](request))).status).toBe(404);
    }
    const copy = await world.addPhone(kim, { installId });
    await kim.api.notifications.setPrefs(prefs);
    await ask(shop);
    expect([await titles(phone), await titles(copy)]).toEqual([['Tom needs a human'], []]);
  });
});

test("past 250 devices, a person's stalest one makes room", async () => {
  const { notifications } = (await (await world.openShop()).hire('Sam')).api;
  const body = { platform: 'web', pushToken: 'link' };
  for (let n = 0; n <= 250; n++) await notifications.registerDevice({ installId: `${n}`, body });
  expect((await refusal(notifications.getDevice({ installId: '0' }))).status).toBe(404);
  expect((await notifications.getDevice({ installId: '1' })).pushToken).toBe('link');
});

describe('the link', () => {
  test('on reconnecting, a device gets what is still relevant and unconfirmed', async () => {
    const shop = await world.openShop();
    const sam = await shop.hire('Sam');
    const phone = await world.addPhone(sam);
    await ask(shop, 'Confirmed');
    const taken = await ask(shop, 'Taken');
    await phone.pushes();
    phone.socket.close();
    await shop.admin.api.conversations.take({ id: taken });
    for (const name of ['Mei', 'Erik']) {
      await world.advance(6);
      await ask(shop, name);
    }

    const again = await world.listen(sam, { installId: phone.installId });
    await expect
      .poll(() => again.heard('push'))
      .toMatchObject([
        { action: 'withdraw', targetId: taken },
        { title: 'Mei needs a human', sound: true },
        { title: 'Erik needs a human', sound: false },
      ]);
  });

  test('a test push reports its round trip', async () => {
    const sam = await (await world.openShop()).hire('Sam');
    const { installId, pushes } = await world.addPhone(sam);
    const { receiptId } = await sam.api.notifications.sendTest({ installId });
    await pushes();
    expect((await sam.api.notifications.getDevice({ installId })).lastTest).toEqual({
      receiptId,
      sentAt: world.now(),
      confirmedAt: world.now(),
    });
  });
});

describe('Web Push', () => {
  const register = (person, pushToken, installId = 'browser') =>
    refusal(
      person.api.notifications.registerDevice({ installId, body: { platform: 'web', pushToken } }),
    );

  async function subscribed() {
    const shop = await world.openShop();
    const sam = await shop.hire('Sam');
    const service = await startPushService();
    world.onEnd(service.stop);
    await register(sam, service.pushToken);
    return { shop, sam, service };
  }

  test('is encrypted, urgent, signed with our key and within 4 KB, and is withdrawn', async () => {
    const { shop, sam, service } = await subscribed();
    const id = await ask(shop, '🎂'.repeat(80), `refund ${'\u0001🎂'.repeat(4000)}`);
    await shop.admin.api.conversations.take({ id });
    await world.settle();

    const [shown, withdrawn] = service.received;
    const { publicKey } = await sam.api.notifications.webPushKey();
    expect(shown).toMatchObject({ action: 'show', headers: { urgency: 'high', ttl: '86400' } });
    expect(shown.headers.authorization).toContain(`k=${publicKey}`);
    expect(shown.bytes).toBeLessThanOrEqual(4096);
    expect(withdrawn).toMatchObject({ action: 'withdraw', title: 'Taken by Ada', tag: shown.tag });
  });

  test.each([404, 410])('%i drops the subscription', async (status) => {
    const { shop, service } = await subscribed();
    service.answer = () => ({ status });
    await ask(shop, 'Tom');
    await ask(shop, 'Mei');
    await world.advance(10);
    expect(service.received).toHaveLength(1);
  });

  test('429 is honoured', async () => {
    const { shop, service } = await subscribed();
    service.answer = () => ({ status: 429, headers: { 'retry-after': '20' } });
    await ask(shop, 'Tom');
    service.answer = () => ({ status: 201 });
    await ask(shop, 'Mei');
    await world.advance(19);
    expect(service.received).toHaveLength(1);
    await world.advance(1);
    expect(service.received.map(({ title }) => title.slice(0, 3))).toEqual(['Tom', 'Tom', 'Mei']);
  });

  test('an endpoint that hangs delays no other device', async () => {
    const { shop, sam, service } = await subscribed();
    const stuck = await startPushService();
    stuck.answer = () => new Promise(() => {});
    await register(sam, stuck.pushToken, 'stuck');
    for (const name of 'ABCDEF') await shop.customerSays(name, 'refund');
    await expect.poll(() => [service.received.length, stuck.received.length]).toEqual([6, 1]);
    stuck.stop();
  });

  test('nothing arrives after signing out, or after someone else takes the browser', async () => {
    const [left, replaced] = [await subscribed(), await subscribed()];
    await left.sam.api.auth.signOut();
    await register(await (await world.openShop()).hire('Kim'), replaced.service.pushToken);
    await ask(left.shop);
    await ask(replaced.shop);
    expect([left.service.received, replaced.service.received]).toEqual([[], []]);
  });

  test('a private endpoint or a broken subscription is refused', async () => {
    const { sam, service } = await subscribed();
    const { endpoint, keys } = JSON.parse(service.pushToken);
    for (const subscription of [
      { keys, endpoint: endpoint.replace('http://127.0.0.1', 'https://localhost') },
      { endpoint, keys: { ...keys, p256dh: Buffer.alloc(65, 4).toString('base64url') } },
      'nonsense',
    ]) {
      expect((await register(sam, JSON.stringify(subscription))).fields).toHaveProperty(
        'pushToken',
      );
    }
  });
});
