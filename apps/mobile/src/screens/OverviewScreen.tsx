import { endpoints } from '@shopbell/contracts';
import { ScrollBody } from '@shopbell/design';
import type { ReactElement } from 'react';

import { Pending } from '../common/Pending';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { PermissionCallout } from '../notifications/PermissionCallout';
import { ActivityFeed } from '../overview/ActivityFeed';
import { SetupGuide } from '../overview/SetupGuide';
import { Tiles } from '../overview/Tiles';
import { useProject } from '../projects/currentProject';
import { TabPage } from '../projects/TabPage';
import { useRecord, useUser } from '../state/queries';

export function OverviewScreen(): ReactElement {
  const { isSuperAdmin } = useUser();
  const overview = useRecord(endpoints.overview.get, { id: useProject().id });
  return (
    <TabPage read={overview}>
      <ScrollBody refreshControl={usePullToRefresh(overview.refetch)}>
        {overview.data ? <Tiles overview={overview.data} /> : <Pending read={overview} />}
        <PermissionCallout />
        {isSuperAdmin && <SetupGuide />}
        {overview.data && <ActivityFeed entries={overview.data.activity} />}
      </ScrollBody>
    </TabPage>
  );
}
