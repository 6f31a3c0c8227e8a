import { limits, type Api } from '@shopbell/contracts';

import type { Tray } from '../native/capabilities';
import type { Account } from '../state/account';
import { partsOf } from '../state/queryKeys';

async function accessibleIds(api: Api, cursor?: string): Promise<string[]> {
  const query = { includeArchived: true, limit: limits.page.max, cursor };
  const { items, nextCursor } = await api.projects.list({ query });
  return [
    ...items.map(({ id }) => id),
    ...(nextCursor ? await accessibleIds(api, nextCursor) : []),
  ];
}

/** Drops the cached reads and tray entries of any project that the user can no longer open. */
export function forgetLostProjects({ api, link, queryClient }: Account, tray: Tray): void {
  async function review(): Promise<void> {
    // Listed first, so that a project joined while the answer is on its way is not taken for lost.
    const cached = queryClient.getQueryCache().getAll();
    const kept = new Set<string | null>([null, ...(await accessibleIds(api))]);
    for (const query of cached) {
      if (!kept.has(partsOf(query)[0]) && !query.isActive()) {
        queryClient.getQueryCache().remove(query);
      }
    }
    await tray.remove(({ projectId }) => !kept.has(projectId));
  }

  for (const occasion of ['connect', 'access:changed'] as const) {
    // If the server cannot be asked now, it is asked again on the next connection.
    link.socket.on(occasion, () => void review().catch(() => {}));
  }
}
