import { limits, type Page, type PageQuery, type Project } from '@shopbell/contracts';
import { eq, sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import type { InProject, SignedIn, Staff } from '../../core/access/callers';
import { hasAccessTo } from '../../core/access/projectAccess';
import { Change } from '../../core/change';
import { requireTimezone } from '../../core/choices';
import { totalOfSlots } from '../../core/counts/counts';
import { fetchPage, newestCreated } from '../../core/db/paging';
import { countSlots, projects, users } from '../../core/db/schema';
import { found } from '../../core/http/refusals';
import { reviewProjectJob } from '../conversations/attentionJobs';
import { addMembership } from './memberships';

const { id, name, timezone, status, createdAt } = projects;

const handoffTotal = sql`
  select ${totalOfSlots(countSlots.openHandoffs)}
  from ${countSlots} where ${countSlots.projectId} = ${id}`;

const projectColumns = {
  id,
  name,
  timezone,
  status,
  createdAt,
  openHandoffs: sql`(${handoffTotal})`.mapWith(Number),
};

export function listProjects(
  { services, user }: SignedIn,
  query: PageQuery & { includeArchived?: boolean },
): Promise<Page<Project>> {
  return fetchPage(
    services.db.select(projectColumns).from(projects).innerJoin(users, eq(users.id, user.id)),
    newestCreated(projects),
    query,
    hasAccessTo(id),
    eq(status, 'active').if(!query.includeArchived),
  );
}

export async function showProject({ services, project }: InProject): Promise<Project> {
  return found(await services.db.select(projectColumns).from(projects).where(eq(id, project.id)));
}

export function createProject(
  caller: SignedIn,
  input: Pick<Project, 'name' | 'timezone'>,
): Promise<Project> {
  const values = {
    id: newId(),
    name: input.name,
    timezone: requireTimezone(input.timezone),
    remindAfterSeconds: limits.remindAfterSeconds.standard,
    createdAt: caller.services.clock.now(),
  };
  return Change.apply(caller, async (change) => {
    const project = found(
      await change.tx.insert(projects).values(values).returning(projectColumns),
    );
    await addMembership(change, project.id, caller.user.id);
    change.record('project.created', project);
    return project;
  });
}

export async function setProjectStatus(staff: Staff, to: Project['status']): Promise<Project> {
  const isRestored = to === 'active';
  const changed = await Change.apply(staff, async (change) => {
    const [project] = await change.tx
      .update(projects)
      .set({ status: to })
      .where(sql`${id} = ${staff.project.id} and ${status} <> ${to}`)
      .returning(projectColumns);
    if (!project) return undefined;
    change.record(isRestored ? 'project.restored' : 'project.archived', project);
    change.enqueue(reviewProjectJob, { projectId: project.id, isRestored });
    return project;
  });
  return changed ?? showProject(staff);
}
