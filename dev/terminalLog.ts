import { createLog, type Log } from '../apps/server/src/core/log';

/** Prints only what went wrong, as text rather than JSON. */
export function createTerminalLog(): Log {
  const log = createLog({
    write(line) {
      const { msg, err } = JSON.parse(line) as { msg: string; err?: { stack?: string } };
      console.error([msg, err?.stack].filter(Boolean).join('\n'));
    },
  });
  log.level = 'warn';
  return log;
}
