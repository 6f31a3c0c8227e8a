import { endpoints } from '@shopbell/contracts';
import { sql } from 'drizzle-orm';

import { currencies, timezones } from '../choices';
import { route, type Route } from './route';

export const systemRoutes: Route[] = [
  route(endpoints.system.health, async ({ services }) => {
    await services.db.execute(sql`select 1`);
    return { service: 'shopbell', status: 'ok' } as const;
  }),
  route(endpoints.system.openApi, async () => (await import('./openApi')).openApiDocument),
  route(endpoints.system.choices, () => ({ timezones: timezones(), currencies: currencies() })),
];
