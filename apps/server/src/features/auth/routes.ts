import { endpoints } from '@shopbell/contracts';

import { route, type Route } from '../../core/http/route';
import { toUser, updateProfile } from './profile';
import { signIn, signOut } from './sessions';
import { requestCode } from './signInCodes';
import type { SignInPolicy } from './signInPolicy';

const { auth } = endpoints;

export function authRoutes(policy: SignInPolicy): Route[] {
  return [
    route(auth.requestCode, ({ services }, { http, body }) =>
      requestCode(services, services.rates.networkOf(http), body.email),
    ),
    route(auth.signIn, ({ services }, { http, body }) =>
      signIn(services, policy, services.rates.networkOf(http), body),
    ),
    route(auth.signOut, signOut),
    route(auth.me, ({ user }) => toUser(user)),
    route(auth.updateMe, (caller, { body }) => updateProfile(caller, body)),
  ];
}
