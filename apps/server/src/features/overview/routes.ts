import { endpoints } from '@shopbell/contracts';
import { eq } from 'drizzle-orm';

import { listActivity } from '../../core/activity';
import { activity } from '../../core/db/schema';
import { route, type Route } from '../../core/http/route';
import { readActivityLog, readOverview } from './readOverview';

export const overviewRoutes: Route[] = [
  route(endpoints.overview.get, readOverview),
  route(endpoints.activity.list, (staff, { query }) => readActivityLog(staff, query)),
  route(endpoints.activity.ofConversation, ({ services }, { params, query }) =>
    listActivity(services.db, query, eq(activity.targetId, params.id)),
  ),
];
