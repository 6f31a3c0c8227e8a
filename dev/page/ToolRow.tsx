import {
  Column,
  Icon,
  IconTile,
  MIN_TARGET,
  space,
  Text,
  Touchable,
  type IconName,
} from '@shopbell/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface ToolRowProps {
  icon: IconName;
  label: string;
  hint: string;
  disabled?: boolean;
  onPress(): void;
}

export function ToolRow({ icon, label, hint, disabled, onPress }: ToolRowProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.row}>
      <IconTile name={icon} tone="accent" size={36} />
      <Column gap="none" fills>
        <Text variant="smallStrong">{label}</Text>
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      </Column>
      <Icon name="chevron-right" tone="muted" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space.md, minHeight: MIN_TARGET },
});
