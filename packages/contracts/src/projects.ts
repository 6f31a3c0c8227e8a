import * as z from 'zod';

import type { Endpoint } from './endpoint';
import { flagField, id, instant, nameField, pageOf, pageQuery } from './fields';

export const project = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  status: z.enum(['active', 'archived']),
  createdAt: instant,
  openHandoffs: z.int(),
});
export type Project = z.infer<typeof project>;

export const projectInput = z.object({
  name: nameField(),
  timezone: nameField('Choose a time zone.'),
});

export const projectEndpoints = {
  list: {
    method: 'GET',
    path: '/projects',
    summary: 'The projects that you can open',
    access: 'user',
    query: pageQuery.extend({ includeArchived: flagField }),
    response: pageOf(project),
  },
  create: {
    method: 'POST',
    path: '/projects',
    summary: 'Create a project and join it',
    access: 'superAdmin',
    body: projectInput,
    response: project,
    creates: true,
  },
  get: {
    method: 'GET',
    path: '/projects/:id',
    summary: 'One project',
    access: 'member',
    response: project,
  },
  archive: {
    method: 'POST',
    path: '/projects/:id/archive',
    summary: 'Make a project read-only and stop its ringing',
    access: 'projectAdmin',
    response: project,
    worksWhenArchived: true,
  },
  restore: {
    method: 'POST',
    path: '/projects/:id/restore',
    summary: 'Bring an archived project back',
    access: 'projectAdmin',
    response: project,
    worksWhenArchived: true,
  },
} as const satisfies Record<string, Endpoint>;
