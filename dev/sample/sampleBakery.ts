import { randomUUID } from 'node:crypto';

import type { Api, OrderDetail } from '@shopbell/contracts';

import type { Platform, Shop } from '../platform/platform';
import { relayMessage } from '../platform/relayMessage';
import { toCustomer } from '../playground/customerActions';
import { inviteTestOperators, type TestSessions } from '../testSessions';
import { catalog, journeys, partners, quietChats, type Basket } from './bakeryData';
import { usualChannels, type CustomerName } from './customers';

const NAME = 'Sample Bakery';
const DAY_MINUTES = 24 * 60;

type ItemIds = Record<keyof Basket, string>;

interface Chat {
  id: string;
  says(sender: 'customer' | 'ai', text: string): Promise<unknown>;
  orders(basket: Basket): Promise<OrderDetail>;
}

async function stockShelves(admin: Api, shop: Shop, id: string): Promise<ItemIds> {
  await admin.settings.update({ id, body: { handoffKeywords: ['human', 'refund', 'complaint'] } });
  await inviteTestOperators(admin, id);
  for (const body of partners) await admin.partners.create({ id, body });
  for (const journey of journeys) await shop.api.registerJourney(journey);

  const itemIds: Record<string, string> = {};
  for (const [name, details] of Object.entries(catalog)) {
    const item = await admin.catalog.create({ id, body: { name, currency: 'EUR', ...details } });
    itemIds[name] = item.id;
  }
  return itemIds as ItemIds;
}

async function fill({ Ada, Sam }: TestSessions, shop: Shop, projectId: string): Promise<void> {
  const itemIds = await stockShelves(Ada, shop, projectId);
  const advance = (staff: Api, { id, status }: OrderDetail): Promise<OrderDetail> =>
    staff.orders.advance({ id, body: { from: status } });

  async function customerWrites(
    name: CustomerName,
    minutesAgo: number,
    opening: string,
  ): Promise<Chat> {
    const customer = await toCustomer(Ada, projectId, { name, channel: usualChannels[name] });
    const sentAt = new Date(Date.now() - minutesAgo * 60_000).toISOString();
    const says = (sender: 'customer' | 'ai', text: string) =>
      relayMessage(shop, customer, { sender, text, sentAt });
    const { conversationId } = await says('customer', opening);

    function orders(basket: Basket): Promise<OrderDetail> {
      const items = Object.entries(basket).map(([item, qty]) => ({
        catalogItemId: itemIds[item as keyof Basket],
        qty,
      }));
      const body = { externalId: randomUUID(), conversationId, customerName: name, items };
      return shop.api.placeOrder({ body });
    }
    return { id: conversationId, says, orders };
  }

  const baskets: Partial<Record<CustomerName, Basket>> = {
    'Kwame Mensah': { 'Cinnamon bun': 12, Delivery: 1 },
    'Chloé Martin': { 'Baking class': 2 },
  };
  for (const [index, [name, question, answer]] of quietChats.entries()) {
    const chat = await customerWrites(name, 3 * DAY_MINUTES - index * 300, question);
    await chat.says('ai', answer);
    if (baskets[name]) await advance(Sam, await chat.orders(baskets[name]));
  }

  const erik = await customerWrites('Erik Lund', DAY_MINUTES, 'Thanks!');
  await Sam.conversations.close({ id: erik.id, body: {} });

  const tom = await customerWrites(
    'Tom Becker',
    3,
    'The cake just arrived and the name on it is spelled wrong',
  );
  await tom.says('ai', 'I am sorry about that. Could you send a photo?');
  await advance(Sam, await advance(Sam, await tom.orders({ 'Birthday cake': 1 })));

  const joao = await customerWrites('João Reis', 40, 'Could you keep a rye loaf for me?');
  const priya = await customerWrites('Priya Nair', 28, 'When will my order be ready?');
  const mei = await customerWrites('Mei Tanaka', 11, 'Can you do a wedding cake for eighty?');
  const amira = await customerWrites(
    'Amira Khalil',
    6,
    'When can I collect two lemon tarts and a bun?',
  );
  const lucia = await customerWrites('Lucía Ortega', 2, 'Hola, ¿tienen pan sin gluten?');
  await lucia.says('ai', 'Lo siento, todos nuestros panes llevan gluten.');

  await Sam.catalog.update({ id: itemIds['Rye loaf'], body: { available: false } });
  await joao.says('ai', 'The rye is sold out today, sorry.');
  await Ada.conversations.take({ id: priya.id });
  const reply = { clientId: randomUUID(), text: 'It will be ready by 4.' };
  await Ada.messages.reply({ id: priya.id, body: reply });
  await advance(Ada, await priya.orders({ 'Sourdough loaf': 3, 'Lemon tart': 1 }));
  await Sam.conversations.take({ id: mei.id });
  await amira.says('ai', 'We open at 7 tomorrow.');
  await amira.orders({ 'Lemon tart': 2, 'Cinnamon bun': 1 });

  await customerWrites('Tom Becker', 0, 'I want a refund, the party is at 5');
  await customerWrites('Lucía Ortega', 0, 'quiero hablar con una persona');
}

/** A busy morning at a bakery, made through the public API. Archive it to get a fresh one. */
export async function ensureSampleBakery(
  sessions: TestSessions,
  platform: Platform,
): Promise<string> {
  const { projects } = sessions.Ada;
  const { items } = await projects.list({ query: { limit: 100 } });
  const existing = items.find(({ name }) => name === NAME);
  if (existing) return existing.id;

  const { id } = await projects.create({ body: { name: NAME, timezone: 'Europe/Berlin' } });
  await fill(sessions, platform.shop(id), id);
  return id;
}
