import { endpoints } from '@shopbell/contracts';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LiveCache } from './liveCache';
import { keyOf } from './queryKeys';

const inboxKey = (filter) =>
  keyOf('bakery', endpoints.conversations.list, { id: 'bakery', query: { filter } });
const pagesOf = (items, nextCursor = null) => ({
  pages: [{ items, nextCursor }],
  pageParams: [''],
});
const chat = (id, version, status = 'ai', lastMessageAt = '5') => ({
  ...{ id, version, status, lastMessageAt },
  projectId: 'bakery',
  handoffAt: lastMessageAt,
});

function cacheWith(filter, data) {
  const client = new QueryClient();
  if (data) client.setQueryData(inboxKey(filter), data);
  const rows = () => client.getQueryData(inboxKey(filter)).pages.flatMap(({ items }) => items);
  return { client, cache: new LiveCache(client, 'sam'), rows };
}

test('events in any order, repeats included, leave a list as the server would give it', () => {
  const change = fc.tuple(
    fc.constantFrom(...'abcd'),
    fc.constantFrom('ai', 'handoff', 'closed'),
    fc.nat(9),
  );
  const deliveries = fc.array(change, { minLength: 1 }).chain((changes) => {
    const events = changes.map(([id, status, at], index) => chat(id, index + 1, status, `${at}`));
    const shuffled = fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length });
    return fc.tuple(fc.constant(events), shuffled);
  });
  fc.assert(
    fc.property(deliveries, fc.constantFrom('open', 'handoff'), ([events, shuffled], filter) => {
      const { cache, rows } = cacheWith(filter, pagesOf([]));
      for (const event of shuffled) cache.put('conversation:updated', event);

      const latest = [...new Map(events.map((event) => [event.id, event])).values()];
      latest.sort((a, b) => (a.lastMessageAt + a.id).localeCompare(b.lastMessageAt + b.id));
      expect(rows()).toEqual(
        filter === 'handoff'
          ? latest.filter(({ status }) => status === 'handoff')
          : latest.filter(({ status }) => status !== 'closed').reverse(),
      );
    }),
  );
});

test('a record beyond the loaded rows is left to the next page, but the last row keeps its place', () => {
  const { cache, rows } = cacheWith(
    'all',
    pagesOf([chat('b', 1, 'ai', '6'), chat('a', 1)], 'more'),
  );
  cache.put('conversation:updated', chat('old', 2, 'ai', '1'));
  cache.put('conversation:updated', chat('a', 2, 'closed'));
  expect(rows()).toMatchObject([{ id: 'b' }, { id: 'a', status: 'closed' }]);
});

test('an event that overtakes a slow answer is not undone by it', async () => {
  const { client, cache, rows } = cacheWith('all');
  await client.fetchQuery({
    queryKey: inboxKey('all'),
    async queryFn() {
      cache.put('conversation:updated', chat('a', 2, 'handoff'));
      return pagesOf([chat('a', 1)]);
    },
  });
  expect(rows()).toMatchObject([{ status: 'handoff' }]);
});
