import { endpoints } from '@shopbell/contracts';
import {
  focusManager,
  onlineManager,
  type InfiniteData,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import { partsOf } from './queryKeys';
import type { Shelf } from './storage';

export interface SavedQuery {
  queryKey: readonly unknown[];
  data: unknown;
  updatedAt: number;
}

const MOST_QUERIES = 400;
// Android cannot read a value of more than about 2 MB, and a character can take three bytes.
const MOST_CHARACTERS = 600_000;
const MOST_PAGES = 5;
const SAVE_EVERY_MS = 1000;

// A search is asked once, and the platform's connection holds a secret.
function isWorthKeeping(query: Query): boolean {
  return !query.meta?.isSearch && partsOf(query)[1] !== endpoints.platformConnection.get.path;
}

function bounded(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  let room = MOST_CHARACTERS;
  const kept = pages
    .slice(0, MOST_PAGES)
    .filter((page) => (room -= JSON.stringify(page).length) >= 0);
  return kept.length > 0
    ? { pages: kept, pageParams: pageParams.slice(0, kept.length) }
    : undefined;
}

/** Loads the most recently updated reads, and forgets the rest. */
export async function restoreQueries(client: QueryClient, shelf: Shelf<SavedQuery>): Promise<void> {
  const saved = (await shelf.entries()).sort(([, a], [, b]) => b.updatedAt - a.updatedAt);
  for (const [, { queryKey, data, updatedAt }] of saved.slice(0, MOST_QUERIES)) {
    client.setQueryData(queryKey, data, { updatedAt });
  }
  for (const [key] of saved.slice(MOST_QUERIES)) void shelf.remove(key);
}

/** Keeps each read on the device, under a key of its own. Returns the function that stops it. */
export function persistQueries(client: QueryClient, shelf: Shelf<SavedQuery>): () => void {
  const patched = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save({ queryKey, queryHash, state }: Query): void {
    const saved = { queryKey, data: bounded(state.data), updatedAt: state.dataUpdatedAt };
    // A full disk costs only the offline copy.
    shelf.set(queryHash, saved).catch(() => {});
  }
  function savePatched(): void {
    patched.forEach(save);
    patched.clear();
    clearTimeout(timer);
    timer = undefined;
  }

  const unsubscribe = client.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'removed') {
      patched.delete(query);
      void shelf.remove(query.queryHash);
    }
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!isWorthKeeping(query)) return;
    if (!event.action.manual) return save(query);
    patched.add(query);
    timer ??= setTimeout(savePatched, SAVE_EVERY_MS);
  });

  // The app may be ended at any moment once it is out of sight.
  const stops = [
    unsubscribe,
    focusManager.subscribe(savePatched),
    onlineManager.subscribe(savePatched),
  ];
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
  };
}
