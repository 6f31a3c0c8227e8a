import { endpoints } from '@shopbell/contracts';

import { route, type Route } from '../../core/http/route';
import { listJourneys, toggleJourney } from './journeys';

export const journeyRoutes: Route[] = [
  route(endpoints.journeys.list, (staff, { query }) => listJourneys(staff, query)),
  route(endpoints.journeys.toggle, (staff, { params, body }) =>
    toggleJourney(staff, params.id, body.enabled),
  ),
];
