import { weekdays, type BusinessHours } from '@shopbell/contracts';
import { Column, Line, Text } from '@shopbell/design';
import type { ReactElement } from 'react';

import { dayText, weekdayNames } from './hoursText';

export function HoursSummary({ hours }: { hours: BusinessHours }): ReactElement {
  if (!hours) return <Text>Always open</Text>;
  return (
    <Column gap="sm">
      {weekdays.map((day) => (
        <Line key={day}>
          <Text variant="small" tone="soft" fills>
            {weekdayNames[day]}
          </Text>
          <Text variant="control" tone={hours[day]?.length ? 'text' : 'muted'} fills>
            {dayText(hours[day]) || 'Closed'}
          </Text>
        </Line>
      ))}
    </Column>
  );
}
