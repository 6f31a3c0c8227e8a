import type { ReactElement } from 'react';

import { useNameForm } from '../auth/useNameForm';
import { FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useRouter } from '../navigation/routes';
import { ProjectContext } from '../projects/currentProject';

export function ProfileScreen(): ReactElement {
  const form = useNameForm(useRouter().goBack);
  return (
    // A name belongs to no project, so an archived one does not lock it.
    <ProjectContext value={undefined}>
      <FormPage title="Profile" form={form}>
        <FormText
          form={form}
          name="displayName"
          label="Your name"
          hint="Colleagues see it when you take over a chat."
          autoCapitalize="words"
        />
      </FormPage>
    </ProjectContext>
  );
}
