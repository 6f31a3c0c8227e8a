import type { ReactElement } from 'react';

import type { List } from '../state/queries';
import { Pending } from './Pending';

/** Ends a list whose next page is loading, has failed, or waits for the network. */
export function NextPage({ list }: { list: List<unknown> }): ReactElement | null {
  const { error, isFetching, isFetchingNextPage, isFetchNextPageError, hasNextPage, isPaused } =
    list.query;
  const isMissing = isFetchingNextPage || isFetchNextPageError || (hasNextPage && isPaused);
  return isMissing ? (
    <Pending read={{ error, isFetching, refetch: list.loadMore }} rows={1} />
  ) : null;
}
