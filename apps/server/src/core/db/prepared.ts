import { sql, type SQL } from 'drizzle-orm';

import type { Db } from './database';

/** Stands for a statement's values while it is being built. */
export type Slots<Values> = { [Name in keyof Values]: SQL<Values[Name]> };

export type Statement<Values, Result> = (db: Db, values: Values) => Promise<Result>;

interface Executable<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

export interface Preparable<Result> {
  prepare(name: string): Executable<Result>;
}

const slots = new Proxy({}, { get: (_, name: string) => sql`${sql.placeholder(name)}` });
let statementCount = 0;

/** For hot paths: Drizzle builds the query once, and PostgreSQL plans it once a connection. */
export function prepared<Values extends object, Result>(
  build: (db: Db, $: Slots<Values>) => Preparable<Result>,
): Statement<Values, Result> {
  const name = `statement_${++statementCount}`;
  const built = new WeakMap<Db, Executable<Result>>();
  return (db, values) => {
    let statement = built.get(db);
    if (!statement) {
      statement = build(db, slots as Slots<Values>).prepare(name);
      built.set(db, statement);
    }
    return statement.execute(values as Record<string, unknown>);
  };
}
