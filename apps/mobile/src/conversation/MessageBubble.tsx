import type { Message } from '@shopbell/contracts';
import { Button, Text, type Tone } from '@shopbell/design';
import { memo, type ReactElement, type ReactNode } from 'react';

import { timeOfDay } from '../common/time';
import { useAction } from '../common/useAction';
import { useCanWrite } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { AttachmentChip } from './AttachmentChip';
import { Bubble, type BubbleLook } from './Bubble';
import { DeliveryNote } from './DeliveryNote';

interface MessageBubbleProps {
  message: Message;
  holderId: string | null;
  /** The words that set off the handoff. */
  highlight: string | null;
}

const textTones: Partial<Record<BubbleLook, Tone>> = { ai: 'soft', operator: 'onAccent' };
const LATIN_LETTER = /[a-z]/i;

function highlighted(text: string, words: string | null): ReactNode {
  const start = words ? text.indexOf(words) : -1;
  if (!words || start < 0) return text;
  const end = start + words.length;
  const isInsideWord = LATIN_LETTER.test(text.charAt(start - 1) + text.charAt(end));
  if (isInsideWord) return text;
  return (
    <>
      {text.slice(0, start)}
      <Text variant="strong" tone="waiting">
        {words}
      </Text>
      {text.slice(end)}
    </>
  );
}

function RetryButton({ message }: { message: Message }): ReactElement {
  const { api, cache } = useAccount();
  const retry = useAction(async () => {
    const request = { id: message.conversationId, messageId: message.id };
    cache.put('message:updated', await api.messages.retry(request));
  });
  return (
    <Button
      kind="accent"
      compact
      icon="refresh-cw"
      label="Retry"
      busy={retry.isBusy}
      disabled={!useCanWrite()}
      onPress={retry.run}
    />
  );
}

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { message, holderId, highlight } = props;
  const { sender, text, attachment, deliveryState } = message;
  const { userId } = useAccount();
  const operator = message.operatorId === userId ? 'You' : (message.operatorName ?? '');
  const look = deliveryState === 'sent' ? sender : deliveryState;
  const tone = textTones[look] ?? 'text';
  const time = timeOfDay(message.sentAt);

  const footer =
    look === 'customer' || look === 'ai' ? (
      <Text variant="caption" tone="muted">
        {time}
      </Text>
    ) : (
      <DeliveryNote time={time} state={deliveryState} reason={message.failureReason}>
        {look === 'failed' && sender === 'operator' && holderId === userId && (
          <RetryButton message={message} />
        )}
      </DeliveryNote>
    );
  return (
    <Bubble
      look={look}
      author={{ customer: 'Customer', ai: 'AI', operator }[sender]}
      footer={footer}
    >
      {attachment && <AttachmentChip attachment={attachment} />}
      {text !== '' && (
        <Text selectable tone={tone}>
          {sender === 'customer' ? highlighted(text, highlight) : text}
        </Text>
      )}
    </Bubble>
  );
});
