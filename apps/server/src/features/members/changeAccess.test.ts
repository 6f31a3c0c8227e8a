import { describe, expect, onTestFinished, test } from 'vitest';

import { refusal, sharedTestServer, startTestServer } from '../../../../../test/support/testServer';
import { until } from '../../../../../test/support/until';
import { connect } from '../../core/db/database';

const setRole = (by, { id }, person, role) =>
  refusal(by.api.members.setRole({ id, userId: person.id, body: { role } }));
const remove = (by, { id }, person) => refusal(by.api.members.remove({ id, userId: person.id }));
const invite = ({ id, admin }, email, role = 'operator') =>
  admin.api.members.invite({ id, body: { email, role } });

async function chatHeldBy(person, shop) {
  const { conversationId: id } = await shop.customerSays('Tom', 'Hi');
  await person.api.conversations.take({ id });
  return () => shop.admin.api.conversations.get({ id });
}

describe('members', () => {
  const world = sharedTestServer();

  test('inviting twice makes one member and one mail, and they show as invited until they sign in', async () => {
    const shop = await world.openShop();
    const email = 'sam@example.com';
    const listed = async () =>
      (await shop.admin.api.members.list(shop)).items.filter((member) => member.email === email);
    await Promise.all([invite(shop, email), invite(shop, ' Sam@Example.com ')]);
    await world.settle();

    expect(await listed()).toMatchObject([{ role: 'operator', invited: true }]);
    expect(world.smtp.sentTo(email)).toMatchObject([
      { text: expect.stringContaining('Add to Home Screen') },
    ]);
    const sam = await world.signIn(email, 'Sam');
    expect(await listed()).toMatchObject([{ displayName: 'Sam', invited: false }]);
    expect((await sam.api.projects.list()).items).toMatchObject([{ id: shop.id }]);
  });

  test('a super admin is one in every project, and an invitation never demotes them', async () => {
    const [shop, elsewhere] = [await world.openShop(), await world.openShop()];
    const sam = await shop.hire('Sam');
    expect((await setRole(shop.admin, elsewhere, sam, 'super_admin')).status).toBe(404);
    await setRole(shop.admin, shop, sam, 'super_admin');

    const asAdmin = expect.objectContaining({ userId: sam.id, role: 'super_admin' });
    expect((await sam.api.members.list(elsewhere)).items).toContainEqual(asAdmin);
    expect(await invite(elsewhere, sam.email)).toEqual(asAdmin);
  });

  test.each(['operator', 'super_admin'])(
    'removal (%s) bites at once on routes, sockets, pushes and held chats',
    async (role) => {
      const shop = await world.openShop();
      const sam = await shop.hire('Sam', role);
      const colleague = await world.addPhone(await shop.hire('Kim'));
      const readChat = await chatHeldBy(sam, shop);
      const phone = await world.addPhone(sam);
      await phone.join(shop.id);

      await remove(shop.admin, shop, sam);
      await shop.customerSays('Eva', 'refund');
      await world.settle();

      expect((await refusal(sam.api.conversations.list(shop))).status).toBe(403);
      expect((await sam.api.auth.me()).isSuperAdmin).toBe(false);
      expect(await phone.pushes()).toEqual([]);
      expect(phone.heard('message:created')).toEqual([]);
      expect(phone.heard('access:changed')).not.toEqual([]);
      expect(await phone.join(shop.id)).toBe(false);
      expect(await readChat()).toMatchObject({ status: 'handoff', assigneeId: null });
      expect((await colleague.pushes()).map(({ title }) => title)).toContain('Tom needs a human');
    },
  );

  test('demotion keeps the project where it was done and takes the others at once', async () => {
    const [shop, elsewhere] = [await world.openShop(), await world.openShop()];
    const sam = await shop.hire('Sam', 'super_admin');
    const [readKept, readLost] = [await chatHeldBy(sam, shop), await chatHeldBy(sam, elsewhere)];
    const link = await world.listen(sam);
    for (const { id } of [shop, elsewhere]) await link.join(id);

    await setRole(shop.admin, shop, sam, 'operator');
    await elsewhere.customerSays('Eva', 'There');
    await shop.customerSays('Eva', 'Here');

    await expect.poll(() => link.heard('message:created')).toMatchObject([{ text: 'Here' }]);
    expect((await refusal(sam.api.members.list(shop))).status).toBe(403);
    expect((await refusal(sam.api.overview.get(elsewhere))).status).toBe(403);
    expect([(await readKept()).status, (await readLost()).status]).toEqual(['human', 'handoff']);
  });

  test('a chat taken at the moment of removal is not left with the one removed', async () => {
    const shop = await world.openShop();
    const sam = await shop.hire('Sam');
    for (let round = 0; round < 20; round++) {
      await invite(shop, sam.email);
      const { conversationId: id } = await shop.customerSays(`Tom ${round}`, 'refund');
      await Promise.all([
        refusal(sam.api.conversations.take({ id })),
        remove(shop.admin, shop, sam),
      ]);
      expect((await shop.admin.api.conversations.get({ id })).status).toBe('handoff');
    }
  });

  test('a call that waited behind its own demotion cannot undo it', async () => {
    const shop = await world.openShop();
    const sam = await shop.hire('Sam', 'super_admin');
    const blocker = await connect(world.database.url);
    await blocker.query('begin');
    await blocker.query('select from users where id = $1 for share', [sam.id]);

    const demotion = setRole(shop.admin, shop, sam, 'operator');
    await until(async () => (await world.database.lockWaits()) === 1);
    const comeback = setRole(sam, shop, sam, 'super_admin');
    await until(async () => (await world.database.lockWaits()) === 2);
    await blocker.end();

    expect([await demotion, await comeback]).toMatchObject([{ role: 'operator' }, { status: 403 }]);
  });
});

describe('the last super admin', () => {
  async function shopWithOneAdmin() {
    const world = await startTestServer();
    onTestFinished(() => world.end());
    return world.openShop();
  }

  test('cannot be demoted or removed, and one who never signed in does not count', async () => {
    const shop = await shopWithOneAdmin();
    const { admin } = shop;
    const { userId } = await invite(shop, 'absent@example.com', 'super_admin');
    const refused = { status: 409, code: 'last_super_admin' };
    expect(await setRole(admin, shop, admin, 'operator')).toMatchObject(refused);
    expect(await remove(admin, shop, admin)).toMatchObject(refused);
    expect(await remove(admin, shop, { id: userId })).toBeUndefined();
  });

  test('remains when two demote each other at the same moment', async () => {
    const shop = await shopWithOneAdmin();
    let [admin, other] = [shop.admin, await shop.hire('Sam')];
    for (let round = 0; round < 20; round++) {
      await setRole(admin, shop, other, 'super_admin');
      await Promise.all([
        setRole(other, shop, admin, 'operator'),
        setRole(admin, shop, other, 'operator'),
      ]);
      if ((await other.api.auth.me()).isSuperAdmin) [admin, other] = [other, admin];
      const { items } = await admin.api.members.list(shop);
      expect(items.map(({ role }) => role).sort()).toEqual(['operator', 'super_admin']);
    }
  });
});
