import type { Api } from '@shopbell/contracts';

import { renewingClient } from '../apiClient';
import { CustomerChats } from './customerChats';

// A platform is the back end that holds a business's channels and its AI. This one uses only
// Shopbell's public API: relayMessage.ts is the way in, and webhookRoutes.ts the way out.

export const WEBHOOK_PATH = '/stand-in/webhooks';

/** What the platform holds for one project. */
export interface Shop {
  /** The /platform routes, called with the project's API key. */
  api: Api['platform'];
  chats: CustomerChats;
  webhookUrl: string;
  webhookSecret(): Promise<string | undefined>;
}

interface ErrorLog {
  error(details: { err: unknown }, message: string): void;
}

export interface Platform {
  shop(projectId: string): Shop;
  log: ErrorLog;
}

/**
 * A real platform is given its key and webhook secret by a super admin, who copies them from
 * Settings. This one takes those steps itself, at its first call for a project.
 */
export function createPlatform(serverUrl: string, admin: Api, log: ErrorLog): Platform {
  const shops = new Map<string, Shop>();

  function openShop(id: string): Shop {
    const webhookUrl = `${serverUrl}${WEBHOOK_PATH}/${id}`;
    async function connect(): Promise<string> {
      await admin.platformConnection.setWebhook({ id, body: { url: webhookUrl } });
      return (await admin.platformConnection.createKey({ id })).apiKey;
    }
    const shop: Shop = {
      api: renewingClient(serverUrl, connect).platform,
      chats: new CustomerChats(),
      webhookUrl,
      webhookSecret: async () => (await admin.platformConnection.get({ id })).webhook?.secret,
    };
    shops.set(id, shop);
    return shop;
  }

  return { shop: (projectId) => shops.get(projectId) ?? openShop(projectId), log };
}
