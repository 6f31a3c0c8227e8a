import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { MIN_TARGET, space, tint, type Tone } from './tokens';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface StripProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  onPress?(): unknown;
}

/** A line across the screen that tells of a state, such as being offline. */
export function Strip({ icon, text, tone = 'soft', onPress }: StripProps): ReactElement {
  useAnnouncement(text);
  const colors = useColors();
  const fill = { backgroundColor: tone === 'soft' ? colors.raised : tint(colors[tone], 0.1) };
  const content = (
    <>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="control" tone={tone} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return (
    <View role="status" style={[fill, !onPress && styles.strip]}>
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.strip, styles.target]}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  target: { minHeight: MIN_TARGET },
  text: { flexShrink: 1 },
});
