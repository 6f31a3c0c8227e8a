import type { endpoints, ResponseOf } from '@shopbell/contracts';
import { eq } from 'drizzle-orm';

import type { InProject } from '../../core/access/callers';
import { channels, journeys } from '../../core/db/schema';
import { opensAt } from '../../core/hours';

export async function describeProject({
  services: { db, clock },
  project,
}: InProject): Promise<ResponseOf<typeof endpoints.platform.getProject>> {
  const { id, name, timezone, status, businessHours } = project;
  return {
    id,
    name,
    timezone,
    status,
    businessHours,
    opensAt: opensAt(project, clock.now()),
    channels: await db
      .select()
      .from(channels)
      .where(eq(channels.projectId, id))
      .orderBy(channels.id),
    journeys: await db
      .select()
      .from(journeys)
      .where(eq(journeys.projectId, id))
      .orderBy(journeys.id),
  };
}
