import { endpoints } from '@shopbell/contracts';
import { Button, Callout, Icon, Line, Text } from '@shopbell/design';
import type { ReactElement } from 'react';

import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { useList, useRecord } from '../state/queries';

/** Tells a super admin what is left to do before chats can flow. */
export function SetupGuide(): ReactElement | null {
  const router = useRouter();
  const { id, status } = useProject();
  const connection = useRecord(endpoints.platformConnection.get, { id }).data;
  const channels = useList(endpoints.channels.list, { id });
  if (!connection || !channels.query.data || status === 'archived') return null;

  const steps = [
    { label: 'Add a channel', isDone: channels.items.length > 0, screen: 'NewChannel' },
    { label: 'Make an API key', isDone: connection.keyCreatedAt !== null, screen: 'Platform' },
    { label: 'Set the webhook', isDone: connection.webhook !== null, screen: 'Platform' },
  ] as const;
  const next = steps.find(({ isDone }) => !isDone);
  if (!next) return null;
  return (
    <Callout
      tone="accent"
      icon="plug"
      title="Connect your platform"
      message="Chats appear here once the system that runs your channels and your AI posts them to Shopbell."
    >
      {steps.map(({ label, isDone }, index) => (
        <Line key={label}>
          <Text variant="control" tone={isDone ? 'muted' : 'text'}>
            {`${index + 1}. ${label}${isDone ? ' · Done' : ''}`}
          </Text>
          {isDone && <Icon name="check" tone="success" size={16} />}
        </Line>
      ))}
      <Button label={next.label} onPress={() => router.navigate(next.screen)} />
    </Callout>
  );
}
