import type { Endpoint } from '@shopbell/contracts';
import { useQueryClient } from '@tanstack/react-query';

import { readsOf } from './queryKeys';

/** Reads these endpoints again. It settles when the screens that show them are up to date. */
export function useRefresh(): (...read: Endpoint[]) => Promise<void> {
  const client = useQueryClient();
  return (...read) => client.invalidateQueries(readsOf(...read));
}
