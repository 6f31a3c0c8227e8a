import * as z from 'zod';

import type { Endpoint } from './endpoint';
import { id, instant, pageOf, pageQuery } from './fields';

export const journey = z.object({
  id,
  projectId: id,
  key: z.string(),
  name: z.string(),
  trigger: z.string(),
  enabled: z.boolean(),
  createdAt: instant,
});
export type Journey = z.infer<typeof journey>;

export const journeyEndpoints = {
  list: {
    method: 'GET',
    path: '/projects/:id/journeys',
    summary: "The AI's conversation flows",
    access: 'member',
    query: pageQuery,
    response: pageOf(journey),
  },
  toggle: {
    method: 'PATCH',
    path: '/journeys/:id',
    summary: 'Turn a journey on or off, and tell the platform',
    access: 'projectAdmin',
    body: z.object({ enabled: z.boolean() }),
    response: journey,
  },
} as const satisfies Record<string, Endpoint>;
