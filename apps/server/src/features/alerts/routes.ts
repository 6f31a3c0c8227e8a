import { endpoints } from '@shopbell/contracts';

import { route, type Route } from '../../core/http/route';
import { acknowledgeAlert } from './acknowledgeAlert';
import { listAlerts } from './listAlerts';

export const alertRoutes: Route[] = [
  route(endpoints.alerts.list, (staff, { query }) => listAlerts(staff, query)),
  route(endpoints.alerts.acknowledge, (staff, { params }) => acknowledgeAlert(staff, params.id)),
];
