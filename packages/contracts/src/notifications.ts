import * as z from 'zod';

import type { TargetReference } from './appPaths';
import type { Endpoint } from './endpoint';
import { choiceField, id, instant, textField } from './fields';
import { limits } from './limits';

/** The push token of a device that is reached over Shopbell's own socket. */
export const LINK_TOKEN = 'link';

const devicePlatforms = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof devicePlatforms)[number];

export type PushType = 'handoff' | 'message' | 'new_order' | 'system' | 'test';

/** A test push opens nothing, so its target is null. */
export interface Push extends TargetReference {
  receiptId: string;
  action: 'show' | 'withdraw';
  /** Pushes with the same tag share one tray entry. */
  tag: string;
  sound: boolean;
  type: PushType;
  title: string;
  body: string;
}

export function conversationTag(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/** Without a push vendor, only the home-screen app can wake an iPhone. */
export function homeScreenSteps(serverUrl: string): string[] {
  return [
    `Open ${serverUrl}/app/ in Safari.`,
    'Tap Share, then Add to Home Screen.',
    'Open Shopbell from the Home Screen, sign in, and turn on notifications.',
  ];
}

const device = z.object({
  installId: z.string(),
  platform: z.enum(devicePlatforms),
  pushToken: z.string(),
  lastTest: z
    .object({ receiptId: id, sentAt: instant, confirmedAt: instant.nullable() })
    .nullable(),
});
export type Device = z.infer<typeof device>;

const devicePrefs = z.object({ handoffs: z.boolean(), orders: z.boolean(), alerts: z.boolean() });
export type DevicePrefs = z.infer<typeof devicePrefs>;

export const notificationEndpoints = {
  registerDevice: {
    method: 'PUT',
    path: '/devices/:installId',
    summary: 'Register this device with `link` or a Web Push subscription as JSON text',
    access: 'user',
    body: z.object({
      platform: choiceField(devicePlatforms),
      pushToken: textField(limits.url, 'Give a push token.'),
    }),
    response: device,
  },
  getDevice: {
    method: 'GET',
    path: '/devices/:installId',
    summary: 'This device and its last test',
    access: 'user',
    response: device,
  },
  getPrefs: {
    method: 'GET',
    path: '/devices/:installId/projects/:projectId',
    summary: 'What this device is told about a project',
    access: 'member',
    response: devicePrefs,
  },
  setPrefs: {
    method: 'PUT',
    path: '/devices/:installId/projects/:projectId',
    summary: 'Set the switches that are given',
    access: 'member',
    body: devicePrefs.partial(),
    response: devicePrefs,
    worksWhenArchived: true,
  },
  sendTest: {
    method: 'POST',
    path: '/devices/:installId/test',
    summary: 'Send a test push by the real path',
    access: 'user',
    response: z.object({ receiptId: id }),
  },
  confirmPush: {
    method: 'POST',
    path: '/push-receipts/:receiptId',
    summary: 'Confirm that a push was shown; its unguessable id is the proof',
    access: 'public',
  },
  webPushKey: {
    method: 'GET',
    path: '/web-push-key',
    summary: 'The public key that browsers subscribe with',
    access: 'user',
    response: z.object({ publicKey: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
