import type { Push } from '@shopbell/contracts';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import type { Permission, Tap, Tray } from '../capabilities';
import { AuthorizationStatus, EventType, notifee, type Event, type Notification } from './notifee';
import { channels, HANDOFF_CATEGORY, TAKE_OVER, toNotification } from './notificationLook';

const HAS_ASKED_KEY = 'tray/hasAsked';
const LAST_LAUNCH_KEY = 'tray/lastLaunch';

function pushIn(notification: Notification | undefined): Push | undefined {
  const push = notification?.data?.push;
  return typeof push === 'string' ? (JSON.parse(push) as Push) : undefined;
}

async function shownPushes(): Promise<Push[]> {
  const shown = await notifee.getDisplayedNotifications();
  return shown.flatMap(({ notification }) => pushIn(notification) ?? []);
}

function listenForTaps(storage: AsyncStorage): Tray['onTap'] {
  const handlers = new Set<(tap: Tap) => void>();

  function report({ notification, pressAction }: Event['detail']): void {
    const push = pushIn(notification);
    const takesOver = pressAction?.id === TAKE_OVER.id;
    if (push) handlers.forEach((handler) => handler({ push, takesOver }));
  }
  function onEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) report(detail);
  }
  // Android hands the same launching tap to every start from its list of recent apps.
  async function reportLaunch(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    const receiptId = pushIn(launch?.notification)?.receiptId;
    if (!launch || !receiptId || receiptId === (await storage.getItem(LAST_LAUNCH_KEY))) return;
    report(launch);
    await storage.setItem(LAST_LAUNCH_KEY, receiptId);
  }
  void reportLaunch();
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(async (event) => onEvent(event));

  return (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  };
}

export function createPhoneTray(storage: AsyncStorage): Tray {
  const isAndroid = Platform.OS === 'android';
  const prepared = isAndroid
    ? notifee.createChannels(Object.values(channels))
    : notifee.setNotificationCategories([
        { id: HANDOFF_CATEGORY, actions: [{ ...TAKE_OVER, foreground: true }] },
      ]);

  async function permission(): Promise<Permission> {
    await prepared;
    const { authorizationStatus: status } = await notifee.getNotificationSettings();
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    if (status === AuthorizationStatus.DENIED) {
      // Android says "denied" before it has ever asked.
      return isAndroid && !(await storage.getItem(HAS_ASKED_KEY)) ? 'unasked' : 'denied';
    }
    const isBlocked = isAndroid && (await notifee.isChannelBlocked(channels.handoffs.id));
    return isBlocked ? 'handoffs-blocked' : 'granted';
  }

  return {
    permission,
    async requestPermission() {
      await storage.setItem(HAS_ASKED_KEY, 'true');
      await notifee.requestPermission();
    },
    async openSettings() {
      if (!isAndroid) return Linking.openSettings();
      const isChannel = (await permission()) === 'handoffs-blocked';
      return notifee.openNotificationSettings(isChannel ? channels.handoffs.id : undefined);
    },
    async show(push) {
      await prepared;
      const isShown = (await shownPushes()).some(({ receiptId }) => receiptId === push.receiptId);
      if (!isShown) await notifee.displayNotification(toNotification(push));
    },
    async remove(matches) {
      const doomed = (await shownPushes()).filter(matches);
      await Promise.all(doomed.map(({ tag }) => notifee.cancelNotification(tag)));
    },
    onTap: listenForTaps(storage),
  };
}
