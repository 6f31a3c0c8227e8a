import { useIsFocused } from '@react-navigation/native';
import { themedStyles } from '@shopbell/design';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { ScreenGuard } from './ScreenGuard';

const isBrowser = Platform.OS === 'web';

/**
 * In a browser, a stack takes a covered screen out of the layout, which loses a list's place, and
 * tabs leave theirs within reach of the keyboard. So stacks are see-through, and this hides both.
 */
function HiddenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const navigatorDefaults = {
  screenOptions: { headerShown: false, presentation: isBrowser ? 'transparentModal' : 'card' },
  screenLayout({ children }: { children: ReactNode }): ReactElement {
    const screen = <ScreenGuard>{children}</ScreenGuard>;
    return isBrowser ? <HiddenWhenCovered>{screen}</HiddenWhenCovered> : screen;
  },
} as const;

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  // Unlike `visibility`, this restyles none of the rows, so it does not delay the next screen.
  covered: { contentVisibility: 'hidden' } as ViewStyle,
}));
