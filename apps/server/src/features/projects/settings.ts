import type { ProjectSettings } from '@shopbell/contracts';
import { eq } from 'drizzle-orm';

import type { Staff } from '../../core/access/callers';
import { Change } from '../../core/change';
import { requireTimezone } from '../../core/choices';
import { projects, type ProjectRow } from '../../core/db/schema';
import { differences } from '../../core/differences';
import { found } from '../../core/http/refusals';
import { reviewProjectJob } from '../conversations/attentionJobs';

const RINGING_SETTINGS = ['businessHours', 'timezone', 'remindAfterSeconds'] as const;

export function settingsOf({ id, status, createdAt, ...settings }: ProjectRow): ProjectSettings {
  return { projectId: id, ...settings };
}

export async function updateSettings(
  staff: Staff,
  input: Partial<Omit<ProjectSettings, 'projectId'>>,
): Promise<ProjectSettings> {
  const timezone = input.timezone && requireTimezone(input.timezone);
  const edits = differences(staff.project, { ...input, timezone });
  if (!edits) return settingsOf(staff.project);

  return Change.apply(staff, async (change) => {
    const isThis = eq(projects.id, staff.project.id);
    const project = found(await change.tx.update(projects).set(edits).where(isThis).returning());
    change.record('project.settings_updated', project);
    // New hours or a new interval also apply to the customers who are already waiting.
    if (RINGING_SETTINGS.some((name) => name in edits)) {
      change.enqueue(reviewProjectJob, { projectId: project.id });
    }
    return settingsOf(project);
  });
}
