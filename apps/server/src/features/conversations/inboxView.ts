import { inboxFilterStatuses, type Conversation, type InboxFilter } from '@shopbell/contracts';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { isOneOf } from '../../core/db/expressions';
import { ordering, type Bookmark, type Ordering } from '../../core/db/paging';
import type { Slots } from '../../core/db/prepared';
import { channels, conversations } from '../../core/db/schema';

export interface ViewValues extends Bookmark {
  projectId: string;
  userId: string;
  channelId: string | undefined;
  /** One more than the page holds. */
  rows: number;
}

/** One filter of the inbox, with or without a channel. Each has its own statements and index. */
export interface InboxView {
  order: Ordering<Conversation>;
  where($: Slots<ViewValues>): SQL | undefined;
}

const { id, lastMessageAt, handoffAt } = conversations;

const newestFirst = ordering<Conversation>('newest', [lastMessageAt, id], (chat) => [
  chat.lastMessageAt,
  chat.id,
]);
const longestWaitFirst = ordering<Conversation>('oldest', [handoffAt, id], (chat) => [
  chat.handoffAt,
  chat.id,
]);

// The channel's project is checked instead of each chat's, so only the channel's index can serve.
function isInChannel($: Slots<ViewValues>): SQL {
  const isOurs = and(eq(channels.id, $.channelId), eq(channels.projectId, $.projectId));
  return eq(conversations.channelId, sql`(select ${channels.id} from ${channels} where ${isOurs})`);
}

export function inboxView(filter: InboxFilter, hasChannel: boolean): InboxView {
  return {
    order: filter === 'handoff' ? longestWaitFirst : newestFirst,
    where($) {
      return and(
        hasChannel ? isInChannel($) : eq(conversations.projectId, $.projectId),
        eq(conversations.assigneeId, $.userId).if(filter === 'mine'),
        isOneOf(conversations.status, inboxFilterStatuses[filter]).if(filter !== 'all'),
        this.order.after($),
      );
    },
  };
}
