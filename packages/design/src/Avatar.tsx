import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius } from './tokens';

function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, corner }: { name: string; corner?: ReactNode }): ReactElement {
  const styles = useStyles();
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={styles.avatar}>
      {initials ? (
        <Text variant="smallStrong" tone="soft" maxFontSizeMultiplier={1.2}>
          {initials}
        </Text>
      ) : (
        <Icon name="user" />
      )}
      {corner && <View style={styles.corner}>{corner}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.raised,
    borderRadius: radius.full,
    height: 42,
    justifyContent: 'center',
    width: 42,
  },
  corner: {
    backgroundColor: colors.panel,
    borderRadius: radius.full,
    bottom: -4,
    padding: 2,
    position: 'absolute',
    right: -4,
  },
}));
