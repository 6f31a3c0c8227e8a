import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Labelled, type LabelProps } from './Labelled';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = LabelProps & TextBoxProps;

export function TextField({ hint, error, ...box }: TextFieldProps): ReactElement {
  return (
    <Labelled label={box.label} hint={hint} error={error}>
      <TextBox invalid={error !== undefined} style={box.multiline && styles.roomy} {...box} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  roomy: { minHeight: 88 },
});
