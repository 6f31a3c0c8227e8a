import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Line } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { MIN_TARGET, radius, space } from './tokens';
import { Touchable } from './Touchable';

interface ChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; waiting?: number }[];
  value: Value;
  onChange(value: Value): void;
}

export function Chips<Value extends string>(props: ChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <Line role="radiogroup" aria-label={props.label} style={styles.group}>
        {props.options.map(({ value, label, waiting = 0 }) => {
          const isChosen = value === props.value;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => props.onChange(value)}
              style={styles.target}
            >
              <Line gap="xs" style={[styles.chip, isChosen && styles.chosen]}>
                <Text variant="control" tone={isChosen ? 'onAccent' : 'soft'}>
                  {label}
                </Text>
                {waiting > 0 && (
                  <Text variant="smallStrong" tone={isChosen ? 'onAccent' : 'waiting'}>
                    {waiting}
                  </Text>
                )}
              </Line>
            </Touchable>
          );
        })}
      </Line>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.sm },
  target: { justifyContent: 'center', minHeight: MIN_TARGET },
  chip: {
    borderColor: colors.line,
    borderRadius: radius.input,
    borderWidth: 1,
    justifyContent: 'center',
    minWidth: MIN_TARGET,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
