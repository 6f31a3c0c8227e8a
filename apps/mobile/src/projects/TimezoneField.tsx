import { endpoints } from '@shopbell/contracts';
import { Button, Column, Line } from '@shopbell/design';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormText } from '../forms/fields';
import type { ServerForm } from '../forms/useServerForm';
import { useRecord } from '../state/queries';
import { timezoneName } from './timezoneName';

type Details = { name: string; timezone: string };

const MOST_SUGGESTIONS = 8;

function plain(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, (other) => ('/_-'.includes(other) ? ' ' : ''))
    .trim();
}

export function TimezoneField({ form }: { form: ServerForm<Details, Details> }): ReactElement {
  const zones = useRecord(endpoints.system.choices, {}, { staleTime: Infinity }).data?.timezones;
  const typed = plain(useWatch({ control: form.fields.control, name: 'timezone' }));
  const matches = (zones ?? []).filter((zone) => plain(zone).includes(typed));
  const suggestions = typed === '' || matches.some((zone) => plain(zone) === typed) ? [] : matches;

  function choose(zone: string): void {
    form.fields.setValue('timezone', zone, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Column gap="sm">
      <FormText
        form={form}
        name="timezone"
        label="Time zone"
        hint="Type a city to search. Business hours follow this zone."
        autoCorrect={false}
        selectTextOnFocus
      />
      <Line wraps>
        {suggestions
          .slice(0, MOST_SUGGESTIONS)
          .map(timezoneName)
          .map((zone) => (
            <Button key={zone} kind="accent" compact label={zone} onPress={() => choose(zone)} />
          ))}
      </Line>
    </Column>
  );
}
