import type { ChannelKind } from './channels';

export const conversationStatuses = ['ai', 'handoff', 'human', 'closed'] as const;
export type ConversationStatus = (typeof conversationStatuses)[number];

export type Move = 'handOff' | 'take' | 'release' | 'returnToAi' | 'close' | 'reopen';

export const moves: Record<Move, { from: ConversationStatus[]; to: ConversationStatus }> = {
  handOff: { from: ['ai'], to: 'handoff' },
  take: { from: ['ai', 'handoff'], to: 'human' },
  release: { from: ['human'], to: 'handoff' },
  returnToAi: { from: ['human'], to: 'ai' },
  close: { from: ['ai', 'handoff', 'human'], to: 'closed' },
  reopen: { from: ['closed'], to: 'ai' },
};

export function canMove(status: ConversationStatus, move: Move): boolean {
  return moves[move].from.includes(status);
}

/** Only the holder may reply. */
export function isHeldBy(
  conversation: { status: ConversationStatus; assigneeId: string | null },
  userId: string,
): boolean {
  return conversation.status === 'human' && conversation.assigneeId === userId;
}

/** The one status in which the AI speaks freely. */
export const AI_TURN: ConversationStatus = 'ai';

const HOUR_MS = 3_600_000;
const FREE_REPLY_WINDOW_MS = 24 * HOUR_MS;
const WARN_WITHIN_MS = 2 * HOUR_MS;

export type ReplyWindow = { state: 'open' | 'over' } | { state: 'closing'; msLeft: number };

/** Meta's channels allow free replies for 24 hours after the customer's last message. */
export function replyWindow(
  conversation: { channelKind: ChannelKind; lastCustomerMessageAt: string | null },
  now: number,
): ReplyWindow {
  const { channelKind, lastCustomerMessageAt } = conversation;
  if (channelKind === 'other' || lastCustomerMessageAt === null) return { state: 'open' };
  const msLeft = Date.parse(lastCustomerMessageAt) + FREE_REPLY_WINDOW_MS - now;
  if (msLeft <= 0) return { state: 'over' };
  return msLeft <= WARN_WITHIN_MS ? { state: 'closing', msLeft } : { state: 'open' };
}
