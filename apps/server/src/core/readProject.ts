import { eq } from 'drizzle-orm';

import type { Db } from './db/database';
import { prepared, type Slots } from './db/prepared';
import { projects, type ProjectRow } from './db/schema';
import { found } from './http/refusals';

const selectProject = prepared((db, $: Slots<{ id: string }>) =>
  db.select().from(projects).where(eq(projects.id, $.id)),
);

/** For jobs, which have no caller to bring the project along. */
export async function readProject(db: Db, id: string): Promise<ProjectRow> {
  return found(await selectProject(db, { id }));
}
