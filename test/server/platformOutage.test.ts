import { setTimeout as pause } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { startReceiver } from '../support/httpReceiver';
import { startProductionServer } from '../support/productionServer';
import { startProxy } from '../support/tcpProxy';
import type { Shop, World } from '../support/world';

const OUTAGE_MS = 60_000;

/** A shop whose platform the test can make fail, and the replies that it has accepted. */
async function openFrailShop(world: World) {
  const shop = await world.openShop();
  const platform = await startReceiver((body) => JSON.parse(body.toString()).data);
  const network = await startProxy(platform.url);
  for (const stop of [platform.stop, network.stop]) world.onEnd(stop);
  await shop.admin.api.platformConnection.setWebhook({ id: shop.id, body: { url: network.url } });

  const frail = { ...shop, network, accepted: [], fault: undefined };
  platform.answer = (data) => {
    const failure = frail.fault?.(data);
    if (!failure && data.messageId) frail.accepted.push(data);
    return failure || { status: 200 };
  };
  return frail;
}

async function holdChat(shop: Shop & { accepted }, name: string) {
  const { api } = shop.admin;
  const { conversationId: id } = await shop.customerSays(name, 'Hi');
  await api.conversations.take({ id });
  return {
    reply: (text: string) => api.messages.reply({ id, body: { clientId: text, text } }),
    delivered: () =>
      shop.accepted.filter((data) => data.conversationId === id).map(({ text }) => text),
  };
}

test(
  'platforms that hang, fail or are down for a minute delay nobody else, and then catch up in order',
  { timeout: 180_000 },
  async () => {
    const world = await startProductionServer();
    onTestFinished(() => world.end());
    const [hanging, failing, down] = await Promise.all([world, world, world].map(openFrailShop));
    const stuck = await Promise.all([hanging, failing, down].map((shop) => holdChat(shop, 'Tom')));
    const unaffected = [
      await holdChat(failing, 'Eva'),
      await holdChat(await openFrailShop(world), 'Tom'),
    ];
    const phone = await world.addPhone(await world.admin());

    hanging.fault = () => new Promise(() => {});
    failing.fault = ({ customerHandle }) => customerHandle === '@Tom' && { status: 500 };
    down.network.cut();
    const outageEnd = Date.now() + OUTAGE_MS;

    // More status webhooks than one project may have in flight, and none of them is answered.
    for (let index = 0; index < 60; index++) await hanging.customerSays(`Lou ${index}`, 'refund');
    await expect.poll(() => phone.heard('push')).toHaveLength(60);

    const texts = [];
    while (Date.now() < outageEnd) {
      texts.push(`Reply ${texts.length}`);
      for (const chat of [...stuck, ...unaffected]) await chat.reply(texts.at(-1));
      // Sooner than a hanging webhook times out, so these cannot have waited behind one.
      for (const chat of unaffected)
        await expect.poll(chat.delivered, { timeout: 10_000 }).toEqual(texts);
      await pause(2000);
    }
    expect(stuck.flatMap((chat) => chat.delivered())).toEqual([]);

    hanging.fault = failing.fault = undefined;
    down.network.mend();
    await expect
      .poll(() => stuck.map((chat) => chat.delivered()), { timeout: 40_000 })
      .toEqual([texts, texts, texts]);
  },
);
