import type { Access, Endpoint } from '@shopbell/contracts';
import { eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../db/prepared';
import { apiKeys, projects } from '../db/schema';
import { notFound, Refusal } from '../http/refusals';
import type { HttpContext } from '../http/route';
import { hashSecret } from '../secrets';
import type { Services } from '../services';
import type { Callers, InProject, SignedIn, Staff } from './callers';
import { forEachOwner, recordInPath, type PathRecord } from './owners';
import { resumeSession } from './sessions';

export function notYourProject(): Refusal {
  return new Refusal('forbidden', 'You do not have access to this project.');
}

export function notSuperAdmin(): Refusal {
  return new Refusal('forbidden', 'Only a super admin can do this.');
}

const selectKey = forEachOwner((projectIdOf) =>
  prepared((db, $: Slots<{ keyHash: string; recordId: string | null }>) =>
    db
      .select({ project: projects, ownerId: sql<string | null>`${projectIdOf($.recordId)}` })
      .from(apiKeys)
      .innerJoin(projects, eq(projects.id, apiKeys.projectId))
      .where(eq(apiKeys.keyHash, $.keyHash)),
  ),
);

async function admitPlatform(
  services: Services,
  apiKey: string,
  record: PathRecord | undefined,
): Promise<InProject> {
  const [key] = await selectKey[record?.collection ?? 'projects'](services.db, {
    keyHash: hashSecret(apiKey),
    recordId: record?.recordId ?? null,
  });
  if (!key) throw new Refusal('unauthenticated', "Send the project's API key as a bearer token.");
  await services.rates.spend('platformCalls', key.project.id);
  if (record && key.ownerId !== key.project.id) throw key.ownerId ? notYourProject() : notFound();
  return { services, project: key.project };
}

async function admitPerson(
  services: Services,
  access: Access,
  token: string,
  record: PathRecord | undefined,
): Promise<SignedIn | Staff> {
  const session = await resumeSession(services.db, services.clock.now(), token, record);
  if (!session) throw new Refusal('unauthenticated', 'Sign in to continue.');
  const { user, sessionId, project, isMember } = session;
  await services.rates.spend('sessionCalls', sessionId);

  if ((access === 'superAdmin' || access === 'projectAdmin') && !user.isSuperAdmin) {
    throw notSuperAdmin();
  }
  if (!record) return { services, user, sessionId };
  if (!project) throw notFound();
  if (!session.hasAccess) throw notYourProject();
  return { services, user, sessionId, project, isMember };
}

/** The one place that checks who may call, and that an archived project is only read. */
export async function admit(
  services: Services,
  endpoint: Endpoint,
  http: HttpContext,
): Promise<Callers[Access]> {
  const { access, method, path, worksWhenArchived } = endpoint;
  if (access === 'public') return { services };

  const secret = /^bearer +(\S+)$/i.exec(http.req.header('authorization') ?? '')?.[1] ?? '';
  const record = recordInPath(path, http.req.param());
  const caller = await (access === 'platform'
    ? admitPlatform(services, secret, record)
    : admitPerson(services, access, secret, record));

  const isArchived = 'project' in caller && caller.project.status === 'archived';
  if (isArchived && method !== 'GET' && !worksWhenArchived) {
    throw new Refusal('archived', 'This project is archived, so it can only be read.');
  }
  return caller;
}
