import { Button, EmptyState, Skeleton } from '@shopbell/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { messageOf } from '../api/ApiError';
import { useIsOnline } from '../state/connectivity';

interface PendingProps {
  read: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };
  rows?: number;
}

/** Stands in for something that has not been loaded, and says why. */
export function Pending({ read, rows }: PendingProps): ReactElement {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="wifi-off"
        title="Not saved on this device"
        hint="It loads when you are back online."
      />
    );
  }
  if (!read.error || read.isFetching) return <Skeleton rows={rows} />;
  return (
    <EmptyState
      icon="triangle-alert"
      tone="danger"
      title="This did not load"
      hint={messageOf(read.error)}
    >
      <Button kind="outlined" label="Try again" onPress={() => read.refetch()} />
    </EmptyState>
  );
}
