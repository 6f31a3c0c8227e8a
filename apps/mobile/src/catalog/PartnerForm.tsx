import { endpoints, partnerInput, type Partner } from '@shopbell/contracts';
import type { ReactElement } from 'react';

import { FormSelect, FormSwitch, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useServerForm } from '../forms/useServerForm';
import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { useRefresh } from '../state/useRefresh';
import { DeleteButton } from './DeleteButton';

const kinds = ['Supplier', 'Courier', 'Reseller', 'Venue', 'Other'].map((kind) => ({
  value: kind,
  label: kind,
}));

export function PartnerForm({ partner }: { partner?: Partner }): ReactElement {
  const { api } = useAccount();
  const { id } = useProject();
  const router = useRouter();
  const refresh = useRefresh();
  const form = useServerForm({
    schema: partnerInput,
    values: partner ?? { name: '', kind: 'Supplier', contactNote: '', active: true },
    async save(body, edits) {
      await (partner
        ? api.partners.update({ id: partner.id, body: edits })
        : api.partners.create({ id, body }));
      await refresh(endpoints.partners.list, endpoints.partners.get);
      return router.goBack;
    },
  });

  async function remove({ id }: Partner): Promise<void> {
    await api.partners.remove({ id });
    await refresh(endpoints.partners.list);
    form.leave(router.goBack);
  }

  return (
    <FormPage
      title={partner ? 'Edit partner' : 'New partner'}
      form={form}
      actions={partner && <DeleteButton name={partner.name} remove={() => remove(partner)} />}
    >
      <FormText form={form} name="name" label="Name" autoFocus={!partner} />
      <FormSelect form={form} name="kind" label="Kind" options={kinds} />
      <FormText form={form} name="contactNote" label="Contact note" multiline />
      <FormSwitch form={form} name="active" label="Active" detail="You work with them at present" />
    </FormPage>
  );
}
