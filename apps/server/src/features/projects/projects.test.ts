import { describe, expect, test } from 'vitest';

import { apiClient } from '../../../../../dev/apiClient';
import { refusal, sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

describe('projects', () => {
  test('a new one is empty, always open and not yet connected', async () => {
    const { api } = await world.admin();
    const project = await api.projects.create({
      body: { name: ' Bakery  North ', timezone: 'america/new york' },
    });
    expect(await api.settings.get(project)).toEqual({
      ...{ projectId: project.id, name: 'Bakery North', timezone: 'America/New_York' },
      ...{ businessHours: null, handoffKeywords: [], remindAfterSeconds: 120 },
    });
    expect(Object.values((await api.overview.get(project)).counts)).toEqual([0, 0, 0, 0]);
    expect(Object.values(await api.platformConnection.get(project))).toEqual([null, null, null]);
  });

  test('an operator sees only their own, each with its open handoffs', async () => {
    const [shop] = [await world.openShop(), await world.openShop()];
    await shop.customerSays('Tom', 'refund');
    const { items } = await (await shop.hire('Sam')).api.projects.list();
    expect(items).toMatchObject([{ id: shop.id, openHandoffs: 1 }]);
  });

  test('an archived one is hidden and read-only until it is restored', async () => {
    const shop = await world.openShop();
    const { projects } = (await shop.hire('Sam')).api;
    const { api } = shop.admin;
    await Promise.all([api.projects.archive(shop), api.projects.archive(shop)]);

    expect((await projects.list()).items).toEqual([]);
    expect((await projects.list({ query: { includeArchived: true } })).items).toMatchObject([
      { status: 'archived' },
    ]);
    expect((await refusal(shop.customerSays('Tom', 'Hi'))).code).toBe('archived');

    await api.projects.restore(shop);
    expect((await projects.list()).items).toMatchObject([{ status: 'active' }]);
    await shop.customerSays('Tom', 'Hi');
    const { items } = await api.activity.list({ id: shop.id, query: { limit: 4 } });
    expect(items.map(({ action }) => action)).toEqual([
      'conversation.started',
      'project.restored',
      'project.archived',
      'member.invited',
    ]);
  });

  test('a new key ends the one before, and neither is stored', async () => {
    const shop = await world.openShop();
    const { apiKey } = await shop.admin.api.platformConnection.createKey(shop);
    expect((await refusal(shop.platform.getProject())).status).toBe(401);
    expect((await apiClient(world.url, apiKey).platform.getProject()).id).toBe(shop.id);
    expect(JSON.stringify(await world.database.rows('table api_keys'))).not.toContain(apiKey);
  });
});

describe('settings', () => {
  const update = ({ id, admin }, body) => refusal(admin.api.settings.update({ id, body }));

  test('only what is given changes, and the platform reads the hours', async () => {
    const shop = await world.openShop();
    await update(shop, { handoffKeywords: ['refund, Manager;\r\nREFUND\ngluten free'] });
    await update(shop, { timezone: 'Asia/Kolkata' });
    const businessHours = { tue: [{ open: '09:00', close: '17:30' }] };

    expect(
      await update(shop, { businessHours: { tue: [{ open: '9', close: '5.30 pm' }] } }),
    ).toMatchObject({
      ...{ name: shop.name, timezone: 'Asia/Kolkata', businessHours },
      handoffKeywords: ['refund', 'Manager', 'gluten free'],
    });
    expect(await shop.platform.getProject()).toMatchObject({
      businessHours,
      opensAt: '2030-03-05T03:30:00.000Z',
    });
    await update(shop, { businessHours: null });
    expect(await shop.platform.getProject()).not.toHaveProperty('opensAt');
  });

  test.each([
    { timezone: 'Mars/Olympus' },
    { businessHours: {} },
    { remindAfterSeconds: 4 },
    { remindAfterSeconds: 3601 },
    { handoffKeywords: 'refund' },
  ])('%j is refused under its field, with nothing else saved', async (body) => {
    const shop = await world.openShop();
    const { fields } = await update(shop, { name: 'Renamed', ...body });
    expect(Object.keys(fields)).toEqual(Object.keys(body));
    expect((await shop.admin.api.settings.get(shop)).name).toBe(shop.name);
  });

  test('a sentence can be tried against the keywords', async () => {
    const { id, admin } = await world.openShop();
    const attempt = (text) => admin.api.settings.trySentence({ id, body: { text } });
    expect(await attempt('REFUND!')).toEqual({
      handoff: true,
      reason: expect.stringContaining('refund'),
    });
    expect(await attempt('Two loaves')).toEqual({ handoff: false, reason: null });
  });
});

describe('channels', () => {
  test('going down raises one system alert, however often it is reported', async () => {
    const shop = await world.openShop();
    const phone = await world.addPhone(await shop.hire('Sam'));
    const { id } = shop.channel;
    const report = (connected) => shop.platform.setChannelStatus({ id, body: { connected } });
    await Promise.all([report(false), report(false)]);
    await report(true);

    const notice = { type: 'system', title: 'Counter is disconnected', targetId: id };
    expect(await shop.alerts()).toMatchObject([notice]);
    expect(await phone.pushes()).toMatchObject([notice]);
  });

  test('renaming one leaves its status alone', async () => {
    const shop = await world.openShop();
    const { channels } = shop.admin.api;
    const body = { kind: 'instagram', label: 'Stories', connected: false };
    const added = await channels.create({ id: shop.id, body });
    await channels.update({ id: added.id, body: { label: 'Direct' } });
    expect((await channels.list(shop)).items).toEqual([
      { ...added, label: 'Direct' },
      shop.channel,
    ]);
    expect(await shop.alerts()).toEqual([]);
  });
});
