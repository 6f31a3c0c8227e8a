import { HOUR } from './clock';
import type { Services } from './services';

export type Sweep = (services: Services) => Promise<void>;

/** Clears out what has expired, at start and every hour. Returns the function that stops it. */
export function startSweeping(services: Services, sweeps: Sweep[]): () => Promise<void> {
  async function sweepAll(): Promise<void> {
    for (const sweep of sweeps) {
      await sweep(services).catch((err: unknown) => services.log.warn({ err }, 'A sweep failed'));
    }
  }

  let sweeping = sweepAll();
  const timer = setInterval(() => {
    sweeping = sweepAll();
  }, HOUR);
  return () => {
    clearInterval(timer);
    return sweeping;
  };
}
