import type { Push } from '@shopbell/contracts';

export const TAKE_OVER = 'take-over';

/** What the service worker tells the pages. */
export type WorkerNews =
  { kind: 'arrived'; push: Push } | { kind: 'tapped'; push: Push; takesOver: boolean };

export async function findEntries(
  registration: ServiceWorkerRegistration,
  matches: (push: Push) => boolean,
): Promise<Notification[]> {
  const entries = await registration.getNotifications();
  return entries.filter((entry) => entry.data && matches(entry.data as Push));
}

export async function closeEntries(
  registration: ServiceWorkerRegistration,
  matches: (push: Push) => boolean,
): Promise<Push[]> {
  const doomed = await findEntries(registration, matches);
  for (const entry of doomed) entry.close();
  return doomed.map((entry) => entry.data as Push);
}

/** Safari stacks entries that share a tag, so the old ones are closed by hand. */
export async function showEntry(
  registration: ServiceWorkerRegistration,
  push: Push,
): Promise<void> {
  const replaced = await closeEntries(registration, ({ tag }) => tag === push.tag);
  const sounds = push.sound && !replaced.some(({ receiptId }) => receiptId === push.receiptId);
  const isWaiting = push.type === 'handoff' && push.action === 'show';
  const options = {
    body: push.body,
    tag: push.tag,
    data: push,
    icon: `${registration.scope}icon-192.png`,
    badge: `${registration.scope}badge.png`,
    silent: !sounds,
    renotify: sounds,
    requireInteraction: isWaiting,
    actions: isWaiting ? [{ action: TAKE_OVER, title: 'Take over' }] : [],
  };
  await registration.showNotification(push.title, options);
}
