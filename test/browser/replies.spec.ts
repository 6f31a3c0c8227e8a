import { administer } from '../../dev/postgres';
import { expect, test } from './fixtures';
import { deafen, holdChat } from './scenes';

const isPost = (route) => route.request().method() === 'POST';

test('unsent replies and the draft survive a restart, and the bar sends them in order', async ({
  shop,
  open,
}) => {
  const { sam, path, storedReplies } = await holdChat(shop);
  const phone = await open(sam, path);
  await expect(phone.thread).toContainText('Is my cake ready?');
  await phone.installed();
  await phone.setOffline(true);
  for (const text of ['one', 'a mistake', 'two', 'three']) await phone.reply(text);
  await phone.field('Reply').fill('a draft');
  await expect.poll(phone.storedKeys).toContain('/drafts/');

  await phone.reload();
  await expect(phone.field('Reply')).toHaveValue('a draft');
  await expect(phone.button('Discard')).toHaveCount(4);
  await phone.text('a mistake').locator('../..').getByRole('button', { name: 'Discard' }).click();
  await phone.push('Back');
  await phone.setOffline(false);
  for (const tab of ['Overview', 'Inbox', 'Orders', 'Catalog', 'More']) {
    await phone.openTab(tab);
    await expect(phone.button('3 unsent replies · Send now')).toBeVisible();
  }
  expect(await storedReplies()).toEqual([]);
  await phone.push(/Send now/);
  await expect.poll(storedReplies).toEqual(['one', 'two', 'three']);
  await expect.poll(phone.storedKeys).not.toContain('/replies/');
});

test('a send that fails in flight retries by itself', async ({ shop, open }) => {
  const { sam, path, storedReplies } = await holdChat(shop);
  const phone = await open(sam, path);
  const unavailable = { status: 503, json: { error: { code: 'unavailable', message: 'Away.' } } };
  const faults = [(route) => route.abort(), (route) => route.fulfill(unavailable)];
  await phone.route('**/messages', (route) =>
    ((isPost(route) && faults.shift()) || ((r) => r.continue()))(route),
  );
  await phone.reply('one');
  await phone.reply('two');
  await expect.poll(storedReplies).toEqual(['one', 'two']);
  expect(faults).toEqual([]);
});

test('a reply whose answer was lost settles as itself after the chat has changed hands', async ({
  shop,
  open,
}) => {
  const { sam, id, path, storedReplies } = await holdChat(shop);
  const phone = await open(sam, path);
  await deafen(phone);
  await phone.route(
    '**/messages',
    async (route) => {
      await route.fetch();
      await shop.admin.api.conversations.returnToAi({ id, body: {} });
      await shop.admin.api.conversations.take({ id });
      await route.abort();
    },
    { times: 1 },
  );
  await phone.reply('On its way');
  await expect(phone.thread).toContainText('Sent');
  await expect(phone.text('On its way')).toHaveCount(1);
  expect(await storedReplies()).toEqual(['On its way']);
});

test("a reply to a chat that is no longer yours fails with the holder's name", async ({
  shop,
  open,
}) => {
  const { sam, id, path, storedReplies } = await holdChat(shop);
  const phone = await open(sam, path);
  await expect(phone.thread).toContainText('Is my cake ready?');
  await phone.setOffline(true);
  await phone.reply('Too late');
  await shop.admin.api.conversations.returnToAi({ id, body: {} });
  await shop.admin.api.conversations.take({ id });
  await expect(phone.button('Retry')).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.text('Taken by Ada')).toBeVisible();

  await phone.push('Retry');
  await expect(phone.thread).toContainText('Too lateFailed · Ada holds this conversation.');
  await phone.push('Back');
  await phone.push('1 unsent reply · Review');
  await phone.choose('Open the chat');
  await expect(phone.thread).toContainText('Too late');
  expect(await storedReplies()).toEqual([]);
});

test('a reply that the platform refuses shows why, and is retried as the same message', async ({
  shop,
  open,
}) => {
  const { sam, path, storedReplies } = await holdChat(shop);
  const phone = await open(sam, path);
  shop.webhooks.answer = () => ({ status: 422, json: { reason: 'Number not on WhatsApp' } });
  await phone.reply('Hi');
  await expect(phone.thread).toContainText('Failed · Number not on WhatsApp');

  shop.webhooks.answer = () => ({ status: 200 });
  await phone.push('Retry');
  await expect(phone.thread).toContainText('Sent');
  expect(await storedReplies()).toEqual(['Hi']);
});

test('blank replies are blocked, and the limit counts code points', async ({ shop, open }) => {
  const { sam, path, storedReplies } = await holdChat(shop);
  const phone = await open(sam, path);
  await phone.field('Reply').fill(' \n ');
  await expect(phone.button('Send')).toBeDisabled();
  await phone.field('Reply').fill('🎂'.repeat(2001));
  await expect(phone.text('2001 / 2000 · Too long to send')).toBeVisible();
  await expect(phone.button('Send')).toBeDisabled();
  await phone.reply('🎂'.repeat(2000));
  await expect.poll(storedReplies).toEqual(['🎂'.repeat(2000)]);
});

test('while the database is away, the app neither signs out nor drops a reply', async ({
  world,
  shop,
  open,
}) => {
  const { sam, path, storedReplies } = await holdChat(shop);
  const { name } = world.database;
  const phone = await open(sam, path);
  await expect(phone.thread).toContainText('Is my cake ready?');
  await administer(`alter database ${name} allow_connections false`);
  await administer(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [name],
  );
  await phone.reply('Still here');
  await expect(phone.button('Retry')).toBeVisible();

  await administer(`alter database ${name} allow_connections true`);
  await phone.push('Retry');
  await expect(phone.thread).toContainText('Sent');
  expect(await storedReplies()).toEqual(['Still here']);
});
