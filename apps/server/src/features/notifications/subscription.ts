import { ECDH } from 'node:crypto';

import * as z from 'zod';

import type { Outbound } from '../../core/http/outbound';
import { badField } from '../../core/http/refusals';

const subscription = z.object({
  endpoint: z.string(),
  keys: z.object({
    p256dh: z.string().refine((key) => Buffer.from(key, 'base64url').length === 65),
    auth: z.string().refine((secret) => Buffer.from(secret, 'base64url').length >= 16),
  }),
});

export function readSubscription(pushToken: string): z.infer<typeof subscription> {
  try {
    const parsed = subscription.parse(JSON.parse(pushToken));
    // Throws for a point that is not on the curve.
    ECDH.convertKey(parsed.keys.p256dh, 'prime256v1', 'base64url');
    return parsed;
  } catch {
    throw badField('pushToken', 'Use "link", or a Web Push subscription as JSON text.');
  }
}

export function checkSubscription(pushToken: string, outbound: Outbound): void {
  const objection = outbound.objectionTo(readSubscription(pushToken).endpoint);
  if (objection) throw badField('pushToken', objection);
}
