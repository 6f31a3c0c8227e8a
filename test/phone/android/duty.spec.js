import { expectHeading, linkTo, onShift, openFromMore, signedIn } from '../support/shift';

// Android's value for the type that the manifest declares.
const SPECIAL_USE = 1 << 30;

test('On duty starts when permission is granted, and again at each launch', async () => {
  const { phone, notifications } = await signedIn();
  expect(notifications.service).toBeUndefined();

  await phone.press('Turn on notifications');
  expect(notifications.service.android).toMatchObject({
    ongoing: true,
    foregroundServiceTypes: [SPECIAL_USE],
  });

  await phone.launch();
  expect(notifications.service.title).toBe('On duty');
});

test('switched off, it stays off, and the screen says what that means', async () => {
  const { phone, notifications } = await onShift();
  await openFromMore(phone, 'Notifications');
  expectHeading(phone, 'This phone will ring');

  await phone.press('On duty', 'switch');
  expectHeading(phone, 'Rings only while open');
  expect(notifications.service).toBeUndefined();

  await phone.launch();
  expect(notifications.service).toBeUndefined();
});

test('the battery setting is offered until it has been changed', async () => {
  const { phone, notifications } = await onShift();
  await openFromMore(phone, 'Notifications');
  await phone.press('Open battery settings');
  expect(notifications.openedSettings).toEqual(['battery']);

  await phone.leaveApp();
  notifications.isBatteryOptimised = false;
  await phone.returnToApp();
  expect(phone.screen.queryByText('Open battery settings')).toBeNull();
});

test('with no screen mounted it reconnects, rings and confirms, and a tap opens the chat', async () => {
  const { phone, server, notifications, omar } = await onShift();
  await phone.closeWindow();
  await phone.setOnline(false);
  await phone.setOnline(true);
  await phone.settle(() => server.handOff(omar));
  expect(notifications.sounds).toBe(1);
  expect(server.unconfirmed.size).toBe(0);

  await phone.tapNotification();
  await phone.openWindow();
  expectHeading(phone, 'Omar Haddad');
});

test('a link that opens a new window on the running app is followed', async () => {
  const { phone, omar } = await onShift();
  await phone.closeWindow();
  await phone.openWindow(linkTo(omar));
  expectHeading(phone, 'Omar Haddad');
});
