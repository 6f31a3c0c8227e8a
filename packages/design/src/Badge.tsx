import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { themedStyles, useColors } from './theme';
import { radius, space, tint, type Tone } from './tokens';
import { withText } from './typography';

export function Badge({ label, tone = 'soft' }: { label: string; tone?: Tone }): ReactElement {
  const styles = useStyles();
  const fill = { backgroundColor: tint(useColors()[tone]) };
  return (
    <View style={[styles.badge, tone === 'muted' ? styles.outlined : fill]}>
      <Text variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** Sits on the corner of an icon. The control that holds it says the count in its own name. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.corner}>
      <View style={styles.count}>
        <Text variant="label" tone="onAccent" maxFontSizeMultiplier={1.2}>
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    borderRadius: radius.full,
    maxWidth: withText(124),
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
  outlined: { borderColor: colors.line, borderWidth: 1, paddingVertical: 2 },
  corner: { alignItems: 'center', position: 'absolute', right: -22, top: -8, width: 44 },
  count: {
    alignItems: 'center',
    backgroundColor: colors.waiting,
    borderRadius: radius.full,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
}));
