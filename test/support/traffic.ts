import { setTimeout as pause } from 'node:timers/promises';

import { expect } from 'vitest';

import type { ProductionServer } from './productionServer';
import { until } from './until';

/** In every message, so that a test can look for it where no message belongs. */
const PRIVATE_WORDS = 'my door code';
const RECOVERY = { timeout: 30_000, interval: 100 };

/** Repeats a call while the server is away, as the platform and the app do. */
async function insist<Answer>(call: () => Promise<Answer>) {
  const unlessAway = (error) => {
    if (error.status !== undefined && error.status !== 503) throw error;
  };
  return (await until(() => call().catch(unlessAway), RECOVERY.timeout)) as Answer;
}

/** What a platform acts on, since it drops repeats by their webhook id. */
const withoutRepeats = (webhooks) => [...new Map(webhooks.map((hook) => [hook.id, hook])).values()];

/** Customers write and ask for a human, and an operator replies, until told to stop. */
export async function startTraffic(world: ProductionServer) {
  const shop = await world.openShop();
  const sam = await shop.hire('Sam');
  const phone = await world.addPhone(sam);
  phone.socket.on('connect_error', () => phone.socket.active || phone.socket.connect());

  const texts: string[] = [];
  const handoffs: string[] = [];
  const repliesByChat = new Map<string, string[]>();

  const write = (name: string, text: string) =>
    insist(() => shop.customerSays(name, text, { externalId: text }));
  const actors = {
    chat: (text) => write('Tom', text),
    async refund(text) {
      handoffs.push((await write(`Eva ${handoffs.length}`, text)).conversationId);
    },
  };
  for (const name of ['Kim', 'Lou']) {
    const { conversationId: id } = await write(name, 'Hi');
    await sam.api.conversations.take({ id });
    repliesByChat.set(id, []);
    actors[name] = async (text) => {
      await insist(() => sam.api.messages.reply({ id, body: { clientId: text, text } }));
      repliesByChat.get(id).push(text);
    };
  }

  let isRunning = true;
  world.onEnd(() => (isRunning = false));
  const acting = Promise.allSettled(
    Object.entries(actors).map(async ([topic, act]) => {
      for (let turn = 0; isRunning; turn++) {
        const text = `${topic}: ${PRIVATE_WORDS} is ${turn}`;
        await act(text);
        texts.push(text);
        await pause(20);
      }
    }),
  );

  async function expectNothingLost() {
    isRunning = false;
    expect((await acting).filter(({ status }) => status === 'rejected')).toEqual([]);
    const stored = await world.database.rows(`select text from messages where text <> 'Hi'`);
    expect(stored.map(({ text }) => text).sort()).toEqual(texts.toSorted());

    const outstanding = async () => {
      const rung = new Set(phone.heard('push').map(({ targetId }) => targetId));
      const unsent = await world.database.rows(
        `select id from messages where delivery_state <> 'sent'`,
      );
      return { handoffs: handoffs.filter((id) => !rung.has(id)).length, replies: unsent.length };
    };
    await expect.poll(outstanding, RECOVERY).toEqual({ handoffs: 0, replies: 0 });

    for (const [id, replies] of repliesByChat) {
      const arrived = shop.replies().filter(({ data }) => data.conversationId === id);
      expect(withoutRepeats(arrived).map(({ data }) => data.text)).toEqual(replies);
    }
    const { length } = handoffs;
    expect(await shop.counts()).toMatchObject({
      openHandoffs: length,
      unacknowledgedAlerts: length,
    });
  }

  return {
    secrets: [PRIVATE_WORDS, sam.token, shop.apiKey],
    /** Waits until this many more calls have been acknowledged. */
    flow(calls: number) {
      const target = texts.length + calls;
      return until(() => texts.length >= target);
    },
    expectNothingLost,
  };
}
