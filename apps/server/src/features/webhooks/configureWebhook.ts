import { randomBytes } from 'node:crypto';

import type { DeliveryReport, Webhook } from '@shopbell/contracts';
import { v7 as newId } from 'uuid';

import type { Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { webhooks } from '../../core/db/schema';
import { badField, Refusal } from '../../core/http/refusals';
import { postWebhook, selectWebhook } from './postWebhook';

/** A new address gets a new secret, since it may belong to someone else. */
export async function setWebhook(staff: Staff, url: string): Promise<Webhook> {
  const { services, project } = staff;
  const objection = services.outbound.objectionTo(url);
  if (objection) throw badField('url', objection);

  return Change.apply(staff, async (change) => {
    const [current] = await selectWebhook(change.tx, { projectId: project.id });
    if (current?.url === url) return { url, secret: current.secret };

    const webhook = { url, secret: `whsec_${randomBytes(32).toString('base64')}` };
    await change.tx
      .insert(webhooks)
      .values({ projectId: project.id, ...webhook })
      .onConflictDoUpdate({ target: webhooks.projectId, set: { ...webhook, lastDelivery: null } });
    change.record('project.webhook_set', project);
    return webhook;
  });
}

export async function testWebhook({ services, project, user }: Staff): Promise<DeliveryReport> {
  await services.rates.spend('tests', user.id);
  const delivery = await postWebhook(services, project.id, newId(), {
    type: 'webhook.test',
    timestamp: services.clock.now(),
    data: { projectId: project.id },
  });
  if (!delivery) throw new Refusal('wrong_status', 'Set the webhook address first.');
  return delivery.report;
}
