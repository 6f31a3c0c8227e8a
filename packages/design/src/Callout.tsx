import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Column, Line } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, space, tint, type Tone } from './tokens';

interface CalloutProps {
  tone: Tone;
  icon: IconName;
  title: string;
  aside?: ReactNode;
  message?: string | null;
  children?: ReactNode;
}

/** A tinted card for something that wants attention. */
export function Callout({
  tone,
  icon,
  title,
  aside,
  message,
  children,
}: CalloutProps): ReactElement {
  const { [tone]: color, waitingWash } = useColors();
  const backgroundColor = tone === 'waiting' ? waitingWash : tint(color, 0.08);
  return (
    <Column style={[styles.card, { backgroundColor, borderColor: tint(color, 0.6) }]}>
      <Line>
        <Icon name={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="strong" tone={tone} fills>
          {title}
        </Text>
        {aside}
      </Line>
      {message ? (
        <Text variant="small" tone="soft">
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.panel, borderWidth: 1, padding: space.lg },
});
