import * as z from 'zod';

import type { Endpoint } from './endpoint';
import { choiceField, emailField, id, instant, pageOf, pageQuery } from './fields';

export const roles = ['operator', 'super_admin'] as const;
export type Role = (typeof roles)[number];

const member = z.object({
  projectId: id,
  userId: id,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(roles),
  /** True until their first sign-in. */
  invited: z.boolean(),
  createdAt: instant,
});
export type Member = z.infer<typeof member>;

export const memberEndpoints = {
  list: {
    method: 'GET',
    path: '/projects/:id/members',
    summary: "The project's members and every super admin",
    access: 'projectAdmin',
    query: pageQuery,
    response: pageOf(member),
  },
  invite: {
    method: 'POST',
    path: '/projects/:id/members',
    summary: 'Invite someone by email',
    access: 'projectAdmin',
    body: z.object({ email: emailField, role: choiceField(roles) }),
    response: member,
    creates: true,
    repeatable: true,
  },
  setRole: {
    method: 'PATCH',
    path: '/projects/:id/members/:userId',
    summary: 'Change a role; super admin holds across all projects',
    access: 'projectAdmin',
    body: z.object({ role: choiceField(roles) }),
    response: member,
  },
  remove: {
    method: 'DELETE',
    path: '/projects/:id/members/:userId',
    summary: 'Remove a member; a super admin also loses that role',
    access: 'projectAdmin',
    worksWhenArchived: true,
  },
} as const satisfies Record<string, Endpoint>;
