import type { Api } from '@shopbell/contracts';

import type { PushChannel, Tray } from '../src/native/capabilities';
import type { WorkerClient } from './workerClient';

// A browser whose push service is out of reach does not fail; it never answers.
const PATIENCE_MS = 4000;

function orGiveUp<Result>(work: Promise<Result>): Promise<Result> {
  const deadline = new Promise<never>((_, reject) => {
    setTimeout(() => reject(new Error('The push service did not answer.')), PATIENCE_MS);
  });
  return Promise.race([work, deadline]);
}

/** The open standard: the browser's push service wakes the service worker, with no tab open. */
export function createWebPushChannel(worker: WorkerClient, tray: Tray, api: Api): PushChannel {
  async function pushManager(): Promise<PushManager> {
    const manager = (await worker.registration)?.pushManager;
    if (!manager) throw new Error('This browser has no Web Push.');
    return manager;
  }

  async function unsubscribe(): Promise<void> {
    await (await (await pushManager()).getSubscription())?.unsubscribe();
  }

  async function subscribe(publicKey: string): Promise<string> {
    const manager = await pushManager();
    const options = { userVisibleOnly: true, applicationServerKey: publicKey };
    const subscription = await manager.subscribe(options).catch(async (error: unknown) => {
      const hasOtherKey = error instanceof DOMException && error.name === 'InvalidStateError';
      if (!hasOtherKey) throw error;
      await unsubscribe();
      return manager.subscribe(options);
    });
    return JSON.stringify(subscription);
  }

  return {
    async register() {
      const { publicKey } = await api.notifications.webPushKey();
      return orGiveUp(subscribe(publicKey));
    },
    unregister: () => orGiveUp(unsubscribe()),
    onMessage: (handler) => worker.onNews((news) => news.kind === 'arrived' && handler(news.push)),
    onOpen: tray.onTap,
  };
}
