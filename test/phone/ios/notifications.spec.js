import { homeScreenSteps } from '@shopbell/contracts';

import { testPush } from '../standIns/pushes';
import { SERVER_HOST } from '../standIns/Server';
import { expectHeading, expectText, onShift, openFromMore } from '../support/shift';

test('a handoff is time-sensitive, and a new order is not', async () => {
  const { phone, server, notifications, mia } = await onShift();
  await phone.settle(() => server.handOff(mia));
  await phone.settle(() => server.push({ ...testPush(), type: 'new_order' }));
  expect(notifications.tray.map(({ ios }) => ios)).toMatchObject([
    { interruptionLevel: 'timeSensitive', sound: 'default' },
    { interruptionLevel: 'active' },
  ]);
});

test('the preferences admit that it rings only while open, and give the Home Screen steps', async () => {
  const { phone } = await onShift();
  await openFromMore(phone, 'Notifications');
  expectHeading(phone, 'Rings only while open');
  expect(phone.screen.queryByRole('switch', { name: 'On duty' })).toBeNull();
  const steps = homeScreenSteps(`https://${SERVER_HOST}`);
  steps.forEach((step, index) => expectText(phone, `${index + 1}. ${step}`));
});
