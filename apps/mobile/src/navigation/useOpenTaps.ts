import type { NavigationContainerRef } from '@react-navigation/native';
import { pathOfTarget } from '@shopbell/contracts';
import { useToast } from '@shopbell/design';
import { useCallback, useEffect } from 'react';

import { isGone, messageOf } from '../api/ApiError';
import type { Tap } from '../native/capabilities';
import { usePager } from '../notifications/pager';
import { useAccount } from '../state/contexts';
import { stateOfPath } from './paths';
import type { RootRoutes } from './routes';

/** Opens what tapped notifications point to, and returns the function that does it. */
export function useOpenTaps(
  container: NavigationContainerRef<RootRoutes>,
  isReady: boolean,
): (tap: Tap) => void {
  const { api, cache } = useAccount();
  const { taps } = usePager();
  const toast = useToast();

  const open = useCallback(
    ({ push, takesOver }: Tap) => {
      if (push.targetId === null) return;
      container.resetRoot(stateOfPath(pathOfTarget(push)));
      if (!takesOver) return;
      api.conversations.take({ id: push.targetId }).then(
        (conversation) => cache.put('conversation:updated', conversation),
        // The screen itself says when it is not available.
        (error: unknown) => isGone(error) || toast.problem(messageOf(error)),
      );
    },
    [api, cache, container, toast],
  );

  useEffect(() => {
    if (!isReady) return undefined;
    function openWaiting(): void {
      const tap = taps.take();
      if (tap) open(tap);
    }
    openWaiting();
    return taps.state.subscribe(openWaiting);
  }, [isReady, open, taps]);

  return open;
}
