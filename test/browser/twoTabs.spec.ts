import { asPhone, expect, signIn, test, type Phone } from './fixtures';
import { holdChat } from './scenes';

async function duplicate(phone: Phone) {
  await expect(phone.thread).toContainText('Is my cake ready?');
  const tab = asPhone(await phone.context().newPage());
  await tab.goto(phone.url());
  await expect(tab.thread).toContainText('Is my cake ready?');
  return tab;
}

test('what is written, sent or discarded in one tab is so in the other', async ({ shop, open }) => {
  const { sam, path, storedReplies } = await holdChat(shop);
  const first = await open(sam, path);
  const second = await duplicate(first);
  await first.setOffline(true);
  await first.field('Reply').fill('A mistake');
  await expect(second.field('Reply')).toHaveValue('A mistake');
  await first.push('Send');
  await expect(second.field('Reply')).toHaveValue('');
  await second.push('Discard');
  await expect(first.thread).not.toContainText('A mistake');

  await first.reply('Nearly');
  await expect(second.thread).toContainText('Nearly');
  await first.close();
  await second.setOffline(false);
  await second.push('Back');
  await second.push('1 unsent reply · Send now');
  await expect.poll(storedReplies).toEqual(['Nearly']);
});

test('signing out, even offline, and signing in reach every tab', async ({ world, shop, open }) => {
  const { sam, path } = await holdChat(shop);
  const first = await open(sam, path);
  const second = await duplicate(first);
  await first.setOffline(true);
  await first.push('Back');
  await first.openTab('More');
  await first.push('Sign out');
  await expect(second.field('Email')).toHaveValue('');

  await first.setOffline(false);
  await signIn(world, first, shop.admin.email);
  await expect(second.text('Taken by Sam')).toBeVisible();
  expect(await second.storedKeys()).not.toContain(sam.id);
});

test('a push that both tabs receive is shown once', async ({ world, shop, open }) => {
  const { sam, path } = await holdChat(shop);
  const first = await open(sam, path);
  const tabs = [first, await duplicate(first)];
  await expect.poll(() => world.database.rows('select from devices')).toHaveLength(1);
  for (const tab of tabs) {
    await tab.push('Back');
    await tab.openTab('Overview');
    await expect(tab.text('● Live')).toBeVisible();
    await tab.evaluate(() => {
      const { showNotification } = ServiceWorkerRegistration.prototype;
      window.timesShown = 0;
      ServiceWorkerRegistration.prototype.showNotification = function (...entry) {
        window.timesShown++;
        return showNotification.apply(this, entry);
      };
    });
  }

  const confirmations = tabs.map((tab) => tab.waitForResponse('**/push-receipts/*'));
  await shop.customerSays('Mei', 'refund');
  await Promise.all(confirmations);
  expect(await first.tray()).toMatchObject([{ title: 'Mei needs a human', silent: false }]);
  const counts = await Promise.all(tabs.map((tab) => tab.evaluate(() => window.timesShown)));
  expect(counts.sort()).toEqual([0, 1]);
});
