import type { Conversation, endpoints, InboxFilter, Page, QueryOf } from '@shopbell/contracts';
import { sql } from 'drizzle-orm';

import type { Staff } from '../../core/access/callers';
import { prepared, type Slots } from '../../core/db/prepared';
import { conversations } from '../../core/db/schema';
import { fold } from '../../core/text/fold';
import { conversationColumns } from './conversationRecord';
import { inboxView, type ViewValues } from './inboxView';
import { searchIn } from './searchConversations';

function prepareView(filter: InboxFilter, hasChannel: boolean) {
  const view = inboxView(filter, hasChannel);
  const list = prepared((db, $: Slots<ViewValues>) =>
    db
      .select(conversationColumns)
      .from(conversations)
      .where(view.where($))
      .orderBy(...view.order.by)
      .limit(sql.placeholder('rows')),
  );
  return { order: view.order, list, search: searchIn(view) };
}

const preparedViews: Record<string, ReturnType<typeof prepareView>> = {};

export async function listConversations(
  { services: { db }, project, user }: Staff,
  { filter, channelId, q = '', cursor, limit }: QueryOf<typeof endpoints.conversations.list>,
): Promise<Page<Conversation>> {
  const hasChannel = channelId !== undefined;
  const view = (preparedViews[`${filter}:${hasChannel}`] ??= prepareView(filter, hasChannel));
  const bookmark = view.order.bookmark(cursor);
  const values = {
    projectId: project.id,
    userId: user.id,
    channelId,
    rows: limit + 1,
    ...bookmark,
  };
  const needle = fold(q);
  const rows = await (needle ? view.search(db, { ...values, needle }) : view.list(db, values));
  return view.order.page(rows, limit);
}
