import { useIsFocused } from '@react-navigation/native';
import { endpoints, type Conversation } from '@shopbell/contracts';
import { Button, Callout, Icon, Line, Text } from '@shopbell/design';
import type { ReactElement } from 'react';

import { stopwatch, useNow } from '../common/time';
import { useRecord } from '../state/queries';
import { describeRinging } from './describeRinging';
import type { MoveButton } from './useMoves';

interface HandoffCardProps {
  conversation: Conversation;
  moveButton: MoveButton;
}

export function HandoffCard({ conversation, moveButton }: HandoffCardProps): ReactElement {
  const { id, handoffAt, handoffReason } = conversation;
  const now = useNow(1000);
  const refetchInterval = useIsFocused() && 2000;
  const ringing = useRecord(endpoints.conversations.ringing, { id }, { refetchInterval }).data;
  const wait = (
    <Text variant="strong" tone="waiting">
      {stopwatch(handoffAt ? now - Date.parse(handoffAt) : 0)}
    </Text>
  );
  return (
    <Callout
      tone="waiting"
      icon="concierge-bell"
      title="Needs a human"
      aside={wait}
      message={handoffReason}
    >
      <Line>
        <Icon name="smartphone" tone="muted" size={14} />
        <Text variant="caption" tone="muted" fills>
          {ringing ? describeRinging(ringing, now) : 'Not yet known where it has rung'}
        </Text>
      </Line>
      <Button {...moveButton('take')} icon={undefined} kind="waiting" />
    </Callout>
  );
}
