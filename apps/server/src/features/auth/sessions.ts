import type { User } from '@shopbell/contracts';
import { eq, lt, not } from 'drizzle-orm';
import { v7 as newId } from 'uuid';

import { ensureAccount } from '../../core/access/accounts';
import type { SignedIn } from '../../core/access/callers';
import { isSessionAlive } from '../../core/access/sessions';
import { Change } from '../../core/change';
import { rateLimits, sessions, signInCodes } from '../../core/db/schema';
import { Refusal } from '../../core/http/refusals';
import { hashSecret, newSecret } from '../../core/secrets';
import type { Services } from '../../core/services';
import { toUser } from './profile';
import { redeemCode } from './signInCodes';
import type { SignInPolicy } from './signInPolicy';

const GUESS_RATES = ['guessesForAddress', 'dailyGuessesForAddress'] as const;

export async function signIn(
  services: Services,
  policy: SignInPolicy,
  network: string,
  { email, code }: { email: string; code: string },
): Promise<{ token: string; user: User }> {
  const { rates } = services;
  await rates.spend('signInCallsFromNetwork', network);
  for (const rate of GUESS_RATES) await rates.spend(rate, email);

  const admission = await policy(services, email);
  const token = newSecret('sbs');
  const account = await Change.apply({ services }, async (change) => {
    if (!(await redeemCode(change, email, code)) || !admission) return undefined;
    const edits = { hasSignedIn: true, isSuperAdmin: admission.becomesSuperAdmin };
    const account = await ensureAccount(change, admission.email, edits);
    const session = { userId: account.id, tokenHash: hashSecret(token), lastUsedAt: change.now() };
    await change.tx.insert(sessions).values({ id: newId(), ...session });
    return account;
  });
  if (!account) {
    throw new Refusal('wrong_code', 'That code is wrong or has expired. Ask for a new one.');
  }

  await Promise.all(
    [...GUESS_RATES, 'codesForAddress' as const].map((rate) => rates.reset(rate, email)),
  );
  return { token, user: toUser(account) };
}

export function signOut(caller: SignedIn): Promise<void> {
  return Change.apply(caller, async (change) => {
    await change.tx.delete(sessions).where(eq(sessions.id, caller.sessionId));
    await change.recheckAccessOf(caller.user.id);
  });
}

export async function sweepSignIns({ db, clock }: Services): Promise<void> {
  await db.delete(sessions).where(not(isSessionAlive(clock.now())));
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
