import { endpoints } from '@shopbell/contracts';

import { route, type Route } from '../../core/http/route';
import { setWebhook, testWebhook } from './configureWebhook';

export const webhookRoutes: Route[] = [
  route(endpoints.platformConnection.setWebhook, (staff, { body }) => setWebhook(staff, body.url)),
  route(endpoints.platformConnection.testWebhook, testWebhook),
];
