import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../../../test/support/testServer';

let world;
beforeEach(async () => void (world = await startTestServer()));
afterEach(() => world.end());

const mailsTo = (person) => world.smtp.sentTo(person.email, /a human/);
const sounds = async (phone) => (await phone.pushes()).map(({ sound }) => sound);

async function onDuty(settings = {}, phoneOptions = {}) {
  const shop = await world.openShop('Bakery North', settings);
  const sam = await shop.hire('Sam');
  const phone = await world.addPhone(sam, phoneOptions);
  async function ask(customer = 'Tom') {
    const answer = await shop.customerSays(customer, 'I want a refund for the secret cake');
    await world.settle();
    await phone.pushes();
    return { ...answer, id: answer.conversationId };
  }
  const acknowledge = async () => sam.api.alerts.acknowledge((await shop.alerts())[0]);
  return { shop, sam, phone, ask, acknowledge };
}

async function passIntervals(count) {
  for (let i = 0; i < count; i++) await world.advance(120);
}

describe('the ladder', () => {
  test('rings, reminds five times, and mails everyone at the second reminder', async () => {
    const { shop, sam, phone, ask } = await onDuty();
    await world.addPhone(shop.admin, { confirms: false });
    const { id } = await ask();
    expect(await phone.pushes()).toMatchObject([
      {
        action: 'show',
        sound: true,
        title: 'Tom needs a human',
        body: 'Bakery North · WhatsApp · I want a refund for the secret cake',
        targetId: id,
      },
    ]);
    expect(await sam.api.conversations.ringing({ id })).toMatchObject({
      devices: 2,
      confirmed: 1,
      nextRingAt: '2030-03-04T10:02:00.000Z',
    });

    await world.advance(119);
    expect(await sounds(phone)).toHaveLength(1);
    await world.advance(1);
    expect([mailsTo(sam), mailsTo(shop.admin)]).toEqual([[], []]);
    await passIntervals(1);
    expect(mailsTo(shop.admin)).toHaveLength(1);
    expect(mailsTo(sam)[0].text).toContain(`/app/projects/${shop.id}/conversations/${id}`);
    expect(mailsTo(sam)[0].text).not.toContain('secret cake');

    await passIntervals(6);
    expect(await sounds(phone)).toEqual(Array(6).fill(true));
    expect(mailsTo(sam)).toHaveLength(1);
    expect((await sam.api.conversations.ringing({ id })).nextRingAt).toBeNull();
  });

  test('with no confirmation in 30 s the members are mailed, once', async () => {
    const { sam, ask } = await onDuty({}, { confirms: false });
    await ask();
    await world.advance(29);
    expect(mailsTo(sam)).toEqual([]);
    await world.advance(1);
    expect(mailsTo(sam)).toMatchObject([{ subject: 'Tom needs a human · Bakery North' }]);
    await passIntervals(5);
    expect(mailsTo(sam)).toHaveLength(1);
  });

  test('with no device to ring they are mailed at once, except who turned handoffs off', async () => {
    const { shop, sam, phone, ask } = await onDuty();
    const device = { installId: phone.installId, projectId: shop.id };
    await sam.api.notifications.setPrefs({ ...device, body: { handoffs: false } });
    await ask();
    expect(mailsTo(shop.admin)).toHaveLength(1);
    await passIntervals(3);
    expect([mailsTo(sam), await phone.pushes()]).toEqual([[], []]);
  });

  test('acknowledging silences the ringing but not the mail', async () => {
    const { shop, phone, ask, acknowledge } = await onDuty();
    await ask();
    await acknowledge();
    await passIntervals(2);
    expect(await sounds(phone)).toHaveLength(1);
    expect(mailsTo(shop.admin)).toHaveLength(1);
  });

  test.each([
    ['Taken by Ada', (api, id) => api.conversations.take({ id })],
    ['Closed', (api, id) => api.conversations.close({ id, body: {} })],
    ['Project archived', (api, _, id) => api.projects.archive({ id })],
  ])('"%s" withdraws the push and ends it all', async (title, end) => {
    const { shop, sam, phone, ask } = await onDuty({}, { confirms: false });
    const { id } = await ask();
    await end(shop.admin.api, id, shop.id);
    await passIntervals(3);
    const [shown, ...rest] = await phone.pushes();
    expect(rest).toMatchObject([{ action: 'withdraw', sound: false, title, tag: shown.tag }]);
    expect(mailsTo(sam)).toEqual([]);
  });

  test('a customer who writes after it has stopped starts it again, as the same alert', async () => {
    const { shop, phone, ask, acknowledge } = await onDuty();
    await ask();
    await world.advance(10);
    await ask();
    expect(await sounds(phone)).toHaveLength(1);

    await acknowledge();
    await ask();
    expect(await sounds(phone)).toHaveLength(2);
    await passIntervals(7);
    await ask();
    expect(await sounds(phone)).toEqual(Array(8).fill(true));
    expect(await shop.alerts()).toMatchObject([{ acknowledgedBy: null }]);
    expect((await shop.counts()).unacknowledgedAlerts).toBe(1);
  });

  test('restoring a project starts it again', async () => {
    const { shop, phone, ask } = await onDuty();
    await ask();
    await shop.admin.api.projects.archive(shop);
    await world.advance(600);
    await shop.admin.api.projects.restore(shop);
    await world.settle();
    expect((await phone.pushes()).map(({ action }) => action)).toEqual([
      'show',
      'withdraw',
      'show',
    ]);
    expect(await shop.alerts()).toHaveLength(1);
  });

  test('a shorter interval applies to a customer who is already waiting', async () => {
    const { shop, phone, ask } = await onDuty({ remindAfterSeconds: 3600 });
    await ask();
    await shop.admin.api.settings.update({ id: shop.id, body: { remindAfterSeconds: 5 } });
    await world.advance(5);
    await world.advance(5);
    expect(await sounds(phone)).toEqual([true, true, true]);
  });

  test('after hours the push is silent, and the ringing and mail start at opening time', async () => {
    const businessHours = { tue: [{ open: '7', close: '6 pm' }] };
    const { shop, sam, phone, ask } = await onDuty({ businessHours }, { confirms: false });
    const opensAt = '2030-03-05T06:00:00.000Z';
    expect((await ask()).opensAt).toBe(opensAt);
    expect(shop.webhooks.received[0].data).toMatchObject({ status: 'handoff', opensAt });

    await world.advanceTo('2030-03-05T05:59:59Z');
    expect([await sounds(phone), mailsTo(sam)]).toEqual([[false], []]);
    await world.advance(1);
    expect(await sounds(phone)).toEqual([false, true]);
    await world.advance(30);
    expect(mailsTo(sam)).toHaveLength(1);
  });
});

describe('a rush', () => {
  test('a device sounds once in 5 s, and for reminders once an interval', async () => {
    const { shop, phone, ask } = await onDuty();
    await Promise.all([...'ABC'].map((name) => shop.customerSays(name, 'refund')));
    await world.advance(20);
    await ask('D');
    expect((await sounds(phone)).filter(Boolean)).toHaveLength(2);

    await world.advance(100);
    await world.advance(20);
    expect(await sounds(phone)).toHaveLength(8);
    expect((await sounds(phone)).filter(Boolean)).toHaveLength(3);
  });

  test('mail over the cap is put off, and then covers everyone waiting', async () => {
    const shop = await world.openShop('Bakery North', { remindAfterSeconds: 3600 });
    for (const name of ['Tom', 'Mei', 'Erik']) {
      await shop.customerSays(name, 'refund');
      await world.advance(99);
    }
    expect(mailsTo(shop.admin)).toHaveLength(1);
    await world.advance(3);
    expect(mailsTo(shop.admin)[1].subject).toBe('3 customers need a human · Bakery North');
    expect(mailsTo(shop.admin)[1].text).toMatch(/Tom.*Mei.*Erik/s);
    await world.advance(600);
    expect(mailsTo(shop.admin)).toHaveLength(2);
  });

  test('a dead mail server delays no ringing, and its mail follows later', async () => {
    const { sam, phone, ask } = await onDuty({}, { confirms: false });
    await ask();
    world.smtp.isDown = true;
    await passIntervals(2);
    expect([await sounds(phone), mailsTo(sam)]).toEqual([[true, true, true], []]);
    world.smtp.isDown = false;
    await world.advance(30);
    expect(mailsTo(sam)).toHaveLength(1);
  });
});

describe('a held chat', () => {
  async function held() {
    const duty = await onDuty();
    const colleague = await world.addPhone(duty.shop.admin);
    const { conversationId: id } = await duty.shop.customerSays('Tom', 'Hi');
    const { version } = await duty.sam.api.conversations.take({ id });
    await duty.shop.customerSays('Tom', 'thanks');
    return { ...duty, colleague, id, version };
  }

  test('tells only the holder, nudges after one interval, and rings everyone after five', async () => {
    const { sam, phone, colleague, id } = await held();
    await world.advance(2);
    await world.advance(118);
    await world.advance(479);
    expect(await phone.pushes()).toMatchObject([
      { type: 'message', title: 'Tom', body: 'Bakery North · WhatsApp · thanks' },
      { title: 'Tom is waiting for you' },
    ]);
    expect(await colleague.pushes()).toEqual([]);

    await world.advance(1);
    expect(await sam.api.conversations.get({ id })).toMatchObject({ status: 'handoff' });
    expect(await colleague.pushes()).toMatchObject([{ title: 'Tom needs a human', sound: true }]);
  });

  test.each([
    ['seen', (api, id) => api.conversations.markSeen({ id, body: {} })],
    ['answered', (api, id) => api.messages.reply({ id, body: { clientId: 'a', text: 'Welcome' } })],
  ])('a message that was %s causes nothing', async (_, look) => {
    const { sam, phone, id } = await held();
    await look(sam.api, id);
    await passIntervals(6);
    expect(await phone.pushes()).toEqual([]);
    expect((await sam.api.conversations.get({ id })).status).toBe('human');
  });

  test('a colleague, an older screen or a reply written earlier does not count as seeing', async () => {
    const { shop, sam, phone, id, version } = await held();
    await shop.admin.api.conversations.markSeen({ id, body: {} });
    await sam.api.conversations.markSeen({ id, body: { version } });
    await sam.api.messages.reply({ id, body: { clientId: 'a', text: 'Written offline', version } });
    await world.advance(2);
    expect(await phone.pushes()).toHaveLength(1);
  });
});
