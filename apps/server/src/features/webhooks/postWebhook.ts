import type { DeliveryReport, WebhookBody } from '@shopbell/contracts';
import { and, eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';

import { SECOND, shift } from '../../core/clock';
import { prepared, type Slots } from '../../core/db/prepared';
import { webhooks } from '../../core/db/schema';
import { isSuccess, type Reply } from '../../core/http/outbound';
import type { Services } from '../../core/services';

export const selectWebhook = prepared((db, $: Slots<{ projectId: string }>) =>
  db.select().from(webhooks).where(eq(webhooks.projectId, $.projectId)),
);

export interface Delivery {
  reply: Reply;
  report: DeliveryReport;
}

function describe(reply: Reply): string {
  return reply.status === 'unreachable'
    ? `The platform could not be reached (${reply.cause}).`
    : `The platform answered ${reply.status}.`;
}

/** Makes one signed attempt. Undefined when the project has no webhook. */
export async function postWebhook(
  { db, clock, outbound }: Services,
  projectId: string,
  webhookId: string,
  body: WebhookBody,
): Promise<Delivery | undefined> {
  const [webhook] = await selectWebhook(db, { projectId });
  if (!webhook) return undefined;

  const payload = JSON.stringify(body);
  // The platform checks this against its own wall clock.
  const signedAt = new Date();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': webhookId,
    'webhook-timestamp': Math.floor(signedAt.getTime() / SECOND),
    'webhook-signature': new Webhook(webhook.secret).sign(webhookId, signedAt, payload),
  };
  const reply = await outbound.post(webhook.url, headers, payload);

  const report = { ok: isSuccess(reply), detail: describe(reply), at: clock.now() };
  const last = webhook.lastDelivery;
  // In a rush, the same result is not worth a write for every delivery.
  if (last?.detail !== report.detail || last.at < shift(report.at, -SECOND)) {
    await db
      .update(webhooks)
      .set({ lastDelivery: report })
      .where(and(eq(webhooks.projectId, projectId), eq(webhooks.url, webhook.url)));
  }
  return { reply, report };
}
