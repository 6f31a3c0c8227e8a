import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';

import { admit } from '../access/admit';
import { isDatabaseAway } from '../db/failures';
import type { Log } from '../log';
import type { Services } from '../services';
import { readBody, readParams, readQuery } from './input';
import { notFound, Refusal } from './refusals';
import type { HttpContext, Route, Stored } from './route';

export type HttpApp = Hono<{ Bindings: HttpBindings }>;

const JSON_HEADERS = {
  'content-type': 'application/json',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

function json(body: unknown, status: number, headers?: Record<string, string>): Response {
  return new Response(JSON.stringify(body), { status, headers: { ...JSON_HEADERS, ...headers } });
}

async function answer(services: Services, route: Route, http: HttpContext): Promise<Response> {
  const { endpoint } = route;
  const caller = await admit(services, endpoint, http);
  const result = await route.handle(caller, {
    params: readParams(http),
    query: readQuery(http, endpoint),
    body: endpoint.body && (await readBody(http, endpoint.body)),
    http,
  });

  if (!endpoint.response) return new Response(null, { status: 204 });
  if (!endpoint.creates) return result instanceof Response ? result : json(result, 200);
  const { record, isNew } = result as Stored<unknown>;
  return json(record, isNew ? 201 : 200);
}

function toRefusal(err: unknown, log: Log): Refusal {
  if (err instanceof Refusal) return err;
  if (isDatabaseAway(err)) {
    return new Refusal('unavailable', 'The database cannot be reached. Try again shortly.', {}, 1);
  }
  log.error({ err }, 'A request failed');
  return new Refusal('internal', 'Something went wrong on the server.');
}

function refuse({ details, status, retryAfterSeconds }: Refusal): Response {
  const headers = retryAfterSeconds ? { 'retry-after': String(retryAfterSeconds) } : undefined;
  return json({ error: details }, status, headers);
}

export function createApi(services: Services, routes: Route[]): HttpApp {
  const app: HttpApp = new Hono();
  for (const route of routes) {
    app.on(route.endpoint.method, route.endpoint.path, (http) => answer(services, route, http));
  }
  app.notFound(() => refuse(notFound('There is no such route.')));
  app.onError((error) => refuse(toRefusal(error, services.log)));
  return app;
}
