import { endpoints, type Counts, type Project } from '@shopbell/contracts';
import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { useIsOnline } from '../state/connectivity';
import { requiredContext, useAccount } from '../state/contexts';
import { recordOptions } from '../state/queries';

export const [ProjectContext, useProject] = requiredContext<Project>('project');

/** False offline, and in an archived project. */
export function useCanWrite(): boolean {
  const project = useContext(ProjectContext);
  return useIsOnline() && project?.status !== 'archived';
}

export function useCounts(): Counts | undefined {
  const { id } = useProject();
  const overview = recordOptions(useAccount(), id, endpoints.overview.get, { id });
  return useQuery({ ...overview, refetchOnMount: false, select: ({ counts }) => counts }).data;
}
