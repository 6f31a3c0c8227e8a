import { SECOND, shift } from '../clock';
import type { Services } from '../services';

export interface JobKind<Payload> {
  name: string;
  /** About how many may run at once in each lane. */
  atOnce: number;
  /** Carries the payload's type only. */
  payload?: Payload;
}

export interface JobOptions {
  runAt?: string;
  /** Jobs of a kind that share a line run one at a time, in the order they were enqueued. */
  line?: string;
  /** Jobs hold up only those in their lane, so each outside party and source of floods has one. */
  lane?: string;
}

export interface Attempt {
  /** Counts from 1. */
  attempts: number;
  createdAt: string;
}

export type JobOutcome = { retryAt: string } | undefined;

/** A job can run again after a crash, so it rereads state and is safe to repeat. */
type Run<Payload> = (
  services: Services,
  payload: Payload,
  attempt: Attempt,
) => Promise<JobOutcome> | Promise<void>;

export interface JobHandler {
  kind: JobKind<unknown>;
  run: Run<unknown>;
}

export function defineJob<Payload>(name: string, atOnce = 4): JobKind<Payload> {
  return { name, atOnce };
}

export function handleJob<Payload>(kind: JobKind<Payload>, run: Run<Payload>): JobHandler {
  return { kind, run: run as Run<unknown> };
}

interface RetryPolicy {
  longestWaitMs: number;
  /** What the other side asked for with Retry-After. */
  askedMs?: number;
}

/** Doubles from one second, with jitter so that a backlog does not return all at once. */
export function backOff(
  now: string,
  { attempts }: Attempt,
  { longestWaitMs, askedMs = 0 }: RetryPolicy,
): { retryAt: string } {
  const doubled = SECOND * 2 ** (attempts - 1) * (1 + Math.random() / 4);
  return { retryAt: shift(now, Math.min(Math.max(doubled, askedMs), longestWaitMs)) };
}
