import type { Api, Channel } from '@shopbell/contracts';

import type { ChatLine } from '../platform/customerChats';
import { WEBHOOK_PATH, type Shop } from '../platform/platform';
import { testOperators } from '../testPeople';
import { listChannels } from './customerActions';

export interface ProjectView {
  id: string;
  name: string;
  channels: Channel[];
  lines: ChatLine[];
  hasTestOperators: boolean;
}

const resumedShops = new WeakSet<Shop>();

/** Picks up where an earlier `npm run dev` left off, whose chats were only in its memory. */
async function resume(admin: Api, shop: Shop, id: string): Promise<void> {
  const { webhook } = await admin.platformConnection.get({ id });
  if (!webhook?.url.includes(WEBHOOK_PATH)) return;
  // That run may have had another port.
  await admin.platformConnection.setWebhook({ id, body: { url: shop.webhookUrl } });

  const query = { limit: 100 };
  const conversations = await admin.conversations.list({ id, query });
  for (const { id: conversationId, channelId, customerHandle } of conversations.items) {
    const { items } = await admin.messages.list({ id: conversationId, query });
    for (const message of items.toReversed()) {
      if (message.deliveryState !== 'sent') continue;
      shop.chats.show({ ...message, channelId, customerHandle });
    }
  }
}

/** Looking at a project does not connect it, so a platform of your own is left in place. */
export async function viewProject(admin: Api, shop: Shop, id: string): Promise<ProjectView> {
  const [{ name, status }, channels, members] = await Promise.all([
    admin.projects.get({ id }),
    listChannels(admin, id),
    admin.members.list({ id, query: { limit: 100 } }),
  ]);
  if (status === 'active' && !resumedShops.has(shop)) {
    await resume(admin, shop, id);
    resumedShops.add(shop);
  }
  const emails = members.items.map(({ email }) => email);
  const hasTestOperators = testOperators.every(({ email }) => emails.includes(email));
  return { id, name, channels, lines: shop.chats.lines, hasTestOperators };
}
