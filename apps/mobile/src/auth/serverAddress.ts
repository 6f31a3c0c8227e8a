import { endpoints } from '@shopbell/contracts';

import { refuseField } from '../api/ApiError';
import { createApi } from '../api/httpClient';

// A whole link from a mail is as good as the bare host name.
const ADDRESS = /^(?:(https?):\/\/)?([^\s/?#@:]+(?::\d+)?)(?:[/?#]\S*)?$/;

/** The origin of the Shopbell server at a typed address, once it has answered as one. */
export async function findServer(typed: string): Promise<string> {
  const [, scheme = 'https', host] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) refuseField('address', 'Enter an address such as shopbell.example.com.');

  const serverUrl = `${scheme}://${host}`;
  const answer = await createApi({ serverUrl })
    .system.health()
    .catch(() => undefined);
  if (endpoints.system.health.response.safeParse(answer).success) return serverUrl;
  const hint = scheme === 'http' ? 'The address must use HTTPS.' : 'Check it and your connection.';
  return refuseField('address', `No Shopbell server answers at ${serverUrl}. ${hint}`);
}
