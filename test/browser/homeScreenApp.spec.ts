import { expect, signIn, test } from './fixtures';
import { holdChat } from './scenes';

test('the app is installable, and keeps its place on reload', async ({ shop, open }) => {
  const phone = await open(shop.admin, `projects/${shop.id}/orders`);
  await phone.chip('Confirmed').click();
  await expect(phone).toHaveURL(/status=confirmed/);
  await phone.reload();
  await expect(phone.chip('Confirmed')).toBeChecked();

  const devTools = await phone.context().newCDPSession(phone);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { data, errors } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({
    name: 'Shopbell',
    start_url: '/app/',
    display: 'standalone',
  });
});

test('a new version is offered, and taking it loses no draft', async ({ shop, open }) => {
  const { sam, path } = await holdChat(shop);
  const phone = await open(sam, path);
  await phone.installed();
  await phone.field('Reply').fill('Half a thought');
  await expect(phone.text('A new version')).toBeHidden();

  // To the browser, the worker under another address is a new version.
  await phone.evaluate(() => navigator.serviceWorker.register('/app/sw.js?next'));
  await Promise.all([phone.waitForEvent('load'), phone.push('A new version is ready · Reload')]);
  await expect(phone.field('Reply')).toHaveValue('Half a thought');
});

test('a screen that cannot be drawn shows a way back', async ({ world, shop, open }) => {
  const phone = await open(undefined, `projects/${shop.id}/more`);
  // React reports the error that this test brings about.
  phone.removeAllListeners('console');
  await phone.route('**/members', (route) =>
    route.fulfill({ json: { items: [{ userId: '1' }], nextCursor: null } }),
  );
  // Only now, or the app's own prefetch could already be fetching the real list.
  await signIn(world, phone, shop.admin.email);
  await phone.push('Admin');
  await expect(phone.text('This screen could not be shown')).toBeVisible();
  await phone.push('Go back');
  await expect(phone.button('Sign out')).toBeVisible();
});
