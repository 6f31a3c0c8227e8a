import type { Push } from '@shopbell/contracts';

import type { Permission, Tray } from '../src/native/capabilities';
import { closeEntries, findEntries, showEntry } from './worker/trayEntries';
import type { WorkerClient } from './workerClient';

const permissions: Record<NotificationPermission, Permission> = {
  default: 'unasked',
  denied: 'denied',
  granted: 'granted',
};

/** Every open tab gets the same push over its link. They take turns, and the first shows it. */
async function showOnce(worker: ServiceWorkerRegistration, push: Push): Promise<void> {
  await navigator.locks.request('tray', async () => {
    const shown = await findEntries(worker, ({ receiptId }) => receiptId === push.receiptId);
    if (shown.length === 0) await showEntry(worker, push);
  });
}

export function createBrowserTray({ registration, onNews }: WorkerClient): Tray {
  return {
    async permission() {
      const permission = permissions[Notification.permission];
      return permission === 'granted' && !(await registration) ? 'unsupported' : permission;
    },
    requestPermission: () => Notification.requestPermission(),
    show: (push) => registration.then((worker) => worker && showOnce(worker, push)),
    remove: (matches) => registration.then((worker) => worker && closeEntries(worker, matches)),
    onTap: (handler) => onNews((news) => news.kind === 'tapped' && handler(news)),
  };
}

/** For a browser that has no notifications, such as a Safari tab on an iPhone. */
export const missingTray: Tray = {
  permission: async () => 'unsupported',
  requestPermission: async () => {},
  show: async () => {},
  remove: async () => {},
  onTap: () => () => {},
};
