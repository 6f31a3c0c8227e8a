import {
  countCodePoints,
  isHeldBy,
  limits,
  replyTextField,
  type Conversation,
} from '@shopbell/contracts';
import { Column, IconButton, Line, Text, TextBox } from '@shopbell/design';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useStore } from 'zustand';

import { useProject } from '../projects/currentProject';
import { useAccount, useCapabilities } from '../state/contexts';
import { useReplies } from './replies';

const COUNTER_FROM = limits.reply - 200;
const isBrowser = Platform.OS === 'web';

function placeholderOf({ status, assigneeName }: Conversation, isMine: boolean): string {
  if (isMine) return 'Write a reply';
  if (status === 'human') return `Only ${assigneeName} can reply`;
  return status === 'closed' ? 'This chat is closed' : 'Take over to reply';
}

export function Composer({ conversation }: { conversation: Conversation }): ReactElement {
  const { queue, drafts } = useReplies();
  const { hasKeyboard } = useCapabilities();
  const box = useRef<TextInput>(null);
  const text = useStore(drafts.texts, () => drafts.of(conversation.id));
  const isMine = isHeldBy(conversation, useAccount().userId);
  const isActive = useProject().status === 'active' && isMine;
  const canSend = isActive && replyTextField.safeParse(text).success;
  const length = countCodePoints(text.trim());

  function send(): void {
    // The draft, unlike `text`, is already empty for a second tap that comes before the next render.
    const reply = replyTextField.safeParse(drafts.of(conversation.id));
    if (!reply.success) return;
    queue.send(conversation, reply.data);
    drafts.keep(conversation.id, '');
    // A browser has moved the focus to the button, which would put a phone's keyboard away.
    if (isBrowser) box.current?.focus();
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <Column gap="xs">
      {length >= COUNTER_FROM && (
        <Text
          aria-live="polite"
          variant="caption"
          tone={length > limits.reply ? 'danger' : 'muted'}
        >
          {`${length} / ${limits.reply}${length > limits.reply ? ' · Too long to send' : ''}`}
        </Text>
      )}
      <Line style={styles.line}>
        <TextBox
          ref={box}
          label="Reply"
          placeholder={placeholderOf(conversation, isMine)}
          value={text}
          disabled={!isActive}
          multiline
          numberOfLines={isBrowser ? 1 : undefined}
          onChangeText={(typed) => drafts.keep(conversation.id, typed)}
          onKeyPress={hasKeyboard ? sendOnEnter : undefined}
          style={styles.box}
        />
        <IconButton
          icon="send-horizontal"
          label="Send"
          kind={canSend ? 'primary' : 'outlined'}
          disabled={!canSend}
          onPress={send}
        />
      </Line>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  box: { flex: 1, maxHeight: 132 },
});
