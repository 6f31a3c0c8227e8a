import { EmptyState, space, Text } from '@shopbell/design';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { shortestTime } from '../../apps/mobile/src/common/time';
import { Bubble } from '../../apps/mobile/src/conversation/Bubble';
import type { ChatLine } from '../platform/customerChats';

interface CustomerThreadProps {
  lines: ChatLine[];
  shopName: string;
}

export function CustomerThread({ lines, shopName }: CustomerThreadProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const authors = { customer: 'You', ai: `${shopName} · AI`, operator: shopName };
  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label="The customer’s chat"
      tabIndex={0}
      contentContainerStyle={styles.thread}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      {lines.length === 0 && (
        <EmptyState
          icon="bot"
          title="Write as this customer"
          hint="A scripted AI answers until you ask for a human. Your first message connects the platform."
        />
      )}
      {lines.map(({ id, sender, text, sentAt }) => {
        const isOwn = sender === 'customer';
        const time = (
          <Text variant="caption" tone="muted">
            {shortestTime(sentAt)}
          </Text>
        );
        // Seen from the other side, so the looks change places.
        return (
          <Bubble
            key={id}
            look={isOwn ? 'operator' : 'customer'}
            author={authors[sender]}
            footer={time}
          >
            <Text tone={isOwn ? 'onAccent' : 'text'}>{text}</Text>
          </Bubble>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  thread: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
