import { useIsFocused } from '@react-navigation/native';
import { conversationTag, isHeldBy, type Conversation, type Message } from '@shopbell/contracts';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { mayPass } from '../api/ApiError';
import { usePager } from '../notifications/pager';
import { useIsInForeground } from '../state/connectivity';
import { useAccount, useCapabilities } from '../state/contexts';

/** While a chat's newest message is in view it needs no banner, and its holder has seen it. */
export function useSeen(conversation: Conversation, messages: Message[], isAtEnd: boolean): void {
  const { api, userId } = useAccount();
  const { tray } = useCapabilities();
  const pager = usePager();
  const isFocused = useIsFocused();
  const isLooking = useIsInForeground() && isFocused && isAtEnd;
  const isMine = isHeldBy(conversation, userId);
  const { id } = conversation;

  // A message's position is the version that it gave the conversation.
  const version = messages.reduce(
    (latest, { sender, position }) => (sender === 'customer' ? Math.max(latest, position) : latest),
    0,
  );
  const { mutate: report } = useMutation({
    mutationFn: api.conversations.markSeen,
    retry: (failures, error) => failures < 8 && mayPass(error),
  });

  useEffect(() => {
    if (!isLooking || !isMine || version === 0) return;
    report({ id, body: { version } });
    void tray.remove(({ tag }) => tag === conversationTag(id));
  }, [id, isLooking, isMine, report, tray, version]);

  useEffect(
    () => (isLooking ? pager.muteBanner(conversationTag(id)) : undefined),
    [id, isLooking, pager],
  );
}
