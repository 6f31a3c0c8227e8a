import { limits, settingsInput, splitKeywords } from '@shopbell/contracts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { counted } from '../common/words';
import { FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useServerForm } from '../forms/useServerForm';
import { EditSettings, type SettingsFormProps } from '../settings/EditSettings';

const { min, max } = limits.remindAfterSeconds;
const THOUSANDS_SEPARATOR = /[\s.,'](?=\d{3}$)/;

const schema = z.object({
  handoffKeywords: z
    .string()
    .transform((typed) => [typed])
    .pipe(settingsInput.shape.handoffKeywords),
  remindAfterSeconds: z
    .string()
    .transform((typed) => Number(typed.trim().replace(THOUSANDS_SEPARATOR, '')))
    .pipe(settingsInput.shape.remindAfterSeconds),
});

function RulesForm({ title, settings, save }: SettingsFormProps): ReactElement {
  const form = useServerForm({
    schema,
    values: {
      handoffKeywords: settings.handoffKeywords.join(', '),
      remindAfterSeconds: String(settings.remindAfterSeconds),
    },
    save: (_, edits) => save(edits),
  });
  const keywords = splitKeywords([
    useWatch({ control: form.fields.control, name: 'handoffKeywords' }),
  ]);
  return (
    <FormPage title={title} form={form}>
      <FormText
        form={form}
        name="handoffKeywords"
        label="Keywords"
        hint={`${counted(keywords.length, 'keyword')}. Separate words or phrases with commas, semicolons or lines. Case and accents do not matter.`}
        placeholder="refund, complaint"
        autoCapitalize="none"
        multiline
      />
      <FormText
        form={form}
        name="remindAfterSeconds"
        label="Ring again after (seconds)"
        hint={`From ${min} to ${max}. A waiting chat rings again up to five times.`}
        inputMode="numeric"
      />
    </FormPage>
  );
}

export function HandoffRulesScreen(): ReactElement {
  return <EditSettings title="Handoffs" form={RulesForm} />;
}
