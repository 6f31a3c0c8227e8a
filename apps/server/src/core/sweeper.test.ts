import { expect, onTestFinished, test, vi } from 'vitest';

import { addItem, plainPicture, upload } from '../../../../test/support/commerce';
import { sharedTestServer } from '../../../../test/support/testServer';
import { allSweeps } from '../features';
import { DAY, HOUR, SECOND } from './clock';
import { startSweeping } from './sweeper';

const world = sharedTestServer();

const TABLES = ['outbox', 'sign_in_codes', 'uploads', 'sessions', 'pushes', 'devices'];

async function rowsAfter(days: number) {
  await world.advance((days * DAY) / SECOND);
  await startSweeping(world.server.services, allSweeps)();
  const counts = TABLES.map((table) => `(select count(*)::int from ${table}) as ${table}`);
  return (await world.database.rows(`select ${counts}`))[0];
}

test('what has expired is cleared out, and what is in use stays', async () => {
  const shop = await world.openShop();
  const sam = await shop.hire('Sam');
  await sam.api.notifications.sendTest(await world.addPhone(sam));
  await world.readCode(sam.email);
  const png = await plainPicture().png().toBuffer();
  await upload(world.url, sam, png);
  await addItem(shop, (await upload(world.url, sam, png)).body);

  expect(await rowsAfter(0)).toMatchObject({ outbox: 0, sign_in_codes: 1, uploads: 2 });
  expect(await rowsAfter(2)).toMatchObject({
    sign_in_codes: 0,
    uploads: 1,
    sessions: 2,
    pushes: 1,
  });
  await shop.admin.api.auth.me();
  expect(await rowsAfter(29)).toMatchObject({ sessions: 1, pushes: 0, devices: 1 });
  expect(await rowsAfter(60)).toMatchObject({ sessions: 0, devices: 0, uploads: 1 });
});

test('sweeps run every hour, and one that fails stops no other', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const sweep = vi.fn(async () => {});
  const stop = startSweeping(world.server.services, [() => Promise.reject(new Error()), sweep]);
  await vi.advanceTimersByTimeAsync(2 * HOUR);
  await stop();
  expect(sweep).toHaveBeenCalledTimes(3);
});
