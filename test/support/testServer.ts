import { fileURLToPath } from 'node:url';

import { afterAll, beforeAll } from 'vitest';

import { createLog } from '../../apps/server/src/core/log';
import { createSmtpMailer } from '../../apps/server/src/core/mail/smtpMailer';
import { readSettings } from '../../apps/server/src/core/settings';
import { invitedOnly } from '../../apps/server/src/features/auth/signInPolicy';
import { startServer } from '../../apps/server/src/server';
import { createTestDatabase } from './database';
import { serverEnvironment } from './environment';
import { startSmtpServer } from './smtpServer';
import { until } from './until';
import { World } from './world';

/** A Monday, at 11:00 in Berlin. */
const START = Date.parse('2030-03-04T10:00:00Z');

/** The real server on real PostgreSQL and SMTP, in this process, with a clock that stands still. */
export async function startTestServer(env = {}) {
  const [database, smtp] = await Promise.all([createTestDatabase(), startSmtpServer()]);
  const settings = readSettings({ ...serverEnvironment(database, smtp, 0), ...env });
  const logs: string[] = [];
  let time = START;
  const now = () => new Date(time).toISOString();
  const server = await startServer({
    settings,
    migrationsFolder: fileURLToPath(new URL('../../apps/server/migrations', import.meta.url)),
    clock: { now },
    log: createLog({ write: (line) => logs.push(line) }),
    mailer: createSmtpMailer(settings),
    signInPolicy: invitedOnly,
    onDisplaced: (error) => {
      throw error;
    },
  });
  const world = new World(`http://127.0.0.1:${server.port}`, smtp);
  for (const cleanup of [database.drop, smtp.stop, server.stop]) world.onEnd(cleanup);

  /** Waits until no job is due, apart from those in line behind one that is not. */
  async function settle() {
    server.services.wakeOutbox();
    const due = `select from outbox job where run_at <= '${now()}' and not exists (
      select from outbox where line = job.line and id < job.id)`;
    await until(async () => (await server.services.db.execute(due)).rowCount === 0);
  }

  async function advance(seconds: number) {
    await settle();
    time += seconds * 1000;
    await settle();
  }

  const advanceTo = (instant: string) => advance((Date.parse(instant) - time) / 1000);
  return Object.assign(world, { server, database, logs, now, settle, advance, advanceTo });
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the tests of a file, each of which opens a shop of its own. */
export function sharedTestServer(env = {}) {
  const world = {} as TestServer;
  beforeAll(async () => void Object.setPrototypeOf(world, await startTestServer(env)));
  afterAll(() => world.end());
  return world;
}

/** What a call was refused with, or what it answered if it was not. */
export const refusal = (call: Promise<unknown>) =>
  call.catch((error) => ({ ...error, message: error.message }));
