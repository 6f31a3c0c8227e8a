import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Unlike LIKE, this gives no character a special meaning. Both sides must be folded. */
export function contains(searchText: PgColumn, needle: SQLWrapper | string): SQL<boolean> {
  return sql`strpos(${searchText}, ${needle}) > 0`;
}

/** Narrows by the index over `search_grams`, which holds every run of three characters. */
export function mayContain(searchText: PgColumn, grams: SQLWrapper): SQL<boolean> {
  return sql`search_grams(${searchText}) @@ ${grams}::tsquery`;
}

/** The index query for a needle: the runs that cover it, or a prefix when it is shorter than one. */
export function gramsOf(needle: string): string {
  const quote = (gram: string): string => `'${gram.replace(/['\\]/g, '$&$&')}'`;
  const characters = Array.from(needle);
  if (characters.length < 3) return `${quote(needle)}:*`;

  const grams = new Set<string>();
  for (let end = 3; end <= characters.length; end++) {
    grams.add(quote(characters.slice(end - 3, end).join('')));
  }
  return [...grams].join(' & ');
}
