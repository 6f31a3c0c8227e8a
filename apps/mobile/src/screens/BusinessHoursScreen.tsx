import { weekdays } from '@shopbell/contracts';
import { Text } from '@shopbell/design';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSwitch, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useServerForm } from '../forms/useServerForm';
import { timezoneName } from '../projects/timezoneName';
import { EditSettings, type SettingsFormProps } from '../settings/EditSettings';
import { hoursForm, toHoursForm, weekdayNames } from '../settings/hoursText';

function HoursForm({ title, settings, save }: SettingsFormProps): ReactElement {
  const form = useServerForm({
    schema: hoursForm,
    values: toHoursForm(settings.businessHours),
    save,
  });
  const isAlwaysOpen = useWatch({ control: form.fields.control, name: 'isAlwaysOpen' });
  return (
    <FormPage title={title} form={form}>
      <FormSwitch
        form={form}
        name="isAlwaysOpen"
        label="Always open"
        detail="Outside business hours, handoffs arrive silently and ring at opening time"
      />
      {!isAlwaysOpen && (
        <>
          <Text variant="small" tone="soft">
            {`In ${timezoneName(settings.timezone)} time. For a break, write 08:00–12:00, 14:00–18:00. Hours may run past midnight.`}
          </Text>
          {weekdays.map((day) => (
            <FormText
              key={day}
              form={form}
              name={`days.${day}`}
              label={weekdayNames[day]}
              placeholder="Closed"
              keyboardType="numbers-and-punctuation"
            />
          ))}
        </>
      )}
    </FormPage>
  );
}

export function BusinessHoursScreen(): ReactElement {
  return <EditSettings title="Business hours" form={HoursForm} />;
}
