import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { MIN_TARGET, space } from '../tokens';
import { TextBox } from './TextBox';

interface SearchFieldProps {
  label: string;
  value: string;
  maxLength: number;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const hasText = props.value !== '';
  return (
    <View style={styles.field}>
      <TextBox
        role="searchbox"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, hasText && styles.clearable]}
        {...props}
      />
      <View style={styles.glass}>
        <Icon name="search" tone="muted" size={18} />
      </View>
      {hasText && (
        <View style={styles.clear}>
          <IconButton icon="x" label="Clear" onPress={() => props.onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: 'center' },
  input: { paddingLeft: 40 },
  clearable: { paddingRight: MIN_TARGET },
  glass: { left: space.md, pointerEvents: 'none', position: 'absolute' },
  clear: { position: 'absolute', right: 0 },
});
