import { randomUUID } from 'node:crypto';

import type { Turn } from '@shopbell/contracts';

import { isRefusal } from '../apiClient';
import type { Shop } from './platform';
import { holdingLine, think } from './scriptedAi';

export interface Customer {
  channelId: string;
  customerHandle: string;
  customerName: string;
}

interface Utterance {
  sender: 'customer' | 'ai';
  text: string;
  sentAt?: string;
  holdingLine?: boolean;
}

/** Shopbell hears every message first, so that the AI can never talk over an operator. */
export async function relayMessage(
  shop: Shop,
  customer: Customer,
  utterance: Utterance,
): Promise<Turn> {
  const message = { ...customer, sentAt: new Date().toISOString(), ...utterance };
  // A real platform uses the channel's id for the message, which makes a retry safe.
  const turn = await shop.api.postMessage({ body: { ...message, externalId: randomUUID() } });
  shop.chats.show({ ...message, id: turn.messageId, conversationId: turn.conversationId });
  return turn;
}

/** Lets the AI respond to a customer's message, given the turn that relaying it returned. */
export async function respond(
  shop: Shop,
  customer: Customer,
  question: string,
  turn: Turn,
): Promise<void> {
  async function say(answer: Omit<Utterance, 'sender'>): Promise<void> {
    try {
      await relayMessage(shop, customer, { sender: 'ai', ...answer });
    } catch (error) {
      // It is no longer the AI's turn, so the answer is dropped unseen.
      if (!isRefusal(error, 'ai_paused')) throw error;
    }
  }

  // Shopbell accepts one holding line in each handoff, so there is nothing to remember here.
  async function hold({ status, opensAt }: Turn): Promise<void> {
    if (status === 'handoff') await say({ text: holdingLine(opensAt), holdingLine: true });
  }

  if (!turn.aiMayReply) return hold(turn);
  const thought = await think(shop.api, question);
  if ('text' in thought) return say(thought);
  return hold(await shop.api.requestHandoff({ id: turn.conversationId, body: thought }));
}
