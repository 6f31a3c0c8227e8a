import type { Alert, Conversation } from '@shopbell/contracts';

import type { Change } from './change';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { ProjectRow } from './db/schema';
import type { Outbound } from './http/outbound';
import type { RateLimits } from './http/rateLimits';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { Realtime } from './realtime/realtime';
import type { Settings } from './settings';

/** What every use case is handed. */
export interface Services extends Pick<Database, 'db' | 'transaction'> {
  settings: Settings;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  outbound: Outbound;
  rates: RateLimits;
  realtime: Realtime;
  /** The one call that goes up to the escalation feature, since a job would double the wait. */
  startRinging(
    change: Change,
    project: ProjectRow,
    chat: Conversation,
    alert: Pick<Alert, 'id' | 'detail'>,
  ): Promise<void>;
  announceCounts(projectId: string): void;
  /** Has the worker look for due jobs now, in one lane or in all. */
  wakeOutbox(lane?: string): void;
}
