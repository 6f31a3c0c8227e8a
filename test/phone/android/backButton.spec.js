import {
  askForCode,
  chooseServer,
  expectHeading,
  expectTab,
  expectText,
  freshInstall,
  onShift,
  openFromMore,
  signedIn,
} from '../support/shift';

test("Back goes from a tapped chat to its project's Inbox, to Overview, and out", async () => {
  const { phone, server, omar } = await onShift();
  await phone.settle(() => server.handOff(omar));
  await phone.tapNotification();

  await phone.pressBack();
  expectTab(phone, 'Inbox', 'Florist South');
  await phone.pressBack();
  expectTab(phone, 'Overview', 'Florist South');
  expect(phone.exits).toBe(0);
  await phone.pressBack();
  expect(phone.exits).toBe(1);
});

test('Back goes from the code to the email address', async () => {
  const { phone } = await freshInstall();
  await chooseServer(phone);
  await askForCode(phone);
  await phone.pressBack();
  expectText(phone, 'Sign in with email');
  expect(phone.exits).toBe(0);
});

test('Back asks before it throws away what was typed', async () => {
  const { phone } = await signedIn();
  await openFromMore(phone, /Ada Okafor/);
  await phone.type('Your name', 'Ada O.');
  await phone.pressBack();
  expectHeading(phone, 'Discard your changes?');

  await phone.press('Keep editing');
  expect(phone.screen.getByLabelText('Your name').props.value).toBe('Ada O.');
});
