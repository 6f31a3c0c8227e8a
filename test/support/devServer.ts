import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { databaseUrl, dropDatabase } from '../../dev/postgres';
import { freePort } from './productionServer';
import { until } from './until';

/** Runs `npm run dev` as a terminal does: in a process group, all of which hears Ctrl-C. */
export function spawnDev(env: Record<string, string>) {
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: join(import.meta.dirname, '../..'),
    env: { ...process.env, FORCE_COLOR: undefined, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const run = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    /** False if none of its processes is left. */
    signal(signal: NodeJS.Signals | 0) {
      try {
        return process.kill(-child.pid, signal);
      } catch {
        return false;
      }
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (run.output += chunk));
  }
  return run;
}

/** `npm run dev` as on a fresh clone, with neither a database nor a Vite cache. */
export async function prepareDevServer() {
  const database = `shopbell_test_${randomBytes(6).toString('hex')}`;
  const folder = await mkdtemp(join(tmpdir(), 'shopbell-'));
  const env = {
    PORT: String(await freePort()),
    DATABASE_URL: databaseUrl(database),
    VITE_CACHE_DIR: join(folder, 'node_modules/.vite'),
  };
  const dev = {
    env,
    url: `http://127.0.0.1:${env.PORT}`,
    run: undefined as ReturnType<typeof spawnDev>,
    async start() {
      const run = (dev.run = spawnDev(env));
      await until(() => run.output.includes(dev.url) || run.child.exitCode !== null, 120_000);
      if (run.child.exitCode !== null) throw new Error(run.output);
    },
    async end() {
      dev.run?.signal('SIGKILL');
      await dev.run?.exitCode;
      await Promise.all([dropDatabase(database), rm(folder, { recursive: true, force: true })]);
    },
  };
  return dev;
}

export type DevServer = Awaited<ReturnType<typeof prepareDevServer>>;
