/** Calls a route such as "GET /me" as an outside program would, without the contracts' client. */
export async function call(url: string, route: string, secret?: string, sent?: unknown) {
  const [method, path] = route.split(' ');
  const isEncoded = [FormData, Uint8Array, ReadableStream].some((kind) => sent instanceof kind);
  const response = await fetch(url + path, {
    method,
    headers: secret ? { authorization: `Bearer ${secret}` } : {},
    body: isEncoded ? sent : JSON.stringify(sent),
    duplex: 'half',
    redirect: 'manual',
  });
  const { status, headers } = response;
  const text = await response.text();
  const body = headers.get('content-type') === 'application/json' ? JSON.parse(text) : text;
  return { status, headers, body };
}
