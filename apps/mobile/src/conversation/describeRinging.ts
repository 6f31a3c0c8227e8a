import type { Ringing } from '@shopbell/contracts';

import { shortestTime, stopwatch } from '../common/time';
import { counted } from '../common/words';

export function describeRinging(ringing: Ringing, now: number): string {
  const { devices, confirmed, nextRingAt, opensAt, mailed } = ringing;
  if (opensAt) return `Outside business hours · rings at ${shortestTime(opensAt)}`;
  if (devices === 0 && !mailed) return 'Ringing…';

  const reach =
    devices === 0 ? 'No device to ring' : `Rang on ${confirmed} of ${counted(devices, 'device')}`;
  const next = nextRingAt
    ? `rings again in ${stopwatch(Date.parse(nextRingAt) - now)}`
    : 'ringing has stopped';
  return [reach, mailed && 'team mailed', devices > 0 && next].filter(Boolean).join(' · ');
}
