import { endpoints, type AlertFilter } from '@shopbell/contracts';
import { Chips, EmptyState } from '@shopbell/design';
import type { ReactElement } from 'react';

import { AlertRow } from '../alerts/AlertRow';
import { PagedList } from '../common/PagedList';
import { optionsOf } from '../common/words';
import { useRouter, type ScreenProps } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { DetailPage } from '../projects/DetailPage';
import { useList } from '../state/queries';

const filters = optionsOf<AlertFilter>({ all: 'All', unacknowledged: 'Not acknowledged' });

export function AlertsScreen({ route }: ScreenProps<'Alerts'>): ReactElement {
  const { filter = 'all' } = route.params ?? {};
  const router = useRouter<'Alerts'>();
  const { id, name } = useProject();
  const alerts = useList(endpoints.alerts.list, { id, query: { filter } });
  return (
    <DetailPage title="Alerts" subtitle={name} read={alerts.query}>
      <Chips
        label="Filter"
        options={filters}
        value={filter}
        onChange={(filter) => router.setParams({ filter })}
      />
      <PagedList
        key={filter}
        list={alerts}
        row={AlertRow}
        empty={
          <EmptyState
            icon="bell"
            title="Nothing needs attention"
            hint="Handoffs, new orders and problems appear here."
          />
        }
      />
    </DetailPage>
  );
}
