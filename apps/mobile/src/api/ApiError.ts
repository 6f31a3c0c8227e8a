import type { ErrorCode, ErrorDetails } from '@shopbell/contracts';

type Details = Omit<ErrorDetails, 'code'> & { code: ErrorCode | 'unreachable' };

const PASSING: Details['code'][] = ['unreachable', 'unavailable', 'internal', 'too_fast'];

export class ApiError extends Error {
  readonly code: Details['code'];
  readonly fields: Record<string, string>;

  constructor({ code, message, fields = {} }: Details) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

/** Refuses as the server would, so that a form shows the message under that field. */
export function refuseField(field: string, message: string): never {
  throw new ApiError({ code: 'bad_input', message, fields: { [field]: message } });
}

export function hasCode(error: unknown, ...codes: Details['code'][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same call might work a little later. */
export function mayPass(error: unknown): boolean {
  return hasCode(error, ...PASSING);
}

export function isGone(error: unknown): boolean {
  return hasCode(error, 'forbidden', 'not_found');
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong.';
}
