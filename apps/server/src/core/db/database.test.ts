import { afterAll, expect, test } from 'vitest';

import { createTestDatabase } from '../../../../../test/support/database';
import { until } from '../../../../../test/support/until';
import { openDatabase } from './database';
import { isDatabaseAway } from './failures';
import { takeTurn } from './locks';

const database = await createTestDatabase();
const { pool, transaction } = openDatabase(database.url);
await database.rows('create table notes (note text)');
afterAll(() => pool.end().then(database.drop));

test('the loser of a deadlock runs again, and its first try leaves nothing', async () => {
  let holders = 0;
  const lockInOrder = (first: string, second: string) =>
    transaction(async (tx) => {
      await tx.execute(`insert into notes values ('${first}')`);
      await takeTurn(tx, first);
      holders++;
      await until(() => holders >= 2);
      await takeTurn(tx, second);
    });
  await Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')]);
  expect(await database.rows('table notes order by note')).toEqual([{ note: 'a' }, { note: 'b' }]);
});

test.each([
  ['a standby', 'set transaction read only; delete from notes', true],
  ['an ended connection', 'select pg_terminate_backend(pg_backend_pid())', true],
  ['a mistake of ours', 'select 1 / 0', false],
])('whether %s counts as an outage', async (_, statement, isAway) => {
  expect(await transaction((tx) => tx.execute(statement)).catch(isDatabaseAway)).toBe(isAway);
  expect((await transaction((tx) => tx.execute('select 1'))).rowCount).toBe(1);
});
