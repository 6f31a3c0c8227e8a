import { LOCAL_TOKEN, LocalPushChannel } from './standIns/LocalPushChannel';
import { expectHeading, expectText, onShift, openFromMore } from './support/shift';

let channel;

// As index.js, with one more channel handed in.
function entry({ emitter }) {
  require('react-native-get-random-values');
  const { createElement } = require('react');
  const { AppRegistry } = require('react-native');
  const { App } = require('../../apps/mobile/src/App');
  const { phoneCapabilities } = require('../../apps/mobile/src/native/phone/phoneCapabilities');
  const { startRuntime } = require('../../apps/mobile/src/runtime');

  const capabilities = phoneCapabilities();
  channel = new LocalPushChannel(emitter, capabilities.tray);
  const runtime = startRuntime({ ...capabilities, webPush: () => channel });
  AppRegistry.registerComponent('Shopbell', () => () => createElement(App, { runtime }));
}

test('a channel that is handed in gives the token, rings for an alert and opens its chat', async () => {
  const { phone, server, notifications, mia } = await onShift({ entry });
  expect([...server.devices.values()]).toMatchObject([{ pushToken: LOCAL_TOKEN }]);

  await phone.settle(() => server.handOff(mia));
  expectText(phone, 'Mia Keller needs a human');
  expect(notifications.sounds).toBe(1);

  await phone.tapNotification();
  expectHeading(phone, 'Mia Keller');
});

test('its test trigger shows a notification until sign-out unregisters it', async () => {
  const { phone, notifications } = await onShift({ entry });
  await phone.settle(() => channel.trigger());
  expect(notifications.tray).toMatchObject([{ title: 'Test notification' }]);

  await openFromMore(phone, 'Sign out');
  await phone.settle(() => channel.trigger());
  expect(notifications.tray).toEqual([]);
});
