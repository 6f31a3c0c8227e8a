import { expectText, onShift } from './support/shift';

async function withReplyTyped() {
  const world = await onShift();
  await world.phone.press('Inbox', 'tab');
  await world.phone.press(/^Mia Keller/);
  await world.phone.press('Take over');
  await world.phone.type('Reply', 'Hi');
  return world;
}

test('back online in a pocket, the phone tells of an unsent reply and leads to its Retry', async () => {
  const { phone, server, notifications } = await withReplyTyped();
  await phone.setOnline(false);
  await phone.press('Send');
  expectText(phone, 'Pending');
  await phone.launch();
  await phone.leaveApp();
  expect(notifications.tray).toEqual([]);

  await phone.setOnline(true);
  expect(notifications.tray).toMatchObject([{ title: '1 unsent reply' }]);
  expect(server.records.messages).toEqual([]);

  await phone.tapNotification();
  await phone.press('Retry');
  expect(server.records.messages).toMatchObject([{ text: 'Hi' }]);
});

test('a reply whose answer is lost is sent again and stored once', async () => {
  const { phone, server } = await withReplyTyped();
  const answer = server.fetch.bind(server);
  let posts = 0;
  server.emitter.forgetSockets();
  server.fetch = (address, request) => {
    const response = answer(address, request);
    const isReply = request.method === 'POST' && address.endsWith('/messages');
    if (isReply && (posts += 1) === 1) throw new TypeError('Network request failed');
    return response;
  };

  await phone.press('Send');
  await phone.settle(() => jest.advanceTimersByTime(1000));
  expect(posts).toBe(2);
  expect(server.records.messages).toMatchObject([{ text: 'Hi' }]);
  expectText(phone, /· Sent$/);
});
