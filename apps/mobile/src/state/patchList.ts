import type { Page } from '@shopbell/contracts';

export interface Versioned {
  id: string;
  version?: number;
}

export interface ListRules<Item> {
  /** `shown` is the row that the list has for this record, if any. */
  belongs(record: Item, shown: Item | undefined): boolean;
  comesBefore(a: Item, b: Item): boolean;
}

export function isNewer(record: { version?: number }, held: { version?: number }): boolean {
  return (record.version ?? 0) > (held.version ?? 0);
}

/** Puts a record where it now belongs among the loaded pages, leaving other rows as they are. */
export function patchPages<Item extends Versioned>(
  pages: Page<Item>[],
  record: Item,
  { belongs, comesBefore }: ListRules<Item>,
): Page<Item>[] {
  const isIt = (item: Item): boolean => item.id === record.id;
  const oldPage = pages.find((page) => page.items.some(isIt));
  const shown = oldPage?.items.find(isIt);
  if (shown && !isNewer(record, shown)) return pages;

  const without = shown
    ? pages.map((page) =>
        page === oldPage ? { ...page, items: page.items.filter((item) => item !== shown) } : page,
      )
    : pages;
  if (!belongs(record, shown)) return without;

  const follows = (item: Item): boolean => comesBefore(record, item);
  const home =
    without.find((page) => page.nextCursor === null || page.items.some(follows)) ??
    // Past the last loaded row, a record is left to the next page, unless it was that row itself.
    (shown && !comesBefore(shown, record) ? without[without.length - 1] : undefined);
  if (!home) return without;

  const items = [...home.items];
  const place = items.findIndex(follows);
  items.splice(place < 0 ? items.length : place, 0, { ...shown, ...record });
  return without.map((page) => (page === home ? { ...page, items } : page));
}
