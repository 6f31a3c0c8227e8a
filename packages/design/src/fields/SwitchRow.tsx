import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowText } from '../Row';
import { themedStyles } from '../theme';
import { MIN_TARGET, radius, space } from '../tokens';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): unknown;
}

export function SwitchRow({
  label,
  detail,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText title={label} detail={detail} />
      <View style={[styles.track, value && styles.on, disabled && styles.dimmed]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  // The words stay readable while the switch is disabled.
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    minHeight: MIN_TARGET,
    opacity: 1,
  },
  dimmed: { opacity: 0.45 },
  track: { backgroundColor: colors.muted, borderRadius: radius.full, padding: 3, width: 46 },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { backgroundColor: colors.onAccent, borderRadius: radius.full, height: 22, width: 22 },
}));
