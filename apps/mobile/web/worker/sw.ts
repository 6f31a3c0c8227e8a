import { pathOfTarget, type Push } from '@shopbell/contracts';
import { cleanupOutdatedCaches, matchPrecache, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { showEntry, TAKE_OVER, type WorkerNews } from './trayEntries';

declare const self: ServiceWorkerGlobalScope;

precacheAndRoute(self.__WB_MANIFEST);
cleanupOutdatedCaches();
registerRoute(
  new NavigationRoute(async ({ request }) => (await matchPrecache('index.html')) ?? fetch(request)),
);

// An open page keeps running the version that it loaded, and offers to reload.
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

async function openPages(): Promise<WindowClient[]> {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return pages.filter(({ url }) => url.startsWith(self.registration.scope));
}

// Every push must show something, so a withdrawal silently replaces the entry that it ends.
async function show(push: Push): Promise<void> {
  await showEntry(self.registration, push);
  for (const page of await openPages()) {
    page.postMessage({ kind: 'arrived', push } satisfies WorkerNews);
  }
}

let inOrder = Promise.resolve();

self.addEventListener('push', (event) => {
  const push = event.data?.json() as Push;
  const shown = inOrder.then(() => show(push));
  inOrder = shown.catch(() => {});
  event.waitUntil(shown.then(() => fetch(`/push-receipts/${push.receiptId}`, { method: 'POST' })));
});

async function open(push: Push, takesOver: boolean): Promise<void> {
  const [existing] = await openPages();
  const page =
    existing ?? (await self.clients.openWindow(self.registration.scope + pathOfTarget(push)));
  page?.postMessage({ kind: 'tapped', push, takesOver } satisfies WorkerNews);
  await existing?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as Push, event.action === TAKE_OVER));
});
