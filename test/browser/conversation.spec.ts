import { expect, test } from './fixtures';
import { chatPath, deafen, holdChat, placeOrder } from './scenes';

const hoursAgo = (hours) => ({ sentAt: new Date(Date.now() - hours * 3_600_000).toISOString() });

test('the thread tells the whole story, and text stays text', async ({ shop, open }) => {
  const markup = '<img src=x onerror=alert(1)> refund';
  const { conversationId } = await shop.customerSays('Tom', markup);
  const phone = await open(await shop.hire('Sam'), chatPath(shop, conversationId));
  await expect(phone.text('Matched the keyword “refund”.')).toBeVisible();
  await expect(phone.thread).toContainText(markup);

  await shop.customerSays('Tom', undefined, {
    attachment: { kind: 'image', url: 'https://example.com/a.jpg' },
  });
  await expect(phone.getByRole('link', { name: 'Photo' })).toBeVisible();
  for (const [button, note] of [
    ['Take over', 'You took over'],
    ['Return to AI', 'You returned it to the AI'],
    ['Close', 'You closed the chat'],
    ['Reopen', 'You reopened the chat'],
  ]) {
    await phone.push(button);
    await expect(phone.thread.getByText(note)).toBeInViewport();
  }
});

test("ending a colleague's hold asks first, by name", async ({ shop, open }) => {
  const { sam, path } = await holdChat(shop);
  const [holder, colleague] = [await open(sam, path), await open(shop.admin, path)];
  await expect(holder.field('Reply')).toBeEnabled();
  await colleague.push('Return to AI');
  await expect(colleague.dialog).toContainText('Sam holds this chat');
  await colleague.choose('Return to AI');
  await expect(holder.thread).toContainText('Ada returned it to the AI');
  await expect(holder.field('Reply')).toBeDisabled();
});

test('closing from a screen that fell behind is refused, and shows what is new', async ({
  shop,
  open,
}) => {
  const { sam, id, path } = await holdChat(shop);
  const phone = await open(sam, path);
  await deafen(phone);
  await shop.customerSays('Tom', 'One more thing');
  await phone.push('Close');
  await expect(phone.alert('This conversation has changed')).toBeVisible();
  await expect(phone.thread).toContainText('One more thing');
  expect((await sam.api.conversations.get({ id })).status).toBe('human');
});

test('a long thread opens at its end, pages back, and counts as seen only at the end', async ({
  world,
  shop,
  open,
}) => {
  const { sam, path } = await holdChat(shop);
  for (let line = 1; line <= 70; line++) await shop.customerSays('Tom', `Line ${line}.`);
  const isSeen = async () =>
    (await world.database.rows('select from conversations where unseen_since is null')).length ===
    1;
  const phone = await open(sam, path);
  await expect(phone.thread.getByText('Line 70.')).toBeInViewport();
  await expect.poll(isSeen).toBe(true);

  await phone.thread.hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -1500);
    await expect(phone.thread.getByText('Is my cake ready?')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await shop.customerSays('Tom', 'Still there?');
  await expect(phone.alert('Still there?')).toBeVisible();
  expect(await isSeen()).toBe(false);

  await phone.push('Newest messages');
  await expect(phone.thread.getByText('Still there?')).toBeInViewport();
  await expect.poll(isSeen).toBe(true);
});

test('a thread that is almost at its end follows new messages', async ({ shop, open }) => {
  const { sam, path } = await holdChat(shop);
  for (let line = 1; line <= 12; line++) await shop.customerSays('Tom', `Line ${line}.`);
  const phone = await open(sam, path);
  await expect(phone.thread).toContainText('You took over');
  await phone.thread.evaluate(async (thread) => {
    thread.scrollTop = 70;
    await new Promise((done) => thread.addEventListener('scroll', done));
  });
  await shop.customerSays('Tom', 'Still there?');
  await expect(phone.thread.getByText('Still there?')).toBeInViewport({ ratio: 1 });
});

test('older messages that do not load say so, and can be tried again', async ({ shop, open }) => {
  const { sam, path } = await holdChat(shop);
  for (let line = 1; line <= 30; line++) await shop.customerSays('Tom', `Line ${line}.`);
  const phone = await open(sam);
  await phone.route(/messages\?cursor=./, (route) => route.abort());
  await phone.goto(path);
  await phone.thread.hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -1500);
    await expect(phone.button('Try again')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
  await phone.unrouteAll();
  await phone.push('Try again');
  await expect(phone.thread).toContainText('Is my cake ready?');
});

test("a chat's menu does not outlive its screen", async ({ shop, open }) => {
  const { sam } = await holdChat(shop);
  const phone = await open(sam, `projects/${shop.id}/inbox`);
  await phone.push(/^Tom, /);
  await phone.push('More actions');
  await expect(phone.dialog).toBeVisible();
  await phone.goBack();
  await expect(phone.dialog).toBeHidden();
});

test('the reply window warns in its last two hours and after', async ({ shop, open }) => {
  const closing = await shop.customerSays('Tom', 'Hi', hoursAgo(22.5));
  const over = await shop.customerSays('Mei', 'Hi', hoursAgo(25));
  const phone = await open(shop.admin, chatPath(shop, closing.conversationId));
  await expect(phone.text("WhatsApp's 24-hour reply window closes in 1 h.")).toBeVisible();

  await phone.goto(chatPath(shop, over.conversationId));
  await expect(phone.text('reply window has closed')).toBeVisible();
  await phone.push('Take over');
  await phone.reply('Sorry for the wait');
  await expect(phone.thread).toContainText('Sent');
});

test('a linked order and its conversation open each other', async ({ shop, open }) => {
  const { sam, id, path } = await holdChat(shop);
  await placeOrder(shop, id);
  const phone = await open(sam, path);
  await phone.push(/^Order #1/);
  await expect(phone.heading('Order #1')).toBeVisible();
  await phone.push(/Open conversation/);
  await expect(phone.thread).toContainText('Is my cake ready?');
  await phone.push('Back');
  await expect(phone.getByRole('tab', { selected: true })).toHaveText('Inbox');
});

test('a double tap on Take over does not land on the button that takes its place', async ({
  shop,
  open,
}) => {
  const { conversationId: id } = await shop.customerSays('Tom', 'Hi');
  const phone = await open(shop.admin, chatPath(shop, id));
  await expect(phone.thread).toContainText('Hi');
  await phone.clock.pauseAt(Date.now() + 60_000);
  await phone.push('Take over');
  await expect(async () => {
    await phone.clock.runFor(1);
    await expect(phone.button('Return to AI')).toBeDisabled({ timeout: 100 });
  }).toPass();
  await phone.clock.runFor(400);
  await expect(phone.button('Return to AI')).toBeEnabled();
});
