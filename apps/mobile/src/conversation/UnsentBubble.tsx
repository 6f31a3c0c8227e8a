import { Button, Line, Text, useToast } from '@shopbell/design';
import { onlineManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useReplies } from '../replies/replies';
import type { UnsentReply } from '../replies/replyQueue';
import { Bubble } from './Bubble';
import { DeliveryNote } from './DeliveryNote';

export function UnsentBubble({ reply }: { reply: UnsentReply }): ReactElement {
  const { queue } = useReplies();
  const toast = useToast();
  const { state, reason } = reply;

  function retry(): void {
    if (onlineManager.isOnline()) queue.retry([reply]);
    else toast.problem('You are still offline. The reply is kept.');
  }

  const footer = (
    <DeliveryNote state={state === 'waiting' ? 'pending' : state} reason={reason}>
      {state !== 'sending' && (
        <Line wraps>
          <Button kind="accent" compact icon="refresh-cw" label="Retry" onPress={retry} />
          <Button
            kind="outlined"
            compact
            label="Discard"
            onPress={() => queue.drop(reply.clientId)}
          />
        </Line>
      )}
    </DeliveryNote>
  );
  return (
    <Bubble look={state === 'failed' ? 'failed' : 'pending'} author="You" footer={footer}>
      <Text selectable>{reply.text}</Text>
    </Bubble>
  );
}
