import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

import { createTestDatabase } from './database';
import { serverEnvironment } from './environment';
import { startSmtpServer } from './smtpServer';
import { until } from './until';
import { World } from './world';

const MAIN = fileURLToPath(new URL('../../apps/server/dist/main.js', import.meta.url));

/** Below the range that the system hands out, so that it stays free while a server restarts. */
export async function freePort(): Promise<number> {
  const port = randomInt(11_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch {
    return freePort();
  }
}

/** Runs the production build as `npm start` does. */
export function spawnServer(env: Record<string, string | undefined>, script = MAIN) {
  const child = spawn(process.execPath, [script], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const server = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    async ready() {
      await until(() => server.output.includes('Shopbell is at') || child.exitCode !== null);
      if (child.exitCode !== null) throw new Error(server.output);
      return server;
    },
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return server.exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (server.output += chunk));
  }
  return server;
}

/** The production build in a process of its own, on a new database, with a local SMTP server. */
export async function startProductionServer(extraEnv = {}) {
  const [database, smtp] = await Promise.all([createTestDatabase(), startSmtpServer()]);
  const env = { ...serverEnvironment(database, smtp, await freePort()), ...extraEnv };
  const world = Object.assign(new World(env.PUBLIC_URL, smtp), {
    database,
    env,
    process: spawnServer(env),
    async restart(signal?: NodeJS.Signals) {
      await world.process.stop(signal);
      world.process = spawnServer(env);
      await world.process.ready();
    },
  });
  for (const cleanup of [database.drop, smtp.stop, () => world.process.stop()])
    world.onEnd(cleanup);
  await world.process.ready().catch(async (error: unknown) => {
    await world.end();
    throw error;
  });
  return world;
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;
