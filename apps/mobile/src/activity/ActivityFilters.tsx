import { endpoints, type TargetType } from '@shopbell/contracts';
import { Column, Line, SelectField, space, TextField } from '@shopbell/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { optionsOf } from '../common/words';
import { useProject } from '../projects/currentProject';
import { useWholeList } from '../state/queries';
import { periodNames, readDay, type Period } from './periods';

export interface Filters {
  kind: TargetType | '';
  actorId: string;
  period: Period;
  day: string;
}

const kindNames: Record<Filters['kind'], string> = {
  '': 'Everything',
  conversation: 'Chats',
  order: 'Orders',
  alert: 'Alerts',
  catalog_item: 'Catalog',
  partner: 'Partners',
  journey: 'Journeys',
  channel: 'Channels',
  member: 'Members',
  project: 'Project',
};

interface ActivityFiltersProps {
  filters: Filters;
  onChange(filters: Filters): void;
}

export function ActivityFilters({ filters, onChange }: ActivityFiltersProps): ReactElement {
  const members = useWholeList(endpoints.members.list, { id: useProject().id }).items;
  const people = members.map(({ userId, displayName, email }) => ({
    value: userId,
    label: displayName || email,
  }));
  const set = (changed: Partial<Filters>): void => onChange({ ...filters, ...changed });
  const { kind, actorId, period, day } = filters;
  return (
    <Column gap="sm" style={styles.filters}>
      <Line>
        <Column fills>
          <SelectField
            label="Kind"
            options={optionsOf(kindNames)}
            value={kind}
            onChange={(kind) => set({ kind })}
          />
        </Column>
        <Column fills>
          <SelectField
            label="Person"
            options={[{ value: '', label: 'Everyone' }, ...people]}
            value={actorId}
            onChange={(actorId) => set({ actorId })}
          />
        </Column>
      </Line>
      <SelectField
        label="Date"
        options={optionsOf(periodNames)}
        value={period}
        onChange={(period) => set({ period })}
      />
      {period === 'day' && (
        <TextField
          label="Day"
          value={day}
          keyboardType="numbers-and-punctuation"
          error={readDay(day) ? undefined : 'Enter the year, month and day, such as 2027-01-31.'}
          onChangeText={(day) => set({ day })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
