import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CountBadge } from './Badge';
import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useColors } from './theme';
import { MIN_TARGET, radius, space, type Tone } from './tokens';
import { Touchable } from './Touchable';

const tones = {
  primary: 'onAccent',
  waiting: 'onAccent',
  outlined: 'text',
  accent: 'accent',
  danger: 'danger',
  bare: 'text',
} satisfies Record<string, Tone>;

export type ButtonKind = keyof typeof tones;

interface PressProps {
  label: string;
  kind?: ButtonKind;
  disabled?: boolean;
  onPress(): unknown;
}

interface ButtonProps extends PressProps {
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
  fills?: boolean;
  /** For a screen reader, where the label alone would not say what it acts on. */
  spokenLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, kind = 'primary', icon, busy, compact, fills, disabled } = props;
  const styles = useStyles();
  const tone = tones[kind];
  const color = useColors()[tone];
  return (
    <Touchable
      aria-label={props.spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={props.onPress}
      style={[
        styles.base,
        styles[kind],
        compact ? styles.compact : styles.full,
        fills && styles.fills,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} tone={tone} size={compact ? 14 : 18} />}
      <Text variant={compact ? 'smallStrong' : 'strong'} tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton(props: PressProps & { icon: IconName; count?: number }): ReactElement {
  const { label, kind = 'bare', icon, count = 0, ...press } = props;
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.base, styles[kind]]} {...press}>
      <View>
        <Icon name={icon} tone={tones[kind]} size={22} />
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => {
  const outlined = { borderColor: colors.line, borderWidth: 1 };
  return {
    base: {
      alignItems: 'center',
      borderRadius: radius.row,
      flexDirection: 'row',
      gap: space.sm,
      justifyContent: 'center',
      minHeight: MIN_TARGET,
      minWidth: MIN_TARGET,
    },
    full: { minHeight: 48, paddingHorizontal: space.md, paddingVertical: space.sm },
    compact: { paddingHorizontal: space.md },
    fills: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.accent },
    waiting: { backgroundColor: colors.waiting },
    outlined,
    accent: outlined,
    danger: outlined,
    bare: {},
  };
});
