import { endpoints } from '@shopbell/contracts';

import { route, type Route } from '../../core/http/route';
import { readConversation } from './conversationRecord';
import { listConversations } from './listConversations';
import { markSeen } from './markSeen';
import { listMessages } from './messageRecord';
import { moveAsSeen, takeOver } from './operatorMoves';
import { retryReply, sendReply } from './sendReply';

const { conversations, messages } = endpoints;

export const conversationRoutes: Route[] = [
  route(conversations.list, (staff, { query }) => listConversations(staff, query)),
  route(conversations.get, ({ services }, { params }) => readConversation(services.db, params.id)),
  route(conversations.take, (staff, { params }) => takeOver(staff, params.id)),
  ...(['returnToAi', 'close', 'reopen'] as const).map((move) =>
    route(conversations[move], (staff, { params, body }) =>
      moveAsSeen(staff, params.id, move, body.version),
    ),
  ),
  route(conversations.markSeen, ({ services, user }, { params, body }) =>
    markSeen(services.db, params.id, user.id, body.version),
  ),
  route(messages.list, ({ services }, { params, query }) =>
    listMessages(services.db, params.id, query),
  ),
  route(messages.reply, (staff, { params, body }) => sendReply(staff, params.id, body)),
  route(messages.retry, (staff, { params }) => retryReply(staff, params.id, params.messageId)),
];
