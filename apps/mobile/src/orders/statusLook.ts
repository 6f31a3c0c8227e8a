import type { OrderStatus } from '@shopbell/contracts';
import type { Tone } from '@shopbell/design';

export const orderLooks: Record<OrderStatus, { label: string; tone: Tone }> = {
  new: { label: 'New', tone: 'waiting' },
  confirmed: { label: 'Confirmed', tone: 'accent' },
  fulfilled: { label: 'Fulfilled', tone: 'success' },
  closed: { label: 'Closed', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};
