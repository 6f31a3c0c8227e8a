import { id, instantField, type Page, type PageQuery } from '@shopbell/contracts';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { NIL } from 'uuid';
import * as z from 'zod';

import { badField } from '../http/refusals';

export interface Bookmark {
  at: string;
  tie: string | number;
}

/** Pages by a time and a tie-breaker, so that a deep page costs the same as the first. */
export interface Ordering<Row> {
  by: SQL[];
  after(bookmark: Record<keyof Bookmark, unknown>): SQL;
  bookmark(cursor: string | undefined): Bookmark;
  /** Takes up to `limit + 1` rows; the extra one shows that there is more. */
  page<Item extends Row>(rows: Item[], limit: number): Page<Item>;
}

export function ordering<Row>(
  first: 'newest' | 'oldest',
  [atColumn, tieColumn]: [PgColumn, PgColumn],
  keyOf: (row: Row) => [at: string | null, tie: string | number],
): Ordering<Row> {
  const isNewestFirst = first === 'newest';
  const tiesByNumber = tieColumn.dataType === 'number';
  const tieField = tiesByNumber ? z.coerce.number().pipe(z.int32()) : id;

  return {
    by: [atColumn, tieColumn].map(isNewestFirst ? desc : asc),
    after: ({ at, tie }) =>
      sql`(${atColumn}, ${tieColumn}) ${sql.raw(isNewestFirst ? '<' : '>')} (${at}, ${tie})`,
    bookmark(cursor) {
      if (!cursor) {
        return { at: isNewestFirst ? 'infinity' : '-infinity', tie: tiesByNumber ? 0 : NIL };
      }
      const parts = Buffer.from(cursor, 'base64url').toString().split(' ');
      const at = instantField.safeParse(parts[0]);
      const tie = tieField.safeParse(parts[1]);
      if (at.success && tie.success) return { at: at.data, tie: tie.data };
      throw badField('cursor', 'Use the nextCursor of the page before.');
    },
    page(rows, limit) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const nextCursor = last ? Buffer.from(keyOf(last).join(' ')).toString('base64url') : null;
      return { items: rows.slice(0, limit), nextCursor };
    },
  };
}

export function newestCreated(table: {
  createdAt: PgColumn;
  id: PgColumn;
}): Ordering<{ createdAt: string; id: string }> {
  return ordering('newest', [table.createdAt, table.id], (row) => [row.createdAt, row.id]);
}

interface Selection<Row> {
  where(condition: SQL | undefined): {
    orderBy(...columns: SQL[]): { limit(count: number): PromiseLike<Row[]> };
  };
}

export async function fetchPage<Row>(
  selection: Selection<Row>,
  order: Ordering<NoInfer<Row>>,
  { cursor, limit }: PageQuery,
  ...conditions: (SQL | undefined)[]
): Promise<Page<Row>> {
  const rows = await selection
    .where(and(...conditions, order.after(order.bookmark(cursor))))
    .orderBy(...order.by)
    .limit(limit + 1);
  return order.page(rows, limit);
}
