import { LINK_TOKEN } from '@shopbell/contracts';

import type { PagerState } from './pager';

interface Readiness {
  level: 'always' | 'while-open' | 'never';
  headline: string;
  explanation?: string;
}

interface Circumstances extends PagerState {
  noun: 'phone' | 'browser';
  isReachable: boolean;
  wantsHandoffs: boolean;
}

/** Whether a handoff would ring this device now, given that notifications are allowed. */
export function readinessOf(circumstances: Circumstances): Readiness {
  const { noun, isReachable, wantsHandoffs, pushToken, isOnDuty } = circumstances;
  if (!isReachable || pushToken === undefined) {
    const explanation = 'It is not connected to the server. Shopbell keeps trying.';
    return { level: 'never', headline: `This ${noun} cannot ring right now`, explanation };
  }
  if (!wantsHandoffs) {
    const explanation = 'Handoffs are switched off below.';
    return { level: 'never', headline: `This ${noun} will not ring for this project`, explanation };
  }
  if (pushToken !== LINK_TOKEN || isOnDuty) {
    return { level: 'always', headline: `This ${noun} will ring` };
  }
  const explanation = 'If no device answers, the team is mailed instead.';
  return { level: 'while-open', headline: 'Rings only while open', explanation };
}
