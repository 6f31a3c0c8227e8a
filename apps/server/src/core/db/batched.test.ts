import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { batched } from './batched';
import { DatabaseAwayError } from './failures';

/** Items with the same first letter share a key. Each batch ends when the test says so. */
function heldBatches(atOnce: number) {
  const batches = [];
  const db = {};
  const run = batched(
    (_, items: string[]) =>
      new Promise((resolve, fail) => {
        batches.push({ items, fail, end: () => resolve(items.map((item) => item.toUpperCase())) });
      }),
    { atOnce, keyOf: (item) => item[0] },
  );
  return { batches, call: (item: string) => run(db, item).catch((error) => error) };
}

test('calls share a batch, but never one that has begun', async () => {
  const { batches, call } = heldBatches(2);
  const answers = [call('a'), call('b')];
  await nextTurn();
  answers.push(call('c'));
  await nextTurn();
  expect(batches.map(({ items }) => items)).toEqual([['a', 'b'], ['c']]);
  for (const batch of batches) batch.end();
  expect(await Promise.all(answers)).toEqual(['A', 'B', 'C']);
});

test('items with one key go one at a time, in order, and hold up no others', async () => {
  const { batches, call } = heldBatches(2);
  for (const item of ['a1', 'a2', 'b1', 'a3']) void call(item);
  for (const [index, items] of [['a1', 'b1'], ['a2'], ['a3']].entries()) {
    await expect.poll(() => batches.length).toBe(index + 1);
    expect(batches[index].items).toEqual(items);
    batches[index].end();
  }
});

test('an outage also fails the calls that wait, and later ones run again', async () => {
  const { batches, call } = heldBatches(1);
  const answers = [call('a1'), call('a2')];
  await nextTurn();
  const outage = new DatabaseAwayError();
  batches[0].fail(outage);
  expect(await Promise.all(answers)).toEqual([outage, outage]);
  void call('a3');
  await expect.poll(() => batches[1]?.items).toEqual(['a3']);
});
