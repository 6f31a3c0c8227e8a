import {
  endpoints,
  toCall,
  type Call,
  type Endpoint,
  type Page,
  type RequestOf,
  type ResponseOf,
  type User,
} from '@shopbell/contracts';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useMemo } from 'react';

import { send } from '../api/httpClient';
import type { Account } from './account';
import { ProjectIdContext, useAccount } from './contexts';
import { keyOf, type QueryKey } from './queryKeys';

type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

const PAGES_KEPT = 5;

export interface List<Item> {
  items: Item[];
  query: UseInfiniteQueryResult<unknown>;
  loadMore(): void;
  /** Lets go of the pages far down, each of which a refetch would otherwise read again. */
  trim(): void;
}

interface RecordOptions<Record> {
  queryKey: QueryKey;
  queryFn(): Promise<Record>;
}

/** Starting a request takes a moment, so a screen first draws what it has cached. */
async function read<Answer>({ credentials }: Account, call: Call): Promise<Answer> {
  await new Promise<void>((resume) => setTimeout(resume));
  return send(credentials, call) as Promise<Answer>;
}

export function recordOptions<E extends Endpoint>(
  account: Account,
  projectId: string | null,
  endpoint: E,
  request: RequestOf<E>,
): RecordOptions<ResponseOf<E>> {
  return {
    queryKey: keyOf(projectId, endpoint, request),
    queryFn: () => read(account, toCall(endpoint, request)),
  };
}

function listOptions<Item>(
  account: Account,
  projectId: string | null,
  endpoint: Endpoint,
  request: { query?: object },
) {
  return {
    queryKey: keyOf(projectId, endpoint, request),
    queryFn({ pageParam: cursor }: { pageParam: string }) {
      const call = toCall(endpoint, { ...request, query: { ...request.query, cursor } });
      return read<Page<Item>>(account, call);
    },
    initialPageParam: '',
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    // Live updates shift rows along, and comparing them by position would only copy them all.
    structuralSharing: false,
  };
}

export function useRecord<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: Pick<UseQueryOptions, 'enabled' | 'staleTime' | 'refetchInterval' | 'refetchOnMount'>,
): UseQueryResult<ResponseOf<E>> {
  const base = recordOptions(useAccount(), useContext(ProjectIdContext), endpoint, request);
  return useQuery({ ...base, ...(options as object) });
}

/** A paged list. While a search is being answered, the rows before it stay on screen. */
export function useList<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  refetchInterval?: number,
): List<ItemOf<E>> {
  type Data = InfiniteData<Page<ItemOf<E>>, string>;
  const asked = request as { query?: { q?: string } };
  const account = useAccount();
  const options = listOptions<ItemOf<E>>(account, useContext(ProjectIdContext), endpoint, asked);
  const query = useInfiniteQuery({
    ...options,
    refetchInterval,
    ...(asked.query?.q && {
      gcTime: 0,
      meta: { isSearch: true },
      networkMode: 'always',
      placeholderData: (before: Data | undefined) => before,
    }),
  });
  const { data } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const { hasNextPage, fetchNextPage } = query;

  const pageCount = data?.pages.length;
  const loadMore = useCallback(() => {
    if (!hasNextPage) return;
    const next = (): ReturnType<typeof fetchNextPage> => fetchNextPage({ cancelRefetch: false });
    // Asked during a refetch, the first call only waits for that to end.
    void next().then((after) => {
      if (after.isSuccess && after.data.pages.length === pageCount) void next();
    });
  }, [fetchNextPage, hasNextPage, pageCount]);

  // Live updates can take every loaded row away, which leaves nothing to scroll for more.
  const isDrained = items.length === 0;
  useEffect(() => {
    if (isDrained) loadMore();
  }, [isDrained, loadMore]);

  function trim(): void {
    account.queryClient.setQueryData<Data>(options.queryKey, (held) =>
      held && held.pages.length > PAGES_KEPT
        ? {
            pages: held.pages.slice(0, PAGES_KEPT),
            pageParams: held.pageParams.slice(0, PAGES_KEPT),
          }
        : undefined,
    );
  }

  return { items, query, loadMore, trim };
}

/** For a short list that is shown whole, such as the choices of a filter. */
export function useWholeList<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): List<ItemOf<E>> {
  const list = useList(endpoint, request);
  const { loadMore } = list;
  useEffect(() => loadMore(), [loadMore]);
  return list;
}

export function prefetchList<E extends Endpoint>(
  account: Account,
  endpoint: E,
  request: RequestOf<E> & { id?: string },
): Promise<void> {
  const options = listOptions(account, request.id ?? null, endpoint, request as object);
  return account.queryClient.prefetchInfiniteQuery({ ...options, staleTime: 60_000 });
}

export function useUser(): User {
  const account = useAccount();
  const options = recordOptions(account, null, endpoints.auth.me, {});
  return useQuery({ ...options, staleTime: Infinity, initialData: account.userAtSignIn }).data;
}
