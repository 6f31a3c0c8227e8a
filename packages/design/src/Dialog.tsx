import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { themedStyles } from './theme';
import { MAX_WIDTH, radius, space } from './tokens';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A sheet at the foot of the screen, within reach of a thumb. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.outside, { minHeight: top + space.xl }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text tone="soft">{message}</Text> : null}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  outside: { flex: 1 },
  sheet: {
    alignSelf: 'center',
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    flexShrink: 1,
    maxWidth: MAX_WIDTH,
    width: '100%',
  },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xl },
}));
