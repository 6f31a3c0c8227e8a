import { endpoints } from '@shopbell/contracts';
import { ScrollBody } from '@shopbell/design';
import type { ReactElement } from 'react';

import { allowsUpdates } from '../native/capabilities';
import { DutyPanel } from '../notifications/DutyPanel';
import { HomeScreenGuide } from '../notifications/HomeScreenGuide';
import { usePagerState } from '../notifications/pager';
import { PermissionCallout } from '../notifications/PermissionCallout';
import { ProjectSwitches } from '../notifications/ProjectSwitches';
import { ReadinessPanel } from '../notifications/ReadinessPanel';
import { useProject } from '../projects/currentProject';
import { DetailPage } from '../projects/DetailPage';
import { useCapabilities } from '../state/contexts';
import { useWholeList } from '../state/queries';

export function NotificationsScreen(): ReactElement {
  const current = useProject();
  const { duty, needsHomeScreen } = useCapabilities();
  const { permission } = usePagerState();
  const projects = useWholeList(endpoints.projects.list, {});
  const others = projects.items.filter(({ id }) => id !== current.id);
  return (
    <DetailPage title="Notifications" subtitle="On this device" read={projects.query}>
      <ScrollBody>
        {permission === 'granted' ? <ReadinessPanel /> : <PermissionCallout />}
        {allowsUpdates(permission) && duty && <DutyPanel duty={duty} />}
        {needsHomeScreen && <HomeScreenGuide />}
        {[current, ...others].map((project) => (
          <ProjectSwitches key={project.id} project={project} />
        ))}
      </ScrollBody>
    </DetailPage>
  );
}
