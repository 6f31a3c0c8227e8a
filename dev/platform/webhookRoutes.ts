import type { WebhookBody } from '@shopbell/contracts';
import { Hono, type HonoRequest } from 'hono';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

import { isRefusal } from '../apiClient';
import { WEBHOOK_PATH, type Platform, type Shop } from './platform';

/** Undefined unless Shopbell signed it. The signature covers the raw body, so it is read as text. */
async function verify(shop: Shop, request: HonoRequest): Promise<WebhookBody | undefined> {
  try {
    const secret = await shop.webhookSecret();
    if (!secret) return undefined;
    return new Webhook(secret).verify(await request.text(), request.header()) as WebhookBody;
  } catch (error) {
    if (error instanceof WebhookVerificationError || isRefusal(error, 'not_found'))
      return undefined;
    throw error;
  }
}

/** Takes operators' replies from Shopbell and passes them to the customers. */
export function webhookRoutes(platform: Platform): Hono {
  // A real platform keeps these in its database, for seven days.
  const deliveredIds = new Set<string | undefined>();
  const routes = new Hono();

  routes.post(`${WEBHOOK_PATH}/:projectId`, async (http) => {
    const shop = platform.shop(http.req.param('projectId'));
    const event = await verify(shop, http.req);
    if (!event) return http.text('The signature is wrong.', 401);
    // The scripted AI reads the state afresh for each answer, so it has no use for the other types.
    if (event.type !== 'reply.created') return http.body(null, 204);

    const { messageId, ...reply } = event.data;
    const { channels } = await shop.api.getProject();
    const channel = channels.find(({ id }) => id === reply.channelId);

    // A retry carries the same id, and must not reach the customer twice.
    const webhookId = http.req.header('webhook-id');
    if (deliveredIds.has(webhookId)) return http.body(null, 204);
    // 422 is final, and the operator reads the reason. Any other failure is retried.
    if (!channel?.connected) return http.json({ reason: 'The channel is down.' }, 422);

    shop.chats.show({ ...reply, id: messageId, sender: 'operator', sentAt: event.timestamp });
    deliveredIds.add(webhookId);
    return http.body(null, 204);
  });
  return routes;
}
