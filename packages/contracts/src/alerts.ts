import * as z from 'zod';

import { targetTypes } from './activity';
import type { Endpoint } from './endpoint';
import { choiceField, id, instant, pageOf, pageQuery } from './fields';

const alert = z.object({
  id,
  projectId: id,
  type: z.enum(['handoff', 'new_order', 'system']),
  severity: z.enum(['info', 'urgent']),
  title: z.string(),
  detail: z.string(),
  targetType: z.enum(targetTypes),
  targetId: id,
  acknowledgedBy: id.nullable(),
  acknowledgedByName: z.string().nullable(),
  createdAt: instant,
  version: z.int(),
});
export type Alert = z.infer<typeof alert>;

export const alertFilters = ['all', 'unacknowledged'] as const;
export type AlertFilter = (typeof alertFilters)[number];

export const alertEndpoints = {
  list: {
    method: 'GET',
    path: '/projects/:id/alerts',
    summary: "A project's alerts",
    access: 'member',
    query: pageQuery.extend({ filter: choiceField(alertFilters).default('all') }),
    response: pageOf(alert),
  },
  acknowledge: {
    method: 'POST',
    path: '/alerts/:id/acknowledge',
    summary: "Acknowledge an alert, which silences a handoff's ringing",
    access: 'member',
    response: alert,
  },
} as const satisfies Record<string, Endpoint>;
