import type { Alert, AlertFilter, Page, PageQuery } from '@shopbell/contracts';
import { eq, isNull } from 'drizzle-orm';

import type { InProject } from '../../core/access/callers';
import { fetchPage, newestCreated } from '../../core/db/paging';
import { alerts } from '../../core/db/schema';
import { alertColumns } from './alertColumns';

export function listAlerts(
  { services, project }: InProject,
  query: PageQuery & { filter: AlertFilter },
): Promise<Page<Alert>> {
  return fetchPage(
    services.db.select(alertColumns).from(alerts),
    newestCreated(alerts),
    query,
    eq(alerts.projectId, project.id),
    isNull(alerts.acknowledgedBy).if(query.filter === 'unacknowledged'),
  );
}
