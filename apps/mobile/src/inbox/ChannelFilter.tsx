import { channelKindNames, endpoints } from '@shopbell/contracts';
import { SelectField, space } from '@shopbell/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProject } from '../projects/currentProject';
import { useWholeList } from '../state/queries';

interface ChannelFilterProps {
  channelId: string | undefined;
  onChange(channelId: string | undefined): void;
}

export function ChannelFilter({ channelId = '', onChange }: ChannelFilterProps): ReactElement {
  const { items } = useWholeList(endpoints.channels.list, { id: useProject().id });
  const channels = items.map(({ id, kind, label }) => ({
    value: id,
    label: `${label} (${channelKindNames[kind]})`,
  }));
  return (
    <View style={styles.filter}>
      <SelectField
        label="Channel"
        options={[{ value: '', label: 'All channels' }, ...channels]}
        value={items.length > 0 ? channelId : ''}
        onChange={(chosen) => onChange(chosen || undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.lg, paddingTop: space.md },
});
