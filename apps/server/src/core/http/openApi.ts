import { OpenAPIHono, z, type RouteConfig } from '@hono/zod-openapi';
import {
  endpoints,
  errorBody,
  instant,
  webhookData,
  type Access,
  type Endpoint,
} from '@shopbell/contracts';

import { version } from '../../../package.json';
import { paramField } from './input';

const whoMayCall: Record<Access, string> = {
  public: 'Needs no session.',
  user: 'For anyone signed in.',
  superAdmin: 'For super admins.',
  member: 'For anyone with access to the project.',
  projectAdmin: 'For super admins.',
  platform: "For the platform, with the project's API key.",
};

const binary = z.string().meta({ format: 'binary' });

const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } });

function describeBody({ body, takesFile }: Endpoint): NonNullable<RouteConfig['request']>['body'] {
  if (!takesFile) return body && { required: !body.safeParse({}).success, content: asJson(body) };
  return {
    required: true,
    content: { 'multipart/form-data': { schema: z.object({ file: binary }) } },
  };
}

function describeSuccess({ response, creates, repeatable }: Endpoint): RouteConfig['responses'] {
  if (!response) return { 204: { description: 'Done' } };
  const isPhoto = response instanceof z.ZodFile;
  const content = isPhoto ? { 'image/jpeg': { schema: binary } } : asJson(response);
  if (!creates) return { 200: { description: 'Done', content } };
  return {
    201: { description: 'Created', content },
    ...(repeatable && { 200: { description: 'A repeat: the record already stored', content } }),
  };
}

function describe(tag: string, name: string, endpoint: Endpoint): RouteConfig {
  const { access, path } = endpoint;
  const params = (path.match(/(?<=:)\w+/g) ?? []).map((param) => [param, paramField(param)]);
  return {
    operationId: `${tag}.${name}`,
    tags: [tag],
    method: endpoint.method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary: endpoint.summary,
    description: whoMayCall[access],
    security: access === 'public' ? [] : [{ [access === 'platform' ? 'apiKey' : 'session']: [] }],
    request: {
      params: z.object(Object.fromEntries(params)),
      query: endpoint.query,
      body: describeBody(endpoint),
    },
    responses: {
      ...describeSuccess(endpoint),
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function describeWebhook(type: string, data: z.ZodType): RouteConfig {
  const headers = ['id', 'timestamp', 'signature'].map((name) => [`webhook-${name}`, z.string()]);
  const body = z.object({ type: z.literal(type), timestamp: instant, data });
  return {
    method: 'post',
    path: type,
    description: 'Signed as Standard Webhooks describes. Drop repeats by their `webhook-id`.',
    request: {
      headers: z.object(Object.fromEntries(headers)),
      body: { required: true, content: asJson(body) },
    },
    responses: {
      '2XX': { description: "Delivered. For a reply, it may carry the channel's `{ externalId }`" },
      422: { description: 'Refused for good, with `{ reason }`' },
      default: { description: 'Tried again later, as it is after 15 s of silence' },
    },
  };
}

function buildDocument(): { openapi: string } {
  const app = new OpenAPIHono();
  const registry = app.openAPIRegistry;
  for (const name of ['session', 'apiKey']) {
    registry.registerComponent('securitySchemes', name, { type: 'http', scheme: 'bearer' });
  }
  registry.registerComponent('responses', 'Refusal', {
    description: 'Refused, with a message fit to show to a person',
    content: { 'application/json': { schema: z.toJSONSchema(errorBody) as object } },
  });
  for (const [tag, group] of Object.entries(endpoints)) {
    for (const [name, endpoint] of Object.entries<Endpoint>(group)) {
      registry.registerPath(describe(tag, name, endpoint));
    }
  }
  for (const [type, data] of Object.entries(webhookData)) {
    registry.registerWebhook(describeWebhook(type, data));
  }
  return app.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Shopbell', version } });
}

export const openApiDocument = buildDocument();
