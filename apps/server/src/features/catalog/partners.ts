import type { BodyOf, endpoints, Page, PageQuery, Partner } from '@shopbell/contracts';
import { eq, getTableColumns } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { lockRow } from '../../core/db/locks';
import { fetchPage, newestCreated } from '../../core/db/paging';
import { partners } from '../../core/db/schema';
import { differences } from '../../core/differences';
import { found } from '../../core/http/refusals';
import { fold } from '../../core/text/fold';
import { contains } from '../../core/text/search';

type PartnerInput = BodyOf<typeof endpoints.partners.create>;

const { searchText, ...partnerColumns } = getTableColumns(partners);

function searchTextOf({ name, kind, contactNote = '' }: PartnerInput): string {
  return fold(`${name} ${kind} ${contactNote}`);
}

export function listPartners(
  { services, project }: Staff,
  { q, ...query }: PageQuery & { q?: string },
): Promise<Page<Partner>> {
  return fetchPage(
    services.db.select(partnerColumns).from(partners),
    newestCreated(partners),
    query,
    eq(partners.projectId, project.id),
    q ? contains(searchText, fold(q)) : undefined,
  );
}

export async function readPartner({ services }: Staff, id: string): Promise<Partner> {
  return found(await services.db.select(partnerColumns).from(partners).where(eq(partners.id, id)));
}

export function createPartner(staff: Staff, input: PartnerInput): Promise<Partner> {
  return Change.apply(staff, async (change) => {
    const fresh = { id: newId(), projectId: staff.project.id, createdAt: change.now() };
    const values = { ...fresh, ...input, searchText: searchTextOf(input) };
    const partner = found(
      await change.tx.insert(partners).values(values).returning(partnerColumns),
    );
    change.record('partner.created', partner);
    return partner;
  });
}

export function updatePartner(
  staff: Staff,
  id: string,
  input: Partial<PartnerInput>,
): Promise<Partner> {
  return Change.apply(staff, async (change) => {
    const { searchText, ...before } = await lockRow(change.tx, partners, id);
    const edits = differences(before, input);
    if (!edits) return before;
    const partner = { ...before, ...edits };
    await change.tx
      .update(partners)
      .set({ ...edits, searchText: searchTextOf(partner) })
      .where(eq(partners.id, id));
    change.record('partner.updated', partner);
    return partner;
  });
}

export function deletePartner(staff: Staff, id: string): Promise<void> {
  return Change.apply(staff, async (change) => {
    const rows = await change.tx.delete(partners).where(eq(partners.id, id)).returning();
    change.record('partner.deleted', found(rows));
  });
}
