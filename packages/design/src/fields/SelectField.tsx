import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles, useColors } from '../theme';
import { MIN_TARGET } from '../tokens';
import { typography } from '../typography';
import { Labelled, type LabelProps } from './Labelled';
import { useBoxStyles } from './TextBox';

export interface Option<Value = string> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value> extends LabelProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { options, value, onChange, ...labels } = props;
  const styles = useStyles();
  // A stored value that is not on offer must not be shown as, and then saved as, another.
  const isOffered = options.some((option) => option.value === value);
  const shown = isOffered ? options : [{ value, label: value }, ...options];
  return (
    <Labelled {...labels}>
      <View style={[useBoxStyles().box, styles.frame]}>
        <Picker
          aria-label={labels.label}
          accessibilityLabel={labels.label}
          dropdownIconColor={useColors().muted}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          style={[typography.input, styles.picker]}
          itemStyle={[typography.input, styles.wheel]}
        >
          {shown.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { paddingVertical: 0 },
  picker: {
    backgroundColor: colors.panel,
    borderWidth: 0,
    color: colors.text,
    minHeight: MIN_TARGET - 2,
  },
  wheel: { color: colors.text, height: 120 },
}));
