import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  useColorScheme,
  View,
  type ScrollViewProps,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ColorsContext } from './theme';
import { darkColors, lightColors, MAX_WIDTH, space } from './tokens';

interface ParentProps {
  children: ReactNode;
}

/** Sets the theme, and keeps every screen in one column, clear of the system bars and keyboard. */
export function AppFrame({ children }: ParentProps): ReactElement {
  const isLight = useColorScheme() === 'light';
  const colors = isLight ? lightColors : darkColors;
  return (
    <ColorsContext value={colors}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View role="main" style={styles.column}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </ColorsContext>
  );
}

export function Screen({ children }: ParentProps): ReactElement {
  return <View style={styles.fill}>{children}</View>;
}

export function ScrollBody({ contentContainerStyle, ...rest }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      // So that a keyboard can scroll it even when it holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, contentContainerStyle]}
      {...rest}
    />
  );
}

/** Holds a screen's main action in view below whatever scrolls. */
export function Footer({ children }: ParentProps): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', flex: 1, maxWidth: MAX_WIDTH, width: '100%' },
  body: { gap: space.md, padding: space.lg, paddingTop: space.md },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
