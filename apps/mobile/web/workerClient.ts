import { registerSW } from 'virtual:pwa-register';

import type { Capabilities, Unsubscribe } from '../src/native/capabilities';
import type { WorkerNews } from './worker/trayEntries';

export interface WorkerClient {
  /** Undefined if the browser would not install the worker. */
  registration: Promise<ServiceWorkerRegistration | undefined>;
  onNews(handler: (news: WorkerNews) => void): Unsubscribe;
  updates: Capabilities['updates'];
}

function listen<Type extends keyof ServiceWorkerContainerEventMap>(
  type: Type,
  listener: (event: ServiceWorkerContainerEventMap[Type]) => void,
): Unsubscribe {
  navigator.serviceWorker.addEventListener(type, listener);
  return () => navigator.serviceWorker.removeEventListener(type, listener);
}

export function startWorker(): WorkerClient {
  const { serviceWorker } = navigator;
  const registration = new Promise<ServiceWorkerRegistration | undefined>((resolve) => {
    registerSW({
      immediate: true,
      onRegisteredSW: (_, registered) => resolve(registered && serviceWorker.ready),
      onRegisterError: () => resolve(undefined),
    });
  });

  // A home-screen app can stay open for weeks without a page load, which is when browsers look.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.then((current) => current?.update()).catch(() => {});
  });

  return {
    registration,
    onNews: (handler) => listen('message', ({ data }) => handler(data as WorkerNews)),
    updates: {
      onReady(handler) {
        let previous = serviceWorker.controller;
        return listen('controllerchange', () => {
          if (previous) handler();
          previous = serviceWorker.controller;
        });
      },
      apply: () => location.reload(),
    },
  };
}
