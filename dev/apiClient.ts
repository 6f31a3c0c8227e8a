import { bindApi, type Api, type ErrorDetails } from '@shopbell/contracts';

export class Refused extends Error {
  constructor(
    readonly status: number,
    details: ErrorDetails,
  ) {
    super(details.message);
    Object.assign(this, details);
  }
}

/** A plain caller of the public API, for stand-ins, tests and benchmarks. */
export function apiClient(serverUrl: string, secret?: string): Api {
  return bindApi(async ({ endpoint, address, body }) => {
    const response = await fetch(serverUrl + address, {
      method: endpoint.method,
      headers: {
        'content-type': 'application/json',
        ...(secret && { authorization: `Bearer ${secret}` }),
      },
      body: JSON.stringify(body),
    });
    if (response.status === 204) return undefined;
    const answer: unknown = await response.json();
    if (!response.ok) throw new Refused(response.status, (answer as { error: ErrorDetails }).error);
    return answer;
  });
}
