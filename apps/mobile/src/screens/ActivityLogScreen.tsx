import { endpoints, type ActivityEntry } from '@shopbell/contracts';
import { EmptyState, IconButton, Row } from '@shopbell/design';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

import { ActivityFilters, type Filters } from '../activity/ActivityFilters';
import { ActivityLine } from '../activity/ActivityLine';
import { rangeOf } from '../activity/periods';
import { PagedList } from '../common/PagedList';
import { useProject } from '../projects/currentProject';
import { DetailPage } from '../projects/DetailPage';
import { useList } from '../state/queries';

function EntryRow({ item }: { item: ActivityEntry }): ReactElement {
  return (
    <Row>
      <ActivityLine entry={item} isExact />
    </Row>
  );
}

function openFilters(): Filters {
  return { kind: '', actorId: '', period: 'always', day: format(Date.now(), 'yyyy-MM-dd') };
}

export function ActivityLogScreen(): ReactElement {
  const { id, name } = useProject();
  const [filters, setFilters] = useState<Filters>();
  const query = filters && {
    kind: filters.kind,
    actorId: filters.actorId,
    ...rangeOf(filters.period, filters.day),
  };
  const entries = useList(endpoints.activity.list, { id, query });
  const toggle = (
    <IconButton
      icon={filters ? 'x' : 'list-filter'}
      label={filters ? 'Clear filters' : 'Filter'}
      onPress={() => setFilters(filters ? undefined : openFilters())}
    />
  );
  return (
    <DetailPage title="Activity log" subtitle={name} actions={toggle} read={entries.query}>
      {filters && <ActivityFilters filters={filters} onChange={setFilters} />}
      <PagedList
        key={JSON.stringify(query)}
        standsAlone={!filters}
        list={entries}
        row={EntryRow}
        empty={<EmptyState icon="history" title="No activity matches." hint="Try other filters." />}
      />
    </DetailPage>
  );
}
