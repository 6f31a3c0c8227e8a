import type { ActivityEntry } from '@shopbell/contracts';
import { Panel, Text } from '@shopbell/design';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActivityLine } from '../activity/ActivityLine';
import { useAccount } from '../state/contexts';

export function ActivityFeed({ entries }: { entries: ActivityEntry[] }): ReactElement {
  const isLive = useStore(useAccount().link.status) === 'live';
  const mark = isLive && (
    <Text variant="caption" tone="success">
      ● Live
    </Text>
  );
  return (
    <Panel title="Activity" aside={mark}>
      {entries.map((entry) => (
        <ActivityLine key={entry.id} entry={entry} />
      ))}
    </Panel>
  );
}
