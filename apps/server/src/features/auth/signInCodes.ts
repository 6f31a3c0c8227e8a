import { randomInt } from 'node:crypto';

import { limits } from '@shopbell/contracts';
import { and, eq, gt, lt } from 'drizzle-orm';

import { Change } from '../../core/change';
import { MINUTE, shift } from '../../core/clock';
import { increment } from '../../core/db/expressions';
import { signInCodes } from '../../core/db/schema';
import { defineJob, handleJob, type JobHandler } from '../../core/outbox/jobs';
import { hashSecret } from '../../core/secrets';
import type { Services } from '../../core/services';
import type { SignInPolicy } from './signInPolicy';

const { digits, minutes, tries } = limits.signInCode;

const codeJob = defineJob<{ email: string }>('sign-in-code', 16);

const hashCode = (email: string, code: string): string => hashSecret(`${email} ${code}`);

/** Does the same for every address, so neither the answer nor its timing shows who is known. */
export async function requestCode(
  services: Services,
  network: string,
  email: string,
): Promise<void> {
  await services.rates.spend('signInCallsFromNetwork', network);
  await services.rates.spend('codesForAddress', email);
  await Change.apply({ services }, async (change) =>
    change.enqueue(codeJob, { email }, { line: email }),
  );
}

/** The code is made as it is mailed, so it is never stored in the clear. */
export function mailCodes(policy: SignInPolicy): JobHandler {
  return handleJob(codeJob, async (services, { email }, { createdAt }) => {
    const { db, clock, mailer } = services;
    const expiresAt = shift(createdAt, minutes * MINUTE);
    if (clock.now() >= expiresAt || !(await policy(services, email))) return;

    const code = String(randomInt(10 ** digits)).padStart(digits, '0');
    const fresh = { codeHash: hashCode(email, code), wrongTries: 0, expiresAt };
    await db
      .insert(signInCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
    await mailer.send({
      to: email,
      subject: `${code} is your Shopbell code`,
      text:
        `Your Shopbell sign-in code is ${code}\n\n` +
        `It works once, for ${minutes} minutes. If you did not ask for it, ignore this mail.\n`,
    });
  });
}

/** Uses up the right code, or counts a wrong one. Guesses at the same moment are taken in turn. */
export async function redeemCode(change: Change, email: string, code: string): Promise<boolean> {
  const { tx } = change;
  const { expiresAt, wrongTries } = signInCodes;
  const isTheirs = eq(signInCodes.email, email);
  const [live] = await tx
    .select()
    .from(signInCodes)
    .where(and(isTheirs, gt(expiresAt, change.now()), lt(wrongTries, tries)))
    .for('update');
  if (!live) return false;

  const isRight = live.codeHash === hashCode(email, code);
  if (isRight) await tx.delete(signInCodes).where(isTheirs);
  else
    await tx
      .update(signInCodes)
      .set({ wrongTries: increment(wrongTries) })
      .where(isTheirs);
  return isRight;
}
