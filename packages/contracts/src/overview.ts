import * as z from 'zod';

import { activityEntry } from './activity';
import type { Endpoint } from './endpoint';
import { instant } from './fields';

export const OVERVIEW_FEED_LENGTH = 20;

const counts = z.object({
  openChats: z.int(),
  openHandoffs: z.int(),
  openOrders: z.int(),
  unacknowledgedAlerts: z.int(),
});
export type Counts = z.infer<typeof counts>;

const overview = z.object({
  counts,
  oldestHandoffAt: instant.nullable(),
  /** Rises whenever a count changes. */
  version: z.int(),
  activity: z.array(activityEntry),
});
export type Overview = z.infer<typeof overview>;

export type CountsChange = Omit<Overview, 'activity'> & { projectId: string };

export const overviewEndpoints = {
  get: {
    method: 'GET',
    path: '/projects/:id/overview',
    summary: 'The four counts and the latest activity',
    access: 'member',
    response: overview,
  },
} as const satisfies Record<string, Endpoint>;
