import type { Journey, Page, PageQuery } from '@shopbell/contracts';
import { and, eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { InProject, Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { lockRow } from '../../core/db/locks';
import { fetchPage, newestCreated } from '../../core/db/paging';
import { journeys } from '../../core/db/schema';
import { differences } from '../../core/differences';
import { found } from '../../core/http/refusals';
import type { Stored } from '../../core/http/route';
import { tellPlatform } from '../webhooks/tellPlatform';

export function listJourneys(
  { services, project }: InProject,
  query: PageQuery,
): Promise<Page<Journey>> {
  const all = services.db.select().from(journeys);
  return fetchPage(all, newestCreated(journeys), query, eq(journeys.projectId, project.id));
}

export function registerJourney(
  caller: InProject,
  key: string,
  wording: Pick<Journey, 'name' | 'trigger'>,
): Promise<Stored<Journey>> {
  const projectId = caller.project.id;
  return Change.apply(caller, async (change) => {
    const { tx } = change;
    const [added] = await tx
      .insert(journeys)
      .values({ id: newId(), projectId, key, ...wording, createdAt: change.now() })
      .onConflictDoNothing()
      .returning();
    if (added) {
      change.record('journey.registered', added);
      return { record: added, isNew: true };
    }

    const hasKey = and(eq(journeys.projectId, projectId), eq(journeys.key, key));
    const before = found(await tx.select().from(journeys).where(hasKey).for('no key update'));
    const journey = { ...before, ...wording };
    if (differences(before, wording)) {
      await tx.update(journeys).set(wording).where(hasKey);
      change.record('journey.updated', journey);
    }
    return { record: journey, isNew: false };
  });
}

export function toggleJourney(staff: Staff, id: string, enabled: boolean): Promise<Journey> {
  return Change.apply(staff, async (change) => {
    const before = await lockRow(change.tx, journeys, id);
    if (before.enabled === enabled) return before;
    const journey = { ...before, enabled };
    await change.tx.update(journeys).set({ enabled }).where(eq(journeys.id, id));
    change.record(enabled ? 'journey.enabled' : 'journey.disabled', journey);
    tellPlatform(change, journey, { type: 'journey.toggled', data: journey });
    return journey;
  });
}
