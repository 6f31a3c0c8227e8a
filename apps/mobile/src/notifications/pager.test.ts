import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { unreachable } from '../api/httpClient';
import { Pager } from './pager';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A browser that was last reached by Web Push, and the tokens that the server accepts from it. */
function subscribedBrowser() {
  const accepted = [];
  const subscribe = vi.fn(async () => 'subscription');
  const registerDevice = vi.fn(async ({ body }) => accepted.push(body.pushToken));
  const account = {
    api: { notifications: { registerDevice } },
    link: { socket: { connected: true, on() {} } },
    shelf: { shelf: () => ({ get: async () => 'subscription', async set() {} }) },
  };
  const device = {
    tray: { permission: async () => 'granted' },
    webPush: () => ({ register: subscribe }),
  };
  return { pager: new Pager(account, device), accepted, subscribe, registerDevice };
}

test.each(['subscribe', 'registerDevice'])(
  'a request lost in %s is tried again, and does not cost the browser its Web Push',
  async (step) => {
    const browser = subscribedBrowser();
    browser[step].mockRejectedValueOnce(unreachable());
    await browser.pager.refresh();
    await vi.runAllTimersAsync();
    expect(browser[step]).toHaveBeenCalledTimes(2);
    expect(new Set(browser.accepted)).toEqual(new Set(['subscription']));
  },
);

test('a browser that can no longer subscribe falls back to the link', async () => {
  const { pager, subscribe, accepted } = subscribedBrowser();
  subscribe.mockRejectedValue(new Error('The push service did not answer.'));
  await pager.refresh();
  expect(accepted.at(-1)).toBe('link');
});
