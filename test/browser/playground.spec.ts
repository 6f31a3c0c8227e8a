import { AxeBuilder } from '@axe-core/playwright';

import { expect, LOADING, test } from './playgroundFixtures';

test.describe.configure({ timeout: 480_000 });

test('a newcomer answers a handoff, also offline and after a restart', async ({
  dev,
  page,
  playground,
}) => {
  const { first, second } = playground;

  await test.step('sign in, create a project and add a keyword', async () => {
    await playground.push('Sign in as Ada');
    await first.push('New project');
    await first.field('Name').fill('Bakery North');
    await first.push('Create project');
    await expect(first.text('Connect your platform')).toBeVisible();
    await expect(first.text(/cannot ring|are blocked/)).toBeHidden();
    await first.openTab('More');
    await first.push('Settings');
    await first.push('Edit handoffs');
    await first.field('Keywords').fill('human');
    await first.push('Save');
    await expect(first.button('Edit handoffs')).toBeVisible();
    await first.push('Back');
    await first.openTab('Overview');
  });

  await test.step('the AI answers until the customer asks for a human', async () => {
    await playground.send('<b>Hello</b>');
    await expect(playground.thread).toContainText(/<b>Hello<\/b>.*Hello from Bakery North/);
    await expect(first.text('Connect your platform')).toBeHidden();
    await playground.send('I want a human');
    await expect(first.alert('Tom Becker')).toBeVisible();
    await expect(first.button(/^Open handoffs: 1\./)).toBeVisible();
    await playground.send('Anyone there?');
    await expect(playground.thread).toContainText('Anyone there?');
  });

  await test.step('take over and reply', async () => {
    await first.outside.push('Notification tray: 1');
    await first.outside.push(/Tom Becker/);
    await first.push('Take over');
    await first.send('Hi');
    await expect(playground.text(/^Hi$/)).toBeVisible();
    await expect(first.thread).toContainText('Sent');
    await expect(playground.text('One moment')).toHaveCount(1);
  });

  await test.step('an empty catalog has nothing to order', async () => {
    await playground.push('Place an order');
    await expect(playground.alert('Add a product in the Catalog tab first')).toBeVisible();
  });

  await test.step('an operator joins on a second phone', async () => {
    await playground.push('Open a second phone');
    await second.started();
    await second.outside.push('Sam, Operator');
    await expect(second.text('Ask an admin to invite you')).toBeVisible();
    await playground.push('Invite Sam and Kim');
    await expect(playground.text('Ada invited you to Bakery North')).toHaveCount(2);
    await second.push(/^Bakery North/);
    await second.openTab('Inbox');
    await second.push(/Tom Becker.*Hi/);
    await expect(second.field('Reply')).toHaveAttribute('placeholder', 'Only Ada can reply');
  });

  await test.step('going back on one phone leaves the other where it is', async () => {
    await first.push('Back');
    await first.push(/Tom Becker.*Hi/);
    await expect(first.field('Reply')).toBeEnabled();
    await expect(second.thread).toBeVisible();
  });

  await test.step('an offline reply outlasts a reload, and is sent once', async () => {
    await first.outside.push('Go offline');
    await first.send('On my way');
    await expect(first.thread).toContainText('Pending');
    await page.reload();
    await Promise.all([first.started(), second.started()]);
    await expect(first.thread).toContainText('Pending');
    await first.outside.push('Go online');
    await first.thread.getByRole('button', { name: 'Retry' }).click();
    await expect(second.thread).toContainText('On my way');
    await expect(playground.text('On my way')).toHaveCount(1);
    await playground.push('Close the second phone');
  });

  await test.step('Ctrl-C leaves no process, after a quiet run', async () => {
    // An open page would reload by itself, at a moment that the test cannot know.
    await page.goto(`${dev.url}/health`);
    dev.run.signal('SIGINT');
    await expect.poll(() => dev.run.signal(0)).toBe(false);
    expect(dev.run.output).toMatch(
      /^\s+Shopbell is running[^]+\/app\/(\s+Sign-in code for \S+ \d{6})+\s+$/,
    );
  });

  await test.step('a reply right after a restart reaches the customer', async () => {
    await dev.start();
    await page.goto(dev.url);
    await first.started();
    await first.send('Back again');
    await expect(playground.thread).toContainText(/I want a human.*Back again/);
  });

  await test.step('a reply on a channel that is down fails with the reason', async () => {
    await playground.push('Take WhatsApp down');
    await expect(playground.button('Bring WhatsApp back')).toBeVisible();
    await first.send('Lost');
    await expect(first.thread).toContainText('The channel is down.');
    await expect(playground.thread).not.toContainText('Lost');
  });
});

test('the sample bakery takes orders and journeys, and loses a channel', async ({
  page,
  playground,
}) => {
  const { first } = playground;
  await playground.push('Fill a sample bakery');
  await expect(first.button(/^Open chats: 14\./)).toBeVisible(LOADING);
  await expect(first.button(/^Open handoffs: 2\./)).toBeVisible();
  await expect(playground.thread).toContainText('I want a refund');

  await playground.push('Place an order');
  await expect(first.button(/^Open orders: 6\./)).toBeVisible();

  await playground.picker('Customer').selectOption('Noah Fischer');
  await playground.picker('Channel').selectOption('Other channel');
  await playground.push('What do you sell?');
  await expect(playground.thread).toContainText('Sourdough loaf (€5.50)');

  await playground.push('Register a journey');
  await first.openTab('More');
  await first.push('Journeys');
  await expect(first.toggle('Cake order')).toBeChecked();
  await playground.send('Do you make cakes?');
  await expect(playground.thread).toContainText('We would love to bake it');

  await playground.push('Take Other channel down');
  await expect(playground.field('Message')).toBeDisabled();
  await first.outside.push(/^Notification tray/);
  await expect(first.outside.button(/Other channel is disconnected/)).toBeVisible();
  await playground.push('Bring Other channel back');
  await expect(playground.field('Message')).toBeEnabled();

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }

  await page.setViewportSize({ width: 1100, height: 680 });
  await playground.push('Open a second phone');
  await expect(page.getByTitle('Phone 2')).toBeInViewport({ ratio: 0.99 });
  await expect(playground.field('Message')).toBeInViewport({ ratio: 0.99 });
});

test('any address signs in to the app alone, with the printed code', async ({ dev, page }) => {
  await page.goto(`${dev.url}/app/projects`);
  await page.getByRole('textbox', { name: 'Email' }).fill('someone@example.org', LOADING);
  await page.getByRole('button', { name: 'Sign in with email' }).click();
  const printedCode = () => /someone@example.org: (\d{6})/.exec(dev.run.output)?.[1];
  await expect.poll(printedCode).toBeTruthy();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(printedCode());
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ada');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('ada@example.com')).toBeVisible();
  const worker = () => page.evaluate(() => navigator.serviceWorker.controller?.state);
  await expect.poll(worker, LOADING).toBe('activated');
});
