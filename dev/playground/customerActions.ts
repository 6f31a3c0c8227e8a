import { randomUUID } from 'node:crypto';

import {
  channelKindNames,
  channelKinds,
  type Api,
  type Channel,
  type OrderDetail,
} from '@shopbell/contracts';

import { Refusal } from '../../apps/server/src/core/http/refusals';
import type { Shop } from '../platform/platform';
import type { Customer } from '../platform/relayMessage';
import { itemsOnSale } from '../platform/scriptedAi';
import { findChannel, handleOf, linesOf, type Persona } from './persona';

export async function listChannels(admin: Api, id: string): Promise<Channel[]> {
  return (await admin.channels.list({ id, query: { limit: 100 } })).items;
}

function addChannel(admin: Api, id: string, wanted: string): Promise<Channel> {
  const kind = channelKinds.find((each) => each === wanted);
  if (!kind) throw new Refusal('not_found', 'This project has no such channel.');
  return admin.channels.create({ id, body: { kind, label: channelKindNames[kind] } });
}

export async function toCustomer(
  admin: Api,
  projectId: string,
  { name, channel }: Persona,
): Promise<Customer> {
  const { id } =
    findChannel(await listChannels(admin, projectId), channel) ??
    (await addChannel(admin, projectId, channel));
  return { channelId: id, customerHandle: handleOf(name), customerName: name };
}

/** Orders the two newest items on sale, linked to the customer's chat if they have one. */
export async function placeOrder(shop: Shop, customer: Customer): Promise<OrderDetail> {
  const onSale = await itemsOnSale(shop.api);
  const items = onSale
    .filter(({ currency }) => currency === onSale[0]?.currency)
    .slice(0, 2)
    .map(({ id }, index) => ({ catalogItemId: id, qty: index + 1 }));
  if (items.length === 0) {
    const advice = 'The catalog has nothing to order. Add a product in the Catalog tab first.';
    throw new Refusal('wrong_status', advice);
  }
  const { customerName, channelId } = customer;
  const conversationId = linesOf(shop.chats.lines, customerName, channelId)[0]?.conversationId;
  return shop.api.placeOrder({
    body: { externalId: randomUUID(), conversationId, customerName, items },
  });
}
