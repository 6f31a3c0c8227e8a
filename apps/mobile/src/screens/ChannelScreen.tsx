import { endpoints } from '@shopbell/contracts';
import type { ReactElement } from 'react';

import type { ScreenProps } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { WhenLoaded } from '../projects/WhenLoaded';
import { NotAvailable } from '../projects/NotAvailable';
import { ChannelForm } from '../settings/ChannelForm';
import { useWholeList } from '../state/queries';

export function NewChannelScreen(): ReactElement {
  return <ChannelForm />;
}

export function ChannelScreen({ route }: ScreenProps<'Channel'>): ReactElement {
  const { items, query } = useWholeList(endpoints.channels.list, { id: useProject().id });
  const found = items.find(({ id }) => id === route.params.id);
  if (!found && query.isSuccess && !query.isFetching && !query.hasNextPage) return <NotAvailable />;
  return (
    <WhenLoaded title="Channel" read={query} data={found}>
      {(channel) => <ChannelForm channel={channel} />}
    </WhenLoaded>
  );
}
