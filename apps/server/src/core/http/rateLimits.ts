import type pg from 'pg';
import proxyAddress from 'proxy-addr';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import { DatabaseAwayError } from '../db/failures';
import { Refusal } from './refusals';
import type { HttpContext } from './route';

const MINUTES = 60;

/** Those that guard sign-in are shared through PostgreSQL; the rest count in each process. */
export const rates = {
  codesForAddress: { points: 10, duration: 15 * MINUTES, isShared: true },
  guessesForAddress: { points: 20, duration: 15 * MINUTES, isShared: true },
  dailyGuessesForAddress: { points: 100, duration: 24 * 60 * MINUTES, isShared: true },
  signInCallsFromNetwork: { points: 1000, duration: 15 * MINUTES, isShared: true },
  sessionCalls: { points: 60_000, duration: MINUTES, isShared: false },
  platformCalls: { points: 300_000, duration: MINUTES, isShared: false },
  socketEvents: { points: 600, duration: MINUTES, isShared: false },
  uploads: { points: 60, duration: MINUTES, isShared: false },
  tests: { points: 60, duration: MINUTES, isShared: false },
  invitations: { points: 500, duration: 60 * MINUTES, isShared: false },
};
export type RateName = keyof typeof rates;

function tooFast(waitMs: number): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} s`;
  return new Refusal('too_fast', `Too many tries. Try again in ${wait}.`, {}, seconds);
}

export class RateLimits {
  private readonly limiters = {} as Record<RateName, RateLimiterAbstract>;
  private readonly isTrustedProxy: (address: string, hop: number) => boolean;

  constructor(pool: pg.Pool, trustedProxies: string[]) {
    this.isTrustedProxy = proxyAddress.compile(trustedProxies);
    const table = {
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    };
    for (const [keyPrefix, { isShared, ...rate }] of Object.entries(rates)) {
      this.limiters[keyPrefix as RateName] = isShared
        ? new RateLimiterPostgres({ ...rate, ...table, keyPrefix })
        : new RateLimiterMemory(rate);
    }
  }

  async spend(name: RateName, key: string): Promise<void> {
    try {
      await this.limiters[name].consume(key);
    } catch (refusal) {
      if (refusal instanceof RateLimiterRes) throw tooFast(refusal.msBeforeNext);
      DatabaseAwayError.rethrow(refusal);
    }
  }

  async reset(name: RateName, key: string): Promise<void> {
    await this.limiters[name].delete(key).catch(DatabaseAwayError.rethrow);
  }

  networkOf(http: HttpContext): string {
    return proxyAddress(http.env.incoming, this.isTrustedProxy);
  }
}
