import sharp from 'sharp';

import { expect, test } from './fixtures';
import { placeOrder } from './scenes';

async function pickPhoto(phone, buffer) {
  const [chooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    phone.push('Add a photo'),
  ]);
  await chooser.setFiles({ name: 'cake.png', mimeType: 'image/png', buffer });
}

test('a failed upload keeps the form, and a real photo is saved with the item', async ({
  shop,
  open,
}) => {
  const phone = await open(await shop.hire('Sam'), `projects/${shop.id}/catalog?segment=service`);
  await phone.push('Add a service');
  await phone.field('Name').fill('Cake tasting');
  await phone.field('Price').fill('12');
  await phone.picker('Currency').selectOption('GBP');
  await pickPhoto(phone, Buffer.from('not a picture'));
  await expect(phone.alert('This is not a JPEG')).toBeVisible();

  const create = { width: 64, height: 64, channels: 3, background: 'orange' };
  await pickPhoto(phone, await sharp({ create }).png().toBuffer());
  await expect(phone.button('Change photo')).toBeEnabled();
  await phone.push('Save');
  const row = phone.button(/Cake tasting.*£12\.00/);
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test("an edit sends only what changed, so a colleague's edit stands", async ({ shop, open }) => {
  const { id } = (await placeOrder(shop)).item;
  const phone = await open(await shop.hire('Sam'), `projects/${shop.id}/catalog`);
  await phone.push(/Rye loaf/);
  await phone.field('Name').fill('Dark rye');
  await shop.admin.api.catalog.update({ id, body: { price: '5.10' } });
  await phone.push('Back');
  await phone.choose('Keep editing');

  const [request] = await Promise.all([
    phone.waitForRequest((each) => each.url().endsWith(id) && each.method() === 'PATCH'),
    phone.push('Save'),
  ]);
  expect(request.postDataJSON()).toEqual({ name: 'Dark rye' });
  await expect(phone.button(/Dark rye.*€5\.10/)).toBeVisible();
});

test('partners are created, found, edited and deleted', async ({ shop, open }) => {
  await shop.admin.api.partners.create({ id: shop.id, body: { name: 'Mill', kind: 'Supplier' } });
  const phone = await open(await shop.hire('Sam'), `projects/${shop.id}/catalog`);
  await phone.chip('Partners').click();
  await phone.push('New partner');
  await phone.push('Save');
  await expect(phone.alert('Enter a name.')).toBeVisible();
  await phone.field('Name').fill('Vélo Express');
  await phone.picker('Kind').selectOption('Courier');
  await phone.push('Save');

  await phone.getByRole('searchbox').fill('velo');
  await expect(phone.button(/Mill/)).toBeHidden();
  await phone.push(/Vélo Express.*Courier/);
  await phone.toggle('Active').click();
  await phone.push('Save');
  await phone.push(/Vélo Express.*Inactive/i);
  await phone.push('Delete');
  await phone.choose('Delete');
  await expect(phone.text('No partners match.')).toBeVisible();
});

test('a double tap moves an order one step', async ({ shop, open }) => {
  const { id } = (await placeOrder(shop)).order;
  const phone = await open(shop.admin, `projects/${shop.id}/orders/${id}`);
  await phone.button('Next status').dblclick();
  await expect(phone.text('Next: Fulfilled')).toBeVisible();
  await expect(phone.button('Next status')).toBeEnabled();
  expect((await shop.admin.api.orders.get({ id })).timeline).toHaveLength(1);
});

test("the browser's Back button asks before throwing changes away", async ({ shop, open }) => {
  const phone = await open(shop.admin, `projects/${shop.id}/catalog`);
  await phone.push('New product');
  await phone.field('Name').fill('Bun');
  await phone.goBack();
  await phone.choose('Keep editing');
  await expect(phone.field('Name')).toHaveValue('Bun');
  await expect(phone).toHaveURL(/catalog\/new\/product/);

  await phone.goBack();
  await phone.choose('Discard');
  await expect(phone.text('No products yet')).toBeVisible();
});
