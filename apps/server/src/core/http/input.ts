import { externalIdField, id, limits, type Endpoint } from '@shopbell/contracts';
import { bodyLimit } from 'hono/body-limit';
import type * as z from 'zod';

import { badField, notFound, Refusal } from './refusals';
import type { HttpContext } from './route';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** The path parameters that callers make up. Every other one is an id of ours. */
const CALLER_NAMED = new Set(['installId', 'key']);

export function paramField(name: string): z.ZodType<string> {
  return CALLER_NAMED.has(name) ? externalIdField : id;
}

function explainType(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code !== 'invalid_type') return undefined;
  return issue.input === undefined ? 'This is required.' : `This must be a JSON ${issue.expected}.`;
}

function parse<Value>(schema: z.ZodType<Value>, input: unknown, name = 'body'): Value {
  const result = schema.safeParse(input, { error: explainType });
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, 20)
    .map((issue) => [issue.path.join('.') || name, issue.message] as const);
  throw new Refusal('bad_input', problems[0]?.join(': ') ?? 'The input is not valid.', {
    fields: Object.fromEntries(problems.toReversed()),
  });
}

export function readParams(http: HttpContext): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries<string>(http.req.param())) {
    const param = CALLER_NAMED.has(name)
      ? parse(externalIdField, value, name)
      : id.safeParse(value).data;
    if (param === undefined) throw notFound();
    params[name] = param;
  }
  return params;
}

export function readQuery(http: HttpContext, { query }: Endpoint): unknown {
  if (!query) return undefined;
  const given = Object.entries(http.req.query()).filter(([, value]) => value !== '');
  return parse(query, Object.fromEntries(given));
}

async function limitBody(http: HttpContext, maxSize: number, refuse: () => never): Promise<void> {
  const length = http.req.header('content-length');
  if (Number(length) > maxSize) refuse();
  // Hono's limiter builds a web stream, which is slow, so it is kept for bodies of unknown length.
  if (length !== undefined) return;
  await bodyLimit({ maxSize, onError: refuse })(http, async () => {}).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('bad_input', 'The body was cut off.');
  });
}

function refuseLargeBody(): never {
  throw new Refusal('too_large', `The request is larger than ${limits.bodyBytes / 1024} KB.`);
}

function refuseLargeFile(): never {
  throw new Refusal('too_large', `The photo is larger than ${limits.photoBytes / 1024 ** 2} MB.`);
}

export async function readBody(http: HttpContext, schema: z.ZodType): Promise<unknown> {
  await limitBody(http, limits.bodyBytes, refuseLargeBody);
  let body: unknown;
  try {
    body = JSON.parse((await http.req.text()) || '{}');
  } catch {
    throw new Refusal('bad_input', 'The body is not valid JSON.');
  }
  return parse(schema, body);
}

export async function readFile(http: HttpContext): Promise<Buffer> {
  await limitBody(http, limits.photoBytes + MULTIPART_OVERHEAD_BYTES, refuseLargeFile);
  const form = await http.req.formData().catch(() => undefined);
  const file = form?.get('file');
  if (!(file instanceof File)) throw badField('file', 'Send the photo as the multipart "file".');
  if (file.size > limits.photoBytes) refuseLargeFile();
  return Buffer.from(await file.arrayBuffer());
}
