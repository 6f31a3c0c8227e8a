import { endpoints, type Project } from '@shopbell/contracts';
import { Button, ScrollBody, useToast } from '@shopbell/design';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { isGone } from '../api/ApiError';
import { Pending } from '../common/Pending';
import { projectHome } from '../navigation/paths';
import { useRouter } from '../navigation/routes';
import { ProjectIdContext, useAccount } from '../state/contexts';
import { recordOptions, useUser } from '../state/queries';
import { keyOf } from '../state/queryKeys';
import { ProjectContext } from './currentProject';
import { NOT_AVAILABLE } from './NotAvailable';
import { warmLists } from './warmLists';

const WARM_AFTER_MS = 1000;

/** Leaves for the Overview of a project that the user still has, or else for the picker. */
function ProjectLost({ id }: { id: string }): null {
  const { api, queryClient } = useAccount();
  const router = useRouter();
  const toast = useToast();

  useEffect(() => {
    toast.problem(NOT_AVAILABLE);
    void Promise.all([api.auth.me(), api.projects.list()])
      .then(
        ([user, { items }]) => items.find((other) => other.id === user.lastProjectId) ?? items[0],
      )
      .catch(() => undefined)
      .then((other) =>
        router.reset(other ? projectHome(other.id) : { routes: [{ name: 'Projects' }] }),
      );
    return () => queryClient.removeQueries({ queryKey: [id] });
  }, [api, id, queryClient, router, toast]);
  return null;
}

function InProject({ project, children }: { project: Project; children: ReactNode }): ReactElement {
  const account = useAccount();
  const isLive = useStore(account.link.status) === 'live';
  const { isSuperAdmin } = useUser();
  const { id } = project;

  useEffect(() => account.link.watchProject(id), [account, id]);

  useEffect(() => {
    if (!isLive) return undefined;
    account.api.auth.updateMe({ body: { lastProjectId: id } }).then(
      (user) => account.queryClient.setQueryData(keyOf(null, endpoints.auth.me), user),
      // At worst another project opens first next time.
      () => {},
    );
    const timer = setTimeout(() => void warmLists(account, id, isSuperAdmin), WARM_AFTER_MS);
    return () => clearTimeout(timer);
  }, [account, id, isLive, isSuperAdmin]);

  return (
    <ProjectIdContext value={id}>
      <ProjectContext value={project}>{children}</ProjectContext>
    </ProjectIdContext>
  );
}

/** Loads a project, listens to its events, and provides it to the screens inside. */
export function OpenProject({ id, children }: { id: string; children: ReactNode }): ReactElement {
  const router = useRouter();
  const read = useQuery(recordOptions(useAccount(), id, endpoints.projects.get, { id }));
  if (isGone(read.error)) return <ProjectLost id={id} />;
  if (read.data) return <InProject project={read.data}>{children}</InProject>;
  return (
    <ScrollBody>
      <Pending read={read} />
      <Button
        kind="bare"
        label="Choose another project"
        onPress={() => router.navigate('Projects')}
      />
    </ScrollBody>
  );
}
