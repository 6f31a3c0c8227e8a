import { endpoints } from '@shopbell/contracts';
import type { ReactElement } from 'react';

import { FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useServerForm } from '../forms/useServerForm';
import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { useRecord } from '../state/queries';
import { useRefresh } from '../state/useRefresh';

const { get, setWebhook } = endpoints.platformConnection;

export function WebhookScreen(): ReactElement {
  const { api } = useAccount();
  const { id } = useProject();
  const router = useRouter();
  const refresh = useRefresh();
  const form = useServerForm({
    schema: setWebhook.body,
    values: { url: useRecord(get, { id }).data?.webhook?.url ?? '' },
    async save(body) {
      await api.platformConnection.setWebhook({ id, body });
      await refresh(get);
      return router.goBack;
    },
  });
  return (
    <FormPage title="Webhook" form={form}>
      <FormText
        form={form}
        name="url"
        label="Address"
        hint="A new address gets a new signing secret."
        placeholder="https://example.com/shopbell"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormPage>
  );
}
