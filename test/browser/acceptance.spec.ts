import { expect, test } from './fixtures';
import { chatPath, holdChat, placeOrder } from './scenes';

test('1. Empty start', async ({ open }) => {
  const phone = await open({ email: 'ada@example.com' });
  await phone.field('Your name').fill('Ada');
  await phone.push('Continue');
  await phone.push('New project');
  await phone.field('Name').fill('Bakery North');
  await phone.push('Create project');

  for (const tile of ['Open chats', 'Open handoffs', 'Open orders', 'Alerts']) {
    await expect(phone.button(new RegExp(`^${tile}: 0\\.`))).toBeVisible();
  }
  await expect(phone.heading('Connect your platform')).toBeVisible();
  await phone.push('Bakery North, switch project');
  await expect(phone.button(/^Bakery North.*0 handoffs/i)).toBeVisible();
});

test('2. Operator scope', async ({ world, open }) => {
  const projectA = await world.openShop('Project A');
  await world.openShop('Project B');
  const phone = await open(await projectA.hire('Sam'));
  await phone.push(/^Project A/);
  await phone.openTab('More');
  await expect(phone.button('Settings')).toBeVisible();
  await expect(phone.button(/Admin|Activity log/)).toHaveCount(0);

  await phone.push('Project A, switch project');
  await expect(phone.heading('Projects')).toBeVisible();
  await expect(phone.button(/project/i)).toHaveText([/^Project A/]);
});

test('3. Handoff alert', async ({ shop, open }) => {
  const phone = await open(await shop.hire('Sam'), `projects/${shop.id}/notifications`);
  await expect(phone.heading('Rings only while open')).toBeVisible();
  await phone.push('Back');
  await expect(phone.button(/^Open handoffs: 0/)).toBeVisible();

  await shop.customerSays('Tom Becker', 'I want a refund');
  const within5s = { timeout: 5000 };
  await Promise.all([
    expect(phone.button(/^Open handoffs: 1/)).toBeVisible(within5s),
    expect(phone.alert('Tom Becker needs a human')).toBeVisible(within5s),
    expect.poll(phone.tray, within5s).toEqual([
      {
        title: 'Tom Becker needs a human',
        body: 'Bakery North · WhatsApp · I want a refund',
        silent: false,
      },
    ]),
  ]);
  await phone.openTab('Inbox');
  await expect(phone.button(/^Tom Becker, WhatsApp, Handoff/)).toBeVisible(within5s);
});

test('4. Takeover race', async ({ shop, open }) => {
  const { conversationId: id } = await shop.customerSays('Tom', 'refund');
  const phones = {};
  for (const name of ['Sam', 'Kim'])
    phones[name] = await open(await shop.hire(name), chatPath(shop, id));

  // Both taps are held, and then let go together.
  const held = [];
  for (const phone of Object.values(phones)) {
    await phone.route('**/take', (route) => {
      if (held.push(route) === 2) held.forEach((each) => each.continue());
    });
    await phone.push('Take over');
  }
  const holder = async () => (await shop.admin.api.conversations.get({ id })).assigneeName;
  await expect.poll(holder).not.toBeNull();

  const winner = await holder();
  const loser = phones[winner === 'Sam' ? 'Kim' : 'Sam'];
  await expect(loser.alert(`Taken by ${winner}`)).toBeVisible();
  await expect(loser.field('Reply')).toBeDisabled();
  await expect(phones[winner].text('Human · You')).toBeVisible();
});

test('5. Reply gating', async ({ shop, open }) => {
  const { conversationId } = await shop.customerSays('Tom', 'Good morning');
  const phone = await open(await shop.hire('Sam'), chatPath(shop, conversationId));
  await expect(phone.field('Reply')).toBeDisabled();

  await phone.push('Take over');
  await phone.reply('Hi');
  await expect(phone.thread).toContainText(/YouHi\d\d:\d\d · Sent/);
  expect(shop.replies()).toMatchObject([{ data: { text: 'Hi', customerHandle: '@Tom' } }]);
});

test('6. Offline reply', async ({ shop, open }) => {
  const { sam, path, storedReplies } = await holdChat(shop);
  const phone = await open(sam, path);
  await expect(phone.thread).toContainText('Is my cake ready?');
  await phone.setOffline(true);
  await expect(phone.text(/Offline · Last updated \d\d:\d\d/)).toBeVisible();
  await phone.reply('It leaves at 3:30');
  await expect(phone.thread).toContainText('Pending');
  await expect(phone.button('Close')).toBeDisabled();

  await shop.customerSays('Tom', 'Hello?');
  await phone.setOffline(false);
  await expect(phone.thread).toContainText('Hello?');
  expect(await storedReplies()).toEqual([]);
  await phone.button('Retry').dblclick();
  await expect(phone.thread).toContainText('Sent');
  expect(await storedReplies()).toEqual(['It leaves at 3:30']);
});

test('7. Order flow', async ({ shop, open }) => {
  const { order } = await placeOrder(shop);
  const phone = await open(await shop.hire('Sam'), `projects/${shop.id}/orders`);
  await phone.push(/Priya Nair.*#1 · €9\.60/);
  for (let tap = 0; tap < 3; tap++) await phone.push('Next status');

  await expect(phone.getByRole('listitem')).toHaveText([
    /^Confirmed by you/,
    /^Fulfilled/,
    /^Closed/,
  ]);
  await expect(phone.button('Next status')).toBeHidden();
  expect((await shop.admin.api.orders.get({ id: order.id })).status).toBe('closed');
});

test('8. Cancel validation', async ({ shop, open }) => {
  const { id } = (await placeOrder(shop)).order;
  const { orders } = shop.admin.api;
  await orders.advance({ id, body: { from: 'new' } });
  const phone = await open(await shop.hire('Sam'), `projects/${shop.id}/orders/${id}`);
  await phone.push('Cancel');
  await phone.choose('Cancel order');
  await expect(phone.alert('Give a reason of at least 3 characters.')).toBeVisible();
  expect((await orders.get({ id })).status).toBe('confirmed');

  await phone.field('Reason').fill('Out of stock');
  await phone.choose('Cancel order');
  await expect(phone.text('Cancelled by you: Out of stock')).toBeVisible();
  expect((await orders.get({ id })).status).toBe('cancelled');
});

test('9. Catalog delete guard', async ({ shop, open }) => {
  await placeOrder(shop);
  const phone = await open(await shop.hire('Sam'), `projects/${shop.id}/catalog`);
  await phone.push(/Rye loaf/);
  await phone.push('Delete');
  await phone.choose('Delete');
  await expect(phone.dialog).toContainText('Rye loaf is in open order #1');
  await phone.choose('Mark unavailable');
  await expect(phone.button(/Rye loaf.*Unavailable/i)).toBeVisible();
});

test('10. Price validation', async ({ shop, open }) => {
  const phone = await open(await shop.hire('Sam'), `projects/${shop.id}/catalog`);
  await phone.push('New product');
  await phone.field('Name').fill('Bun');
  for (const [price, error] of [
    ['-1', 'must be 0 or more'],
    ['2.555', 'at most 2 decimals'],
    ['1,000', 'If you mean 1000, leave out the thousands separator'],
  ]) {
    await phone.field('Price').fill(price);
    await phone.push('Save');
    await expect(phone.alert(error)).toBeVisible();
  }
  expect((await shop.platform.getCatalog()).items).toEqual([]);

  await phone.field('Price').fill(' 2,5 ');
  await phone.button('Save').dblclick();
  await expect(phone.button(/Bun.*€2\.50/)).toHaveCount(1);
});

test('11. Last admin', async ({ shop, open }) => {
  const phone = await open(shop.admin, `projects/${shop.id}/admin`);
  await phone.push(/Ada \(you\)/);
  await phone.choose('Make operator');
  await expect(phone.dialog).toContainText('Make Ada an operator?');
  await phone.choose('Make operator');
  await expect(phone.alert('The last super admin cannot be demoted')).toBeVisible();
  expect((await shop.admin.api.auth.me()).isSuperAdmin).toBe(true);
});

test('12. Denied permission', async ({ shop, open }) => {
  const phone = await open(await shop.hire('Sam'), `projects/${shop.id}/overview`, {
    permissions: [],
  });
  await expect(phone.heading('Notifications are blocked')).toBeVisible();
  await phone.openTab('More');
  await phone.push('Notifications');
  await expect(phone.heading('Notifications')).toBeVisible();
  await expect(phone.heading('Notifications are blocked')).toBeVisible();
  await expect(phone.text(/site settings.*system settings/)).toBeVisible();
  await expect(phone.button('Send a test notification')).toBeHidden();
});
