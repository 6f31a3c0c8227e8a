import { AxeBuilder } from '@axe-core/playwright';

import { fillBakery } from './busyBakery';
import { expect, test, type Phone } from './fixtures';

/** Checks a screen with axe and for overflow, and leaves its picture in test-results/screens. */
async function inspect(phone: Phone, name: string) {
  await expect(phone.getByRole('button').first()).toBeVisible();
  await expect(phone.getByRole('progressbar')).toHaveCount(0);
  await phone.evaluate(() => document.fonts.ready);
  const { violations } = await new AxeBuilder({ page: phone }).analyze();
  await phone.screenshot({ path: `test-results/screens/${name}.png` });

  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
  await expect.soft(phone.text('could not be shown'), name).toBeHidden();
  expect.soft(await phone.evaluate(() => document.body.scrollWidth - innerWidth), name).toBe(0);
}

const lists = {
  overview: 'overview',
  inbox: 'inbox',
  orders: 'orders',
  catalog: 'catalog',
  partners: 'catalog?segment=partner',
  alerts: 'alerts',
  journeys: 'journeys',
  settings: 'settings',
  platform: 'settings/platform',
  admin: 'admin',
  activity: 'activity',
  notifications: 'notifications',
};

async function tour(
  phone: Phone,
  prefix: string,
  projectId: string,
  paths: Record<string, string>,
) {
  for (const [name, path] of Object.entries(paths)) {
    await phone.goto(`projects/${projectId}/${path}`);
    await inspect(phone, `${prefix}-${name}`);
  }
}

test.describe.configure({ timeout: 300_000 });

for (const colorScheme of ['dark', 'light']) {
  test(`every screen, empty, ${colorScheme}`, async ({ world, open }) => {
    const prefix = `empty-${colorScheme}`;
    const phone = await open(undefined, '', { colorScheme, permissions: undefined });
    await inspect(phone, `${prefix}-sign-in`);
    await phone.field('Email').fill('ada@example.com');
    const code = await world.readCode('ada@example.com', () => phone.push('Sign in with email'));
    await phone.field('Six-digit code').fill(code);
    await inspect(phone, `${prefix}-code`);
    await phone.push('Sign in');
    await phone.field('Your name').fill('Ada');
    await inspect(phone, `${prefix}-welcome`);
    await phone.push('Continue');
    await expect(phone.text('Create your first project')).toBeVisible();
    await inspect(phone, `${prefix}-projects`);
    await phone.push('New project');
    await phone.field('Time zone').fill('san');
    await inspect(phone, `${prefix}-new-project`);

    const { api } = await world.admin();
    const { id } = await api.projects.create({ body: { name: 'Bakery North', timezone: 'UTC' } });
    await tour(phone, prefix, id, {
      ...lists,
      'new-item': 'catalog/new/product',
      'new-partner': 'partners/new',
      'new-channel': 'settings/channels/new',
      webhook: 'settings/platform/webhook',
      invite: 'admin/invite',
    });
  });

  test(`every screen, full, ${colorScheme}`, async ({ world, shop, open }) => {
    const prefix = `full-${colorScheme}`;
    await world.openShop('Bakery South');
    const phone = await open(shop.admin, 'projects', { colorScheme });
    const { tom, priya, order, loaf, partner } = await fillBakery(shop, await shop.hire('Sam'));
    await phone.reload();
    await inspect(phone, `${prefix}-projects`);
    await tour(phone, prefix, shop.id, {
      ...lists,
      handoff: `conversations/${tom.id}`,
      held: `conversations/${priya.id}`,
      order: `orders/${order.id}`,
      item: `catalog/${loaf.id}`,
      partner: `partners/${partner.id}`,
      more: 'more',
      profile: 'profile',
      project: 'settings/project',
      handoffs: 'settings/handoffs',
      channel: `settings/channels/${shop.channel.id}`,
    });
    await phone.goto(`projects/${shop.id}/settings/hours`);
    await phone.toggle('Always open').click();
    await inspect(phone, `${prefix}-hours`);
  });
}

test('the main screens at 320 wide: failing, working and offline', async ({ shop, open }) => {
  const { tom, long } = await fillBakery(shop, await shop.hire('Sam'));
  const { overview, inbox, notifications } = lists;
  const chats = { handoff: `conversations/${tom.id}`, long: `conversations/${long.id}` };
  const paths = { overview, inbox, notifications, ...chats };
  const phone = await open(shop.admin, 'projects', { viewport: { width: 320, height: 600 } });
  await phone.installed();

  const error = {
    code: 'unavailable',
    message: 'The database cannot be reached. Try again shortly.',
  };
  const isContent = ({ pathname }) =>
    /^\/(projects|conversations|devices)\/[\w-]+\//.test(pathname);
  await phone.route(isContent, (route) => route.fulfill({ status: 503, json: { error } }));
  await tour(phone, 'narrow-failing', shop.id, paths);
  await expect(phone.button('Try again')).toBeVisible();

  await phone.unrouteAll();
  await tour(phone, 'narrow-working', shop.id, paths);
  await phone.setOffline(true);
  await tour(phone, 'narrow-offline', shop.id, paths);
  await expect(phone.text(/Last updated \d\d:\d\d/)).toBeVisible();
});

test('the main screens at 200% text size', async ({ shop, open }) => {
  const { tom, priya, order, loaf } = await fillBakery(shop, await shop.hire('Sam'));
  const phone = await open(shop.admin, 'projects');
  const devTools = await phone.context().newCDPSession(phone);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await tour(phone, 'large', shop.id, {
    ...lists,
    handoff: `conversations/${tom.id}`,
    held: `conversations/${priya.id}`,
    item: `catalog/${loaf.id}`,
    order: `orders/${order.id}`,
  });
  await expect(phone.text('Sourdough loaf')).toHaveCSS('font-size', '30px');
});
