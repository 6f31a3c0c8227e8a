import { expectHeading, expectText, openFromMore, signedIn } from './support/shift';

async function denied() {
  const world = await signedIn();
  world.notifications.answerToPrompt = 'denied';
  await world.phone.press('Turn on notifications');
  return world;
}

test('the system asks only after the app has explained why', async () => {
  const { phone, notifications } = await signedIn();
  expectText(phone, 'Shopbell needs your permission to ring this device.');
  expect(notifications.prompts).toBe(0);

  await phone.press('Turn on notifications');
  expect(notifications.prompts).toBe(1);
  expect(phone.screen.queryByText('Turn on notifications')).toBeNull();
});

test('when denied, Overview and the preferences warn until system settings allow it', async () => {
  const { phone, notifications } = await denied();
  await phone.launch();
  expectHeading(phone, 'Notifications are blocked');
  await openFromMore(phone, 'Notifications');
  expectHeading(phone, 'Notifications are blocked');
  await phone.press('Open system settings');
  expect(notifications.openedSettings).toEqual(['app']);

  await phone.leaveApp();
  notifications.permission = 'granted';
  await phone.returnToApp();
  expect(phone.screen.queryByText('Notifications are blocked')).toBeNull();
  expectText(phone, 'Send a test notification');
});

test('a push that nobody could see is not confirmed, so the server goes on to mail', async () => {
  const { phone, server, mia } = await denied();
  await phone.leaveApp();
  const { receiptId } = await phone.settle(() => server.handOff(mia));
  expect([...server.unconfirmed]).toEqual([receiptId]);
});
