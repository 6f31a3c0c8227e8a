import type { Duty } from '../capabilities';
import { AndroidForegroundServiceType, AndroidImportance, notifee } from './notifee';
import { androidMark } from './notificationLook';

export function createAndroidDuty(): Duty {
  // The service has no work of its own: while it runs, Android leaves the link running too.
  notifee.registerForegroundService(() => new Promise(() => {}));

  return {
    async start() {
      const channel = { id: 'duty', name: 'On duty', importance: AndroidImportance.LOW };
      await notifee.displayNotification({
        id: 'duty',
        title: 'On duty',
        body: 'Shopbell will ring when a customer needs a human.',
        android: {
          ...androidMark,
          channelId: await notifee.createChannel({ ...channel, vibration: false, badge: false }),
          ongoing: true,
          autoCancel: false,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
        },
      });
    },
    stop: () => notifee.stopForegroundService(),
    isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
