import type { Conversation, ConversationStatus, Message } from '@shopbell/contracts';
import { v7 as newId } from 'uuid';

import type { Actor, Change } from '../../core/change';
import type { Db } from '../../core/db/database';
import { fold } from '../../core/text/fold';
import type { Customer } from './conversationRecord';
import { previewOf } from './messageRecord';
import { storeMessage } from './storeMessage';

export interface NewMessage extends Pick<Message, 'sender' | 'text' | 'attachment' | 'sentAt'> {
  senderKey: string;
  arrivedAt: string;
  operator?: Actor;
}

/** What must hold of the conversation, under its lock, for the message to be stored. */
export interface Gate {
  customer: Customer;
  status: ConversationStatus;
  /** When given, the name that it must already have. */
  customerName?: string;
}

/** The realtime link itself, or a change that holds events back until its commit. */
type Announcer = Pick<Change, 'emit'>;

/**
 * The only way a message is stored. Undefined if the gate is shut, the message is a repeat, or
 * another transaction has the conversation locked.
 */
export async function appendMessage(
  db: Db,
  announcer: Announcer,
  { customer, status, customerName }: Gate,
  given: NewMessage,
): Promise<{ conversation: Conversation; message: Message } | undefined> {
  const { sender, senderKey, text, attachment, sentAt, arrivedAt, operator } = given;
  const id = newId();
  const operatorId = operator?.id ?? null;
  const deliveryState = operator ? 'pending' : 'sent';
  const conversation = await storeMessage(db, {
    projectId: customer.projectId,
    channelId: customer.channelId,
    customerHandle: customer.customerHandle,
    customerName,
    status,
    id,
    sender,
    senderKey,
    operatorId,
    text,
    attachment,
    sentAt,
    arrivedAt,
    deliveryState,
    preview: previewOf(given),
    searchText: fold(text),
  });
  if (!conversation) return undefined;

  const message: Message = {
    id,
    conversationId: conversation.id,
    position: conversation.version,
    sender,
    operatorId,
    operatorName: operator?.shownName ?? null,
    clientId: operator ? senderKey : null,
    text,
    attachment,
    sentAt,
    deliveryState,
    failureReason: null,
    version: 1,
  };
  announcer.emit(customer.projectId, 'message:created', message);
  announcer.emit(customer.projectId, 'conversation:updated', conversation);
  return { conversation, message };
}
