import type { Capabilities } from '../src/native/capabilities';
import { watchNetwork } from '../src/native/network';
import { chooseFromLibrary } from '../src/native/photoLibrary';
import { createBrowserTray, missingTray } from './browserTray';
import { createSharedStorage } from './sharedStorage';
import { createWebPushChannel } from './webPushChannel';
import { startWorker } from './workerClient';

async function pickPhoto(): Promise<Blob | undefined> {
  // In a browser the picker gives a data URI.
  const base64 = (await chooseFromLibrary())?.uri?.split(',')[1];
  if (base64 === undefined) return undefined;
  return new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]);
}

/** What rests on the service worker, which a page served over plain HTTP does not get. */
function workerCapabilities(): Pick<Capabilities, 'tray' | 'webPush' | 'updates'> {
  if (!('serviceWorker' in navigator)) return { tray: missingTray };
  const worker = startWorker();
  const { updates } = worker;
  if (!('Notification' in window)) return { tray: missingTray, updates };
  const tray = createBrowserTray(worker);
  return { tray, updates, webPush: (api) => createWebPushChannel(worker, tray, api) };
}

export function browserCapabilities(): Capabilities {
  // Only Safari has `standalone`; the touch screen tells an iPhone or iPad from a Mac.
  const isSafariTab = 'standalone' in navigator && navigator.standalone === false;
  const isHomeScreenApp = matchMedia('(display-mode: standalone)').matches;
  const isIphone =
    /iPhone|iPad/.test(navigator.userAgent) || (isSafariTab && navigator.maxTouchPoints > 0);
  return {
    platform: 'web',
    serverUrl: location.origin,
    basePath: 'app',
    storage: createSharedStorage('shopbell'),
    watchNetwork,
    pickPhoto,
    passOn: { verb: 'Copy', text: (text) => navigator.clipboard.writeText(text) },
    hasKeyboard: matchMedia('(pointer: fine)').matches,
    needsHomeScreen: isIphone && !isHomeScreenApp,
    ...workerCapabilities(),
  };
}
