import type { BodyOf, Endpoint, ParamsOf, QueryOf, ResponseOf } from '@shopbell/contracts';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

import type { Callers } from '../access/callers';

export type HttpContext = Context<{ Bindings: HttpBindings }>;

/** What a creating call made, or found already stored. */
export interface Stored<Record> {
  record: Record;
  isNew: boolean;
}

interface Input<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  http: HttpContext;
}

type Answer<E extends Endpoint> = E extends { creates: true }
  ? Promise<Stored<ResponseOf<E>>>
  : E extends { response: unknown }
    ? Promise<ResponseOf<E> | Response> | ResponseOf<E>
    : Promise<void>;

export interface Route {
  endpoint: Endpoint;
  handle(caller: unknown, input: unknown): unknown;
}

/** Ties an endpoint to its use case, which runs once access is checked and the input parsed. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (caller: Callers[E['access']], input: Input<E>) => Answer<E>,
): Route {
  return { endpoint, handle };
}

export async function created<Record>(making: Promise<Record>): Promise<Stored<Record>> {
  return { record: await making, isNew: true };
}
