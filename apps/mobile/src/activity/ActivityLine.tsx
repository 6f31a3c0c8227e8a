import type { ActivityEntry } from '@shopbell/contracts';
import { IconTile, Line, Text } from '@shopbell/design';
import { memo } from 'react';

import { Ago } from '../common/Ago';
import { shortestTime } from '../common/time';
import { useAccount } from '../state/contexts';
import { describeActivity } from './sentences';

interface ActivityLineProps {
  entry: ActivityEntry;
  /** In the log, which gives the whole sentence and the exact time. */
  isExact?: boolean;
}

export const ActivityLine = memo(function ActivityLine({ entry, isExact }: ActivityLineProps) {
  const { before, subject, after, icon, tone } = describeActivity(entry, useAccount().userId);
  return (
    <Line gap="md" fills={isExact}>
      <IconTile name={icon} tone={tone} />
      <Text variant="small" numberOfLines={isExact ? undefined : 4} fills>
        {before}
        <Text variant="smallStrong">{subject}</Text>
        {after}
      </Text>
      {isExact ? (
        <Text variant="caption" tone="muted">
          {shortestTime(entry.at)}
        </Text>
      ) : (
        <Ago time={entry.at} />
      )}
    </Line>
  );
});
