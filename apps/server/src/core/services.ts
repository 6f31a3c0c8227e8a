import type { Clock } from './clock';
import type { Database } from './db/database';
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
  announceCounts(projectId: string): void;
  /** Has the worker look for due jobs now, in one lane or in all. */
  wakeOutbox(lane?: string): void;
}
