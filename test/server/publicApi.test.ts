import { webhookData } from '@shopbell/contracts';
import { describe, expect, test } from 'vitest';

import { call } from '../support/rawCall';
import { documentedRoutes, fillPath, stockShop } from '../support/sampleCalls';
import { sharedTestServer } from '../support/testServer';

// Outside programs rely on these names, so they are spelled out rather than taken from the contracts.

const world = sharedTestServer();

const namesOf = (record: object) => Object.keys(record).sort().join(' ');

async function prepare(shop, route: string) {
  const { params, body } = await shop.sampleCall(route);
  return () => call(world.url, fillPath(route, params), shop.secretFor(route), body);
}

describe('/openapi.json', () => {
  test('it states choices, formats and limits', async () => {
    const operations = await documentedRoutes(world);
    const { required, content } = operations['POST /platform/messages'].requestBody;
    expect(required).toBe(true);
    expect(content['application/json'].schema.properties).toMatchObject({
      externalId: { maxLength: 256 },
      channelId: { format: 'uuid' },
      sender: { enum: ['customer', 'ai'] },
      sentAt: { format: 'date-time' },
      text: { maxLength: 16_000 },
    });
    const { parameters } = operations['GET /projects/{id}/conversations'];
    expect(parameters.map(({ name }) => name).join(' ')).toBe('id cursor limit filter channelId q');
    expect(parameters[3].schema.enum).toEqual(['all', 'open', 'handoff', 'mine', 'closed']);
  });

  test('it promises 200 for a repeat exactly where a repeat gets the stored record', async () => {
    for (const [route, { responses }] of Object.entries(await documentedRoutes(world))) {
      if (!responses[201]) continue;
      const send = await prepare(await stockShop(world), route);
      const [first, repeat] = [await send(), await send()];
      expect([first.status, repeat.status], route).toEqual([201, responses[200] ? 200 : 201]);
      if (responses[200])
        expect(repeat.body.id ?? repeat.body).toEqual(first.body.id ?? first.body);
    }
  });
});

test.each([
  ['POST /auth/sign-in', 'token user'],
  ['GET /me', 'id email displayName isSuperAdmin lastProjectId'],
  ['GET /projects', 'id name timezone status createdAt openHandoffs'],
  ['GET /projects/{id}/overview', 'counts oldestHandoffAt activity'],
  ['GET /projects/{id}/settings', 'projectId businessHours handoffKeywords remindAfterSeconds'],
  ['GET /projects/{id}/members', 'projectId userId role createdAt'],
  ['GET /projects/{id}/channels', 'id projectId kind label connected'],
  ['GET /projects/{id}/conversations', 'id projectId channelId customerName customerHandle'],
  ['GET /conversations/{id}', 'status assigneeId lastMessageAt lastMessagePreview handoffReason'],
  [
    'GET /conversations/{id}/messages',
    'id conversationId sender operatorId text sentAt deliveryState',
  ],
  [
    'GET /projects/{id}/alerts',
    'id projectId type severity title targetType targetId acknowledgedBy createdAt',
  ],
  ['GET /projects/{id}/activity', 'id projectId actorId action targetType targetId at'],
  [
    'GET /orders/{id}',
    'conversationId number customerName status total currency cancelReason items timeline',
  ],
  ['GET /platform/catalog', 'type name description price currency available photoUrl updatedAt'],
  ['GET /partners/{id}', 'id projectId name kind contactNote active'],
  ['PATCH /journeys/{id}', 'id projectId name trigger enabled'],
  ['POST /uploads', 'photoUrl'],
  ['POST /projects/{id}/platform/key', 'apiKey'],
  ['PUT /projects/{id}/platform/webhook', 'url secret'],
  ['POST /platform/messages', 'messageId conversationId status aiMayReply'],
  ['GET /platform/project', 'channels journeys businessHours'],
])('%s answers with %s', async (route, names) => {
  const { body } = await (await prepare(await stockShop(world), route))();
  const record = 'nextCursor' in body ? body.items[0] : body;
  expect(Object.keys(record)).toEqual(expect.arrayContaining(names.split(' ')));
});

test('every webhook, socket event and push goes out as documented', async () => {
  const shop = await stockShop(world);
  const phone = await world.addPhone(await shop.hire('Sam'));
  await phone.join(shop.id);
  for (const route of [
    'POST /conversations/{id}/messages',
    'POST /orders/{id}/advance',
    'PATCH /journeys/{id}',
    'POST /projects/{id}/platform/webhook/test',
  ]) {
    const send = await prepare(shop, route);
    await send();
  }
  await world.settle();

  const sent = Object.fromEntries(shop.webhooks.received.map(({ type, data }) => [type, data]));
  expect(namesOf(sent)).toBe(namesOf((await world.visitor.system.openApi()).webhooks));
  for (const [type, data] of Object.entries(sent))
    expect(webhookData[type].parse(data)).toEqual(data);
  expect(namesOf(sent['reply.created'])).toBe(
    'channelId channelKind conversationId customerHandle messageId text',
  );
  expect(namesOf(sent['conversation.status_changed'])).toBe(
    'channelId conversationId customerHandle status version',
  );

  expect(namesOf((await phone.pushes())[0])).toBe(
    'action body projectId receiptId sound tag targetId targetType title type',
  );
  await expect
    .poll(() => phone.events.map(({ name }) => name))
    .toEqual(
      expect.arrayContaining([
        ...['conversation:updated', 'message:created', 'message:updated', 'order:updated'],
        ...['alert:created', 'alert:updated', 'counts:changed'],
      ]),
    );
});
