import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Capabilities } from '../native/capabilities';

/** TanStack Query's two managers hold the app's one idea of "online" and "in the foreground". */
export function watchConnectivity({ watchNetwork }: Capabilities): void {
  // Their own listeners are a browser's, and come and go with their subscribers.
  onlineManager.setEventListener(() => undefined);
  focusManager.setEventListener(() => undefined);

  watchNetwork((isOnline) => onlineManager.setOnline(isOnline));
  focusManager.setFocused(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
