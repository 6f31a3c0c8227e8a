import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './glyphs';
import { IconTile } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { space, type Tone } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <Column style={styles.state}>
      <IconTile name={icon} tone={tone} size={52} />
      <Column gap="xs">
        <Text variant="strong" centered>
          {title}
        </Text>
        {hint ? (
          <Text variant="small" tone="muted" centered>
            {hint}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: space.xl, paddingVertical: 2 * space.xl },
});
