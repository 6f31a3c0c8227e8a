import { testPush } from '../standIns/pushes';
import { expectHeading, onShift, openFromMore } from '../support/shift';

// Android's own values.
const IMPORTANCE_HIGH = 4;
const VISIBILITY_PRIVATE = 0;

test('a handoff has a loud channel of its own and is private on the lock screen', async () => {
  const { phone, server, notifications, mia } = await onShift();
  await phone.settle(() => server.handOff(mia));
  await phone.settle(() => server.push({ ...testPush(), type: 'new_order' }));

  const [handoff, order] = notifications.tray.map(({ android }) => android);
  expect(handoff).toMatchObject({ visibility: VISIBILITY_PRIVATE, smallIcon: 'ic_notification' });
  expect(notifications.channels.get(handoff.channelId)).toMatchObject({
    importance: IMPORTANCE_HIGH,
    sound: 'default',
    vibration: true,
  });
  expect(notifications.channels.get(order.channelId).importance).toBeLessThan(IMPORTANCE_HIGH);
});

test("a customer's words are not read as HTML", async () => {
  const { phone, server, notifications, mia } = await onShift();
  await phone.settle(() => server.handOff(mia, { text: '<b>rye & spelt' }));
  expect(notifications.tray).toMatchObject([{ body: '&lt;b>rye &amp; spelt' }]);
});

test("a blocked handoff channel stops handoffs alone, and its banner opens that channel's settings", async () => {
  const { phone, server, notifications, mia } = await onShift();
  await phone.leaveApp();
  notifications.blockedChannels.add('handoffs');
  const { receiptId } = await phone.settle(() => server.handOff(mia));
  await phone.settle(() => server.push({ ...testPush(), type: 'new_order', title: 'New order' }));
  expect([...server.unconfirmed]).toEqual([receiptId]);
  expect(notifications.tray).toMatchObject([{ title: 'New order' }]);

  await phone.returnToApp();
  expectHeading(phone, 'Handoff notifications are blocked');
  await openFromMore(phone, 'Notifications');
  await phone.press('Open system settings');
  expect(notifications.openedSettings).toEqual(['handoffs']);
});
