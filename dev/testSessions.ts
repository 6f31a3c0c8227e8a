import type { Api } from '@shopbell/contracts';

import { invitedOnly, type SignInPolicy } from '../apps/server/src/features/auth/signInPolicy';
import { apiClient, renewingClient } from './apiClient';
import type { Mailbox } from './mailbox';
import { testOperators, testPeople, type TestName } from './testPeople';

/** The public API as each test person, for what the playground does behind the scenes. */
export type TestSessions = Record<TestName, Api>;

// It leads to Ada's account without replacing a code that someone is typing for her own address.
const ADMIN_ALIAS = 'playground@shopbell.invalid';

/** Invited people and the test operators are themselves. Anyone else is the test super admin. */
export const admitAnyone: SignInPolicy = async (services, email) => {
  const asAdmin = { email: testPeople.Ada.email, becomesSuperAdmin: true } as const;
  if (email === asAdmin.email) return asAdmin;
  if (testOperators.some((operator) => operator.email === email)) return { email };
  return (await invitedOnly(services, email)) ?? asAdmin;
};

export function createTestSessions(serverUrl: string, mailbox: Mailbox): TestSessions {
  const sessionOf = (displayName: TestName, email = testPeople[displayName].email): Api =>
    renewingClient(serverUrl, async () => {
      const code = await mailbox.fetchCode(email, { isHidden: true });
      const { token, user } = await apiClient(serverUrl).auth.signIn({ body: { email, code } });
      if (!user.displayName) {
        await apiClient(serverUrl, token).auth.updateMe({ body: { displayName } });
      }
      return token;
    });
  return { Ada: sessionOf('Ada', ADMIN_ALIAS), Sam: sessionOf('Sam'), Kim: sessionOf('Kim') };
}

export async function inviteTestOperators(admin: Api, projectId: string): Promise<void> {
  for (const body of testOperators) await admin.members.invite({ id: projectId, body });
}
