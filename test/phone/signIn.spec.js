import { LINK_TOKEN } from '@shopbell/contracts';
import { Platform } from 'react-native';

import {
  chooseServer,
  expectHeading,
  expectTab,
  expectText,
  freshInstall,
  onShift,
  openFromMore,
  signedIn,
  signIn,
} from './support/shift';

test('a new install checks the server address, signs in and registers the phone', async () => {
  const { phone, server } = await freshInstall();
  await chooseServer(phone, 'wrong.example.com');
  expectText(phone, /No Shopbell server answers at https:\/\/wrong.example.com/);

  await chooseServer(phone);
  await signIn(phone);
  expectTab(phone, 'Overview', 'Bakery North');
  expect([...server.devices.values()]).toMatchObject([
    { platform: Platform.OS, pushToken: LINK_TOKEN },
  ]);
});

test('a launch without a network is still signed in, with the figures last seen', async () => {
  const { phone } = await signedIn();
  await phone.setOnline(false);
  await phone.launch();
  expectText(phone, /^Offline · Last updated/);
  expect(phone.screen.getByLabelText(/^Open chats: 1/)).toBeDefined();
});

test('after a 401, signing in returns to the screen that was open', async () => {
  const { phone, server } = await signedIn();
  await phone.press('Orders', 'tab');
  server.sessions.clear();
  await phone.press(/Lena Fischer/);
  expectText(phone, /Your session has ended/);

  await signIn(phone);
  expectHeading(phone, 'Order #1001');
});

test('signing out clears the tray, lets nothing more in, and keeps the server address', async () => {
  const { phone, server, notifications, mia } = await onShift();
  const [installId] = server.devices.keys();
  const push = await phone.settle(() => server.handOff(mia));
  expect(notifications.tray).toHaveLength(1);

  await openFromMore(phone, 'Sign out');
  await phone.settle(() => server.emitter.toDevice(installId, 'push', push));
  expect(notifications.tray).toEqual([]);
  expect(notifications.service).toBeUndefined();
  expect(server.sessions.size).toBe(0);

  await signIn(phone);
  expectTab(phone, 'Overview', 'Bakery North');
});
