import { createECDH, randomBytes } from 'node:crypto';

import type { Push } from '@shopbell/contracts';
import ece from 'http_ece';

import { startReceiver } from './httpReceiver';

/** Plays a browser and its push service: holds a subscription's keys and decrypts what arrives. */
export async function startPushService() {
  const privateKey = createECDH('prime256v1');
  const p256dh = privateKey.generateKeys('base64url');
  const auth = randomBytes(16).toString('base64url');
  const service = await startReceiver((body, headers) => {
    const plain = ece.decrypt(body, { version: 'aes128gcm', privateKey, authSecret: auth });
    return { ...(JSON.parse(plain) as Push), headers, bytes: body.length };
  });
  service.answer = () => ({ status: 201 });
  return Object.assign(service, {
    pushToken: JSON.stringify({ endpoint: service.url, keys: { p256dh, auth } }),
  });
}
