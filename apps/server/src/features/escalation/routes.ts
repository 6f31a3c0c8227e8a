import { endpoints } from '@shopbell/contracts';

import { route, type Route } from '../../core/http/route';
import { readRinging } from './handoffState';

export const escalationRoutes: Route[] = [
  route(endpoints.conversations.ringing, (staff, { params }) => readRinging(staff, params.id)),
];
