import { projectInput } from '@shopbell/contracts';
import type { ReactElement } from 'react';

import { FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useServerForm } from '../forms/useServerForm';
import { TimezoneField } from '../projects/TimezoneField';
import { timezoneName } from '../projects/timezoneName';
import { EditSettings, type SettingsFormProps } from '../settings/EditSettings';

function DetailsForm({
  title,
  settings: { name, timezone },
  save,
}: SettingsFormProps): ReactElement {
  const form = useServerForm({
    schema: projectInput,
    values: { name, timezone: timezoneName(timezone) },
    save: (_, edits) => save(edits),
  });
  return (
    <FormPage title={title} form={form}>
      <FormText form={form} name="name" label="Name" />
      <TimezoneField form={form} />
    </FormPage>
  );
}

export function ProjectDetailsScreen(): ReactElement {
  return <EditSettings title="Project" form={DetailsForm} />;
}
