import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { glyphs, type IconName } from './glyphs';
import { useColors } from './theme';
import { radius, tint, type Tone } from './tokens';

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = 'soft', size = 20 }: IconProps) {
  const Glyph = glyphs[name];
  return <Glyph aria-hidden color={useColors()[tone]} size={size} style={rigid} />;
});

export function IconTile({ name, tone = 'soft', size = 32 }: IconProps): ReactElement {
  const colors = useColors();
  const backgroundColor = tone === 'soft' ? colors.raised : tint(colors[tone]);
  return (
    <View style={[styles.tile, { backgroundColor, width: size, height: size }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const rigid = { flexShrink: 0 };

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: radius.input, justifyContent: 'center' },
});
