import * as z from 'zod';

import type { Endpoint } from './endpoint';
import { emailField, id, nameField } from './fields';

export const user = z.object({
  id,
  email: z.string(),
  /** Empty until the first sign-in has asked for it. */
  displayName: z.string(),
  isSuperAdmin: z.boolean(),
  lastProjectId: id.nullable(),
});
export type User = z.infer<typeof user>;

const codeField = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s\u200B-\u200F-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a sign-in code; the answer is the same for any address',
    access: 'public',
    body: z.object({ email: emailField }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Exchange a code for a session',
    access: 'public',
    body: z.object({ email: emailField, code: codeField }),
    response: z.object({ token: z.string(), user }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session and forget its devices',
    access: 'user',
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    response: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name or the project that opens first',
    access: 'user',
    body: z
      .object({ displayName: nameField('Enter your name.'), lastProjectId: id.nullable() })
      .partial(),
    response: user,
  },
} as const satisfies Record<string, Endpoint>;
