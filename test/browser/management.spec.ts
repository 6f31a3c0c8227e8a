import { startReceiver } from '../support/httpReceiver';
import { expect, test } from './fixtures';
import { holdChat } from './scenes';

test('a super admin connects a platform by following the guide', async ({ shop, open }) => {
  const { id } = await shop.admin.api.projects.create({ body: { name: 'Fresh', timezone: 'UTC' } });
  const platform = await startReceiver((body) => JSON.parse(body).type);
  const phone = await open(shop.admin, `projects/${id}/overview`);
  await phone.push('Add a channel');
  await phone.field('Label').fill('Counter');
  await phone.push('Save');
  await phone.push('Make an API key');
  await expect(phone.heading('Platform')).toBeVisible();
  await phone.push('Make an API key');
  await expect(phone.text(/^sbk_/)).toBeVisible();

  await phone.push('Set webhook');
  await phone.field('Address').fill(platform.url.replace('127.0.0.1', 'localhost'));
  await phone.push('Save');
  await expect(phone.alert('ALLOWED_PRIVATE_HOSTS')).toBeVisible();
  await phone.field('Address').fill(platform.url);
  await phone.push('Save');
  await phone.push('Send a test');
  await expect(phone.text('The last delivery worked')).toBeVisible();
  platform.stop();
  expect(platform.received).toEqual(['webhook.test']);
  await phone.push('Back');
  await expect(phone.text('You set the webhook')).toBeVisible();
  await expect(phone.heading('Connect your platform')).toBeHidden();
});

test('settings take what people type, and an operator only reads them', async ({ shop, open }) => {
  const path = `projects/${shop.id}/settings`;
  const [phone, operator] = [
    await open(shop.admin, path),
    await open(await shop.hire('Sam'), path),
  ];
  await phone.push('Edit project');
  await phone.field('Time zone').fill('são paulo');
  await phone.push('America/Sao Paulo');
  await phone.push('Save');
  await phone.push('Edit handoffs');
  await phone.field('Keywords').fill(' human; Allergy,\nwedding  cake,HUMAN,');
  await phone.field('Ring again after (seconds)').fill('1,800');
  await phone.push('Save');
  await phone.push('Edit business hours');
  await phone.toggle('Always open').click();
  await phone.field('Saturday').fill('9-5');
  await phone.push('Save');
  await expect(phone.alert('24-hour clock')).toBeVisible();
  await phone.field('Saturday').fill('8.30 to 12, 2pm-6pm');
  await phone.push('Save');

  for (const fact of [
    'America/Sao Paulo',
    'human, Allergy, wedding cake',
    '1800 seconds',
    '08:30–12:00, 14:00–18:00',
  ]) {
    await expect(operator.text(fact)).toBeVisible();
  }
  await expect(operator.button(/Edit|Add|Platform|Counter/)).toHaveCount(0);
  for (const [sentence, verdict] of [
    ['a WEDDING cake!', 'Handed to a human. Matched the keyword “wedding cake”.'],
    ['a table for one person', 'Stays with the AI.'],
  ]) {
    await operator.field('What a customer writes').fill(sentence);
    await operator.push('Try it');
    await expect(operator.text(verdict)).toBeVisible();
  }
});

test('a super admin switches a journey, an operator sees it, and the log tells of it', async ({
  shop,
  open,
}) => {
  await shop.platform.registerJourney({
    key: 'cake',
    body: { name: 'Cake order', trigger: 'Cakes' },
  });
  const path = `projects/${shop.id}/journeys`;
  const [phone, operator] = [
    await open(shop.admin, path),
    await open(await shop.hire('Sam'), path),
  ];
  await phone.toggle('Cake order').click();
  await expect(operator.text(/^Off$/)).toBeVisible();
  await expect(operator.getByRole('switch')).toHaveCount(0);

  await phone.goto(`projects/${shop.id}/activity`);
  await phone.push('Filter');
  await phone.picker('Kind').selectOption('Journeys');
  await expect(phone.text('You created Bakery North')).toBeHidden();
  await expect(phone.text('The platform registered the journey Cake order')).toBeVisible();
  await phone.picker('Person').selectOption('Ada');
  await expect(phone.text(/the journey/)).toHaveText(['You turned off the journey Cake order']);
  await phone.picker('Date').selectOption('A certain day');
  await phone.field('Day').fill('2020/1/31');
  await expect(phone.text('No activity matches.')).toBeVisible();
});

test('an invitation says what a super admin can do, and shows as invited', async ({
  world,
  shop,
  open,
}) => {
  const phone = await open(shop.admin, `projects/${shop.id}/admin`);
  await phone.push('Invite a member');
  await phone.field('Email').fill(' Kim@Example.com');
  await phone.picker('Role').selectOption('Super admin');
  await expect(phone.text('every project on this server')).toBeVisible();
  await phone.push('Send invitation');
  await expect(phone.button(/kim@example.com.*Super admin.*Invited/i)).toBeVisible();
  await expect
    .poll(() => world.smtp.sentTo('kim@example.com')[0]?.text)
    .toContain('Add to Home Screen');
});

test("removal bites at once, and takes the project's data off the device", async ({
  shop,
  open,
}) => {
  const { sam, id, path } = await holdChat(shop);
  const [phone, admin] = [
    await open(sam, path),
    await open(shop.admin, `projects/${shop.id}/admin`),
  ];
  await expect.poll(phone.storedKeys).toContain(id);
  await admin.push(/^Sam/);
  await admin.choose('Remove');
  await expect(admin.dialog).toContainText('Remove Sam from Bakery North?');
  await admin.choose('Remove');

  await expect(phone.text('No projects yet. Ask an admin to invite you.')).toBeVisible();
  await expect.poll(phone.storedKeys).not.toContain(shop.id);
  await expect(admin.alert('Tom needs a human')).toBeVisible();
});

test('archiving warns of waiting customers, makes the project read-only, and can be undone', async ({
  shop,
  open,
}) => {
  await shop.customerSays('Tom', 'refund');
  const phone = await open(shop.admin);
  await phone.push('Archive Bakery North');
  await expect(phone.dialog).toContainText('1 customer is waiting for a human');
  await phone.choose('Archive');
  await expect(phone.button(/Bakery North/)).toHaveCount(0);

  await phone.toggle('Show archived').click();
  await phone.push(/^Bakery North/);
  await phone.openTab('Inbox');
  await phone.push(/^Tom,/);
  await expect(phone.text('Archived · Read-only')).toBeVisible();
  await expect(phone.button('Take over')).toBeDisabled();

  await phone.push('Back');
  await phone.push('Bakery North, switch project');
  await phone.toggle('Show archived').click();
  await phone.push('Restore Bakery North');
  await phone.push(/^Tom needs a human/);
  await expect(phone.button('Take over')).toBeEnabled();
});

test('a name can be changed from inside an archived project', async ({ shop, open }) => {
  await shop.admin.api.projects.archive({ id: shop.id });
  const phone = await open(shop.admin, `projects/${shop.id}/profile`);
  await phone.field('Your name').fill('Ada L.');
  await phone.push('Save');
  await expect.poll(async () => (await shop.admin.api.auth.me()).displayName).toBe('Ada L.');
});
