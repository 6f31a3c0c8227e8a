import type { ActivityAction, Counts, ProjectEvents, TargetType } from '@shopbell/contracts';
import { v7 as newId } from 'uuid';

import { insertActivity } from './activity';
import { addToCounts, NO_COUNTS } from './counts/counts';
import type { Db } from './db/database';
import type { JobKind, JobOptions } from './outbox/jobs';
import { insertJob } from './outbox/queue';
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

/** One transaction, with everything that must be stored with it or told after it. */
export class Change {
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
      await change.storeCounts();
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

  async record(action: ActivityAction, target: Target, detail?: string): Promise<void> {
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
    await insertActivity(this.tx, entry);
    this.emit(projectId, 'activity:created', entry);
  }

  /** Their sockets lose what they may no longer hear: here before the answer, elsewhere just after. */
  async recheckAccessOf(userId: string): Promise<void> {
    await signalAccessChange(this.tx, userId);
    this.afterCommit(() => this.services.realtime.recheckUser(userId));
  }

  async enqueue<Payload>(
    kind: JobKind<Payload>,
    payload: Payload,
    { runAt, line, waitsOn = '' }: JobOptions = {},
  ): Promise<void> {
    const createdAt = this.now();
    await insertJob(this.tx, {
      kind: kind.name,
      payload: JSON.stringify(payload),
      lane: `${kind.name}:${waitsOn}`,
      line: line === undefined ? null : `${kind.name}:${line}`,
      runAt: runAt ?? createdAt,
      createdAt,
    });
    if (!runAt) this.afterCommit(this.services.wakeOutbox);
  }

  count(projectId: string, name: keyof Counts, difference: number): void {
    if (difference === 0) return;
    const counts = this.countChanges.get(projectId) ?? NO_COUNTS;
    this.countChanges.set(projectId, { ...counts, [name]: counts[name] + difference });
  }

  // Last and in a fixed order, so these shared rows are held briefly and cannot deadlock.
  private async storeCounts(): Promise<void> {
    const byProject = [...this.countChanges].sort(([a], [b]) => (a < b ? -1 : 1));
    for (const [projectId, counts] of byProject) {
      await addToCounts(this.tx, { projectId, ...counts });
      this.afterCommit(() => this.services.announceCounts(projectId));
    }
  }
}
