import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themedStyles, useColors } from '../theme';
import { MIN_TARGET, radius, space } from '../tokens';
import { typography } from '../typography';

export interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

/** An input whose label is spoken but not shown. */
export function TextBox({ label, invalid, style, onBlur, ...rest }: TextBoxProps): ReactElement {
  const styles = useBoxStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      editable={!rest.disabled}
      placeholderTextColor={useColors().muted}
      onFocus={() => setFocused(true)}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        typography.input,
        styles.box,
        rest.multiline && styles.multiline,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

export const useBoxStyles = themedStyles((colors) => ({
  box: {
    backgroundColor: colors.panel,
    borderColor: colors.line,
    borderRadius: radius.input,
    borderWidth: 1,
    color: colors.text,
    minHeight: MIN_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  multiline: { textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, outlineStyle: 'solid', outlineWidth: 0 },
  invalid: { borderColor: colors.danger },
}));
