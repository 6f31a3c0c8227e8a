import { endpoints, type Endpoint, type ProjectEvents, type TargetType } from '@shopbell/contracts';
import { notifyManager, type Query, type QueryClient } from '@tanstack/react-query';

import { patchesFor, type Patch } from './eventPatches';
import { partsOf, readsOf } from './queryKeys';

const BATCH_MS = 200;
const MOST_VERSIONS_KEPT = 5000;

/** Records that have no event of their own are read again when an activity entry names them. */
const readsByTarget: Partial<Record<TargetType, Endpoint[]>> = {
  catalog_item: [endpoints.catalog.list],
  partner: [endpoints.partners.list],
  journey: [endpoints.journeys.list],
  channel: [endpoints.channels.list],
  member: [endpoints.members.list],
  project: [endpoints.projects.get, endpoints.settings.get, endpoints.platformConnection.get],
};

/** Writes events, and the answers to our own calls, into the cached reads without a refetch. */
export class LiveCache {
  private waiting: Patch[] = [];
  private resting: ReturnType<typeof setTimeout> | undefined;
  private readonly versions = new Map<string, number>();
  private readonly missedByFetch = new WeakMap<Query, Patch[]>();

  constructor(
    private readonly client: QueryClient,
    private readonly userId: string,
  ) {
    // An answer can be older than an event that overtook it, so those events are applied again.
    client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) {
        return;
      }
      const query = event.query as Query;
      const missed = this.missedByFetch.get(query);
      this.missedByFetch.delete(query);
      if (missed) this.patch(query, missed);
    });
  }

  /** In a rush, events are drawn a few times a second and not one by one. */
  hear<Name extends keyof ProjectEvents>(name: Name, record: ProjectEvents[Name]): void {
    if (this.isOutdated(record)) return;
    this.waiting.push(...patchesFor[name](record, this.userId));
    if (this.resting === undefined) this.flushAndRest();

    const stale = 'action' in record && readsByTarget[record.targetType];
    if (stale) void this.client.invalidateQueries(readsOf(...stale));
  }

  /** For what the user has just done, which shows at once. */
  put<Name extends keyof ProjectEvents>(name: Name, record: ProjectEvents[Name]): void {
    this.hear(name, record);
    this.flush();
  }

  // A list that has dropped a row no longer knows its version, so a late event could put it back.
  private isOutdated({ id, version }: { id?: string; version?: number }): boolean {
    if (id === undefined || version === undefined) return false;
    if (version < (this.versions.get(id) ?? 0)) return true;
    if (this.versions.size >= MOST_VERSIONS_KEPT) this.versions.clear();
    this.versions.set(id, version);
    return false;
  }

  private flushAndRest(): void {
    const isBusy = this.waiting.length > 0;
    this.resting = isBusy ? setTimeout(() => this.flushAndRest(), BATCH_MS) : undefined;
    if (isBusy) this.flush();
  }

  private flush(): void {
    const patches = this.waiting;
    this.waiting = [];
    notifyManager.batch(() => {
      for (const query of this.client.getQueryCache().getAll()) {
        const [, path, request] = partsOf(query);
        const id = 'id' in request && request.id;
        const own = patches.filter((patch) => patch.endpoint.path === path && patch.id === id);
        if (own.length === 0) continue;
        if (query.state.fetchStatus === 'fetching') {
          this.missedByFetch.set(query, [...(this.missedByFetch.get(query) ?? []), ...own]);
        }
        this.patch(query, own);
      }
    });
  }

  private patch(query: Query, patches: Patch[]): void {
    const { data: before } = query.state;
    if (before === undefined) return;
    const request = partsOf(query)[2] as { id: string };
    const after = patches.reduce<unknown>(
      (data, { apply }) => apply(data as never, request),
      before,
    );
    if (after !== before) this.client.setQueryData(query.queryKey, after);
  }
}
