import type { WebhookEvent } from '@shopbell/contracts';
import { v7 as newId } from 'uuid';

import type { Change } from '../../core/change';
import { DAY, HOUR, SECOND, shift } from '../../core/clock';
import { backOff, defineJob, handleJob } from '../../core/outbox/jobs';
import { postWebhook } from './postWebhook';

export const FINAL_REFUSAL = 422;

const webhookJob = defineJob<{ projectId: string; webhookId: string; event: WebhookEvent }>(
  'webhook',
  32,
);

/** Webhooks about one record arrive in order. */
export function tellPlatform(
  change: Change,
  record: { id: string; projectId: string },
  event: WebhookEvent,
): void {
  const { id, projectId } = record;
  const payload = { projectId, webhookId: newId(), event };
  change.enqueue(webhookJob, payload, { line: id, lane: projectId });
}

export const deliverWebhook = handleJob(webhookJob, async (services, payload, attempt) => {
  const { projectId, webhookId, event } = payload;
  const body = { ...event, timestamp: attempt.createdAt };
  const delivery = await postWebhook(services, projectId, webhookId, body);
  if (!delivery || delivery.report.ok || delivery.reply.status === FINAL_REFUSAL) return undefined;

  const now = services.clock.now();
  if (now > shift(attempt.createdAt, DAY)) {
    services.log.warn({ projectId, type: event.type }, 'A webhook was given up after a day');
    return undefined;
  }
  // A short outage drains soon after it ends; a long one is not hammered.
  const askedMs = delivery.reply.retryAfterMs;
  const isBrief = attempt.attempts <= 20 && askedMs === undefined;
  return backOff(now, attempt, { longestWaitMs: isBrief ? 15 * SECOND : HOUR, askedMs });
});
