import type { Endpoint } from '@shopbell/contracts';
import type { Query, QueryFilters } from '@tanstack/react-query';

/** The project comes first, so that losing access can drop everything that was read from it. */
export type QueryKey = readonly [projectId: string | null, path: string, request: object];

export function keyOf(
  projectId: string | null,
  endpoint: Endpoint,
  request: object = {},
): QueryKey {
  return [projectId, endpoint.path, request];
}

export function partsOf(query: Pick<Query, 'queryKey'>): QueryKey {
  return query.queryKey as QueryKey;
}

/** Every cached read of these endpoints, whatever its parameters. */
export function readsOf(...read: Endpoint[]): QueryFilters {
  return { predicate: (query) => read.some(({ path }) => path === partsOf(query)[1]) };
}
