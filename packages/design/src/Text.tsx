import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { themedStyles } from './theme';
import type { Tone } from './tokens';
import { fixedTypography, typography, withText } from './typography';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centered?: boolean;
  /** Takes the room that is left in a line. */
  fills?: boolean;
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', tone = 'text', centered, fills, style, ...rest } = props;
  const styles = useStyles();
  return (
    <NativeText
      style={[
        (rest.maxFontSizeMultiplier ? fixedTypography : typography)[variant],
        styles[tone],
        centered && styles.centered,
        fills && styles.fills,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  text: { color: colors.text },
  soft: { color: colors.soft },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  waiting: { color: colors.waiting },
  success: { color: colors.success },
  danger: { color: colors.danger },
  centered: { textAlign: 'center' },
  fills: { flex: 1, minWidth: withText(72), textAlign: 'left' },
}));
