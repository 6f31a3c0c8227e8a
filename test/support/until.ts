import { setTimeout as pause } from 'node:timers/promises';

/** Waits for the first truthy result. */
export async function until<Result>(look: () => Result | Promise<Result>, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await look();
    if (result) return result as NonNullable<Result>;
    await pause(10);
  }
  throw new Error(`Gave up waiting for ${look}`);
}
