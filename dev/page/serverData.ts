import type { ErrorDetails } from '@shopbell/contracts';
import { QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hc, parseResponse } from 'hono/client';

import { isRefusal, Refused } from '../apiClient';
import type { ReceivedMail } from '../mailbox';
import type { ProjectView } from '../playground/projectView';
import type { PlaygroundRoutes } from '../playground/routes';

const POLL_MS = 700;

async function fetchOrThrow(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const response = await fetch(input, init).catch(() => {
    throw new Error('The server is not running. Start it again with npm run dev.');
  });
  if (response.ok) return response;
  throw new Refused(response.status, ((await response.json()) as { error: ErrorDetails }).error);
}

export const server = hc<PlaygroundRoutes>(location.origin, { fetch: fetchOrThrow }).playground.api;
export const projectRoutes = server.projects[':id'];

// The server is on this machine, so it answers with or without a network.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

export function useMails(): UseQueryResult<ReceivedMail[]> {
  return useQuery({
    queryKey: ['mails'],
    queryFn: () => parseResponse(server.mails.$get()),
    refetchInterval: POLL_MS,
  });
}

export function useProjectView(id: string | undefined): UseQueryResult<ProjectView> {
  return useQuery({
    queryKey: ['project', id],
    queryFn: id ? () => parseResponse(projectRoutes.$get({ param: { id } })) : skipToken,
    refetchInterval: ({ state }) => !isRefusal(state.error, 'not_found') && POLL_MS,
  });
}
