import { fileURLToPath } from 'node:url';

import { systemClock } from './core/clock';
import { DatabaseAwayError } from './core/db/failures';
import { appPages } from './core/http/appPages';
import { createLog, rootCause } from './core/log';
import { createSmtpMailer } from './core/mail/smtpMailer';
import { readSettings, StartupError } from './core/settings';
import { invitedOnly } from './features/auth/signInPolicy';
import { startServer } from './server';

const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

function explain(error: unknown): string | undefined {
  const cause = rootCause(error);
  if (error instanceof DatabaseAwayError) return `DATABASE_URL cannot be used: ${cause.message}`;
  return error instanceof StartupError ? error.message : cause.stack;
}

function giveUp(error: unknown): never {
  console.error(`Shopbell cannot run.\n${explain(error)}`);
  process.exit(1);
}

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog();
  const mailer = createSmtpMailer(settings);
  const server = await startServer({
    settings,
    migrationsFolder: beside('../migrations'),
    clock: systemClock,
    log,
    mailer,
    signInPolicy: invitedOnly,
    pages: appPages(beside('../../mobile/dist'), settings.publicUrl),
    onDisplaced: giveUp,
  });

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0), giveUp);
    });
  }
  log.info({ host: settings.host, port: server.port }, `Shopbell is at ${settings.publicUrl}/app/`);

  // Chats must keep flowing while mail is down, so this warns and does not stop the server.
  await mailer.verify().catch((err: unknown) => {
    log.error({ err }, 'SMTP_URL does not work, so nobody can be mailed a sign-in code');
  });
}

await main().catch(giveUp);
