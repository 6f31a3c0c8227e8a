import { afterEach, beforeEach, expect, test } from 'vitest';

import { connect } from '../../apps/server/src/core/db/database';
import {
  freePort,
  spawnServer,
  startProductionServer,
  type ProductionServer,
} from '../support/productionServer';
import { startProxy } from '../support/tcpProxy';
import { startTraffic } from '../support/traffic';
import { until } from '../support/until';

let world: ProductionServer;
beforeEach(async () => void (world = await startProductionServer()));
afterEach(() => world.end());

test(
  'killed twenty times under traffic, it loses and doubles nothing',
  { timeout: 180_000 },
  async () => {
    const traffic = await startTraffic(world);
    for (let kill = 0; kill < 20; kill++) {
      await traffic.flow(5 + kill);
      await world.restart('SIGKILL');
    }
    await traffic.expectNothingLost();
  },
);

test('SIGTERM finishes the request and the webhook in flight', async () => {
  const shop = await world.openShop();
  const { conversationId: id } = await shop.customerSays('Tom', 'Hi');
  await shop.admin.api.conversations.take({ id });
  let mayAnswer = false;
  shop.webhooks.answer = () => until(() => mayAnswer && { status: 200 });
  await shop.admin.api.messages.reply({ id, body: { clientId: 'a', text: 'Hello' } });

  const blocker = await connect(world.database.url);
  await blocker.query('begin; lock table partners');
  const request = shop.admin.api.partners.create({
    id: shop.id,
    body: { name: 'Mill', kind: 'Supplier' },
  });
  await until(async () => shop.replies().length > 0 && (await world.database.lockWaits()) > 0);

  const exitCode = world.process.stop('SIGTERM');
  await until(() =>
    world.visitor.system.health().then(
      () => false,
      () => true,
    ),
  );
  await blocker.end();
  expect(await request).toMatchObject({ name: 'Mill' });
  mayAnswer = true;

  expect(await exitCode).toBe(0);
  expect(await world.database.rows('select distinct delivery_state from messages')).toEqual([
    { delivery_state: 'sent' },
  ]);
});

test('SIGTERM does not wait for a phone that has gone out of reach', async () => {
  const network = await startProxy(world.url);
  world.onEnd(network.stop);
  await world.listen(await world.admin(), { url: network.url });
  network.silence();
  void world.process.stop('SIGTERM');
  await expect.poll(() => world.process.child.exitCode).toBe(0);
});

test('without REDIS_URL a second process refuses to start, and says why', async () => {
  const second = spawnServer({ ...world.env, PORT: String(await freePort()) });
  world.onEnd(() => second.stop());
  expect(await second.exitCode).toBe(1);
  expect(second.output).toMatch(/Another Shopbell process .* set REDIS_URL/);
  expect((await world.visitor.system.health()).status).toBe('ok');
});

test('a service that cannot be reached at start is named, without a password or a stack', async () => {
  await world.process.stop();
  const deadEnd = await startProxy(world.url);
  world.onEnd(deadEnd.stop);
  deadEnd.cut();
  for (const [name, scheme] of Object.entries({ DATABASE_URL: 'postgres', REDIS_URL: 'redis' })) {
    const server = spawnServer({
      ...world.env,
      [name]: deadEnd.url.replace('http://', `${scheme}://bell:hunter2@`),
    });
    expect(await server.exitCode).toBe(1);
    expect(server.output).toContain(`${name} cannot be`);
    expect(server.output).not.toMatch(/hunter2|^ +at /m);
  }
});
