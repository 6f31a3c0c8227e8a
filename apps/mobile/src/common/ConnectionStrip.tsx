import { Strip } from '@shopbell/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../state/connectivity';
import { useAccount } from '../state/contexts';
import { shortestTime } from './time';

export type Read = Pick<UseQueryResult, 'dataUpdatedAt' | 'isRefetchError'> & {
  refetch(): unknown;
};

/** Says so whenever what is on screen may be out of date. */
export function ConnectionStrip({ read }: { read?: Read }): ReactElement | null {
  const isOnline = useIsOnline();
  const isLost = useStore(useAccount().link.status) === 'lost';
  const age = read?.dataUpdatedAt ? ` · Last updated ${shortestTime(read.dataUpdatedAt)}` : '';

  if (!isOnline) return <Strip icon="wifi-off" text={`Offline${age}`} />;
  if (isLost) return <Strip icon="refresh-cw" text={`Reconnecting${age}`} />;
  if (!read?.isRefetchError) return null;
  return <Strip icon="refresh-cw" text={`Refresh failed${age}`} onPress={() => read.refetch()} />;
}
