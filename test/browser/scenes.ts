import type { Shop } from '../support/world';

export const chatPath = (shop: Shop, id: string) => `projects/${shop.id}/conversations/${id}`;

export async function placeOrder(shop: Shop, conversationId?: string) {
  const item = await shop.admin.api.catalog.create({
    id: shop.id,
    body: { type: 'product', name: 'Rye loaf', price: '4.80', currency: 'EUR' },
  });
  const items = [{ catalogItemId: item.id, qty: 2 }];
  const body = { externalId: item.id, customerName: 'Priya Nair', conversationId, items };
  return { item, order: await shop.platform.placeOrder({ body }) };
}

/** Sam holds Tom's chat. */
export async function holdChat(shop: Shop) {
  const sam = await shop.hire('Sam');
  const { conversationId: id } = await shop.customerSays('Tom', 'Is my cake ready?');
  await sam.api.conversations.take({ id });
  async function storedReplies() {
    const { items } = await shop.admin.api.messages.list({ id });
    return items.flatMap(({ sender, text }) => (sender === 'operator' ? text : [])).reverse();
  }
  return { sam, id, path: chatPath(shop, id), storedReplies };
}

/** Lets a test hold back the socket's events, so that the screen falls behind. Reloads the page. */
export async function deafen(phone) {
  let isDeaf = false;
  await phone.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((message) => {
      if (!isDeaf || !String(message).startsWith('42')) socket.send(message);
    });
  });
  await phone.reload({ waitUntil: 'networkidle' });
  isDeaf = true;
}
