import {
  channelKindNames,
  channelKinds,
  type Channel,
  type ChannelKind,
} from '@shopbell/contracts';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { findChannel, type Persona } from '../playground/persona';
import { usualChannels, type CustomerName } from '../sample/customers';

interface Choices {
  hasSecondPhone: boolean;
  /** The project that was last open in the first phone. */
  projectId?: string;
  customerName: CustomerName;
  /** An id or a kind. Without one, the customer uses their usual channel. */
  channel?: string;
}

/** What the user has picked on this page. It outlasts a reload. */
export const useChoices = create<Choices>()(
  persist((): Choices => ({ hasSecondPhone: false, customerName: 'Tom Becker' }), {
    name: 'playground/choices',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export const choose = useChoices.setState;

interface Casting {
  persona: Persona & { name: CustomerName };
  /** It has no id until it is first used. */
  channel: { id?: string; kind: ChannelKind; label: string; connected: boolean };
}

/** Whom the user plays, and on which of a project's channels. */
export function useCasting(channels: Channel[]): Casting {
  const { customerName: name, channel: wanted } = useChoices();
  const kind = channelKinds.find((each) => each === wanted) ?? usualChannels[name];
  const channel = channels.find(({ id }) => id === wanted) ?? findChannel(channels, kind);
  return {
    persona: { name, channel: channel?.id ?? kind },
    channel: channel ?? { kind, label: channelKindNames[kind], connected: true },
  };
}
