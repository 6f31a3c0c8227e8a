import { fillBakery } from './busyBakery';
import { expect, test } from './fixtures';

/** The customers listed, from the top of the screen down. */
const listed = (phone) => () =>
  phone
    .button(/, (WhatsApp|Instagram|Messenger), /)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.ariaLabel.split(/[ ,]/)[0]),
    );

test('filters, the channel filter and search narrow the inbox, and tiles clear them', async ({
  shop,
  open,
}) => {
  await fillBakery(shop, await shop.hire('Sam'));
  const phone = await open(shop.admin, `projects/${shop.id}/inbox`);
  await expect(
    phone.button('Mei Tanaka, WhatsApp, Human · Sam, Unanswered, Voice message'),
  ).toBeVisible();
  for (const [filter, names] of [
    ['Handoff', ['Tom', 'Lucía']],
    ['Assigned to me', ['Priya']],
    ['Closed', ['Erik']],
  ]) {
    await phone.chip(filter).click();
    await expect.poll(listed(phone)).toEqual(names);
  }

  await phone.chip('All').click();
  await phone.getByRole('searchbox').fill('SPELLED');
  await expect(phone.button(/^Tom Becker.*spelled wrong$/)).toBeVisible();
  await phone.push('Clear');
  await phone.push('Filter by channel');
  await phone.picker('Channel').selectOption('@bakerynorth (Instagram)');
  await expect.poll(listed(phone)).toEqual(['Lucía', 'Priya']);
  await phone.getByRole('searchbox').fill('lucia');
  await expect.poll(listed(phone)).toEqual(['Lucía']);
  await phone.getByRole('searchbox').fill('nobody');
  await expect(phone.text('No conversations match.')).toBeVisible();

  for (const [tile, filter, row, figure] of [
    ['Open chats', 'Open', /, (WhatsApp|Instagram|Messenger), /, 6],
    ['Open handoffs', 'Handoff', /, Handoff, /, 2],
    ['Open orders', 'Open', /#\d · /, 3],
    ['Alerts', 'Not acknowledged', /Urgent|Info/i, 4],
  ]) {
    await phone.openTab('Overview');
    await phone.push(new RegExp(`^${tile}: ${figure}\\.`));
    await expect(phone.chip(filter)).toBeChecked();
    await expect(phone.button(row)).toHaveCount(figure);
  }
  await phone.push('Acknowledge New order #2');
  await expect(phone.button(/Urgent|Info/i)).toHaveCount(3);
  await phone.push(/^Tom Becker needs a human/);
  await expect(phone.heading('Needs a human')).toBeVisible();
});

test('the inbox pages as it scrolls, and follows events without asking again', async ({
  shop,
  open,
}) => {
  for (let n = 1; n <= 100; n++) await shop.customerSays(`C${n}`, 'Hi');
  const phone = await open(shop.admin, `projects/${shop.id}/inbox`);
  await phone.button(/^C100,/).hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 2000);
    await expect(phone.button(/^C1,/)).toBeInViewport({ timeout: 300 });
  }).toPass();
  await phone.mouse.wheel(0, -20_000);

  const refetches = [];
  phone.on(
    'request',
    (request) => request.url().includes('conversations?filter=all') && refetches.push(request),
  );
  await shop.customerSays('C1', 'Back again');
  await shop.customerSays('New', 'Hi');
  await expect.poll(async () => (await listed(phone)()).slice(0, 3)).toEqual(['New', 'C1', 'C100']);
  await expect(phone.button(/^New,/)).toBeInViewport();
  expect(refetches).toEqual([]);
});

test('after a cold start with no network the lists are readable, and catch up by themselves', async ({
  shop,
  open,
}) => {
  await fillBakery(shop, await shop.hire('Sam'));
  const phone = await open(shop.admin, `projects/${shop.id}/inbox`);
  await phone.push(/^Tom Becker,/);
  await expect(phone.thread).toContainText('the party is at 5');
  await phone.installed();
  await expect.poll(phone.storedKeys).toContain('/settings');
  await phone.setOffline(true);
  await phone.goto('./');

  await expect(phone.button(/^Open chats: 6/)).toBeVisible();
  await phone.openTab('Orders');
  await expect(phone.button(/#\d · /)).toHaveCount(3);
  await phone.openTab('Catalog');
  await expect(phone.button(/Lemon tart/)).toBeVisible();
  await expect(phone.button('New product')).toBeDisabled();
  await phone.openTab('Inbox');
  await expect(phone.getByRole('status')).toHaveText(/Offline · Last updated \d\d:\d\d/);
  await phone.push(/^Tom Becker,/);
  await expect(phone.thread).toContainText('the party is at 5');
  await expect(phone.button('Take over')).toBeDisabled();

  await shop.customerSays('Tom Becker', 'Anyone?');
  await phone.setOffline(false);
  await expect(phone.thread).toContainText('Anyone?');
  await expect(phone.getByRole('status')).toBeHidden();
});

test('when the server restarts, the app says so and comes back live', async ({
  world,
  shop,
  open,
}) => {
  const phone = await open(shop.admin, `projects/${shop.id}/overview`);
  await expect(phone.text('Live')).toBeVisible();
  await world.process.stop();
  await expect(phone.text(/Reconnecting · Last updated/)).toBeVisible();
  await world.restart();
  await shop.customerSays('Tom', 'Hi');
  await expect(phone.button(/^Open chats: 1/)).toBeVisible();
});

test('the inbox is where it was left after a chat', async ({ shop, open }) => {
  for (let number = 1; number <= 40; number++) await shop.customerSays(`Guest ${number}`, 'Hi');
  const phone = await open(shop.admin, `projects/${shop.id}/inbox`);
  const last = phone.button(/^Guest 1,/);
  await phone.button(/^Guest 40,/).hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 1500);
    await expect(last).toBeInViewport({ timeout: 300 });
  }).toPass();
  await last.click();
  await phone.push('Take over');
  await expect(phone.button('Return to AI')).toBeEnabled();
  await phone.push('Back');
  await expect(last).toBeInViewport();
});
