import type {
  ActivityAction,
  ActivityEntry,
  Counts,
  ProjectEvents,
  TargetType,
} from '@shopbell/contracts';
import { v7 as newId } from 'uuid';

import { insertActivity } from './activity';
import { addToCounts, NO_COUNTS } from './counts/counts';
import type { Db } from './db/database';
import { prepared, type Slots } from './db/prepared';
import type { JobKind, JobOptions } from './outbox/jobs';
import { insertJobs, type NewJob } from './outbox/queue';
import { signalAccessChange } from './realtime/processLink';
import type { Services } from './services';

export interface Actor {
  id: string;
  shownName: string;
}

/** Who is acting, and with what. Customers, the platform and background jobs have no user. */
export interface Acting {
  services: Services;
  user?: Actor;
}

export interface Target {
  id: string;
  name: string;
  /** Left out when the target is itself a project. */
  projectId?: string;
}

const storeTrail = prepared((db, $: Slots<Record<'entries' | 'jobs' | 'counts', string>>) => {
  const recorded = db.$with('recorded', {}).as(insertActivity($.entries));
  const enqueued = db.$with('enqueued', {}).as(insertJobs($.jobs));
  return addToCounts(db.with(recorded, enqueued), $.counts);
});

/** One transaction, with everything that must be stored with it or told after it. */
export class Change {
  private readonly entries: ActivityEntry[] = [];
  private readonly jobs: NewJob[] = [];
  private readonly countChanges = new Map<string, Counts>();
  private readonly effects: (() => unknown)[] = [];

  private constructor(
    readonly services: Services,
    readonly tx: Db,
    readonly actor: Actor | undefined,
  ) {}

  static async apply<Result>(
    { services, user }: Acting,
    work: (change: Change) => Promise<Result>,
  ): Promise<Result> {
    const [result, effects] = await services.transaction(async (tx) => {
      const change = new Change(services, tx, user);
      const result = await work(change);
      await change.store();
      return [result, change.effects] as const;
    });
    await Promise.all(effects.map((effect) => effect()));
    return result;
  }

  now(): string {
    return this.services.clock.now();
  }

  afterCommit(effect: () => unknown): void {
    this.effects.push(effect);
  }

  emit<Name extends keyof ProjectEvents>(
    projectId: string,
    name: Name,
    record: ProjectEvents[Name],
  ): void {
    this.afterCommit(() => this.services.realtime.emit(projectId, name, record));
  }

  record(action: ActivityAction, target: Target, detail?: string): ActivityEntry {
    const { projectId = target.id } = target;
    const entry = {
      id: newId(),
      projectId,
      actorId: this.actor?.id ?? null,
      actorName: this.actor?.shownName ?? null,
      action,
      targetType: action.slice(0, action.indexOf('.')) as TargetType,
      targetId: target.id,
      targetName: target.name,
      detail: detail ?? null,
      at: this.now(),
    };
    this.entries.push(entry);
    this.emit(projectId, 'activity:created', entry);
    return entry;
  }

  /** Their sockets lose what they may no longer hear: here before the answer, elsewhere just after. */
  async recheckAccessOf(userId: string): Promise<void> {
    await signalAccessChange(this.tx, userId);
    this.afterCommit(() => this.services.realtime.recheckUser(userId));
  }

  enqueue<Payload>(
    kind: JobKind<Payload>,
    payload: Payload,
    { runAt, line, lane: laneName = '' }: JobOptions = {},
  ): void {
    const createdAt = this.now();
    const lane = `${kind.name}:${laneName}`;
    this.jobs.push({
      kind: kind.name,
      payload,
      lane,
      line: line === undefined ? null : `${kind.name}:${line}`,
      runAt: runAt ?? createdAt,
      createdAt,
    });
    if (!runAt) this.afterCommit(() => this.services.wakeOutbox(lane));
  }

  count(projectId: string, name: keyof Counts, difference: number): void {
    if (difference === 0) return;
    const counts = this.countChanges.get(projectId) ?? NO_COUNTS;
    this.countChanges.set(projectId, { ...counts, [name]: counts[name] + difference });
  }

  // Last and in a fixed order, so the counts' shared rows are held briefly and cannot deadlock.
  private async store(): Promise<void> {
    const { entries, jobs } = this;
    const counts = [...this.countChanges]
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([projectId, differences]) => ({ projectId, ...differences }));
    if (entries.length + jobs.length + counts.length === 0) return;
    await storeTrail(this.tx, {
      entries: JSON.stringify(entries),
      jobs: JSON.stringify(jobs),
      counts: JSON.stringify(counts),
    });
    for (const { projectId } of counts)
      this.afterCommit(() => this.services.announceCounts(projectId));
  }
}
