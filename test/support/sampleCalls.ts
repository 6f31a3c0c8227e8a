import { randomUUID } from 'node:crypto';

import { addItem, orderOf, photoForm, plainPicture, upload } from './commerce';
import { call } from './rawCall';
import type { Person, World } from './world';

/** The operations of /openapi.json, by names such as "GET /orders/{id}". */
export async function documentedRoutes(world: World) {
  const { paths } = (await call(world.url, 'GET /openapi.json')).body;
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}

/** A shop with one of every record, and for each route a call that should succeed in it. */
export async function stockShop(world: World) {
  const shop = await world.openShop();
  const { id, platform, admin } = shop;
  const { api } = admin;
  const installId = 'phone';
  const device = { platform: 'android', pushToken: 'link' };
  const registerDevice = ({ api }: Person) =>
    api.notifications.registerDevice({ installId, body: device });
  const png = await plainPicture().png().toBuffer();
  const email = `${randomUUID()}@example.com`;
  const reason = { reason: 'Out of stock' };
  const partner = { name: 'Mill', kind: 'Supplier', contactNote: 'Ask for Jo', active: true };
  const journey = { name: 'Cakes', trigger: 'Asks for a cake' };
  const channel = { kind: 'instagram', label: 'Direct', connected: false };
  const item = {
    type: 'service',
    name: 'Delivery',
    description: 'By bike',
    price: '3.00',
    currency: 'EUR',
    available: true,
    photoUrl: null,
  };

  const loaf = await addItem(shop);
  const { conversationId } = await shop.customerSays('Tom', 'refund');
  const chat = { id: conversationId };

  /** The id that follows each collection in a path, made when it is asked for. */
  const ids = {
    alerts: async () => (await shop.alerts())[0].id,
    'catalog-items': () => loaf.id,
    channels: () => shop.channel.id,
    conversations: () => conversationId,
    devices: async (caller) => (await registerDevice(caller)).installId,
    journeys: async () => (await platform.registerJourney({ key: 'cakes', body: journey })).id,
    members: async () =>
      (await api.members.invite({ id, body: { email, role: 'operator' } })).userId,
    messages: async ({ api }) =>
      (await api.messages.reply({ ...chat, body: { clientId: 'first', text: 'Hi' } })).id,
    orders: async () => (await orderOf(shop, [loaf])).id,
    partners: async () => (await api.partners.create({ id, body: partner })).id,
    projects: () => id,
    'push-receipts': async () =>
      (await api.notifications.sendTest(await registerDevice(admin))).receiptId,
    uploads: async () => (await upload(world.url, admin, png)).body.photoUrl.split('/').at(-1),
  };

  const bodies = {
    'POST /auth/code': { email },
    'POST /auth/sign-in': async () => ({
      email: admin.email,
      code: await world.readCode(admin.email),
    }),
    'PATCH /me': { displayName: 'Alex', lastProjectId: null },
    'POST /projects': { name: 'Bakery South', timezone: 'UTC' },
    'PATCH /projects/{id}/settings': {
      ...{ name: 'Bakery East', timezone: 'Asia/Tokyo', remindAfterSeconds: 60 },
      businessHours: { mon: [{ open: '09:00', close: '17:00' }] },
      handoffKeywords: ['manager'],
    },
    'POST /projects/{id}/settings/try': { text: 'refund' },
    'POST /projects/{id}/channels': channel,
    'PATCH /channels/{id}': channel,
    'PUT /projects/{id}/platform/webhook': { url: shop.webhooks.url },
    'POST /projects/{id}/members': { email, role: 'operator' },
    'PATCH /projects/{id}/members/{userId}': { role: 'super_admin' },
    'POST /conversations/{id}/return-to-ai': { version: 99 },
    'POST /conversations/{id}/close': { version: 99 },
    'POST /conversations/{id}/reopen': { version: 99 },
    'POST /conversations/{id}/seen': { version: 99 },
    'POST /conversations/{id}/messages': () => ({ clientId: randomUUID(), text: 'Hello' }),
    'POST /orders/{id}/advance': { from: 'new' },
    'POST /orders/{id}/cancel': reason,
    'POST /projects/{id}/catalog-items': item,
    'PATCH /catalog-items/{id}': item,
    'POST /projects/{id}/partners': partner,
    'PATCH /partners/{id}': partner,
    'PATCH /journeys/{id}': { enabled: false },
    'POST /uploads': photoForm(png),
    'PUT /devices/{installId}': device,
    'PUT /devices/{installId}/projects/{projectId}': {
      handoffs: true,
      orders: false,
      alerts: true,
    },
    'POST /platform/messages': () => ({
      ...{ externalId: randomUUID(), channelId: shop.channel.id, sender: 'customer' },
      ...{ customerHandle: randomUUID(), customerName: 'Eva', text: 'refund', holdingLine: false },
      sentAt: '2026-01-08T14:03:00Z',
      attachment: { kind: 'photo', url: null },
    }),
    'POST /platform/conversations/{id}/handoff': reason,
    'POST /platform/reply-failures': async () => ({
      messageId: await ids.messages(admin),
      ...reason,
    }),
    'POST /platform/orders': () => ({
      ...{ externalId: randomUUID(), conversationId, customerName: 'Tom' },
      items: [{ catalogItemId: loaf.id, qty: 2 }],
    }),
    'PUT /platform/journeys/{key}': journey,
    'PATCH /platform/channels/{id}': { connected: false },
  };

  /** `caller` gets the device and holds the chat, where the route needs that. */
  async function sampleCall(route: string, caller = admin) {
    if (/return-to-ai|POST .*}\/messages|reply-failures/.test(route))
      await caller.api.conversations.take(chat);
    if (route.endsWith('/reopen')) await api.conversations.close({ ...chat, body: {} });

    const params = {};
    for (const [, collection, name] of route.matchAll(/([\w-]+)\/{(\w+)}/g)) {
      params[name] = await ids[collection](caller);
    }
    const body = bodies[route];
    return { params, body: typeof body === 'function' ? await body() : body };
  }

  const secretFor = (route: string) => (route.includes(' /platform/') ? shop.apiKey : admin.token);
  return { ...shop, sampleCall, secretFor };
}

export const fillPath = (route: string, params: object) =>
  route.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
