import { AI_TURN, endpoints, type Conversation, type Turn } from '@shopbell/contracts';

import type { InProject } from '../../core/access/callers';
import { opensAt } from '../../core/hours';
import { route, type Route } from '../../core/http/route';
import { listItems } from '../catalog/items';
import { requestHandoff } from '../conversations/handOff';
import { receiveMessage } from '../conversations/receiveMessage';
import { reportReplyFailure } from '../conversations/reportReplyFailure';
import { registerJourney } from '../journeys/journeys';
import { placeOrder } from '../orders/placeOrder';
import { updateChannel } from '../projects/channels';
import { describeProject } from './describeProject';

const { platform } = endpoints;

function whoseTurn({ services, project }: InProject, { id, status }: Conversation): Turn {
  return {
    conversationId: id,
    status,
    aiMayReply: status === AI_TURN,
    opensAt: opensAt(project, services.clock.now()),
  };
}

export const platformRoutes: Route[] = [
  route(platform.postMessage, async (caller, { body }) => {
    const { conversation, messageId, isNew } = await receiveMessage(caller, body);
    return { record: { messageId, ...whoseTurn(caller, conversation) }, isNew };
  }),
  route(platform.requestHandoff, async (caller, { params, body }) =>
    whoseTurn(caller, await requestHandoff(caller, params.id, body.reason)),
  ),
  route(platform.reportReplyFailure, (caller, { body }) => reportReplyFailure(caller, body)),
  route(platform.placeOrder, (caller, { body }) => placeOrder(caller, body)),
  route(platform.getProject, describeProject),
  route(platform.getCatalog, (caller, { query }) => listItems(caller, query)),
  route(platform.registerJourney, (caller, { params, body }) =>
    registerJourney(caller, params.key, body),
  ),
  route(platform.setChannelStatus, (caller, { params, body }) =>
    updateChannel(caller, params.id, body),
  ),
];
