import { endpoints } from '@shopbell/contracts';

import { route, type Route } from '../../core/http/route';
import { readDevice, registerDevice, sendTestPush } from './devices';
import { readPrefs, setPrefs } from './prefs';
import { confirmPush } from './receipts';
import { readWebPushKeys } from './webPush';

const { notifications } = endpoints;

export const notificationRoutes: Route[] = [
  route(notifications.registerDevice, (caller, { params, body }) =>
    registerDevice(caller, params.installId, body),
  ),
  route(notifications.getDevice, (caller, { params }) => readDevice(caller, params.installId)),
  route(notifications.getPrefs, (staff, { params }) => readPrefs(staff, params.installId)),
  route(notifications.setPrefs, (staff, { params, body }) =>
    setPrefs(staff, params.installId, body),
  ),
  route(notifications.sendTest, (caller, { params }) => sendTestPush(caller, params.installId)),
  route(notifications.confirmPush, ({ services }, { params }) =>
    confirmPush(services, params.receiptId),
  ),
  route(notifications.webPushKey, async ({ services }) => {
    const { publicKey } = await readWebPushKeys(services.db);
    return { publicKey };
  }),
];
