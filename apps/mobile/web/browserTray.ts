import type { Permission, Tray } from '../src/native/capabilities';
import { closeEntries, showEntry } from './worker/trayEntries';
import type { WorkerClient } from './workerClient';

const permissions: Record<NotificationPermission, Permission> = {
  default: 'unasked',
  denied: 'denied',
  granted: 'granted',
};

export function createBrowserTray({ registration, onNews }: WorkerClient): Tray {
  return {
    async permission() {
      const permission = permissions[Notification.permission];
      return permission === 'granted' && !(await registration) ? 'unsupported' : permission;
    },
    requestPermission: () => Notification.requestPermission(),
    show: (push) => registration.then((worker) => worker && showEntry(worker, push)),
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
