import { getTableName, sql } from 'drizzle-orm';

import type { Db } from '../../core/db/database';
import { prepared, type Slots } from '../../core/db/prepared';
import { customerNames, messages } from '../../core/db/schema';
import { found } from '../../core/http/refusals';
import { contains } from '../../core/text/search';

const KILOBYTE = 1024;

const estimate = prepared((db, $: Slots<{ needle: string }>) => {
  function sampleOf(table: typeof customerNames | typeof messages, bytes: number) {
    const size = `greatest(pg_relation_size('${getTableName(table)}'), ${bytes})`;
    const share = sql.raw(`(${bytes}::float / ${size})`);
    // Repeatable, so that the same pages are read each time and stay in memory.
    return sql`(
      select count(*) / ${share} as total,
        count(*) filter (where ${contains(table.searchText, $.needle)}) / ${share} as hits
      from ${table} tablesample system (100 * ${share}) repeatable (0))`;
  }
  const [names, texts] = [
    sampleOf(customerNames, 64 * KILOBYTE),
    sampleOf(messages, 512 * KILOBYTE),
  ];
  return db
    .select({ chats: sql<number>`names.total`, hits: sql<number>`names.hits + texts.hits` })
    .from(sql`${names} as names, ${texts} as texts`);
});

/**
 * How many chats must be read in order to fill a page, judged from a sample. Undefined when the
 * index would fetch every match sooner: reading a chat and fetching a match cost about the same.
 */
export async function estimateWalk(
  db: Db,
  needle: string,
  pageSize: number,
): Promise<number | undefined> {
  const { chats, hits } = found(await estimate(db, { needle }));
  const chatsToRead = (pageSize * chats) / hits;
  return chatsToRead < hits ? Math.max(pageSize, Math.ceil(chatsToRead)) : undefined;
}
