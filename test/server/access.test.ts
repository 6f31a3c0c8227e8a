import { endpoints } from '@shopbell/contracts';
import { beforeAll, expect, test } from 'vitest';

import { call } from '../support/rawCall';
import { documentedRoutes, fillPath, stockShop } from '../support/sampleCalls';
import { sharedTestServer } from '../support/testServer';

const COLUMNS = ['stranger', 'outsider', 'operator', 'admin', 'otherKey', 'ownKey', 'archived'];

// The outsider is an operator of another project, and otherKey is that project's key. The last
// column is what the admin, or on /platform the own key, gets once the project is archived.
const TABLE = `
GET /health                                           200   200   200   200   200   200   200
GET /openapi.json                                     200   200   200   200   200   200   200
POST /auth/code                                       204   204   204   204   204   204   204
POST /auth/sign-in                                    200   200   200   200   200   200   200
POST /auth/sign-out                                   401   204   204   204   401   401   204
GET /me                                               401   200   200   200   401   401   200
PATCH /me                                             401   200   200   200   401   401   200
GET /choices                                          401   200   200   200   401   401   200

GET /projects                                         401   200   200   200   401   401   200
POST /projects                                        401   403   403   201   401   401   201
GET /projects/{id}                                    401   403   200   200   401   401   200
POST /projects/{id}/archive                           401   403   403   200   401   401   200
POST /projects/{id}/restore                           401   403   403   200   401   401   200
GET /projects/{id}/overview                           401   403   200   200   401   401   200
GET /projects/{id}/activity                           401   403   403   200   401   401   200
GET /projects/{id}/settings                           401   403   200   200   401   401   200
PATCH /projects/{id}/settings                         401   403   403   200   401   401   409
POST /projects/{id}/settings/try                      401   403   200   200   401   401   200
GET /projects/{id}/channels                           401   403   200   200   401   401   200
POST /projects/{id}/channels                          401   403   403   201   401   401   409
PATCH /channels/{id}                                  401   403   403   200   401   401   409
GET /projects/{id}/journeys                           401   403   200   200   401   401   200
PATCH /journeys/{id}                                  401   403   403   200   401   401   409
GET /projects/{id}/platform                           401   403   403   200   401   401   200
POST /projects/{id}/platform/key                      401   403   403   201   401   401   409
PUT /projects/{id}/platform/webhook                   401   403   403   200   401   401   409
POST /projects/{id}/platform/webhook/test             401   403   403   200   401   401   409
GET /projects/{id}/members                            401   403   403   200   401   401   200
POST /projects/{id}/members                           401   403   403   201   401   401   409
PATCH /projects/{id}/members/{userId}                 401   403   403   200   401   401   409
DELETE /projects/{id}/members/{userId}                401   403   403   204   401   401   204

GET /projects/{id}/conversations                      401   403   200   200   401   401   200
GET /conversations/{id}                               401   403   200   200   401   401   200
GET /conversations/{id}/messages                      401   403   200   200   401   401   200
GET /conversations/{id}/activity                      401   403   200   200   401   401   200
GET /conversations/{id}/ringing                       401   403   200   200   401   401   200
POST /conversations/{id}/take                         401   403   200   200   401   401   409
POST /conversations/{id}/return-to-ai                 401   403   200   200   401   401   409
POST /conversations/{id}/close                        401   403   200   200   401   401   409
POST /conversations/{id}/reopen                       401   403   200   200   401   401   409
POST /conversations/{id}/seen                         401   403   204   204   401   401   409
POST /conversations/{id}/messages                     401   403   201   201   401   401   409
POST /conversations/{id}/messages/{messageId}/retry   401   403   200   200   401   401   409
GET /projects/{id}/alerts                             401   403   200   200   401   401   200
POST /alerts/{id}/acknowledge                         401   403   200   200   401   401   409

GET /projects/{id}/orders                             401   403   200   200   401   401   200
GET /orders/{id}                                      401   403   200   200   401   401   200
POST /orders/{id}/advance                             401   403   200   200   401   401   409
POST /orders/{id}/cancel                              401   403   200   200   401   401   409
GET /projects/{id}/catalog-items                      401   403   200   200   401   401   200
POST /projects/{id}/catalog-items                     401   403   201   201   401   401   409
GET /catalog-items/{id}                               401   403   200   200   401   401   200
PATCH /catalog-items/{id}                             401   403   200   200   401   401   409
DELETE /catalog-items/{id}                            401   403   204   204   401   401   409
GET /projects/{id}/partners                           401   403   200   200   401   401   200
POST /projects/{id}/partners                          401   403   201   201   401   401   409
GET /partners/{id}                                    401   403   200   200   401   401   200
PATCH /partners/{id}                                  401   403   200   200   401   401   409
DELETE /partners/{id}                                 401   403   204   204   401   401   409
POST /uploads                                         401   201   201   201   401   401   201
GET /uploads/{uploadId}                               200   200   200   200   200   200   200

PUT /devices/{installId}                              401   200   200   200   401   401   200
GET /devices/{installId}                              401   200   200   200   401   401   200
POST /devices/{installId}/test                        401   200   200   200   401   401   200
GET /devices/{installId}/projects/{projectId}         401   403   200   200   401   401   200
PUT /devices/{installId}/projects/{projectId}         401   403   200   200   401   401   200
POST /push-receipts/{receiptId}                       204   204   204   204   204   204   204
GET /web-push-key                                     401   200   200   200   401   401   200

POST /platform/messages                               401   401   401   401   404   201   409
POST /platform/conversations/{id}/handoff             401   401   401   401   403   200   409
POST /platform/reply-failures                         401   401   401   401   404   200   409
POST /platform/orders                                 401   401   401   401   400   201   409
GET /platform/project                                 401   401   401   401   200   200   200
GET /platform/catalog                                 401   401   401   401   200   200   200
PUT /platform/journeys/{key}                          401   401   401   401   201   201   409
PATCH /platform/channels/{id}                         401   401   401   401   403   200   409
`;

const rows = [...TABLE.matchAll(/^(\w+ \S+) +(.+)$/gm)].map(([, route, statuses]) => [
  route,
  Object.fromEntries(statuses.split(/ +/).map((status, at) => [COLUMNS[at], Number(status)])),
]);

const world = sharedTestServer();
let operations, elsewhere, people;

beforeAll(async () => {
  operations = await documentedRoutes(world);
  elsewhere = await world.openShop();
  const [outsider, operator] = [await elsewhere.hire('Olga'), await elsewhere.hire('Sam')];
  people = { outsider, operator, admin: elsewhere.admin };
});

async function staffedShop() {
  const shop = await stockShop(world);
  const body = { email: people.operator.email, role: 'operator' };
  await shop.admin.api.members.invite({ id: shop.id, body });
  return shop;
}

async function secretOf(caller: string, shop, route: string) {
  const person = people[caller];
  if (!person) return { otherKey: elsewhere.apiKey, ownKey: shop.apiKey }[caller];
  const endsSession = route === 'POST /auth/sign-out';
  return (endsSession ? await world.signIn(person.email, person.name) : person).token;
}

test('the table has every route of /openapi.json, and no other', () => {
  expect(rows.map(([route]) => route).sort()).toEqual(Object.keys(operations).sort());
});

test.each(rows)('%s', async (route, expected) => {
  const [domain, name] = operations[route].operationId.split('.');
  const { response } = endpoints[domain][name];
  const statuses = {};
  let shop, sample;

  for (const [at, column] of COLUMNS.entries()) {
    const isArchived = column === 'archived';
    const owner = domain === 'platform' ? 'ownKey' : 'admin';
    const caller = isArchived ? owner : column;
    const nextToSucceed = COLUMNS.slice(at).find((later) => expected[later] < 300);
    shop ??= await staffedShop();
    if (!sample || column === nextToSucceed) {
      sample = await shop.sampleCall(route, people[nextToSucceed]);
    }
    if (isArchived) await shop.admin.api.projects.archive(shop);

    const secret = await secretOf(caller, shop, route);
    const { status, body } = await call(
      world.url,
      fillPath(route, sample.params),
      secret,
      sample.body,
    );
    statuses[column] = status;
    // A write that succeeds uses its shop up.
    if (status < 300 && !route.startsWith('GET')) shop = sample = undefined;
    // Parsing drops undeclared fields, so this also shows that nothing more is given away.
    if (status < 300 && typeof body === 'object') expect(response.parse(body)).toEqual(body);
  }
  expect(statuses).toEqual(expected);
});
