import type { IncomingOrder } from '@shopbell/contracts';
import { and, eq, inArray } from 'drizzle-orm';

import type { Db } from '../../core/db/database';
import { catalogItems } from '../../core/db/schema';
import { badField } from '../../core/http/refusals';

export interface PricedLines {
  currency: string;
  lines: { catalogItemId: string; name: string; unitPrice: string; qty: number }[];
}

/** Copies names and prices from the catalog, and keeps the items from deletion until the commit. */
export async function priceLines(
  tx: Db,
  projectId: string,
  wanted: IncomingOrder['items'],
): Promise<PricedLines> {
  const { id, name, price, currency, available } = catalogItems;
  const ids = wanted.map((line) => line.catalogItemId);
  const items = await tx
    .select({ id, name, price, currency, available })
    .from(catalogItems)
    .where(and(eq(catalogItems.projectId, projectId), inArray(id, ids)))
    .for('share');

  const priced: PricedLines = { currency: '', lines: [] };
  for (const [index, line] of wanted.entries()) {
    const field = `items.${index}.catalogItemId`;
    const item = items.find((candidate) => candidate.id === line.catalogItemId);
    if (!item) throw badField(field, `This project's catalog has no item ${line.catalogItemId}.`);
    if (!item.available) throw badField(field, `${item.name} is unavailable.`);
    priced.currency ||= item.currency;
    if (item.currency !== priced.currency) {
      const mix = `${item.name} is priced in ${item.currency}, not ${priced.currency}`;
      throw badField(field, `An order has one currency: ${mix}.`);
    }
    priced.lines.push({ ...line, name: item.name, unitPrice: item.price });
  }
  return priced;
}
