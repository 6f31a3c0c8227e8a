import { SECOND } from '../clock';
import { openDatabase, type Database } from '../db/database';
import type { Services } from '../services';
import { backOff, type JobHandler, type JobOutcome } from './jobs';
import {
  CLAIM_SIZE,
  claimJobs,
  finishJob,
  postponeJob,
  renewLeases,
  selectDueLanes,
  type Job,
} from './queue';

const POLL_MS = 500;
const RENEW_MS = 5 * SECOND;

// A claim lost in a database crash only runs a job again, so bookkeeping need not wait for the disk.
const BOOKKEEPING = { connections: 2, settings: { synchronous_commit: 'off' } };

/** A lane in which this process is claiming or running jobs. */
interface Lane {
  name: string;
  running: Map<Job, Promise<void>>;
  claiming?: Promise<void>;
  mayHaveWork?: boolean;
}

export class OutboxWorker {
  private readonly bookkeeping: Database;
  private readonly handlers: Map<string, JobHandler>;
  private readonly lanes = new Map<string, Lane>();
  private timers: NodeJS.Timeout[] = [];
  private polling: Promise<void> | undefined;
  private isStarted = false;
  private isFailing = false;

  constructor(
    private readonly services: Services,
    handlers: JobHandler[],
  ) {
    this.bookkeeping = openDatabase(services.settings.databaseUrl, BOOKKEEPING);
    this.handlers = new Map(handlers.map((handler) => [handler.kind.name, handler]));
  }

  start(): void {
    this.isStarted = true;
    this.timers = [
      setInterval(() => this.wake(), POLL_MS),
      setInterval(() => this.renew(), RENEW_MS),
    ];
    this.wake();
  }

  /** Each lane is claimed from by itself, so that no claim reads through another's backlog. */
  wake(name?: string): void {
    if (!this.isStarted) return;
    if (name === undefined) {
      this.polling ??= this.wakeDueLanes();
      return;
    }
    const lane: Lane = this.lanes.get(name) ?? { name, running: new Map() };
    this.lanes.set(name, lane);
    lane.mayHaveWork = true;
    this.proceed(lane);
  }

  /** Lets the jobs in flight finish. */
  async stop(): Promise<void> {
    this.isStarted = false;
    await Promise.all([this.polling, ...[...this.lanes.values()].map((lane) => lane.claiming)]);
    await Promise.all(this.running().map(([, work]) => work));
    this.timers.forEach(clearInterval);
    await this.bookkeeping.pool.end();
  }

  private running(): [Job, Promise<void>][] {
    return [...this.lanes.values()].flatMap((lane) => [...lane.running]);
  }

  private async wakeDueLanes(): Promise<void> {
    try {
      const due = await selectDueLanes(this.bookkeeping.db, { now: this.services.clock.now() });
      for (const { lane } of due) this.wake(lane);
      if (due.length === 0) this.isFailing = false;
    } catch (error) {
      this.reportOnce(error);
    }
    this.polling = undefined;
  }

  private hasRoom({ running }: Lane): boolean {
    const [job] = running.keys();
    return !job || running.size < (this.handlers.get(job.kind)?.kind.atOnce ?? 1);
  }

  private proceed(lane: Lane): void {
    if (lane.claiming || !this.isStarted) return;
    if (lane.mayHaveWork && this.hasRoom(lane)) lane.claiming = this.claim(lane);
    else if (lane.running.size === 0) this.lanes.delete(lane.name);
  }

  private async claim(lane: Lane): Promise<void> {
    lane.mayHaveWork = false;
    try {
      const now = this.services.clock.now();
      const jobs = await claimJobs(this.bookkeeping.db, { now, lane: lane.name });
      for (const job of jobs) lane.running.set(job, this.work(lane, job));
      lane.mayHaveWork ||= jobs.length === CLAIM_SIZE;
      this.isFailing = false;
    } catch (error) {
      this.reportOnce(error);
    }
    lane.claiming = undefined;
    this.proceed(lane);
  }

  private async work(lane: Lane, job: Job): Promise<void> {
    const outcome = await this.attempt(job);
    const { db } = this.bookkeeping;
    const settling = outcome ? postponeJob(db, { ...job, ...outcome }) : finishJob(db, job);
    await settling.catch((error: unknown) => this.reportOnce(error));

    lane.running.delete(job);
    lane.mayHaveWork ||= job.line !== null;
    this.proceed(lane);
  }

  private async attempt(job: Job): Promise<JobOutcome> {
    try {
      const handler = this.handlers.get(job.kind);
      if (!handler) throw new Error('This version of the server does not know the job.');
      return (await handler.run(this.services, job.payload, job)) ?? undefined;
    } catch (err) {
      this.services.log.error({ err, job: job.kind, attempts: job.attempts }, 'A job failed');
      return backOff(this.services.clock.now(), job, { longestWaitMs: 30 * SECOND });
    }
  }

  private renew(): void {
    const ids = this.running().map(([job]) => job.id);
    if (ids.length === 0) return;
    renewLeases(this.bookkeeping.db, ids).catch((error: unknown) => this.reportOnce(error));
  }

  private reportOnce(err: unknown): void {
    if (!this.isFailing) this.services.log.error({ err }, 'The outbox cannot be read');
    this.isFailing = true;
  }
}
