import { setTimeout as pause } from 'node:timers/promises';

import type { Db } from '../db/database';
import type { Log } from '../log';
import type { Realtime } from '../realtime/realtime';
import { readCounts } from './counts';

const QUIET_MS = 250;

/** Tells a project's room its counts at once, and then at most every 250 ms while they change. */
export function createCountsAnnouncer(
  db: Db,
  realtime: Realtime,
  log: Log,
): (projectId: string) => void {
  const changed = new Set<string>();
  const announcing = new Set<string>();

  async function announceWhileChanging(projectId: string): Promise<void> {
    announcing.add(projectId);
    while (changed.delete(projectId) && realtime.isOpen) {
      try {
        const counts = await readCounts(db, projectId);
        realtime.emit(projectId, 'counts:changed', { projectId, ...counts });
      } catch (err) {
        log.warn({ err }, 'Counts could not be announced');
      }
      await pause(QUIET_MS, undefined, { ref: false });
    }
    announcing.delete(projectId);
  }

  return (projectId) => {
    changed.add(projectId);
    if (!announcing.has(projectId)) void announceWhileChanging(projectId);
  };
}
