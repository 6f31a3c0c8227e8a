import type { Channel } from '@shopbell/contracts';
import * as z from 'zod';

import type { ChatLine } from '../platform/customerChats';

/** The customer that the user plays. */
export const persona = z.object({
  name: z.string().min(1),
  /** A channel's id, or a kind: the project's first channel of that kind, made if it has none. */
  channel: z.string(),
});
export type Persona = z.infer<typeof persona>;

export function handleOf(name: string): string {
  return `@${name.toLowerCase().replaceAll(' ', '.')}`;
}

/** Channels are listed newest first. */
export function findChannel(channels: Channel[], idOrKind: string): Channel | undefined {
  return channels.findLast(({ id, kind }) => id === idOrKind || kind === idOrKind);
}

export function linesOf(
  lines: ChatLine[],
  name: string,
  channelId: string | undefined,
): ChatLine[] {
  const handle = handleOf(name);
  return lines.filter((line) => line.customerHandle === handle && line.channelId === channelId);
}
