import { once } from 'node:events';

import { rootCause } from '../apps/server/src/core/log';
import { StartupError, type Settings } from '../apps/server/src/core/settings';
import { listenOnLoopback, LOOPBACK } from './loopback';
import { databaseUrl, ensureDatabase, query } from './postgres';
import { testPeople } from './testPeople';

const DEFAULT_PORT = 3000;
const DEFAULT_DATABASE = 'shopbell_dev';
const NO_SUCH_DATABASE = '3D000';
const EXAMPLE_DATABASE = `DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/${DEFAULT_DATABASE}`;

function advise(sentence: string, setting: string): StartupError {
  return new StartupError(`${sentence}\n\n  ${setting} npm run dev`);
}

async function choosePort(): Promise<number> {
  const port = Number(process.env.PORT?.trim() || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw advise('PORT must be a number from 1 to 65535:', `PORT=${DEFAULT_PORT}`);
  }
  const probe = await listenOnLoopback(port).catch((error: unknown) => {
    const { code } = rootCause(error);
    const problem = code === 'EADDRINUSE' ? 'is already in use' : `cannot be used (${code})`;
    const other = port === DEFAULT_PORT + 1 ? port + 1 : DEFAULT_PORT + 1;
    throw advise(`Port ${port} ${problem}. Free it, or choose another:`, `PORT=${other}`);
  });
  await once(probe.close(), 'close');
  return port;
}

function databaseName(): string {
  const address = process.env.DATABASE_URL?.trim();
  if (!address) return DEFAULT_DATABASE;
  if (!/^postgres(ql)?:\/\//i.test(address) || !URL.canParse(address)) {
    throw advise('DATABASE_URL is not a PostgreSQL address. Write it like this:', EXAMPLE_DATABASE);
  }
  return decodeURIComponent(new URL(address).pathname.slice(1)) || DEFAULT_DATABASE;
}

function explainDatabaseFailure(error: unknown): string {
  const cause = rootCause(error);
  const isLogin = cause.code?.startsWith('28') || cause.message.startsWith('SASL');
  if (isLogin) return `PostgreSQL refused the login (${cause.message}). Give one that it accepts:`;
  return 'severity' in cause
    ? `PostgreSQL would not open the database (${cause.message}). Give another login or database:`
    : `PostgreSQL cannot be reached (${cause.message}). Start it, or say where it runs:`;
}

async function prepareDatabase(): Promise<string> {
  const name = databaseName();
  const url = databaseUrl(name);
  try {
    // Tried first, since a login may be allowed into its own database and no other.
    await query(url, 'select').catch((error: unknown) => {
      if (rootCause(error).code !== NO_SUCH_DATABASE) throw error;
      return ensureDatabase(name);
    });
    return url;
  } catch (error) {
    throw advise(explainDatabaseFailure(error), EXAMPLE_DATABASE);
  }
}

/** Settings that are known to work: the port is free and the database exists. */
export async function prepareSettings(): Promise<Settings> {
  const port = await choosePort();
  return {
    databaseUrl: await prepareDatabase(),
    publicUrl: `http://${LOOPBACK}:${port}`,
    firstAdminEmail: testPeople.Ada.email,
    host: LOOPBACK,
    port,
    allowedPrivateHosts: [LOOPBACK, 'localhost'],
    trustedProxies: [],
  };
}
