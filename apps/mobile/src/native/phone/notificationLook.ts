import type { Push } from '@shopbell/contracts';
import { darkColors } from '@shopbell/design/tokens';
import { Platform } from 'react-native';

import { isUpdate } from '../capabilities';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from './notifee';

export const TAKE_OVER = { id: 'take-over', title: 'Take over' };
export const HANDOFF_CATEGORY = 'handoff';

export const androidMark = {
  smallIcon: 'ic_notification',
  color: darkColors.waiting,
  pressAction: { id: 'default', launchActivity: 'default' },
};

const { HIGH, DEFAULT, LOW } = AndroidImportance;
const visibility = AndroidVisibility.PRIVATE;

// Android ties sound to the channel, so a handoff that must not sound needs one of its own.
export const channels = {
  handoffs: {
    id: 'handoffs',
    name: 'Handoffs',
    importance: HIGH,
    sound: 'default',
    vibration: true,
    vibrationPattern: [200, 400, 200, 400],
    visibility,
  },
  silent: { id: 'silent', name: 'Silent handoffs', importance: LOW, vibration: false, visibility },
  updates: { id: 'updates', name: 'Orders and alerts', importance: DEFAULT, visibility },
} satisfies Record<string, AndroidChannel>;

function channelOf(push: Push): AndroidChannel {
  if (isUpdate(push)) return channels.updates;
  return push.sound ? channels.handoffs : channels.silent;
}

// Android reads a notification's text as HTML.
function asText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function toNotification(push: Push): Notification {
  const isHandoff = push.type === 'handoff';
  const body = asText(push.body);
  const takeOver = {
    title: TAKE_OVER.title,
    pressAction: { ...androidMark.pressAction, id: TAKE_OVER.id },
  };
  return {
    id: push.tag,
    title: asText(push.title),
    body,
    data: { push: JSON.stringify(push) },
    android: {
      ...androidMark,
      channelId: channelOf(push).id,
      category: AndroidCategory.MESSAGE,
      visibility,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      actions: isHandoff ? [takeOver] : [],
    },
    ios: {
      ...(push.sound && { sound: 'default' }),
      ...(isHandoff && { categoryId: HANDOFF_CATEGORY }),
      interruptionLevel: isHandoff ? 'timeSensitive' : 'active',
      // With the app open, its own banner shows instead of the system's.
      foregroundPresentationOptions: {
        banner: push.type === 'test',
        list: true,
        sound: push.sound,
      },
    },
  };
}
