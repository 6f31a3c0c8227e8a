import {
  endpoints,
  type ActivityEntry,
  type Conversation,
  type Message,
} from '@shopbell/contracts';
import { IconButton, ScrollBody, space, Text } from '@shopbell/design';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { describeInThread } from '../activity/sentences';
import { NextPage } from '../common/NextPage';
import { Pending } from '../common/Pending';
import { dayName, timeOfDay } from '../common/time';
import { useReplies, useUnsentReplies } from '../replies/replies';
import { useAccount } from '../state/contexts';
import { useWholeList, type List } from '../state/queries';
import { MessageBubble } from './MessageBubble';
import { threadItems, type ThreadItem } from './threadItems';
import { UnsentBubble } from './UnsentBubble';
import { useSeen } from './useSeen';
import { useThreadScroll } from './useThreadScroll';

interface ThreadProps {
  conversation: Conversation;
  messages: List<Message>;
}

const keyOf = ({ key }: ThreadItem): string => key;

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted" centered style={styles.note}>
      {children}
    </Text>
  );
}

function EventNote({ entry }: { entry: ActivityEntry }): ReactElement {
  return <Note>{`${describeInThread(entry, useAccount().userId)} · ${timeOfDay(entry.at)}`}</Note>;
}

function useThreadItems(id: string, { items: messages, query }: List<Message>): ThreadItem[] {
  const events = useWholeList(endpoints.activity.ofConversation, {
    id,
    query: { limit: 100 },
  }).items;
  const { queue } = useReplies();
  const replies = useUnsentReplies();
  const hasOlderMessages = query.hasNextPage;

  useEffect(() => messages.forEach(({ clientId }) => queue.drop(clientId)), [messages, queue]);
  return useMemo(() => {
    const unsent = replies.filter(({ conversationId }) => conversationId === id);
    return threadItems({ messages, events, unsent, hasOlderMessages }).reverse();
  }, [events, hasOlderMessages, id, messages, replies]);
}

export function Thread({ conversation, messages }: ThreadProps): ReactElement {
  const { id, assigneeId, handoffMatch } = conversation;
  const items = useThreadItems(id, messages);
  const [newest] = items;
  const { isAtEnd, showEnd, listProps } = useThreadScroll(newest);
  useSeen(conversation, messages.items, isAtEnd);

  const renderItem = useCallback(
    ({ item: { kind, record } }: { item: ThreadItem }) => {
      if (kind === 'day') return <Note>{dayName(record)}</Note>;
      if (kind === 'event') return <EventNote entry={record} />;
      if (kind === 'unsent') return <UnsentBubble reply={record} />;
      return <MessageBubble message={record} holderId={assigneeId} highlight={handoffMatch} />;
    },
    [assigneeId, handoffMatch],
  );

  if (!messages.query.data && newest?.kind !== 'unsent') {
    return (
      <ScrollBody>
        <Pending read={messages.query} rows={3} />
      </ScrollBody>
    );
  }
  return (
    // Inverted, it opens at its end in one pass, and neither older pages nor the keyboard move it.
    <View style={styles.thread}>
      <FlatList
        inverted
        {...listProps}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        // The notice of a failed page moves the end, which must not ask for that page again and again.
        onEndReached={messages.query.isFetchNextPageError ? undefined : messages.loadMore}
        ListFooterComponent={<NextPage list={messages} />}
      />
      {!isAtEnd && (
        <View style={styles.toEnd}>
          <IconButton
            icon="chevron-down"
            kind="primary"
            label="Newest messages"
            onPress={showEnd}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  content: { paddingHorizontal: space.lg },
  note: { paddingVertical: space.sm },
  toEnd: { bottom: space.sm, position: 'absolute', right: space.lg },
});
