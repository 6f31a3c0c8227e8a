import type { PlatformConnection } from '@shopbell/contracts';
import { eq } from 'drizzle-orm';

import type { Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { apiKeys } from '../../core/db/schema';
import { hashSecret, newSecret } from '../../core/secrets';
import { selectWebhook } from '../webhooks/postWebhook';

export async function readConnection({ services, project }: Staff): Promise<PlatformConnection> {
  const [key] = await services.db.select().from(apiKeys).where(eq(apiKeys.projectId, project.id));
  const [webhook] = await selectWebhook(services.db, { projectId: project.id });
  return {
    keyCreatedAt: key?.createdAt ?? null,
    webhook: webhook ? { url: webhook.url, secret: webhook.secret } : null,
    lastDelivery: webhook?.lastDelivery ?? null,
  };
}

export function replaceApiKey(staff: Staff): Promise<{ apiKey: string }> {
  const apiKey = newSecret('sbk');
  return Change.apply(staff, async (change) => {
    const key = { keyHash: hashSecret(apiKey), createdAt: change.now() };
    await change.tx
      .insert(apiKeys)
      .values({ projectId: staff.project.id, ...key })
      .onConflictDoUpdate({ target: apiKeys.projectId, set: key });
    change.record('project.key_created', staff.project);
    return { apiKey };
  });
}
