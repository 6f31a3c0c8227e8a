import { randomUUID } from 'node:crypto';

import {
  expectHeading,
  expectTab,
  expectText,
  onShift,
  openFromMore,
  signIn,
} from './support/shift';

/** A customer asks for a person while the phone is in a pocket. */
async function rungBy(who) {
  const world = await onShift();
  await world.phone.leaveApp();
  await world.phone.settle(() => world.server.handOff(world[who]));
  return world;
}

test('a tap leads to the chat, a take-over and a sent reply', async () => {
  const { phone, server } = await rungBy('mia');
  await phone.tapNotification();
  expectHeading(phone, 'Mia Keller');
  expectText(phone, 'I want a refund');
  expect(phone.screen.getByLabelText('Reply').props.editable).toBe(false);

  await phone.press('Take over');
  await phone.type('Reply', 'On its way 🥐');
  await phone.press('Send');
  expectText(phone, 'On its way 🥐');
  expectText(phone, /· Sent$/);
  expect(server.records.messages).toMatchObject([
    { sender: 'operator', text: 'On its way 🥐' },
    { sender: 'customer' },
  ]);
});

test('a tap that starts the app opens the chat, and the next launch does not', async () => {
  const { phone } = await rungBy('mia');
  phone.kill();
  await phone.tapNotification();
  expectHeading(phone, 'Mia Keller');

  await phone.launch();
  expectTab(phone, 'Overview', 'Bakery North');
});

test('the tap that once started the app does not come back after a later tap', async () => {
  const { phone, server, mia } = await rungBy('omar');
  phone.kill();
  await phone.tapNotification();
  await phone.settle(() => server.handOff(mia));
  await phone.tapNotification();

  await phone.launch();
  expectTab(phone, 'Overview', 'Bakery North');
});

test.each([
  ['the open project', 'mia', 'Bakery North'],
  ['another project', 'omar', 'Florist South'],
])("after a tap for %s, Back leads to that project's Inbox", async (_, who, project) => {
  const { phone, [who]: chat } = await rungBy(who);
  await phone.tapNotification();
  expectHeading(phone, chat.customerName);

  await phone.press('Back');
  expectTab(phone, 'Inbox', project);
});

test('a tap waits for sign-in when the session has run out', async () => {
  const { phone, server } = await rungBy('omar');
  phone.kill();
  server.sessions.clear();
  await phone.tapNotification();
  await signIn(phone);
  expectHeading(phone, 'Omar Haddad');
});

test('with access lost, a tap says "Not available" and lands on Overview', async () => {
  const { phone, server, omar } = await rungBy('omar');
  phone.kill();
  server.forbiddenProjects.add(omar.projectId);
  await phone.tapNotification();
  expectText(phone, 'Not available');
  expectTab(phone, 'Overview', 'Bakery North');
});

test.each(['running', 'killed'])(
  'the Take over action takes the chat, with the app %s',
  async (state) => {
    const { phone, server, mia } = await rungBy('mia');
    if (state === 'killed') phone.kill();
    await phone.tapNotification('Take over');
    expect(mia).toMatchObject({ status: 'human', assigneeId: server.records.user.id });
    expect(phone.screen.getByLabelText('Reply').props.editable).toBe(true);
  },
);

test('the Take over action names the colleague who was quicker', async () => {
  const { phone, server, mia } = await rungBy('mia');
  phone.kill();
  server.assign(mia, { id: randomUUID(), displayName: 'Ben Adler' });
  await phone.tapNotification('Take over');
  const { announceForAccessibility } = phone.native.AccessibilityInfo;
  expect(announceForAccessibility).toHaveBeenCalledWith('Taken by Ben Adler');
  expect(phone.screen.getByLabelText('Reply').props.editable).toBe(false);
});

test('a tap asks before it throws away what was typed in a form', async () => {
  const { phone } = await rungBy('mia');
  await phone.returnToApp();
  await openFromMore(phone, /Ada Okafor/);
  await phone.type('Your name', 'Ada O.');
  await phone.tapNotification();
  await phone.press('Discard');
  expectHeading(phone, 'Mia Keller');
});
