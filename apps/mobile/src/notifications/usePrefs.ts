import { endpoints, type DevicePrefs } from '@shopbell/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../state/contexts';
import { recordOptions } from '../state/queries';
import { usePagerState } from './pager';

interface Prefs {
  read: UseQueryResult<DevicePrefs>;
  save(switched: Partial<DevicePrefs>): Promise<void>;
}

export function usePrefs(projectId: string): Prefs {
  const account = useAccount();
  const { api, installId, queryClient } = account;
  const options = recordOptions(account, projectId, endpoints.notifications.getPrefs, {
    installId,
    projectId,
  });
  return {
    read: useQuery({ ...options, enabled: usePagerState().pushToken !== undefined }),
    async save(body) {
      const saved = await api.notifications.setPrefs({ installId, projectId, body });
      // Only this switch is taken from the answer, since another may have been saved meanwhile.
      queryClient.setQueryData<DevicePrefs>(options.queryKey, (held) => ({
        ...saved,
        ...held,
        ...body,
      }));
    },
  };
}
