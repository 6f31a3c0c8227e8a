import { endpoints, type InboxFilter } from '@shopbell/contracts';
import { Chips, EmptyState, IconButton } from '@shopbell/design';
import { useState, type ReactElement } from 'react';

import { PagedList } from '../common/PagedList';
import { SearchBar } from '../common/SearchBar';
import { optionsOf } from '../common/words';
import { ChannelFilter } from '../inbox/ChannelFilter';
import { ConversationRow } from '../inbox/ConversationRow';
import { useRouter, type ScreenProps } from '../navigation/routes';
import { useCounts, useProject } from '../projects/currentProject';
import { TabPage } from '../projects/TabPage';
import { useList } from '../state/queries';

const filterNames: Record<InboxFilter, string> = {
  all: 'All',
  open: 'Open',
  handoff: 'Handoff',
  mine: 'Assigned to me',
  closed: 'Closed',
};

export function InboxScreen({ route }: ScreenProps<'Inbox'>): ReactElement {
  const { filter = 'all', channelId, q } = route.params ?? {};
  const router = useRouter<'Inbox'>();
  const chats = useList(endpoints.conversations.list, {
    id: useProject().id,
    query: { filter, channelId, q },
  });
  const openHandoffs = useCounts()?.openHandoffs;
  const [isChoosingChannel, setChoosingChannel] = useState(false);
  const showsChannel = isChoosingChannel || channelId !== undefined;

  // "Open" is where the Overview's tile leads, and takes up room only while it applies.
  const filters = optionsOf(filterNames)
    .filter(({ value }) => value !== 'open' || filter === 'open')
    .map((option) => (option.value === 'handoff' ? { ...option, waiting: openHandoffs } : option));
  const isNarrowed = filter !== 'all' || channelId !== undefined || q !== undefined;
  const hint = isNarrowed
    ? 'Try another filter or search.'
    : 'Chats appear here as customers write.';

  function toggleChannel(): void {
    setChoosingChannel(!showsChannel);
    router.setParams({ channelId: undefined });
  }

  return (
    <TabPage read={chats.query}>
      <SearchBar
        label="Search names and messages"
        search={q}
        onSearch={(q) => router.setParams({ q })}
      >
        <IconButton
          icon="list-filter"
          label={showsChannel ? 'Show all channels' : 'Filter by channel'}
          kind={showsChannel ? 'primary' : 'outlined'}
          onPress={toggleChannel}
        />
      </SearchBar>
      {showsChannel && (
        <ChannelFilter
          channelId={channelId}
          onChange={(channelId) => router.setParams({ channelId })}
        />
      )}
      <Chips
        label="Filter"
        options={filters}
        value={filter}
        onChange={(filter) => router.setParams({ filter })}
      />
      <PagedList
        key={[filter, channelId, q].join()}
        list={chats}
        row={ConversationRow}
        empty={<EmptyState icon="inbox" title="No conversations match." hint={hint} />}
      />
    </TabPage>
  );
}
