import * as z from 'zod';

export const errorStatuses = {
  bad_input: 400,
  unauthenticated: 401,
  wrong_code: 401,
  forbidden: 403,
  not_found: 404,
  ai_paused: 409,
  archived: 409,
  client_id_reused: 409,
  in_open_order: 409,
  last_super_admin: 409,
  not_holder: 409,
  stale: 409,
  taken: 409,
  wrong_status: 409,
  too_large: 413,
  too_fast: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

export const errorBody = z.object({
  error: z.object({
    code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    holderName: z.string().optional(),
  }),
});
export type ErrorDetails = z.infer<typeof errorBody>['error'];
