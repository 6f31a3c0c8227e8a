import {
  openOrderStatuses,
  type BodyOf,
  type CatalogItem,
  type endpoints,
  type Page,
  type QueryOf,
} from '@shopbell/contracts';
import { and, eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { InProject, Staff, Visitor } from '../../core/access/callers';
import { Change } from '../../core/change';
import { requireCurrency } from '../../core/choices';
import { isOneOf } from '../../core/db/expressions';
import { lockRow } from '../../core/db/locks';
import { fetchPage, newestCreated } from '../../core/db/paging';
import { catalogItems, orderItems, orders } from '../../core/db/schema';
import { differences } from '../../core/differences';
import { found, Refusal } from '../../core/http/refusals';
import { fold } from '../../core/text/fold';
import { contains } from '../../core/text/search';
import { claimPhoto, photoUrlOf } from './photos';

type Row = typeof catalogItems.$inferSelect;
type ItemInput = BodyOf<typeof endpoints.catalog.create>;

function toItem({ services }: Visitor, { searchText, photoId, ...item }: Row): CatalogItem {
  return { ...item, photoUrl: photoId && photoUrlOf(services, photoId) };
}

function searchTextOf({ name, description = '' }: Pick<ItemInput, 'name' | 'description'>): string {
  return fold(`${name} ${description}`);
}

export async function listItems(
  caller: InProject,
  { type, q, ...query }: QueryOf<typeof endpoints.catalog.list>,
): Promise<Page<CatalogItem>> {
  const page = await fetchPage(
    caller.services.db.select().from(catalogItems),
    newestCreated(catalogItems),
    query,
    eq(catalogItems.projectId, caller.project.id),
    type && eq(catalogItems.type, type),
    q ? contains(catalogItems.searchText, fold(q)) : undefined,
  );
  return { ...page, items: page.items.map((row) => toItem(caller, row)) };
}

export async function readItem(staff: Staff, id: string): Promise<CatalogItem> {
  const rows = await staff.services.db.select().from(catalogItems).where(eq(catalogItems.id, id));
  return toItem(staff, found(rows));
}

export function createItem(staff: Staff, { photoUrl, ...input }: ItemInput): Promise<CatalogItem> {
  requireCurrency(input.currency);
  return Change.apply(staff, async (change) => {
    const now = change.now();
    const values = {
      ...input,
      id: newId(),
      projectId: staff.project.id,
      searchText: searchTextOf(input),
      photoId: await claimPhoto(change.tx, photoUrl),
      createdAt: now,
      updatedAt: now,
    };
    const row = found(await change.tx.insert(catalogItems).values(values).returning());
    change.record('catalog_item.created', row);
    return toItem(staff, row);
  });
}

export function updateItem(
  staff: Staff,
  id: string,
  { photoUrl, ...input }: Partial<ItemInput>,
): Promise<CatalogItem> {
  if (input.currency) requireCurrency(input.currency);
  return Change.apply(staff, async (change) => {
    const before = await lockRow(change.tx, catalogItems, id);
    const edits = differences(before, { ...input, photoId: await claimPhoto(change.tx, photoUrl) });
    if (!edits) return toItem(staff, before);

    const row = { ...before, ...edits, updatedAt: change.now() };
    await change.tx
      .update(catalogItems)
      .set({ ...edits, updatedAt: row.updatedAt, searchText: searchTextOf(row) })
      .where(eq(catalogItems.id, id));

    const { available, ...otherEdits } = edits;
    if (Object.keys(otherEdits).length > 0) change.record('catalog_item.updated', row);
    if (available !== undefined) {
      change.record(`catalog_item.marked_${available ? 'available' : 'unavailable'}`, row);
    }
    return toItem(staff, row);
  });
}

export function deleteItem(staff: Staff, id: string): Promise<void> {
  return Change.apply(staff, async (change) => {
    // An order that is being placed holds the item, so this waits for it and then sees it.
    const item = await lockRow(change.tx, catalogItems, id);
    const [openOrder] = await change.tx
      .select({ number: orders.number })
      .from(orderItems)
      .innerJoin(orders, eq(orders.id, orderItems.orderId))
      .where(and(eq(orderItems.catalogItemId, id), isOneOf(orders.status, openOrderStatuses)))
      .limit(1);
    if (openOrder) {
      const reason = `${item.name} is in open order #${openOrder.number}, so it cannot be deleted.`;
      throw new Refusal('in_open_order', `${reason} You can mark it unavailable instead.`);
    }
    await change.tx.delete(catalogItems).where(eq(catalogItems.id, id));
    change.record('catalog_item.deleted', item);
  });
}
