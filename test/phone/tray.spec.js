import { randomUUID } from 'node:crypto';

import { expectHeading, expectText, onShift, openFromMore } from './support/shift';

const TITLE = 'Mia Keller needs a human';

test('a handoff is shown, sounds and is confirmed, once however often it arrives', async () => {
  const { phone, server, notifications, mia } = await onShift();
  await phone.leaveApp();
  const push = await phone.settle(() => server.push(server.handOff(mia)));
  await phone.settle(() => server.push(push));
  expect(notifications.tray).toMatchObject([{ title: TITLE, body: 'I want a refund' }]);
  expect(notifications.sounds).toBe(1);
  expect(server.unconfirmed.size).toBe(0);
});

test('a reminder sounds again in the same entry', async () => {
  const { phone, server, notifications, mia } = await onShift();
  const push = await phone.settle(() => server.handOff(mia));
  await phone.settle(() => server.push({ ...push, receiptId: randomUUID() }));
  expect(notifications.tray).toHaveLength(1);
  expect(notifications.sounds).toBe(2);
});

test('a handoff outside business hours is shown without a sound', async () => {
  const { phone, server, notifications, mia } = await onShift();
  await phone.leaveApp();
  await phone.settle(() => server.handOff(mia, { sound: false }));
  expect(notifications.tray).toHaveLength(1);
  expect(notifications.sounds).toBe(0);
});

test("a colleague's take-over silently withdraws that chat's entry and banner", async () => {
  const { phone, server, notifications, mia, omar } = await onShift();
  await phone.settle(() => server.handOff(omar));
  await phone.settle(() => server.handOff(mia));
  expectText(phone, TITLE);

  await phone.settle(() => server.assign(mia, { id: randomUUID(), displayName: 'Ben Adler' }));
  expect(notifications.tray).toMatchObject([{ title: 'Omar Haddad needs a human' }]);
  expect(notifications.sounds).toBe(2);
  expect(phone.screen.queryByText(TITLE)).toBeNull();
});

test('the open app shows a banner that leads to the chat', async () => {
  const { phone, server, mia } = await onShift();
  await phone.settle(() => server.handOff(mia));
  await phone.press(new RegExp(TITLE));
  expectHeading(phone, 'Mia Keller');
  expect(phone.screen.queryByText(TITLE)).toBeNull();
});

test('a test notification is shown, and its round trip reported', async () => {
  const { phone, notifications } = await onShift();
  await openFromMore(phone, 'Notifications');
  await phone.press('Send a test notification');
  expect(notifications.tray).toMatchObject([{ title: 'Test notification' }]);

  await phone.settle(() => jest.advanceTimersByTime(1000));
  expectText(phone, /The last test arrived in/);
});
