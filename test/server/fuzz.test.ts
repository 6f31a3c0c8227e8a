import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { photoForm, plainPicture } from '../support/commerce';
import { startProductionServer, type ProductionServer } from '../support/productionServer';
import { call } from '../support/rawCall';
import { documentedRoutes, fillPath, stockShop } from '../support/sampleCalls';

const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 20);

const awkward = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    '\r\n',
    '\ud83c',
    '\udf82',
    '\u200b',
    '\u202e',
    '\u0301',
    '\uffff',
    '🎂',
    'ﷺ',
    'İ',
  ],
  ...["'", '"', '\\', '%', '_', '$1', '{}', ':*', '&|!', '<b>', '__proto__', 'constructor', 'null'],
  ...[
    '-1',
    '1e309',
    '2147483648',
    '24:00',
    '+01:00',
    'infinity',
    '9999-12-31T23:59:59Z',
    ' refund ',
  ],
);
const junkText = fc.oneof(
  fc.array(awkward, { minLength: 1, maxLength: 4 }).map((pieces) => pieces.join('')),
  fc.string({ unit: 'binary' }),
  fc.tuple(awkward, fc.constantFrom(80, 256, 16_000)).map(([piece, times]) => piece.repeat(times)),
  // As long as an id may be, in characters that PostgreSQL cannot compress to fit an index.
  fc.string({ unit: 'binary', minLength: 256, maxLength: 256 }),
  fc.uuid(),
  fc.tuple(awkward, awkward).map((cursor) => Buffer.from(cursor.join(' ')).toString('base64url')),
);
const junk = fc
  .oneof(
    { arbitrary: junkText, weight: 4 },
    fc.constantFrom(undefined, null, true, 0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 1e308, [], {}),
    fc.jsonValue({ maxDepth: 2 }),
  )
  // No junk may become an address that the server would call.
  .filter((value) => !/http/i.test(String(JSON.stringify(value)).replaceAll('\\u0000', '')));

const asText = (value: unknown) =>
  typeof value === 'string' ? value : String(JSON.stringify(value));

/** The path to each part of a JSON value, and to the whole. */
function placesIn(value: unknown): string[][] {
  const parts = value && typeof value === 'object' ? Object.entries(value) : [];
  return [[], ...parts.flatMap(([key, part]) => placesIn(part).map((rest) => [key, ...rest]))];
}

function replaceAt(value, [key, ...rest]: string[], replacement: unknown) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaceAt(value[key], rest, replacement) });
}

const HALF_WRITTEN = `
  select 'a chat with no message' as fault from conversations chat
    where not exists (select from messages where conversation_id = chat.id)
  union all select 'a handoff with no alert' from conversations
    where status = 'handoff' and not exists (select from alerts where id = handoff_alert_id)
  union all select 'an order that its lines do not add up to' from orders
    where total is distinct from (select sum(unit_price * qty) from order_items where order_id = orders.id)
  union all select 'a record with no activity entry' from (
      select id from catalog_items union select id from partners union select id from channels
      union select id from orders union select id from journeys union select id from projects
      except select target_id from activity) unlogged
  union all select 'a wrong count' from count_slots having
    sum(open_chats) <> (select count(*) from conversations where status <> 'closed')
    or sum(open_handoffs) <> (select count(*) from conversations where status = 'handoff')
    or sum(open_orders) <> (select count(*) from orders where status not in ('closed', 'cancelled'))
    or sum(unacknowledged_alerts) <> (select count(*) from alerts where acknowledged_by is null)`;

let world: ProductionServer;
beforeAll(async () => void (world = await startProductionServer()));
afterAll(() => world.end());
afterEach(async () => {
  expect(world.process.output.match(/^.*"level":50.*$/gm)).toBeNull();
  expect((await world.visitor.system.health()).status).toBe('ok');
  expect(await world.database.rows(HALF_WRITTEN)).toEqual([]);
});

test(
  'junk in any one part of a good call to any route is taken or refused',
  { timeout: 600_000 },
  async () => {
    let { seed } = fc.readConfigureGlobal();
    for (const [route, { parameters = [] }] of Object.entries(await documentedRoutes(world))) {
      const shop = await stockShop(world);
      let sample = await shop.sampleCall(route);

      async function expectAnswer({ params = sample.params, query = {}, body = sample.body }) {
        const address = `${fillPath(route, params)}?${new URLSearchParams(query)}`;
        const answer = await call(world.url, address, shop.secretFor(route), body);
        expect(answer.status, route).toBeLessThan(500);
        if (answer.status >= 400) expect(answer.body.error.message, route).toBeTruthy();
        // A repeat would be answered from the store, without its junk being looked at.
        else if (sample.body) sample = await shop.sampleCall(route);
      }
      const tryJunk = (attempt) =>
        fc.assert(fc.asyncProperty(junk, attempt), {
          // A seed for each field, or all would get the same few values.
          seed: ++seed,
          numRuns: RUNS_PER_FIELD,
          examples: [['a\0'], ['\ud83c']],
        });

      for (const { name, in: place } of parameters) {
        await tryJunk((value) => {
          // Node itself turns away an address over 16 KB.
          const spoiled = { [name]: asText(value).slice(0, 1000) };
          return expectAnswer(
            place === 'query' ? { query: spoiled } : { params: { ...sample.params, ...spoiled } },
          );
        });
      }
      if (!sample.body || sample.body instanceof FormData) continue;
      for (const place of placesIn(sample.body)) {
        await tryJunk((value) => expectAnswer({ body: replaceAt(sample.body, place, value) }));
      }
    }
  },
);

test('a damaged photo is stored or refused', async () => {
  const { token } = await (await world.openShop()).hire('Sam');
  const photos = await Promise.all(
    ['jpeg', 'png', 'webp', 'gif'].map((format) => plainPicture().toFormat(format).toBuffer()),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...photos), fc.nat(), fc.nat(255), async (photo, at, byte) => {
      const { status } = await call(
        world.url,
        'POST /uploads',
        token,
        photoForm(photo.with(at % photo.length, byte)),
      );
      expect([201, 400, 413]).toContain(status);
    }),
    { numRuns: 50 },
  );
});

test('junk in a handshake lets nobody in', async () => {
  await fc.assert(
    fc.asyncProperty(junk, async (token) => {
      fc.pre(asText(token).length < 600);
      await expect(world.listen({ token })).rejects.toThrow('unauthenticated');
    }),
  );
});

test('junk on a socket costs at most that socket', async () => {
  const admin = await world.admin();
  const name = fc.oneof(
    fc.constantFrom('project:join', 'project:leave', 'error', 'disconnect'),
    junk,
  );
  // In Socket.IO's framing: an event, one that wants an answer, and the other kinds of packet.
  const kind = fc.oneof(
    fc.constantFrom('2', '299'),
    fc.constantFrom('', '0', '0/x,', '1', '31', '4', '51-'),
  );
  await fc.assert(
    fc.asyncProperty(
      junk,
      kind,
      name,
      fc.array(junk, { maxLength: 2 }),
      async (installId, type, event, values) => {
        fc.pre(asText(installId).length < 600);
        const { socket, join } = await world.listen(admin, { installId });
        socket.io.engine.write(type + JSON.stringify([event, ...values]));
        expect(await join('').catch(() => false)).toBe(false);
        socket.close();
      },
    ),
    { numRuns: 10 * RUNS_PER_FIELD },
  );
});
