import { eq } from 'drizzle-orm';

import { hasSuperAdmin } from '../../core/access/accounts';
import { users } from '../../core/db/schema';
import type { Services } from '../../core/services';

export interface Admission {
  /** The address of the account that they get. */
  email: string;
  becomesSuperAdmin?: true;
}

/** Decides whether an address may sign in, and as whom. */
export type SignInPolicy = (services: Services, email: string) => Promise<Admission | undefined>;

export const invitedOnly: SignInPolicy = async ({ db, settings }, email) => {
  if (email === settings.firstAdminEmail && !(await hasSuperAdmin(db))) {
    return { email, becomesSuperAdmin: true };
  }
  return (await db.$count(users, eq(users.email, email))) > 0 ? { email } : undefined;
};
