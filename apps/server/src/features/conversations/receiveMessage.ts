import { AI_TURN, type Conversation, type IncomingMessage } from '@shopbell/contracts';

import type { InProject } from '../../core/access/callers';
import { Change } from '../../core/change';
import { SECOND, shift } from '../../core/clock';
import type { ProjectRow } from '../../core/db/schema';
import { found, Refusal } from '../../core/http/refusals';
import { passAiGate } from './aiGate';
import { appendMessage, type NewMessage } from './appendMessage';
import { tellHolderJob } from './attentionJobs';
import { changeStatus } from './changeStatus';
import type { Customer, LockedConversation } from './conversationRecord';
import { causeInMessage, handOff, type HandoffCause } from './handOff';
import { previewOf, selectRepeat } from './messageRecord';
import { openConversation, renameCustomer } from './openConversation';
import { restartRinging } from './restartRinging';

const TIME_TO_SEE_MS = 2 * SECOND;

export interface Received {
  conversation: Conversation;
  messageId: string;
  isNew: boolean;
}

interface Arrival {
  project: ProjectRow;
  customer: Customer;
  customerName: string | undefined;
  message: NewMessage;
  isHoldingLine: boolean;
  cause: HandoffCause | undefined;
}

function toArrival(project: ProjectRow, incoming: IncomingMessage, now: string): Arrival {
  const { channelId, customerHandle, sender, sentAt } = incoming;
  const text = incoming.text ?? '';
  return {
    project,
    customer: { projectId: project.id, channelId, customerHandle },
    customerName: incoming.customerName || undefined,
    message: {
      sender,
      senderKey: incoming.externalId,
      text,
      attachment: incoming.attachment ?? null,
      sentAt: sentAt && sentAt < now ? sentAt : now,
      arrivedAt: now,
    },
    isHoldingLine: incoming.holdingLine ?? false,
    cause: sender === 'customer' ? causeInMessage(text, project) : undefined,
  };
}

/** Does what a customer's message calls for. Returns the conversation if its status changed. */
async function respondToCustomer(
  change: Change,
  { project, message, cause }: Arrival,
  { conversation: { id, status }, handoffAlertId, unseenSince }: LockedConversation,
): Promise<Conversation | undefined> {
  const preview = previewOf(message);
  if (status === 'handoff') {
    await restartRinging(change, id, handoffAlertId);
    return undefined;
  }
  if (status === 'human') {
    const spell = { conversationId: id, unseenSince: unseenSince ?? message.arrivedAt };
    const runAt = shift(message.arrivedAt, TIME_TO_SEE_MS);
    change.enqueue(tellHolderJob, { ...spell, preview, beginsSpell: !unseenSince }, { runAt });
    return undefined;
  }
  const reopen = { move: 'reopen', action: 'conversation.reopened' } as const;
  const reopened =
    status === 'closed' ? await changeStatus(change, project, id, reopen) : undefined;
  return cause ? handOff(change, project, id, cause, preview) : reopened;
}

// A refusal is returned rather than thrown, since marking a refused repeat failed must commit.
async function receiveWithChanges(change: Change, arrival: Arrival): Promise<Received | Refusal> {
  const { customer, customerName, message } = arrival;
  const locked = await openConversation(change, customer, customerName, message.sentAt);
  const { conversation } = locked;
  const findRepeat = () => selectRepeat(change.tx, { ...message, conversationId: conversation.id });

  if (message.sender === 'ai') {
    const holdingLineId = arrival.isHoldingLine ? message.senderKey : undefined;
    const [repeat] = await findRepeat();
    const refusal = await passAiGate(change, locked, holdingLineId, repeat);
    if (refusal) return refusal;
  }
  if (customerName && customerName !== conversation.customerName) {
    const [repeat] = await findRepeat();
    if (!repeat) await renameCustomer(change, conversation.id, customerName);
  }
  const gate = { customer, status: conversation.status };
  const stored = await appendMessage(change.tx, change, gate, message);
  // Under the lock, only a repeat is turned away.
  if (!stored) return { conversation, messageId: found(await findRepeat()).id, isNew: false };

  const moved = message.sender === 'customer' && (await respondToCustomer(change, arrival, locked));
  return { conversation: moved || stored.conversation, messageId: stored.message.id, isNew: true };
}

/** Stores a message from a customer or the AI, once, and sets off whatever it calls for. */
export async function receiveMessage(
  caller: InProject,
  incoming: IncomingMessage,
): Promise<Received> {
  const { db, realtime, clock } = caller.services;
  const arrival = toArrival(caller.project, incoming, clock.now());

  // Most messages join a chat that the AI has and change nothing else.
  if (!arrival.cause) {
    const gate = {
      customer: arrival.customer,
      customerName: arrival.customerName,
      status: AI_TURN,
    };
    const stored = await appendMessage(db, realtime, gate, arrival.message);
    if (stored)
      return { conversation: stored.conversation, messageId: stored.message.id, isNew: true };
  }

  const outcome = await Change.apply(caller, (change) => receiveWithChanges(change, arrival));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
