import { bindApi, type Api, type Call, type ErrorDetails } from '@shopbell/contracts';

export class Refused extends Error {
  declare readonly code: ErrorDetails['code'];

  constructor(
    readonly status: number,
    details: ErrorDetails,
  ) {
    super(details.message);
    Object.assign(this, details);
  }
}

async function send(
  serverUrl: string,
  secret: string | undefined,
  { endpoint, address, body }: Call,
): Promise<unknown> {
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
}

export function isRefusal(error: unknown, code: ErrorDetails['code']): boolean {
  return error instanceof Refused && error.code === code;
}

/** A plain caller of the public API, for stand-ins, tests and benchmarks. */
export function apiClient(serverUrl: string, secret?: string): Api {
  return bindApi((call) => send(serverUrl, secret, call));
}

/** Obtains its session or key at the first call, and again whenever the server has dropped it. */
export function renewingClient(serverUrl: string, obtainSecret: () => Promise<string>): Api {
  let secret: Promise<string> | undefined;
  const current = (): Promise<string> =>
    (secret ??= obtainSecret().catch((error: unknown) => {
      secret = undefined;
      throw error;
    }));

  return bindApi(async (call) => {
    const tried = current();
    try {
      return await send(serverUrl, await tried, call);
    } catch (error) {
      if (!isRefusal(error, 'unauthenticated')) throw error;
      if (secret === tried) secret = undefined;
      return send(serverUrl, await current(), call);
    }
  });
}
