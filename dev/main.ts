import { join } from 'node:path';

import { Hono } from 'hono';

import { systemClock } from '../apps/server/src/core/clock';
import type { HttpApp } from '../apps/server/src/core/http/api';
import { rootCause } from '../apps/server/src/core/log';
import { StartupError } from '../apps/server/src/core/settings';
import { startServer } from '../apps/server/src/server';
import { Mailbox } from './mailbox';
import { createPlatform } from './platform/platform';
import { webhookRoutes } from './platform/webhookRoutes';
import { playgroundRoutes } from './playground/routes';
import { prepareSettings } from './prepareSettings';
import { createTerminalLog } from './terminalLog';
import { admitAnyone, createTestSessions } from './testSessions';
import { startVite } from './vitePages';

const LONGEST_STOP_MS = 3000;

function giveUp(error: unknown): never {
  console.error(`\n${error instanceof StartupError ? error.message : rootCause(error).stack}\n`);
  process.exit(1);
}

async function main(): Promise<void> {
  const settings = await prepareSettings();
  const { publicUrl } = settings;
  const log = createTerminalLog();
  const mailbox = new Mailbox(publicUrl);
  const sessions = createTestSessions(publicUrl, mailbox);
  const platform = createPlatform(publicUrl, sessions.Ada, log);
  const vite = await startVite();

  const pages: HttpApp = new Hono();
  pages.route('/', webhookRoutes(platform));
  pages.route('/', playgroundRoutes({ mailbox, sessions, platform }));
  pages.route('/', vite.pages);

  const server = await startServer({
    settings,
    migrationsFolder: join(import.meta.dirname, '../apps/server/migrations'),
    clock: systemClock,
    log,
    mailer: mailbox,
    signInPolicy: admitAnyone,
    pages,
    onDisplaced: giveUp,
  });

  async function stop(): Promise<void> {
    // The stand-ins call the server that is closing, and their failures would only be noise.
    log.level = 'silent';
    setTimeout(() => process.exit(0), LONGEST_STOP_MS);
    await Promise.all([vite.stop(), server.stop()]);
    process.exit(0);
  }

  // Ctrl-C arrives twice: from the terminal, and passed on by npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (stopping ??= stop().catch(giveUp)));
  }

  console.log(`
  Shopbell is running. Ctrl-C stops it.

  Playground     ${publicUrl}/
  The app alone  ${publicUrl}/app/
`);
}

await main().catch(giveUp);
