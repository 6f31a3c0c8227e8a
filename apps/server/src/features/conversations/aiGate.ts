import { AI_TURN, type Message } from '@shopbell/contracts';
import { eq } from 'drizzle-orm';

import type { Change } from '../../core/change';
import { conversations } from '../../core/db/schema';
import { Refusal } from '../../core/http/refusals';
import type { LockedConversation } from './conversationRecord';
import { setDelivery } from './deliveryState';
import { whereItStands } from './standing';

/**
 * Lets the AI speak in its own turn, and once in each handoff with a holding line. A repeat is
 * judged again, because the AI sends its answer only after hearing yes.
 */
export async function passAiGate(
  change: Change,
  { conversation, holdingLineId: usedLineId }: LockedConversation,
  holdingLineId: string | undefined,
  repeat: Message | undefined,
): Promise<Refusal | undefined> {
  const { id, status } = conversation;
  const isTheHoldingLine =
    status === 'handoff' &&
    holdingLineId !== undefined &&
    (usedLineId === null || usedLineId === holdingLineId);
  if (isTheHoldingLine) {
    await change.tx.update(conversations).set({ holdingLineId }).where(eq(conversations.id, id));
  }

  if (status === AI_TURN || isTheHoldingLine) {
    if (repeat?.deliveryState === 'failed') {
      await setDelivery(change, conversation, repeat.id, { from: ['failed'], to: 'sent' });
    }
    return undefined;
  }
  if (repeat) {
    await setDelivery(change, conversation, repeat.id, {
      from: ['sent'],
      to: 'failed',
      failureReason: 'The AI was paused before it sent this.',
    });
  }
  return new Refusal('ai_paused', `The AI is paused. ${whereItStands(conversation)}`);
}
