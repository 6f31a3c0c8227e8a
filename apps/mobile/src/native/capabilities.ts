import type { Api, DevicePlatform, Push } from '@shopbell/contracts';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type Unsubscribe = () => void;

export interface Tap {
  push: Push;
  takesOver: boolean;
}

/** One way for the server's pushes to reach this device and be shown on it. */
export interface PushChannel {
  /** Gives the token that the server sends to. */
  register(): Promise<string>;
  unregister?(): Promise<void>;
  onMessage(handler: (push: Push) => void): Unsubscribe;
  onOpen(handler: (tap: Tap) => void): Unsubscribe;
}

export type Permission = 'granted' | 'unasked' | 'denied' | 'handoffs-blocked' | 'unsupported';

/** Orders and system alerts, which Android shows on a channel of their own. */
export function isUpdate({ type }: Push): boolean {
  return type === 'new_order' || type === 'system';
}

export function allowsUpdates(permission: Permission | undefined): boolean {
  return permission === 'granted' || permission === 'handoffs-blocked';
}

/** The system's notification tray. */
export interface Tray {
  permission(): Promise<Permission>;
  requestPermission(): Promise<unknown>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(): Promise<unknown>;
  /** Replaces the entry with the same tag, and stays silent if it is this very push. */
  show(push: Push): Promise<unknown>;
  remove(matches: (push: Push) => boolean): Promise<unknown>;
  onTap(handler: (tap: Tap) => void): Unsubscribe;
}

/** Keeps the app running with no screen, so that the link stays up. */
export interface Duty {
  start(): Promise<unknown>;
  stop(): Promise<unknown>;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<unknown>;
}

export interface DeviceStorage extends Omit<AsyncStorage, 'setMany' | 'clear'> {
  /** Tells of each key that another tab of this browser has set or removed. */
  onChangeElsewhere?(handler: (key: string) => void): Unsubscribe;
}

/** What differs between a phone and a browser. Each entry point hands in its own. */
export interface Capabilities {
  platform: DevicePlatform;
  /** Known in a browser. A phone asks for it at sign-in. */
  serverUrl?: string;
  /** The folder of the browser's addresses that holds the app's routes. */
  basePath?: string;
  storage: DeviceStorage;
  watchNetwork(onChange: (isOnline: boolean) => void): void;
  pickPhoto(): Promise<Blob | undefined>;
  /** Gets text out of the app: to the clipboard in a browser, to the share sheet on a phone. */
  passOn: { verb: 'Copy' | 'Share'; text(text: string): Promise<unknown> };
  /** With a real keyboard, Enter sends a reply. */
  hasKeyboard?: boolean;
  tray: Tray;
  /** Preferred to the link where it works. */
  webPush?(api: Api): PushChannel;
  duty?: Duty;
  /** True on an iPhone outside the home-screen app, where nothing can wake Shopbell. */
  needsHomeScreen: boolean;
  updates?: { onReady(handler: () => void): Unsubscribe; apply(): void };
}
