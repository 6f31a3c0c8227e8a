import { errorStatuses, type ErrorCode, type ErrorDetails } from '@shopbell/contracts';

/** An answer of "no", with a message fit to show to a person. */
export class Refusal extends Error {
  readonly details: ErrorDetails;
  readonly status: (typeof errorStatuses)[ErrorCode];

  constructor(
    code: ErrorCode,
    message: string,
    extra: Omit<ErrorDetails, 'code' | 'message'> = {},
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.details = { code, message, ...extra };
    this.status = errorStatuses[code];
  }
}

export function badField(field: string, message: string): Refusal {
  return new Refusal('bad_input', message, { fields: { [field]: message } });
}

export function notFound(message = 'This does not exist, or no longer does.'): Refusal {
  return new Refusal('not_found', message);
}

/** The row that a query was after, or a 404. */
export function found<Row>([row]: Row[], whenMissing?: string): Row {
  if (row === undefined) throw notFound(whenMissing);
  return row;
}
