import * as z from 'zod';

import type { Endpoint } from './endpoint';
import { choiceField, id, instant, nameField, pageOf, pageQuery } from './fields';

export const channelKinds = ['whatsapp', 'messenger', 'instagram', 'other'] as const;
export type ChannelKind = (typeof channelKinds)[number];

export const channelKindNames: Record<ChannelKind, string> = {
  whatsapp: 'WhatsApp',
  messenger: 'Messenger',
  instagram: 'Instagram',
  other: 'Other channel',
};

export const channel = z.object({
  id,
  projectId: id,
  kind: z.enum(channelKinds),
  label: z.string(),
  connected: z.boolean(),
  createdAt: instant,
});
export type Channel = z.infer<typeof channel>;

export const channelInput = z.object({
  kind: choiceField(channelKinds),
  label: nameField('Enter a label.'),
  connected: z.boolean().optional(),
});

export const channelEndpoints = {
  list: {
    method: 'GET',
    path: '/projects/:id/channels',
    summary: "A project's channels",
    access: 'member',
    query: pageQuery,
    response: pageOf(channel),
  },
  create: {
    method: 'POST',
    path: '/projects/:id/channels',
    summary: 'Add a channel',
    access: 'projectAdmin',
    body: channelInput,
    response: channel,
    creates: true,
  },
  update: {
    method: 'PATCH',
    path: '/channels/:id',
    summary: 'Change a channel',
    access: 'projectAdmin',
    body: channelInput.partial(),
    response: channel,
  },
} as const satisfies Record<string, Endpoint>;
