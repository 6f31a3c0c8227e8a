import { screenPaths } from '../../apps/mobile/src/navigation/paths';
import { signedIn } from './support/shift';

const tab = (name) => [name, 'tab'];
const back = ['Back'];

// Each stop is a screen, a text that it shows once loaded, and the presses that lead on to it.
const tour = [
  ['Overview', /created Bakery North/],
  ['Alerts', 'Nothing needs attention', [/^Alerts, 0/]],
  ['Inbox', 'Good morning', back, tab('Inbox')],
  ['Conversation', 'Take over', [/^Mia Keller/]],
  ['Orders', '#1001 · €1,350.00', back, tab('Orders')],
  ['Order', '300 × €4.50', [/Lena Fischer/]],
  ['Catalog', 'Rye loaf', back, tab('Catalog')],
  ['Item', 'Edit product', [/Rye loaf/]],
  ['NewItem', 'Add a photo', back, ['New product']],
  ['Partner', 'Edit partner', back, ['Partners', 'radio'], [/Old Mill/]],
  ['NewPartner', 'New partner', back, ['New partner']],
  ['More', 'Super admin · ada@example.com', back, tab('More')],
  ['Profile', /Colleagues see it/, [/Ada Okafor/]],
  ['Notifications', 'Florist South', back, ['Notifications']],
  ['Journeys', 'Greeting', back, ['Journeys']],
  ['Admin', 'Ada Okafor (you)', back, ['Admin']],
  ['Invite', 'Send invitation', ['Invite a member']],
  ['ActivityLog', /created Bakery North/, back, back, ['Activity log'], ['Filter']],
  ['Settings', 'refund', back, ['Settings']],
  ['ProjectDetails', /Type a city/, ['Edit project']],
  ['HandoffRules', /^1 keyword/, back, ['Edit handoffs']],
  ['BusinessHours', /^In Europe\/Berlin/, back, ['Edit business hours'], ['Always open', 'switch']],
  ['NewChannel', 'New channel', back, ['Discard'], ['Add channels']],
  ['Channel', 'Edit channel', back, [/Shop number/]],
  ['Platform', 'Make an API key', back, ['Platform']],
  ['Webhook', /new signing secret/, ['Set webhook']],
  ['Projects', 'Florist South', back, back, back, [/switch project/]],
  ['NewProject', 'Create project', ['New project']],
];

test('the tour leaves out no screen', () => {
  const { Project, SigningOut, ...outside } = screenPaths;
  const { Tabs, ...stacked } = Project.screens;
  const screens = Object.keys({ ...outside, ...stacked, ...Tabs.screens });
  expect(tour.map(([name]) => name).sort()).toEqual(screens.sort());
});

test('every screen opens', async () => {
  const { phone } = await signedIn();
  for (const [name, text, ...presses] of tour) {
    for (const press of presses) await phone.press(...press);
    expect([name, phone.screen.queryAllByText(text).length]).toEqual([name, 1]);
  }
});
