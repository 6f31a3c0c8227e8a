import { channelInput, channelKindNames, endpoints, type Channel } from '@shopbell/contracts';
import type { ReactElement } from 'react';

import { optionsOf } from '../common/words';
import { FormSelect, FormSwitch, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useServerForm } from '../forms/useServerForm';
import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { useRefresh } from '../state/useRefresh';

export function ChannelForm({ channel }: { channel?: Channel }): ReactElement {
  const { api } = useAccount();
  const { id } = useProject();
  const router = useRouter();
  const refresh = useRefresh();
  const form = useServerForm({
    schema: channelInput,
    values: channel ?? { kind: 'whatsapp', label: '', connected: true },
    async save(body, edits) {
      await (channel
        ? api.channels.update({ id: channel.id, body: edits })
        : api.channels.create({ id, body }));
      await refresh(endpoints.channels.list);
      return router.goBack;
    },
  });
  return (
    <FormPage title={channel ? 'Edit channel' : 'New channel'} form={form}>
      <FormSelect form={form} name="kind" label="Kind" options={optionsOf(channelKindNames)} />
      <FormText
        form={form}
        name="label"
        label="Label"
        hint="What your team calls it, such as its number or page."
      />
      <FormSwitch
        form={form}
        name="connected"
        label="Connected"
        detail="Your platform also reports this"
      />
    </FormPage>
  );
}
