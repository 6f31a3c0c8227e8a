import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { ScreenGuard } from './ScreenGuard';

const isBrowser = Platform.OS === 'web';

/**
 * In a browser, a stack takes a covered screen out of the layout, which loses a list's place, and
 * tabs leave theirs within reach of the keyboard. So stacks are see-through, and this hides both.
 */
function HiddenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const navigatorDefaults = {
  screenOptions: { headerShown: false, presentation: isBrowser ? 'transparentModal' : 'card' },
  screenLayout({ children }: { children: ReactNode }): ReactElement {
    const screen = <ScreenGuard>{children}</ScreenGuard>;
    return isBrowser ? <HiddenWhenCovered>{screen}</HiddenWhenCovered> : screen;
  },
} as const;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { visibility: 'hidden' } as ViewStyle,
});
