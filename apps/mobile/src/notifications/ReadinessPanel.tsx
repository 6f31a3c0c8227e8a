import { endpoints, type Device } from '@shopbell/contracts';
import { Button, IconTile, Line, Panel, Text } from '@shopbell/design';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { shortestTime, useNow } from '../common/time';
import { useAction } from '../common/useAction';
import { useProject } from '../projects/currentProject';
import { useAccount, useCapabilities } from '../state/contexts';
import { useRecord } from '../state/queries';
import { usePagerState } from './pager';
import { readinessOf } from './readiness';
import { usePrefs } from './usePrefs';

const TEST_PATIENCE_MS = 15_000;

const looks = {
  always: { name: 'bell-ring', tone: 'success' },
  'while-open': { name: 'bell', tone: 'accent' },
  never: { name: 'bell-off', tone: 'danger' },
} as const;

function describeTest(
  { sentAt, confirmedAt }: NonNullable<Device['lastTest']>,
  isAwaited: boolean,
): string {
  if (confirmedAt === null) {
    return isAwaited
      ? 'Waiting for the test to arrive…'
      : `The test sent at ${shortestTime(sentAt)} has not arrived.`;
  }
  const seconds = Math.max(0.1, (Date.parse(confirmedAt) - Date.parse(sentAt)) / 1000);
  return `The last test arrived in ${seconds.toFixed(1)} s, at ${shortestTime(confirmedAt)}.`;
}

export function ReadinessPanel(): ReactElement {
  const { api, installId, link } = useAccount();
  const pagerState = usePagerState();
  const isReachable = useStore(link.status) === 'live';
  const isRegistered = pagerState.pushToken !== undefined;
  const { level, headline, explanation } = readinessOf({
    ...pagerState,
    noun: useCapabilities().platform === 'web' ? 'browser' : 'phone',
    isReachable,
    wantsHandoffs: usePrefs(useProject().id).read.data?.handoffs ?? true,
  });

  const [testedAt, setTestedAt] = useState(0);
  const isAwaited = useNow(1000) < testedAt + TEST_PATIENCE_MS;
  const polling = { enabled: isRegistered, refetchInterval: isAwaited && 500 };
  const device = useRecord(endpoints.notifications.getDevice, { installId }, polling);
  const lastTest = device.data?.lastTest;
  const test = useAction(async () => {
    await api.notifications.sendTest({ installId });
    setTestedAt(Date.now());
    await device.refetch();
  });

  const notes = [explanation, lastTest && describeTest(lastTest, isAwaited)].filter(Boolean);
  return (
    <Panel>
      <Line gap="md">
        <IconTile {...looks[level]} />
        <Text role="heading" aria-level={2} variant="strong" fills>
          {headline}
        </Text>
      </Line>
      {notes.length > 0 && (
        <Text aria-live="polite" variant="small" tone="soft">
          {notes.join(' ')}
        </Text>
      )}
      <Button
        kind="outlined"
        label="Send a test notification"
        busy={test.isBusy}
        disabled={!isReachable || !isRegistered}
        onPress={test.run}
      />
    </Panel>
  );
}
