import * as z from 'zod';

import type { Endpoint } from './endpoint';

export const systemEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database are up',
    access: 'public',
    response: z.object({ service: z.literal('shopbell'), status: z.literal('ok') }),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    response: z.looseObject({ openapi: z.string() }),
  },
  choices: {
    method: 'GET',
    path: '/choices',
    summary: 'The time zones and currencies that the server accepts',
    access: 'user',
    response: z.object({ timezones: z.array(z.string()), currencies: z.array(z.string()) }),
  },
} as const satisfies Record<string, Endpoint>;
