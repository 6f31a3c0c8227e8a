import {
  alertFilters,
  endpoints,
  inboxFilters,
  itemTypes,
  orderFilters,
} from '@shopbell/contracts';

import type { Account } from '../state/account';
import { prefetchList, recordOptions } from '../state/queries';

const { conversations, orders, alerts, catalog, partners, journeys, channels } = endpoints;

/** Reads the first page of each list, one at a time, so that all of them open offline. */
export async function warmLists(
  account: Account,
  id: string,
  isSuperAdmin: boolean,
): Promise<void> {
  for (const filter of inboxFilters) {
    await prefetchList(account, conversations.list, { id, query: { filter } });
  }
  for (const status of orderFilters) {
    await prefetchList(account, orders.list, { id, query: { status } });
  }
  for (const filter of alertFilters) {
    await prefetchList(account, alerts.list, { id, query: { filter } });
  }
  for (const type of itemTypes) await prefetchList(account, catalog.list, { id, query: { type } });
  await prefetchList(account, partners.list, { id, query: {} });
  await prefetchList(account, journeys.list, { id });
  await prefetchList(account, channels.list, { id });
  if (isSuperAdmin) {
    await prefetchList(account, endpoints.members.list, { id });
    await prefetchList(account, endpoints.activity.list, { id });
  }
  await prefetchList(account, endpoints.projects.list, { query: { includeArchived: false } });
  await account.queryClient.prefetchQuery(
    recordOptions(account, id, endpoints.settings.get, { id }),
  );
}
