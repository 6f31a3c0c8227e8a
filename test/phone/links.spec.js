import {
  chooseServer,
  expectHeading,
  expectTab,
  freshInstall,
  linkTo,
  signedIn,
  signIn,
} from './support/shift';

test.each([
  ['the open project', 'mia', 'Bakery North'],
  ['another project', 'omar', 'Florist South'],
])('a link opens a chat of %s in the running app, above its Inbox', async (_, who, project) => {
  const { phone, [who]: chat } = await signedIn();
  await phone.openLink(linkTo(chat));
  expectHeading(phone, chat.customerName);

  await phone.press('Back');
  expectTab(phone, 'Inbox', project);
});

test('a link that launches the app is followed', async () => {
  const { phone, omar } = await signedIn();
  await phone.launch({ link: linkTo(omar) });
  expectHeading(phone, 'Omar Haddad');
});

test('a link waits for sign-in', async () => {
  const { phone, omar } = await freshInstall();
  await phone.openLink(linkTo(omar));
  await chooseServer(phone);
  await signIn(phone);
  expectHeading(phone, 'Omar Haddad');
});

test('a link to nowhere leaves the app where it is', async () => {
  const { phone } = await signedIn();
  await phone.press('Orders', 'tab');
  await phone.openLink('shopbell://no/such/screen');
  expectTab(phone, 'Orders', 'Bakery North');
});
