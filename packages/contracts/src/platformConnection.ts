import * as z from 'zod';

import type { Endpoint } from './endpoint';
import { instant, textField } from './fields';
import { limits } from './limits';

const deliveryReport = z.object({ ok: z.boolean(), detail: z.string(), at: instant });
export type DeliveryReport = z.infer<typeof deliveryReport>;

const webhook = z.object({ url: z.string(), secret: z.string() });
export type Webhook = z.infer<typeof webhook>;

const platformConnection = z.object({
  keyCreatedAt: instant.nullable(),
  webhook: webhook.nullable(),
  lastDelivery: deliveryReport.nullable(),
});
export type PlatformConnection = z.infer<typeof platformConnection>;

const ADDRESS_ERROR = 'Enter a full address, such as https://example.com/shopbell.';

export const platformConnectionEndpoints = {
  get: {
    method: 'GET',
    path: '/projects/:id/platform',
    summary: 'How the platform is connected',
    access: 'projectAdmin',
    response: platformConnection,
  },
  createKey: {
    method: 'POST',
    path: '/projects/:id/platform/key',
    summary: 'Make the API key, replacing the one before; it is shown once',
    access: 'projectAdmin',
    response: z.object({ apiKey: z.string() }),
    creates: true,
  },
  setWebhook: {
    method: 'PUT',
    path: '/projects/:id/platform/webhook',
    summary: 'Set where webhooks go',
    access: 'projectAdmin',
    body: z.object({
      url: textField(limits.url, ADDRESS_ERROR).regex(/^https?:\/\/\S+$/i, ADDRESS_ERROR),
    }),
    response: webhook,
  },
  testWebhook: {
    method: 'POST',
    path: '/projects/:id/platform/webhook/test',
    summary: 'Send a signed test webhook and report the answer',
    access: 'projectAdmin',
    response: deliveryReport,
  },
} as const satisfies Record<string, Endpoint>;
