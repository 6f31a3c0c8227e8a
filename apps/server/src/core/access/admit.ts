import type { Access, Endpoint } from '@shopbell/contracts';
import { eq, sql } from 'drizzle-orm';

import { batched } from '../db/batched';
import { prepared, type Slots } from '../db/prepared';
import { apiKeys, projects } from '../db/schema';
import { found, notFound, Refusal } from '../http/refusals';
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

const selectKeys = prepared((db, $: Slots<{ keyHashes: string[] }>) =>
  db
    .select({ keyHash: apiKeys.keyHash, project: projects })
    .from(apiKeys)
    .innerJoin(projects, eq(projects.id, apiKeys.projectId))
    .where(sql`${apiKeys.keyHash} = any(${$.keyHashes})`),
);

const findKey = batched(
  async (db, keyHashes: string[]) => {
    const keys = await selectKeys(db, { keyHashes: [...new Set(keyHashes)] });
    return keyHashes.map((keyHash) => keys.find((key) => key.keyHash === keyHash));
  },
  { atOnce: 1 },
);

const selectOwner = forEachOwner((projectIdOf) =>
  prepared((db, $: Slots<PathRecord>) =>
    db
      .select({ id: projects.id })
      .from(projects)
      .where(eq(projects.id, projectIdOf($.recordId))),
  ),
);

async function admitPlatform(
  services: Services,
  apiKey: string,
  record: PathRecord | undefined,
): Promise<InProject> {
  const key = await findKey(services.db, hashSecret(apiKey));
  if (!key) throw new Refusal('unauthenticated', "Send the project's API key as a bearer token.");
  await services.rates.spend('platformCalls', key.project.id);
  if (record) {
    const owner = found(await selectOwner[record.collection](services.db, record));
    if (owner.id !== key.project.id) throw notYourProject();
  }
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
