import { channelKindNames, replyWindow, type Conversation } from '@shopbell/contracts';
import { Strip } from '@shopbell/design';
import type { ReactElement } from 'react';

import { roughDuration, useNow } from '../common/time';

/** Only a warning: whether a late reply can go out is for the platform to say. */
export function ReplyWindowNote({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const window = replyWindow(conversation, useNow());
  if (window.state === 'open' || conversation.status === 'closed') return null;
  const name = `${channelKindNames[conversation.channelKind]}'s 24-hour reply window`;
  return window.state === 'closing' ? (
    <Strip
      icon="clock"
      tone="waiting"
      text={`${name} closes in ${roughDuration(window.msLeft)}.`}
    />
  ) : (
    <Strip icon="clock" tone="danger" text={`${name} has closed. A reply may be refused.`} />
  );
}
