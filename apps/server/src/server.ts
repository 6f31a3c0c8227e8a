import { hasSuperAdmin } from './core/access/accounts';
import type { Clock } from './core/clock';
import { createCountsAnnouncer } from './core/counts/announcer';
import { openDatabase } from './core/db/database';
import { migrateDatabase } from './core/db/migrate';
import { startUpkeep } from './core/db/upkeep';
import { createApi, type HttpApp } from './core/http/api';
import { listen } from './core/http/listen';
import { Outbound } from './core/http/outbound';
import { RateLimits } from './core/http/rateLimits';
import type { Log } from './core/log';
import type { Mailer } from './core/mail/mailer';
import { OutboxWorker } from './core/outbox/worker';
import { ProcessLink } from './core/realtime/processLink';
import { Realtime } from './core/realtime/realtime';
import type { Services } from './core/services';
import { StartupError, type Settings } from './core/settings';
import { startSweeping } from './core/sweeper';
import { allJobHandlers, allRoutes, allSweeps } from './features';
import type { SignInPolicy } from './features/auth/signInPolicy';
import { startRinging } from './features/escalation/reviewRinging';
import { missedPushes } from './features/notifications/receipts';

/** Everything that differs between production, development and tests. */
export interface ServerParts {
  settings: Settings;
  migrationsFolder: string;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  signInPolicy: SignInPolicy;
  /** What is served beside the API. */
  pages?: HttpApp;
  /** Called if, after an outage, another process turns out to have taken this one's place. */
  onDisplaced(error: StartupError): void;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Finishes the requests and jobs in flight, then lets go of everything. */
  stop(): Promise<void>;
}

export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const { settings, clock, log, mailer, signInPolicy } = parts;
  const { db, pool, transaction } = openDatabase(settings.databaseUrl);
  const rates = new RateLimits(pool, settings.trustedProxies);
  const realtime = new Realtime({ db, clock, rates, log });
  const services: Services = {
    settings,
    clock,
    log,
    mailer,
    db,
    transaction,
    rates,
    realtime,
    outbound: new Outbound(settings.allowedPrivateHosts),
    startRinging,
    announceCounts: createCountsAnnouncer(db, realtime, log),
    wakeOutbox: (lane) => worker.wake(lane),
  };
  const worker = new OutboxWorker(services, allJobHandlers(signInPolicy));
  const link = new ProcessLink(settings, realtime, parts.onDisplaced);
  realtime.catchUpDevices((device) => missedPushes(services, device));

  const app = createApi(services, allRoutes(signInPolicy));
  if (parts.pages) app.route('/', parts.pages);

  const stops: (() => unknown)[] = [() => link.close(), () => pool.end()];
  async function stop(): Promise<void> {
    while (stops.length > 0) await stops.pop()?.();
  }

  try {
    await link.open();
    await migrateDatabase(settings.databaseUrl, parts.migrationsFolder);
    if (!settings.firstAdminEmail && !(await hasSuperAdmin(db))) {
      throw new StartupError('FIRST_ADMIN_EMAIL is required until there is a super admin.');
    }
    if (settings.redisUrl) {
      const { bridgeOverRedis } = await import('./core/realtime/redisBridge');
      stops.push(await bridgeOverRedis(services, settings.redisUrl));
    }
    const listener = await listen(services, app);
    worker.start();
    stops.push(startUpkeep(services), startSweeping(services, allSweeps));
    stops.push(() => worker.stop(), listener.close);
    return { port: listener.port, services, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
