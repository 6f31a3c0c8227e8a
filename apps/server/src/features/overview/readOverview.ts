import {
  OVERVIEW_FEED_LENGTH,
  type ActivityEntry,
  type endpoints,
  type Overview,
  type Page,
  type QueryOf,
} from '@shopbell/contracts';
import { eq, gte, lt } from 'drizzle-orm';

import type { InProject } from '../../core/access/callers';
import { listActivity } from '../../core/activity';
import { readCounts } from '../../core/counts/counts';
import { activity } from '../../core/db/schema';

export function readActivityLog(
  { services, project }: InProject,
  { kind, actorId, from, to, ...page }: QueryOf<typeof endpoints.activity.list>,
): Promise<Page<ActivityEntry>> {
  return listActivity(
    services.db,
    page,
    eq(activity.projectId, project.id),
    kind ? eq(activity.targetType, kind) : undefined,
    actorId ? eq(activity.actorId, actorId) : undefined,
    from ? gte(activity.at, from) : undefined,
    to ? lt(activity.at, to) : undefined,
  );
}

export async function readOverview(caller: InProject): Promise<Overview> {
  const [figures, feed] = await Promise.all([
    readCounts(caller.services.db, caller.project.id),
    readActivityLog(caller, { limit: OVERVIEW_FEED_LENGTH }),
  ]);
  return { ...figures, activity: feed.items };
}
