import { endpoints } from '@shopbell/contracts';
import { Callout } from '@shopbell/design';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { optionsOf } from '../common/words';
import { FormSelect, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useServerForm } from '../forms/useServerForm';
import { roleNames, SUPER_ADMIN_REACH } from '../members/roles';
import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { useRefresh } from '../state/useRefresh';

export function InviteScreen(): ReactElement {
  const { api } = useAccount();
  const { id } = useProject();
  const router = useRouter();
  const refresh = useRefresh();
  const form = useServerForm({
    schema: endpoints.members.invite.body,
    values: { email: '', role: 'operator' },
    async save(body) {
      await api.members.invite({ id, body });
      await refresh(endpoints.members.list);
      return router.goBack;
    },
  });
  const role = useWatch({ control: form.fields.control, name: 'role' });
  return (
    <FormPage title="Invite a member" form={form} submitLabel="Send invitation">
      <FormText
        form={form}
        name="email"
        label="Email"
        hint="They get a mail, and sign in with this address."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <FormSelect form={form} name="role" label="Role" options={optionsOf(roleNames)} />
      {role === 'super_admin' && (
        <Callout
          tone="accent"
          icon="info"
          title="Across all projects"
          message={SUPER_ADMIN_REACH}
        />
      )}
    </FormPage>
  );
}
