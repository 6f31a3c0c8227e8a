import {
  endpoints,
  inboxFilterStatuses,
  orderFilterStatuses,
  OVERVIEW_FEED_LENGTH,
  type ActivityEntry,
  type Alert,
  type Conversation,
  type Endpoint,
  type InboxFilter,
  type Message,
  type Order,
  type OrderFilter,
  type Overview,
  type Page,
  type ProjectEvents,
} from '@shopbell/contracts';
import type { InfiniteData } from '@tanstack/react-query';

import { isNewer, patchPages, type ListRules, type Versioned } from './patchList';

interface Request {
  id: string;
  query?: Partial<Record<'filter' | 'status' | 'channelId' | 'conversationId' | 'q', string>>;
}

/** How an event changes the cached reads of one endpoint for one id. Applying it twice is safe. */
export interface Patch {
  endpoint: Endpoint;
  id: string;
  apply(data: never, request: Request): unknown;
}

function replace(endpoint: Endpoint, record: Versioned): Patch {
  return {
    endpoint,
    id: record.id,
    apply: (held: Versioned) => (isNewer(record, held) ? record : held),
  };
}

function place<Item extends Versioned>(
  endpoint: Endpoint,
  id: string,
  record: Item,
  rulesFor: (query: NonNullable<Request['query']>) => ListRules<Item>,
): Patch {
  function apply(data: InfiniteData<Page<Item>>, { query = {} }: Request): unknown {
    const pages = patchPages(data.pages, record, rulesFor(query));
    return pages === data.pages ? data : { ...data, pages };
  }
  return { endpoint, id, apply };
}

function newestBy<Item>(time: keyof Item, tie: keyof Item): (a: Item, b: Item) => boolean {
  return (a, b) => (a[time] === b[time] ? a[tie] > b[tie] : a[time] > b[time]);
}

function patchConversation(chat: Conversation, userId: string): Patch[] {
  const waitedLess = newestBy<Conversation>('handoffAt', 'id');
  const inInbox = place(endpoints.conversations.list, chat.projectId, chat, (query) => {
    const { filter = 'all', channelId = chat.channelId, q } = query;
    return {
      belongs: (_, shown) =>
        inboxFilterStatuses[filter as InboxFilter].includes(chat.status) &&
        (filter !== 'mine' || chat.assigneeId === userId) &&
        channelId === chat.channelId &&
        // Only the server can tell what a search finds.
        (!q || shown !== undefined),
      comesBefore:
        filter === 'handoff' ? (a, b) => waitedLess(b, a) : newestBy('lastMessageAt', 'id'),
    };
  });
  return [replace(endpoints.conversations.get, chat), inInbox];
}

function patchMessage(message: Message): Patch[] {
  const rules = { belongs: () => true, comesBefore: newestBy<Message>('sentAt', 'position') };
  return [place(endpoints.messages.list, message.conversationId, message, () => rules)];
}

function patchOrder(order: Order): Patch[] {
  const inList = place(endpoints.orders.list, order.projectId, order, (query) => ({
    belongs: () =>
      orderFilterStatuses((query.status ?? 'all') as OrderFilter).includes(order.status) &&
      (!query.conversationId || query.conversationId === order.conversationId),
    comesBefore: newestBy('createdAt', 'id'),
  }));
  return [replace(endpoints.orders.get, order), inList];
}

function patchAlert(alert: Alert): Patch[] {
  const inList = place(endpoints.alerts.list, alert.projectId, alert, ({ filter }) => ({
    belongs: () => filter !== 'unacknowledged' || alert.acknowledgedBy === null,
    comesBefore: newestBy('createdAt', 'id'),
  }));
  return [inList];
}

function patchOverview(projectId: string, apply: (held: Overview) => Overview): Patch {
  return { endpoint: endpoints.overview.get, id: projectId, apply };
}

function patchActivity(entry: ActivityEntry): Patch[] {
  const rules = { belongs: () => true, comesBefore: newestBy<ActivityEntry>('at', 'id') };
  const inFeed = patchOverview(entry.projectId, (held) => {
    const pages = patchPages([{ items: held.activity, nextCursor: null }], entry, rules);
    return {
      ...held,
      activity: pages.flatMap(({ items }) => items.slice(0, OVERVIEW_FEED_LENGTH)),
    };
  });
  return [inFeed, place(endpoints.activity.ofConversation, entry.targetId, entry, () => rules)];
}

export const patchesFor: {
  [Name in keyof ProjectEvents]: (record: ProjectEvents[Name], userId: string) => Patch[];
} = {
  'conversation:updated': patchConversation,
  'message:created': patchMessage,
  'message:updated': patchMessage,
  'order:updated': patchOrder,
  'alert:created': patchAlert,
  'alert:updated': patchAlert,
  'activity:created': patchActivity,
  'counts:changed': ({ projectId, ...figures }) => [
    patchOverview(projectId, (held) => (isNewer(figures, held) ? { ...held, ...figures } : held)),
  ],
};
