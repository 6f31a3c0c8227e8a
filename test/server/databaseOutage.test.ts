import { afterEach, beforeEach, expect, test } from 'vitest';

import { connect } from '../../apps/server/src/core/db/database';
import { startProductionServer, type ProductionServer } from '../support/productionServer';
import { call } from '../support/rawCall';
import { startProxy } from '../support/tcpProxy';
import { refusal } from '../support/testServer';
import { startTraffic } from '../support/traffic';
import { until } from '../support/until';

let world: ProductionServer;
let network: Awaited<ReturnType<typeof startProxy>>;

beforeEach(async () => {
  world = await startProductionServer();
  network = await startProxy(world.database.url);
  world.onEnd(network.stop);
  world.env.DATABASE_URL = network.url;
  await world.restart();
});
afterEach(() => world.end());

test('while it is cut off, every caller is told to try again and nobody is signed out', async () => {
  const { admin, apiKey } = await world.openShop();
  const { email, token } = admin;
  network.cut();

  for (const [route, secret, sent] of [
    ['GET /health'],
    ['GET /me', token],
    ['GET /platform/project', apiKey],
    ['POST /auth/code', undefined, { email }],
    ['POST /auth/sign-in', undefined, { email, code: '123456' }],
  ]) {
    const { status, headers, body } = await call(world.url, route, secret, sent);
    expect([status, body.error.code, headers.get('retry-after')], route).toEqual([
      503,
      'unavailable',
      '1',
    ]);
  }
  await expect(world.listen(admin)).rejects.toThrow('unavailable');

  network.mend();
  await expect.poll(() => world.visitor.system.health()).toMatchObject({ status: 'ok' });
  expect(await admin.api.auth.me()).toMatchObject({ email });
});

test(
  'cut ten times under traffic, it lives, loses nothing and logs nothing private',
  { timeout: 120_000 },
  async () => {
    const traffic = await startTraffic(world);
    for (let cut = 0; cut < 10; cut++) {
      await traffic.flow(20 + cut);
      network.cut();
      expect((await call(world.url, 'GET /health')).status).toBe(503);
      network.mend();
    }
    await traffic.expectNothingLost();
    for (const secret of traffic.secrets) expect(world.process.output).not.toContain(secret);
  },
);

test('a connection that dies in silence, mid-change, does not keep its chat locked', async () => {
  const shop = await world.openShop();
  const { api } = shop.admin;
  const { conversationId: id } = await shop.customerSays('Tom', 'Hi');
  const blocker = await connect(world.database.url);
  await blocker.query('begin; lock table activity');
  const stranded = refusal(api.conversations.take({ id }));
  await until(world.database.lockWaits);
  network.silence();
  await blocker.end();
  // Uses up the pool's other dead connections meanwhile, as traffic would.
  await Promise.all(Array.from({ length: 12 }, () => call(world.url, 'GET /health')));

  expect((await stranded).status).toBe(503);
  expect((await shop.customerSays('Tom', 'refund')).status).toBe('handoff');
});
