import { Button, Footer, IconButton, Line, TextBox } from '@shopbell/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTask } from './useTask';

const suggestions = ['What do you sell?', 'I want a human'];

interface CustomerComposerProps {
  disabled: boolean;
  onSend(text: string): Promise<void>;
}

export function CustomerComposer({ disabled, onSend }: CustomerComposerProps): ReactElement {
  const [draft, setDraft] = useState('');
  const canSend = !disabled && draft.trim() !== '';
  const send = useTask(async (text: string) => {
    try {
      await onSend(text);
    } catch (error) {
      setDraft((typedSince) => typedSince || text);
      throw error;
    }
  });

  function sendDraft(): void {
    if (!canSend) return;
    send.run(draft.trim());
    setDraft('');
  }

  return (
    <Footer>
      <Line>
        {suggestions.map((text) => (
          <Button
            key={text}
            compact
            fills
            kind="outlined"
            label={text}
            disabled={disabled}
            onPress={() => send.run(text)}
          />
        ))}
      </Line>
      <Line>
        <TextBox
          label="Message"
          placeholder="Write as the customer"
          value={draft}
          disabled={disabled}
          blurOnSubmit={false}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          style={styles.box}
        />
        <IconButton
          icon="send-horizontal"
          label="Send"
          kind={canSend ? 'primary' : 'outlined'}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Line>
    </Footer>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minWidth: 0 },
});
