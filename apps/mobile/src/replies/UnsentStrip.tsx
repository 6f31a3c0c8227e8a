import { pathOfTarget } from '@shopbell/contracts';
import { Strip, useDialogs } from '@shopbell/design';
import type { ReactElement } from 'react';

import { stateOfPath } from '../navigation/paths';
import { useRouter } from '../navigation/routes';
import { useIsOnline } from '../state/connectivity';
import { needsAttention, unsentCount, useReplies, useUnsentReplies } from './replies';
import type { UnsentReply } from './replyQueue';

export function UnsentStrip(): ReactElement | null {
  const { queue } = useReplies();
  const router = useRouter();
  const dialogs = useDialogs();
  const isOnline = useIsOnline();
  const unsent = useUnsentReplies().filter(needsAttention);
  const [first] = unsent;
  if (!first || !isOnline) return null;

  // One that was turned down needs a decision. Its text is shown here, as its chat may be out of reach.
  function review({
    clientId,
    projectId,
    conversationId: targetId,
    text,
    reason,
  }: UnsentReply): void {
    const chat = stateOfPath(pathOfTarget({ projectId, targetType: 'conversation', targetId }));
    dialogs.ask({
      title: 'This reply was not sent',
      message: `${reason}\n\n“${text}”`,
      choices: [
        {
          label: 'Open the chat',
          onPress: () => router.dispatch({ type: 'RESET', payload: chat }),
        },
        { label: 'Discard', kind: 'danger', onPress: () => queue.drop(clientId) },
      ],
    });
  }

  const count = unsentCount(unsent.length);
  const waiting = unsent.filter(({ state }) => state === 'waiting');
  return waiting.length > 0 ? (
    <Strip
      icon="refresh-cw"
      tone="waiting"
      text={`${count} · Send now`}
      onPress={() => queue.retry(waiting)}
    />
  ) : (
    <Strip
      icon="triangle-alert"
      tone="danger"
      text={`${count} · Review`}
      onPress={() => review(first)}
    />
  );
}
