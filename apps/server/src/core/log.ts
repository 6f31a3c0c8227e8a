import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** The innermost cause. The errors around it, Drizzle's above all, quote the query's values. */
export function rootCause(error: unknown): Error & { code?: string } {
  if (error instanceof AggregateError) return rootCause(error.errors[0]);
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

export function createLog(destination?: DestinationStream): Log {
  const err = (error: unknown): object => {
    const { message, code, stack } = rootCause(error);
    return { message, code, stack };
  };
  return pino({ serializers: { err } }, destination);
}
