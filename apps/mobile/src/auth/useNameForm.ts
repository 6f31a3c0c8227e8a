import { endpoints } from '@shopbell/contracts';

import { useServerForm, type ServerForm } from '../forms/useServerForm';
import { useAccount } from '../state/contexts';
import { useUser } from '../state/queries';
import { keyOf } from '../state/queryKeys';

type Name = { displayName?: string };

const schema = endpoints.auth.updateMe.body.pick({ displayName: true });

export function useNameForm(afterwards?: () => void): ServerForm<Name, Name> {
  const { api, queryClient } = useAccount();
  return useServerForm({
    schema,
    values: { displayName: useUser().displayName },
    async save(body) {
      queryClient.setQueryData(keyOf(null, endpoints.auth.me), await api.auth.updateMe({ body }));
      return afterwards;
    },
  });
}
