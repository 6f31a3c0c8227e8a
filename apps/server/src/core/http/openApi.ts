import { OpenAPIHono, z, type RouteConfig } from '@hono/zod-openapi';
import { endpoints, errorBody, type Access, type Endpoint } from '@shopbell/contracts';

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
  if (!takesFile) return body && { content: asJson(body) };
  return { content: { 'multipart/form-data': { schema: z.object({ file: binary }) } } };
}

function describeSuccess({ response, creates }: Endpoint): RouteConfig['responses'] {
  if (!response) return { 204: { description: 'Done' } };
  const isPhoto = response instanceof z.ZodFile;
  const content = isPhoto ? { 'image/jpeg': { schema: binary } } : asJson(response);
  if (!creates) return { 200: { description: 'Done', content } };
  return {
    201: { description: 'Created', content },
    200: { description: 'A repeat: the record already stored', content },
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
  return app.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Shopbell', version } });
}

export const openApiDocument = buildDocument();
