import type { Person, Shop } from '../support/world';

export const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff de la Santísima Trinidad Ruiz II';

/** A shop with something on every screen, including a very long name and right-to-left text. */
export async function fillBakery(shop: Shop, sam: Person) {
  const { id, platform } = shop;
  const { api } = shop.admin;
  const addChannel = async (kind, label) =>
    (await api.channels.create({ id, body: { kind, label } })).id;
  const instagram = await addChannel('instagram', '@bakerynorth');
  const messenger = await addChannel('messenger', 'Bakery North page');
  const at = (minutesAgo, channelId = shop.channel.id) => ({
    channelId,
    sentAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
  });
  const chat = async (...message) => ({ id: (await shop.customerSays(...message)).conversationId });

  const addItem = (type, name, price, description, available = true) =>
    api.catalog.create({
      id,
      body: { type, name, price, description, available, currency: 'EUR' },
    });
  await addItem('product', 'Rye loaf', '4.80', 'Dark, with caraway', false);
  const loaf = await addItem('product', 'Sourdough loaf', '5.50', 'Baked every morning');
  const tart = await addItem('product', 'Lemon tart', '22', 'Serves eight');
  await addItem('service', 'Delivery', '6', 'Within five kilometres');
  const partner = await api.partners.create({
    id,
    body: { name: 'Mill & Stone', kind: 'Supplier', contactNote: 'Order flour by Thursday' },
  });
  await platform.registerJourney({
    key: 'cake',
    body: { name: 'Cake order', trigger: 'A customer asks about a cake' },
  });
  await api.members.invite({ id, body: { email: 'kim@example.com', role: 'operator' } });
  await platform.setChannelStatus({ id: messenger, body: { connected: false } });

  const long = await chat(LONG_NAME, 'مرحبا، هل لديكم خبز بدون غلوتين اليوم؟', at(3000));
  await api.conversations.close({
    ...(await chat('Erik Lund', 'Thanks!', at(1500, messenger))),
    body: {},
  });
  const priya = await chat('Priya Nair', 'When will my order be ready?', at(28, instagram));
  await api.conversations.take(priya);
  await api.messages.reply({ ...priya, body: { clientId: '1', text: 'It will be ready by 4.' } });
  const voice = { attachment: { kind: 'audio', url: 'https://example.com/a.ogg' } };
  await sam.api.conversations.take(await chat('Mei Tanaka', undefined, { ...at(11), ...voice }));
  await shop.aiSays('Amira Khalil', 'We open at 7 tomorrow.', at(6, messenger));

  const tom = await chat(
    'Tom Becker',
    'The cake just arrived and the name on it is spelled wrong',
    at(4),
  );
  await shop.aiSays('Tom Becker', 'I am sorry about that. Could you send a photo?', at(4));
  const place = (customerName, { id: conversationId }) => {
    const items = [
      { catalogItemId: loaf.id, qty: 3 },
      { catalogItemId: tart.id, qty: 1 },
    ];
    return platform.placeOrder({
      body: { externalId: customerName, customerName, conversationId, items },
    });
  };
  const delivered = await place('Tom Becker', tom);
  for (const from of ['new', 'confirmed'])
    await sam.api.orders.advance({ id: delivered.id, body: { from } });
  await place(LONG_NAME, long);
  const order = await place('Priya Nair', priya);
  await api.orders.advance({ id: order.id, body: { from: 'new' } });
  await chat('Tom Becker', 'I want a refund, the party is at 5');
  await chat('Lucía Ortega', 'quiero hablar con una persona', at(0, instagram));

  return { tom, priya, long, order, loaf, partner };
}
