import type { Push } from '@shopbell/contracts';

import type { Tap, Tray } from '../../apps/mobile/src/native/capabilities';

interface FrameTray extends Tray {
  entries(): Push[];
  tap(tap: Tap): void;
}

/**
 * A tray for one phone, which the playground draws on its frame. The browser has a single tray and
 * permission for the whole origin, where two phones would replace and withdraw each other's entries.
 */
export function createFrameTray(): FrameTray {
  let entries: Push[] = [];
  const handlers = new Set<(tap: Tap) => void>();
  const allBut = ({ tag }: Push): Push[] => entries.filter((entry) => entry.tag !== tag);
  return {
    permission: async () => 'granted',
    requestPermission: async () => {},
    show: async (push) => (entries = [push, ...allBut(push)]),
    remove: async (matches) => (entries = entries.filter((entry) => !matches(entry))),
    onTap(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    entries: () => entries,
    tap(tap) {
      entries = allBut(tap.push);
      handlers.forEach((handler) => handler(tap));
    },
  };
}
