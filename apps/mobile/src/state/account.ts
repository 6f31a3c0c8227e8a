import { endpoints, type Api, type ProjectEvents, type User } from '@shopbell/contracts';
import { QueryClient } from '@tanstack/react-query';

import { mayPass } from '../api/ApiError';
import { createApi, type Credentials } from '../api/httpClient';
import { patchesFor } from './eventPatches';
import { Link } from './link';
import { LiveCache } from './liveCache';
import { persistQueries, restoreQueries, type SavedQuery } from './persistQueries';
import { readsOf } from './queryKeys';
import type { Shelf } from './storage';

export interface AccountDetails {
  credentials: Credentials;
  userAtSignIn: User;
  installId: string;
  /** This account's part of the device's storage. */
  shelf: Shelf;
}

/** One person's connection to one server. A late answer for one account cannot reach the next. */
export interface Account extends AccountDetails {
  userId: string;
  api: Api;
  queryClient: QueryClient;
  cache: LiveCache;
  link: Link;
  close(): void;
}

export async function openAccount(details: AccountDetails): Promise<Account> {
  const { credentials, userAtSignIn, installId, shelf } = details;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: (failures, error) => failures < 1 && mayPass(error) },
    },
  });
  const savedQueries = shelf.shelf<SavedQuery>('reads');
  await restoreQueries(queryClient, savedQueries);
  const stopPersisting = persistQueries(queryClient, savedQueries);

  // A first read that is still under way began before the socket listened, so it is started over.
  async function refetchAll(): Promise<void> {
    await queryClient.cancelQueries({ type: 'active' });
    await queryClient.invalidateQueries();
  }

  const cache = new LiveCache(queryClient, userAtSignIn.id);
  const link = new Link(credentials, installId, () => void refetchAll());
  for (const name of Object.keys(patchesFor) as (keyof ProjectEvents)[]) {
    link.socket.on(name, (record: ProjectEvents[typeof name]) => cache.hear(name, record));
  }
  link.socket.on('access:changed', () => {
    const { auth, projects } = endpoints;
    void queryClient.invalidateQueries(readsOf(auth.me, projects.list, projects.get));
  });

  return {
    ...details,
    userId: userAtSignIn.id,
    api: createApi(credentials),
    queryClient,
    cache,
    link,
    close() {
      link.close();
      stopPersisting();
    },
  };
}
