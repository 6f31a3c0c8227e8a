import { expect, test } from './fixtures';
import { holdChat } from './scenes';

test('Tab reaches only the screen in front', async ({ shop, open }) => {
  const phone = await open(shop.admin, `projects/${shop.id}/overview`);
  await phone.openTab('Orders');
  await expect(phone.text('No orders here')).toBeVisible();
  for (let presses = 0; presses < 20; presses++) {
    await phone.keyboard.press('Tab');
    expect(await phone.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
});

test('keys scroll the thread the way they point', async ({ shop, open }) => {
  const { sam, path } = await holdChat(shop);
  for (let line = 1; line <= 20; line++) await shop.customerSays('Tom', `Line ${line}.`);
  const phone = await open(sam, path);
  await expect(phone.thread).toContainText('Line 5.');
  await phone.thread.press('PageUp');
  await expect(phone.thread.getByText('Line 11.')).toBeInViewport();
  await phone.thread.press('End');
  await expect(phone.thread.getByText('Line 20.')).toBeInViewport();
});

test('Enter sends, Shift+Enter breaks the line, and Send leaves the caret in the box', async ({
  shop,
  open,
}) => {
  const { sam, path, storedReplies } = await holdChat(shop);
  const phone = await open(sam, path);
  await phone.reply('one');
  await expect(phone.field('Reply')).toBeFocused();
  for (const key of ['a', 'Shift+Enter', 'b', 'Enter']) await phone.keyboard.press(key);
  await expect.poll(storedReplies).toEqual(['one', 'a\nb']);
});
