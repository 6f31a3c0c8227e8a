import type { Conversation } from '@shopbell/contracts';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';

import { prepared, type Slots, type Statement } from '../../core/db/prepared';
import { conversations, customerNames, messages } from '../../core/db/schema';
import { contains, gramsOf, mayContain } from '../../core/text/search';
import { conversationColumns } from './conversationRecord';
import { estimateWalk } from './estimateWalk';
import type { InboxView, ViewValues } from './inboxView';
import { matchedLine } from './matchedLine';
import { threadOrder } from './messageRecord';

type Search = ViewValues & { needle: string };

/** A word may be common only in old chats, so the reading gives up this far past its estimate. */
const PATIENCE = 4;
/** With this many matches, the needle is common after all. */
const MOST_CANDIDATES = 10_000;

const selectCandidates = prepared((db, $: Slots<{ needle: string; grams: string }>) => {
  const matching = (table: typeof customerNames | typeof messages) =>
    db
      .select({ id: table.conversationId })
      .from(table)
      .where(and(mayContain(table.searchText, $.grams), contains(table.searchText, $.needle)));
  const hits = matching(customerNames)
    .unionAll(matching(messages))
    .limit(MOST_CANDIDATES)
    .as('hits');
  // The array goes straight back into the next statement, so it stays in PostgreSQL's own notation.
  return db
    .select({ count: sql<number>`count(*)::int`, ids: sql<string>`array_agg(${hits.id})::text` })
    .from(hits);
});

/** Reads up to `reach` conversations of the view in order, and keeps those that match. */
function walk(view: InboxView, amongCandidates: boolean) {
  return prepared((db, $: Slots<Search & { reach: number | null; ids?: string }>) => {
    const inOrder = db
      .select()
      .from(conversations)
      .where(and(view.where($), sql`${conversations.id} = any(${$.ids})`.if(amongCandidates)))
      .orderBy(...view.order.by)
      .limit(sql.placeholder('reach'))
      // Under the table's own name, so that the usual columns read from it.
      .as('conversations');
    const newestMatch = db
      .select({ text: messages.text })
      .from(messages)
      .where(
        and(eq(messages.conversationId, conversations.id), contains(messages.searchText, $.needle)),
      )
      .orderBy(...threadOrder.by)
      .limit(1)
      .as('newest_match');
    const nameMatches = db
      .select({ matches: contains(customerNames.searchText, $.needle) })
      .from(customerNames)
      .where(eq(customerNames.conversationId, conversations.id));
    return db
      .select({ ...conversationColumns, matchedLine: newestMatch.text })
      .from(inOrder)
      .leftJoinLateral(newestMatch, sql`true`)
      .where(or(isNotNull(newestMatch.text), nameMatches))
      .orderBy(...view.order.by)
      .limit(sql.placeholder('rows'));
  });
}

/**
 * A common word fills its page from the first conversations read, and a rare one is found by the
 * index. Whichever way is taken, the result is complete.
 */
export function searchIn(view: InboxView): Statement<Search, Conversation[]> {
  const walkAll = walk(view, false);
  const walkCandidates = walk(view, true);
  const beyondReach = prepared((db, $: Slots<Search & { reach: number }>) =>
    db
      .select({ id: conversations.id })
      .from(conversations)
      .where(view.where($))
      .orderBy(...view.order.by)
      .offset(sql.placeholder('reach'))
      .limit(1),
  );

  const findRows: Statement<Search, Conversation[]> = async (db, search) => {
    const { needle, rows } = search;
    const estimate = await estimateWalk(db, needle, rows);
    if (estimate) {
      const bounded = { ...search, reach: PATIENCE * estimate };
      const nearest = await walkAll(db, bounded);
      if (nearest.length === rows || (await beyondReach(db, bounded)).length === 0) return nearest;
    }

    const [candidates] = await selectCandidates(db, { needle, grams: gramsOf(needle) });
    if (!candidates?.count) return [];
    return candidates.count < MOST_CANDIDATES
      ? walkCandidates(db, { ...search, reach: null, ids: candidates.ids })
      : walkAll(db, { ...search, reach: null });
  };

  return async (db, search) => {
    const rows = await findRows(db, search);
    for (const row of rows) row.matchedLine &&= matchedLine(row.matchedLine, search.needle);
    return rows;
  };
}
