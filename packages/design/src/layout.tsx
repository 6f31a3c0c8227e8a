import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './tokens';

interface GroupProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that is left in its parent. */
  fills?: boolean;
}

export function Column({ gap = 'md', fills, style, ...rest }: GroupProps): ReactElement {
  return <View style={[gaps[gap], fills && styles.fills, style]} {...rest} />;
}

export function Line({ style, wraps, ...rest }: GroupProps & { wraps?: boolean }): ReactElement {
  return <Column gap="sm" style={[styles.line, wraps && styles.wraps, style]} {...rest} />;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
});

const styles = StyleSheet.create({
  fills: { flex: 1 },
  line: { alignItems: 'center', flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
});
