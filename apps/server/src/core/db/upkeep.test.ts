import { expect, test } from 'vitest';

import { sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

const tidyings = () =>
  world.database.rows(`select analyze_count > 0 as analysed, vacuum_count > 0 as vacuumed
    from pg_stat_user_tables where relname = 'rate_limits'`);

test('a table is analysed once it has grown, and vacuumed once its rows are dead', async () => {
  await world.database.rows('insert into rate_limits (key) select generate_series(1, 5000)');
  await expect.poll(tidyings).toEqual([{ analysed: true, vacuumed: false }]);
  await world.database.rows('delete from rate_limits');
  await expect.poll(tidyings).toEqual([{ analysed: true, vacuumed: true }]);
});
