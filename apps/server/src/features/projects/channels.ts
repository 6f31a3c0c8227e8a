import type { Channel, Page, PageQuery } from '@shopbell/contracts';
import { eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { InProject, Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { lockRow } from '../../core/db/locks';
import { fetchPage, newestCreated } from '../../core/db/paging';
import { channels } from '../../core/db/schema';
import { differences } from '../../core/differences';
import { raiseAlert } from '../alerts/raiseAlert';

type ChannelInput = Pick<Channel, 'kind' | 'label'> & { connected?: boolean };

export function listChannels(
  { services, project }: InProject,
  query: PageQuery,
): Promise<Page<Channel>> {
  const all = services.db.select().from(channels);
  return fetchPage(all, newestCreated(channels), query, eq(channels.projectId, project.id));
}

export function createChannel(staff: Staff, input: ChannelInput): Promise<Channel> {
  return Change.apply(staff, async (change) => {
    const fresh = { id: newId(), projectId: staff.project.id, createdAt: change.now() };
    const channel = { ...fresh, connected: true, ...input };
    await change.tx.insert(channels).values(channel);
    change.record('channel.created', { ...channel, name: channel.label });
    return channel;
  });
}

export function updateChannel(
  caller: InProject,
  id: string,
  input: Partial<ChannelInput>,
): Promise<Channel> {
  return Change.apply(caller, async (change) => {
    const before = await lockRow(change.tx, channels, id);
    const edits = differences(before, input);
    if (!edits) return before;
    await change.tx.update(channels).set(edits).where(eq(channels.id, id));

    const channel = { ...before, ...edits };
    const target = { ...channel, name: channel.label };
    if (edits.kind ?? edits.label) change.record('channel.updated', target);
    if (edits.connected === true) change.record('channel.connected', target);
    if (edits.connected === false) {
      change.record('channel.disconnected', target);
      await raiseAlert(change, caller.project, {
        type: 'system',
        title: `${channel.label} is disconnected`,
        detail: 'Messages on this channel may not arrive or leave.',
        targetType: 'channel',
        targetId: id,
      });
    }
    return channel;
  });
}
