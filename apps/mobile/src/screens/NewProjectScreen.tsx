import { projectInput } from '@shopbell/contracts';
import type { ReactElement } from 'react';

import { FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useServerForm } from '../forms/useServerForm';
import { projectHome } from '../navigation/paths';
import { useRouter } from '../navigation/routes';
import { TimezoneField } from '../projects/TimezoneField';
import { timezoneName } from '../projects/timezoneName';
import { useAccount } from '../state/contexts';

export function NewProjectScreen(): ReactElement {
  const { api } = useAccount();
  const router = useRouter();
  const form = useServerForm({
    schema: projectInput,
    values: {
      name: '',
      timezone: timezoneName(new Intl.DateTimeFormat().resolvedOptions().timeZone),
    },
    async save(body) {
      const { id } = await api.projects.create({ body });
      return () => router.reset(projectHome(id));
    },
  });
  return (
    <FormPage title="New project" form={form} submitLabel="Create project">
      <FormText form={form} name="name" label="Name" autoFocus />
      <TimezoneField form={form} />
    </FormPage>
  );
}
