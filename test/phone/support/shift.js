import { pathOfTarget } from '@shopbell/contracts';

import { SERVER_HOST, Server } from '../standIns/Server';
import { SIGN_IN_CODE } from '../standIns/routes';
import { Phone } from './Phone';

export async function freshInstall(launch) {
  const server = new Server();
  const phone = new Phone(server);
  await phone.launch(launch);
  const [mia, omar] = server.records.conversations;
  // Mia writes to the project that opens first, and Omar to the other.
  return { server, phone, notifications: phone.notifications, mia, omar };
}

export async function chooseServer(phone, address = SERVER_HOST) {
  await phone.type('Server address', address);
  await phone.press('Continue');
}

export async function askForCode(phone) {
  await phone.type('Email', phone.server.records.user.email);
  await phone.press('Sign in with email');
}

export async function signIn(phone) {
  await askForCode(phone);
  await phone.type('Six-digit code', SIGN_IN_CODE);
  await phone.press('Sign in');
}

export async function signedIn(launch) {
  const world = await freshInstall(launch);
  await chooseServer(world.phone);
  await signIn(world.phone);
  return world;
}

/** Signed in, on Overview, with notifications allowed. */
export async function onShift(launch) {
  const world = await signedIn(launch);
  await world.phone.press('Turn on notifications');
  return world;
}

export async function openFromMore(phone, entry) {
  await phone.press('More', 'tab');
  await phone.press(entry);
}

export function expectHeading(phone, name) {
  expect(phone.screen.getByRole('heading', { name })).toBeDefined();
}

export function expectText(phone, text) {
  expect(phone.screen.getByText(text)).toBeDefined();
}

export function expectTab(phone, tab, projectName) {
  expect(phone.screen.getByRole('tab', { name: new RegExp(tab), selected: true })).toBeDefined();
  expect(phone.screen.getByLabelText(`${projectName}, switch project`)).toBeDefined();
}

export function linkTo({ projectId, id: targetId }) {
  return `shopbell://${pathOfTarget({ projectId, targetType: 'conversation', targetId })}`;
}
