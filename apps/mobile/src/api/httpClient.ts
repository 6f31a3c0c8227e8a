import { bindApi, errorBody, limits, type Api, type Call } from '@shopbell/contracts';

import { ApiError } from './ApiError';

export interface Credentials {
  serverUrl: string;
  token?: string;
  onExpired?(): void;
}

export function unreachable(isTimeout = false): ApiError {
  const cause = isTimeout ? 'The server did not answer in time.' : 'The server cannot be reached.';
  return new ApiError({ code: 'unreachable', message: `${cause} Check your connection.` });
}

/** Anything that is not Shopbell's own JSON came from something in between, such as a proxy. */
export function readAnswer({ onExpired }: Credentials, status: number, text: string): unknown {
  if (status === 204) return undefined;
  let answer: unknown;
  try {
    answer = JSON.parse(text);
  } catch {
    throw unreachable();
  }
  if (status < 300) return answer;

  const refusal = errorBody.safeParse(answer).data?.error;
  if (refusal?.code === 'unauthenticated') onExpired?.();
  throw refusal ? new ApiError(refusal) : unreachable();
}

export async function send(
  credentials: Credentials,
  { endpoint, address, body }: Call,
): Promise<unknown> {
  const { serverUrl, token } = credentials;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), limits.requestTimeoutMs);
  try {
    const response = await fetch(serverUrl + address, {
      method: endpoint.method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
      signal: timeout.signal,
    });
    return readAnswer(credentials, response.status, await response.text());
  } catch (error) {
    throw error instanceof ApiError ? error : unreachable(timeout.signal.aborted);
  } finally {
    clearTimeout(timer);
  }
}

export function createApi(credentials: Credentials): Api {
  return bindApi((call) => send(credentials, call));
}
