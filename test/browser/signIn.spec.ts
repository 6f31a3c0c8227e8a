import { expect, signIn, test } from './fixtures';
import { holdChat } from './scenes';

test('a wrong code shows a toast and stays on Sign-in', async ({ world, shop, open }) => {
  const phone = await open();
  await phone.field('Email').fill(' ADA@example.com ');
  const code = await world.readCode(shop.admin.email, () => phone.push('Sign in with email'));
  await phone.field('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await phone.push('Sign in');
  await expect(phone.alert('That code is wrong or has expired')).toBeVisible();

  await phone.field('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await phone.push('Sign in');
  await expect(phone.heading('Projects')).toBeVisible();
});

test('a slow server shows progress, and a toast after 15 s', async ({ open }) => {
  const phone = await open();
  await phone.route('**/auth/code', () => {});
  await phone.clock.install();
  await phone.field('Email').fill('ada@example.com');
  await Promise.all([phone.waitForRequest('**/auth/code'), phone.push('Sign in with email')]);
  await expect(phone.button('Sign in with email')).toHaveAttribute('aria-busy', 'true');
  await phone.clock.fastForward(15_000);
  await expect(phone.alert('did not answer in time')).toBeVisible();
  await expect(phone.field('Email')).toHaveValue('ada@example.com');
});

test('signing in opens the last project used', async ({ shop, open }) => {
  await open(shop.admin, `projects/${shop.id}/orders`);
  await expect.poll(async () => (await shop.admin.api.auth.me()).lastProjectId).toBe(shop.id);
  const phone = await open(shop.admin);
  await expect(phone.button(/^Open chats/)).toBeVisible();
  await expect(phone).toHaveURL(`projects/${shop.id}/overview`);
});

test('an expired session keeps the route, reply and draft for that account alone', async ({
  world,
  shop,
  open,
}) => {
  const { sam, path, storedReplies } = await holdChat(shop);
  const kim = await shop.hire('Kim');
  const expire = ({ id }) => world.database.rows('delete from sessions where user_id = $1', [id]);
  const phone = await open(sam, path);
  await expect(phone.thread).toContainText('Is my cake ready?');
  await phone.setOffline(true);
  await phone.reply('Nearly');
  await phone.field('Reply').fill('And a draft');
  await expire(sam);
  await phone.setOffline(false);
  await expect(phone.text('Your session has ended')).toBeVisible();

  await signIn(world, phone, kim.email);
  await expect(phone.thread).toContainText('Is my cake ready?');
  await expect(phone.thread).not.toContainText('Nearly');
  await expect(phone.field('Reply')).toHaveValue('');
  await expire(kim);
  await phone.reload();

  await signIn(world, phone, sam.email);
  await expect(phone.field('Reply')).toHaveValue('And a draft');
  expect(await storedReplies()).toEqual([]);
  await phone.push('Retry');
  await expect.poll(storedReplies).toEqual(['Nearly']);
});

test('signing out offline warns, clears the device, and tells the server later', async ({
  world,
  shop,
  open,
}) => {
  const { sam, path } = await holdChat(shop);
  const sessions = async () =>
    (await world.database.rows('select from sessions where user_id = $1', [sam.id])).length;
  const phone = await open(sam, path);
  await expect.poll(() => world.database.rows('select from devices')).toHaveLength(1);
  await shop.customerSays('Mei', 'refund');
  await expect.poll(phone.tray).toHaveLength(1);
  await phone.push('Dismiss');
  await phone.setOffline(true);
  await phone.reply('Nearly');
  await phone.push('Back');
  await phone.openTab('More');
  await phone.push('Sign out');
  await expect(phone.dialog).toContainText('1 unsent reply will be deleted');
  expect(await phone.storedKeys()).toContain(sam.id);

  await phone.choose('Delete and sign out');
  await expect(phone.field('Email')).toHaveValue('');
  expect(await phone.storedKeys()).not.toContain(sam.id);
  await expect.poll(phone.tray).toEqual([]);
  expect(await sessions()).toBe(2);

  await phone.setOffline(false);
  await expect.poll(sessions).toBe(1);
  await signIn(world, phone, shop.admin.email);
  await expect(phone.heading('Projects')).toBeVisible();
});
