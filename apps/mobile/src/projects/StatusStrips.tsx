import { Strip } from '@shopbell/design';
import { useContext, type ReactElement } from 'react';

import { ConnectionStrip, type Read } from '../common/ConnectionStrip';
import { ProjectContext } from './currentProject';

export function StatusStrips({ read }: { read?: Read }): ReactElement {
  const isArchived = useContext(ProjectContext)?.status === 'archived';
  return (
    <>
      <ConnectionStrip read={read} />
      {isArchived && <Strip icon="archive" text="Archived · Read-only" />}
    </>
  );
}
