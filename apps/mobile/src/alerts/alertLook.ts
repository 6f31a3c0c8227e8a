import type { Alert } from '@shopbell/contracts';
import type { IconName, Tone } from '@shopbell/design';

export const alertLooks: Record<Alert['type'], { icon: IconName; tone: Tone }> = {
  handoff: { icon: 'concierge-bell', tone: 'waiting' },
  new_order: { icon: 'receipt-text', tone: 'accent' },
  system: { icon: 'triangle-alert', tone: 'danger' },
};
