import { radius, space, Text, themedStyles } from '@shopbell/design';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export type BubbleLook = 'customer' | 'ai' | 'operator' | 'pending' | 'failed';

interface BubbleProps {
  look: BubbleLook;
  author: string;
  /** The time, the state of delivery, and what can be done about it. */
  footer: ReactNode;
  children: ReactNode;
}

export function Bubble({ look, author, footer, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  const isTheirs = look === 'customer';
  return (
    <View style={[styles.group, isTheirs ? styles.left : styles.right]}>
      <Text variant="label" tone="muted" numberOfLines={1}>
        {author}
      </Text>
      <View style={[styles.bubble, !isTheirs && styles.ours, styles[look]]}>{children}</View>
      {footer}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.xs, paddingVertical: space.xs },
  left: { alignItems: 'flex-start', paddingRight: '15%' },
  right: { alignItems: 'flex-end', paddingLeft: '15%' },
  bubble: {
    borderRadius: radius.panel,
    borderWidth: 1,
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  ours: { borderBottomRightRadius: space.xs },
  customer: {
    backgroundColor: colors.raised,
    borderBottomLeftRadius: space.xs,
    borderColor: colors.raised,
  },
  ai: { borderColor: colors.line },
  operator: { backgroundColor: colors.accent, borderColor: colors.accent },
  pending: { borderColor: colors.accent, borderStyle: 'dashed' },
  failed: { borderColor: colors.danger, borderStyle: 'dashed' },
}));
