import { useColors } from '@shopbell/design';
import { onlineManager } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

/** Undefined in a browser, which has no such gesture inside a page. */
export function usePullToRefresh(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { muted } = useColors();
  const [isPulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    const refetching = onlineManager.isOnline() ? refetch() : Promise.resolve();
    void refetching.finally(() => setPulled(false));
  }

  if (Platform.OS === 'web') return undefined;
  return <RefreshControl refreshing={isPulled} tintColor={muted} onRefresh={refresh} />;
}
