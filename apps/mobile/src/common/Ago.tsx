import { Text } from '@shopbell/design';
import type { ReactElement } from 'react';

import { roughDuration, timeAgo, useNow } from './time';

export function Ago({ time, isWait }: { time: string; isWait?: boolean }): ReactElement {
  const now = useNow();
  return (
    <Text variant="caption" tone={isWait ? 'waiting' : 'muted'}>
      {isWait ? `Waiting ${roughDuration(now - Date.parse(time))}` : timeAgo(time, now)}
    </Text>
  );
}
