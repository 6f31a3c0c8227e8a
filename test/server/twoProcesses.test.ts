import { afterEach, beforeEach, expect, test } from 'vitest';

import { apiClient } from '../../dev/apiClient';
import { createTestDatabase } from '../support/database';
import { serverEnvironment } from '../support/environment';
import { freePort, spawnServer } from '../support/productionServer';
import { startSmtpServer } from '../support/smtpServer';
import { startProxy } from '../support/tcpProxy';
import { refusal } from '../support/testServer';
import { until } from '../support/until';
import { World, type Person, type Shop } from '../support/world';

const { REDIS_URL } = process.env;

async function startProcess(database, smtp) {
  const redis = await startProxy(REDIS_URL);
  const env = { ...serverEnvironment(database, smtp, await freePort()), REDIS_URL: redis.url };
  return Object.assign(spawnServer(env), { url: env.PUBLIC_URL, redis });
}

// The platform and the admin call the first process; Sam is on the second.
let first: Awaited<ReturnType<typeof startProcess>>;
let second: typeof first;
let world: World & { database: Awaited<ReturnType<typeof createTestDatabase>> };
let shop: Shop;
let sam: Person;

beforeEach(async ({ skip }) => {
  skip(!REDIS_URL, 'Set REDIS_URL to test more than one process.');
  const [database, smtp] = await Promise.all([createTestDatabase(), startSmtpServer()]);
  [first, second] = await Promise.all([startProcess(database, smtp), startProcess(database, smtp)]);
  world = Object.assign(new World(first.url, smtp), { database });
  for (const cleanup of [
    database.drop,
    smtp.stop,
    first.redis.stop,
    second.redis.stop,
    first.stop,
    second.stop,
  ]) {
    world.onEnd(cleanup);
  }
  await Promise.all([first.ready(), second.ready()]);
  shop = await world.openShop('Bakery North', { remindAfterSeconds: 5 });
  sam = await shop.hire('Sam');
  sam.api = apiClient(second.url, sam.token);
});
afterEach(() => world?.end());

async function samsPhone() {
  const phone = await world.addPhone(sam, { url: second.url });
  await phone.join(shop.id);
  return phone;
}

test('started and migrated together, they give each race one winner and deliver each reply once', async () => {
  const people = [shop.admin, sam];
  const texts = [];
  for (let round = 0; round < 25; round++) {
    const { conversationId: id } = await shop.customerSays(`Tom ${round}`, 'refund');
    const answers = await Promise.all(
      people.map(({ api }) => refusal(api.conversations.take({ id }))),
    );
    const winner = people[answers.findIndex(({ status }) => status === 'human')];
    expect(answers.filter(({ code }) => code)).toMatchObject([
      { code: 'taken', holderName: winner.name },
    ]);

    const text = `Reply ${round}`;
    const reply = ({ url }) =>
      apiClient(url, winner.token).messages.reply({ id, body: { clientId: text, text } });
    await Promise.all([first, second].map(reply));
    texts.push(text);
  }
  await expect
    .poll(() =>
      shop
        .replies()
        .map(({ data }) => data.text)
        .sort(),
    )
    .toEqual(texts.sort());
});

test('events and pushes cross, and each reminder and mail comes once', async () => {
  const phone = await samsPhone();
  const { conversationId: id } = await shop.customerSays('Tom', 'refund');
  const mails = () => world.smtp.sentTo(shop.admin.email, /needs a human/);
  // That mail goes with the second reminder.
  await until(() => mails().length);
  await shop.admin.api.conversations.take({ id });
  await until(() => phone.heard('push').some(({ action }) => action === 'withdraw'));

  const rings = await world.database.rows(`
    select created_at - lag(created_at) over (order by created_at) < '5 s' as "isEarly"
    from pushes where alert_id is not null`);
  expect(rings.length).toBeGreaterThanOrEqual(3);
  expect(rings.filter(({ isEarly }) => isEarly)).toEqual([]);
  expect(phone.heard('push')).toHaveLength(rings.length + 1);
  expect(phone.heard('message:created')).toMatchObject([{ text: 'refund' }]);
  expect(phone.heard('alert:created')).toHaveLength(1);
  expect(mails()).toHaveLength(1);
});

test('a member removed while Redis is away is cut off on the other process', async () => {
  const phone = await samsPhone();
  const colleague = await world.listen(shop.admin, { url: second.url });
  await colleague.join(shop.id);
  for (const { redis } of [first, second]) redis.cut();

  await shop.admin.api.members.remove({ id: shop.id, userId: sam.id });
  await until(() => phone.heard('access:changed').length);
  await apiClient(second.url, shop.apiKey).platform.setChannelStatus({
    id: shop.channel.id,
    body: { connected: false },
  });

  await expect.poll(() => colleague.heard('alert:created')).toHaveLength(1);
  expect(await phone.pushes()).toEqual([]);
  expect(phone.heard('alert:created')).toEqual([]);
});

test.for([
  ['the sender loses Redis', () => first.redis.cut()],
  ['the listener loses Redis', () => second.redis.cut()],
  ["the listener's connections die in silence", () => second.redis.silence()],
] as const)('a push that is lost when %s arrives after all', async ([, breakRedis]) => {
  const phone = await samsPhone();
  breakRedis();
  const { receiptId } = await apiClient(first.url, sam.token).notifications.sendTest(phone);
  for (const { redis } of [first, second]) redis.mend();
  await expect.poll(() => phone.heard('push')[0], { timeout: 30_000 }).toMatchObject({ receiptId });
});

test('SIGTERM ends a process cleanly, with Redis or without', async () => {
  second.redis.cut();
  await until(() => second.output.includes('Redis cannot be reached'));
  for (const server of [first, second]) expect(await server.stop('SIGTERM'), server.output).toBe(0);
});
