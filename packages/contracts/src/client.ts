import type { Endpoint, RequestOf, ResponseOf } from './endpoint';
import { endpoints } from './endpoints';

export interface Call {
  endpoint: Endpoint;
  /** The path with its parameters and query filled in. */
  address: string;
  body: unknown;
}

type Caller<E> = E extends Endpoint
  ? object extends RequestOf<E>
    ? (request?: RequestOf<E>) => Promise<ResponseOf<E>>
    : (request: RequestOf<E>) => Promise<ResponseOf<E>>
  : never;

type Domains = typeof endpoints;

/** One typed function for each endpoint, by domain: `api.conversations.take({ id })`. */
export type Api = {
  [Domain in keyof Domains]: { [Name in keyof Domains[Domain]]: Caller<Domains[Domain][Name]> };
};

type AnyRequest = { query?: object; body?: unknown } & Record<string, unknown>;

export function toCall(endpoint: Endpoint, request: object = {}): Call {
  const { query = {}, body, ...params } = request as AnyRequest;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== '');
  const search = new URLSearchParams(Object.fromEntries(given)).toString();
  return { endpoint, address: search ? `${path}?${search}` : path, body };
}

function mapValues<From>(record: Record<string, From>, convert: (value: From) => unknown): object {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, convert(value)]));
}

export function bindApi(send: (call: Call) => Promise<unknown>): Api {
  return mapValues<Record<string, Endpoint>>(endpoints, (domain) =>
    mapValues(domain, (endpoint) => (request?: AnyRequest) => send(toCall(endpoint, request))),
  ) as Api;
}
