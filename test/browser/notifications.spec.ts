import { startPushService } from '../support/pushService';
import { expect, signIn, test } from './fixtures';
import { holdChat } from './scenes';

/** Taps the tray's entry, through the service worker's own handler. */
async function tapEntry(phone, action = '') {
  const [worker] = phone.context().serviceWorkers();
  await worker.evaluate(async (action) => {
    const [notification] = await self.registration.getNotifications();
    const event = new NotificationEvent('notificationclick', { notification, action });
    // Only a real tap may extend its event or focus a window.
    event.waitUntil = (work) => work.catch(() => {});
    self.dispatchEvent(event);
  }, action);
}

async function openReady(open, person, shop) {
  const phone = await open(person, `projects/${shop.id}/notifications`);
  await expect(phone.heading('Rings only while open')).toBeVisible();
  return phone;
}

test('permission is asked for only after the explanation, and a test reports its round trip', async ({
  shop,
  open,
}) => {
  const phone = await open(shop.admin, `projects/${shop.id}/notifications`, {
    permissions: undefined,
  });
  await expect(phone.text('needs your permission')).toBeVisible();
  expect(await phone.evaluate(() => Notification.permission)).toBe('default');
  await expect(phone.toggle('Handoffs')).toBeChecked();
  await phone.context().grantPermissions(['notifications']);
  await phone.push('Turn on notifications');

  await phone.push('Send a test notification');
  await expect(phone.text(/The last test arrived in \d+\.\d s/)).toBeVisible();
  expect(await phone.tray()).toMatchObject([{ title: 'Shopbell is ringing' }]);
});

test('a switch that is off stops that kind alone, and the screen says so', async ({
  shop,
  open,
}) => {
  const phone = await openReady(open, shop.admin, shop);
  await phone.toggle('Handoffs').click();
  await expect(phone.heading('This browser will not ring for this project')).toBeVisible();
  await shop.customerSays('Tom', 'refund');
  await shop.platform.setChannelStatus({ id: shop.channel.id, body: { connected: false } });
  await expect.poll(phone.tray).toMatchObject([{ title: 'Counter is disconnected', silent: true }]);
});

test("the banner opens a chat in another project, and Back leads to that project's Inbox", async ({
  world,
  shop,
  open,
}) => {
  const south = await world.openShop('Bakery South');
  const phone = await openReady(open, shop.admin, shop);
  const { conversationId: id } = await south.customerSays('Tom', 'refund');
  await phone.push(/^Tom needs a human/);
  await expect(phone.text(/Rang on 1 of 1 device · rings again in \d:\d\d/)).toBeVisible();
  await phone.push('Back');
  await expect(phone.button('Bakery South, switch project')).toBeVisible();
  await expect(phone.button(/^Tom, WhatsApp, Handoff/)).toBeVisible();

  expect(await phone.tray()).toHaveLength(1);
  await (await south.hire('Sam')).api.conversations.take({ id });
  await expect.poll(phone.tray).toEqual([]);
});

test('the banner does not hide who is being answered, nor the way back', async ({
  world,
  shop,
  open,
}) => {
  const { sam, path } = await holdChat(shop);
  const phone = await open(sam, path);
  await expect.poll(() => world.database.rows('select from devices')).toHaveLength(1);
  await shop.customerSays('Mei', 'refund');
  const banner = await phone.alert('Mei needs a human').boundingBox();
  const back = await phone.button('Back').boundingBox();
  expect(back.y).toBeGreaterThanOrEqual(banner.y + banner.height);
});

test('"Take over" on the tray entry opens the chat and takes it', async ({ shop, open }) => {
  const phone = await openReady(open, await shop.hire('Sam'), shop);
  await shop.customerSays('Tom', 'refund');
  await expect.poll(phone.tray).toHaveLength(1);
  await tapEntry(phone, 'take-over');
  await expect(phone.text('Human · You')).toBeVisible();
  await expect(phone.field('Reply')).toBeEnabled();
});

test("the mail's link opens the chat through sign-in", async ({ world, shop, open }) => {
  const sam = await shop.hire('Sam');
  await shop.customerSays('Tom', 'refund');
  const mails = () => world.smtp.sentTo(sam.email, /Tom needs a human/);
  await expect.poll(mails).toHaveLength(1);
  const phone = await open();
  await phone.goto(/http\S+/.exec(mails()[0].text)[0]);
  await signIn(world, phone, sam.email);
  await expect(phone.text('No device to ring · team mailed')).toBeVisible();
});

test('a target that is out of reach says "Not available" and lands on Overview', async ({
  world,
  shop,
  open,
}) => {
  const south = await world.openShop('Bakery South');
  const { conversationId } = await south.customerSays('Tom', 'refund');
  const phone = await open(await shop.hire('Sam'));
  for (const path of [
    `${south.id}/conversations/${conversationId}`,
    `${shop.id}/conversations/${conversationId}`,
    `${shop.id}/admin`,
  ]) {
    await phone.goto(`projects/${path}`);
    await expect(phone.alert('Not available')).toBeVisible();
    await expect(phone.button(/^Open chats: 0/)).toBeVisible();
    await expect(phone.button('Bakery North, switch project')).toBeVisible();
  }
});

test('Web Push is shown by the service worker with the app closed', async ({
  world,
  shop,
  open,
}) => {
  const service = await startPushService();
  world.onEnd(service.stop);
  const phone = await open();
  // This browser has no push service, so its subscription leads to ours, which hands pushes back.
  await phone.addInitScript((token) => {
    PushManager.prototype.subscribe = async () => JSON.parse(token);
  }, service.pushToken);
  const devTools = await phone.context().newCDPSession(phone);
  devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [registration] }) => {
    service.answer = async ({ headers, bytes, ...push }) => {
      const message = { origin: world.url, registrationId: registration.registrationId };
      await devTools.send('ServiceWorker.deliverPushMessage', {
        ...message,
        data: JSON.stringify(push),
      });
      return { status: 201 };
    };
  });
  await phone.installed();
  await devTools.send('ServiceWorker.enable');
  await phone.goto(`projects/${shop.id}/notifications`);
  await signIn(world, phone, (await shop.hire('Sam')).email);
  await expect(phone.heading('This browser will ring')).toBeVisible();
  await phone.goto('icon.svg');

  const { conversationId: id } = await shop.customerSays('Tom', 'refund');
  const { conversations } = shop.admin.api;
  await expect
    .poll(() => conversations.ringing({ id }))
    .toMatchObject({ devices: 1, confirmed: 1 });
  await expect.poll(phone.tray).toMatchObject([{ title: 'Tom needs a human', silent: false }]);

  await service.answer(service.received[0]);
  await expect.poll(phone.tray).toMatchObject([{ title: 'Tom needs a human', silent: true }]);
  await conversations.take({ id });
  await expect.poll(phone.tray).toMatchObject([{ title: 'Taken by Ada', silent: true }]);
});
