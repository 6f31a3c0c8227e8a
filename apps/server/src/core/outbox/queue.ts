import { and, eq, isNull, lt, lte, min, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Db } from '../db/database';
import { increment } from '../db/expressions';
import { insertJsonRows } from '../db/jsonRows';
import { prepared, type Slots } from '../db/prepared';
import { outbox } from '../db/schema';

export type Job = typeof outbox.$inferSelect;

export const CLAIM_SIZE = 16;

// Leases follow the database's clock, which every process shares.
const leaseEnd = sql`now() + interval '15 seconds'`;

export type NewJob = Omit<Job, 'id' | 'attempts' | 'leasedUntil'>;

export function insertJobs(jobsAsJson: SQL): SQL {
  return insertJsonRows(
    outbox,
    ['kind', 'payload', 'lane', 'line', 'runAt', 'createdAt'],
    jobsAsJson,
  );
}

/** Steps through the index from each lane's earliest job to the next lane's, past any backlog. */
export const selectDueLanes = prepared((db, $: Slots<{ now: string }>) =>
  db
    .select({ lane: sql<string>`lane` })
    .from(
      sql`(
        with recursive earliest (lane, run_at) as (
          select '', null::timestamptz
          union all
          select next.* from earliest, lateral (
            select lane, run_at from ${outbox} where lane > earliest.lane
            order by lane, run_at limit 1
          ) as next
        )
        table earliest
      ) as lanes`,
    )
    .where(sql`run_at <= ${$.now}`),
);

export const claimJobs = prepared((db, $: Slots<{ now: string; lane: string }>) => {
  const queued = alias(outbox, 'queued');
  const headOfLine = db
    .select({ id: min(queued.id) })
    .from(queued)
    .where(eq(queued.line, outbox.line));
  const due = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(
      and(
        eq(outbox.lane, $.lane),
        lte(outbox.runAt, $.now),
        or(isNull(outbox.leasedUntil), lt(outbox.leasedUntil, sql`now()`)),
        or(isNull(outbox.line), eq(outbox.id, headOfLine)),
      ),
    )
    .orderBy(outbox.runAt, outbox.id)
    .limit(CLAIM_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(outbox)
    .set({ leasedUntil: leaseEnd, attempts: increment(outbox.attempts) })
    .where(sql`${outbox.id} = any(array${due})`)
    .returning();
});

type Claim = Pick<Job, 'id' | 'attempts'>;

// The attempt number keeps a worker whose lease ran out from touching its successor's claim.
const isClaim = ($: Slots<Claim>) => and(eq(outbox.id, $.id), eq(outbox.attempts, $.attempts));

export const finishJob = prepared((db, $: Slots<Claim>) => db.delete(outbox).where(isClaim($)));

/** The jobs in line behind it wait as long, or every claim until then would have to read past them. */
export const postponeJob = prepared((db, $: Slots<Claim & { retryAt: string }>) => {
  const postponed = db
    .$with('postponed')
    .as(
      db
        .update(outbox)
        .set({ runAt: $.retryAt, leasedUntil: null })
        .where(isClaim($))
        .returning({ line: outbox.line }),
    );
  return db
    .with(postponed)
    .update(outbox)
    .set({ runAt: sql`greatest(${outbox.runAt}, ${$.retryAt})` })
    .where(and(eq(outbox.line, db.select().from(postponed)), ne(outbox.id, $.id)));
});

export async function renewLeases(db: Db, ids: number[]): Promise<void> {
  await db
    .update(outbox)
    .set({ leasedUntil: leaseEnd })
    .where(sql`${outbox.id} = any(${sql.param(ids)}) and ${outbox.leasedUntil} is not null`);
}
