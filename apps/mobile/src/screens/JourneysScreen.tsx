import { endpoints, type Journey } from '@shopbell/contracts';
import { Badge, Column, EmptyState, Row, RowText } from '@shopbell/design';
import type { ReactElement } from 'react';

import { PagedList } from '../common/PagedList';
import { SavingSwitch } from '../common/SavingSwitch';
import { useCanWrite, useProject } from '../projects/currentProject';
import { DetailPage } from '../projects/DetailPage';
import { useAccount } from '../state/contexts';
import { useList, useUser } from '../state/queries';
import { useRefresh } from '../state/useRefresh';

function JourneyRow({ item: { id, name, trigger, enabled } }: { item: Journey }): ReactElement {
  const { api } = useAccount();
  const refresh = useRefresh();
  const canWrite = useCanWrite();

  async function save(isOn: boolean): Promise<void> {
    await api.journeys.toggle({ id, body: { enabled: isOn } });
    await refresh(endpoints.journeys.list);
  }

  return useUser().isSuperAdmin ? (
    <Row>
      <Column fills>
        <SavingSwitch
          key={id}
          label={name}
          detail={trigger}
          value={enabled}
          disabled={!canWrite}
          save={save}
        />
      </Column>
    </Row>
  ) : (
    <Row>
      <RowText title={name} detail={trigger} />
      <Badge label={enabled ? 'On' : 'Off'} tone={enabled ? 'success' : 'muted'} />
    </Row>
  );
}

export function JourneysScreen(): ReactElement {
  const { id, name } = useProject();
  const journeys = useList(endpoints.journeys.list, { id });
  return (
    <DetailPage title="Journeys" subtitle={name} read={journeys.query}>
      <PagedList
        standsAlone
        list={journeys}
        row={JourneyRow}
        empty={
          <EmptyState
            icon="route"
            title="No journeys yet"
            hint="The AI's flows appear here when your platform registers them."
          />
        }
      />
    </DetailPage>
  );
}
