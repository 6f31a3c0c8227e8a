import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '../api/ApiError';
import { ReplyQueue } from './replyQueue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const chat = (id) => ({ id, projectId: 'bakery', version: 1 });

/** A device whose calls each meet the next of these fates, and work once there are none left. */
function device(fates = []) {
  const saved = new Map();
  const stored = new Map();
  const rig = { saved, stored, isOnline: true, calls: 0, queue: undefined, restart };
  const parts = {
    shelf: {
      set: async (key, value) => void saved.set(key, value),
      remove: async (key) => void saved.delete(key),
      entries: async () => [...saved].reverse(),
    },
    isOnline: () => rig.isOnline,
    onStored: () => {},
    async post({ id, body }) {
      expect(saved.has(body.clientId)).toBe(true);
      rig.calls++;
      const fate = fates.shift() ?? 'answered';
      if (fate === 'answered' || fate === 'answer lost') stored.set(body.clientId, [id, body.text]);
      if (fate === 'answered') return {};
      throw new ApiError({ code: fate === 'answer lost' ? 'unreachable' : fate, message: fate });
    },
  };
  async function restart() {
    rig.queue?.stop();
    await vi.advanceTimersByTimeAsync(0);
    rig.queue = new ReplyQueue(parts);
    await rig.queue.restore();
    return rig;
  }
  return restart();
}

test('a failed send tries three more times, and then it and those behind it wait for a tap', async () => {
  const rig = await device(Array(9).fill('unavailable'));
  rig.queue.send(chat('tom'), 'one');
  rig.queue.send(chat('tom'), 'two');
  await vi.runAllTimersAsync();
  expect(rig.calls).toBe(4);
  expect(rig.queue.replies.map(({ state }) => state)).toEqual(['waiting', 'waiting']);
});

test('a new reply does not overtake one that waits for a tap, and retrying it sends both', async () => {
  const rig = await device();
  rig.isOnline = false;
  rig.queue.send(chat('tom'), 'one');
  rig.isOnline = true;
  rig.queue.send(chat('tom'), 'two');
  rig.queue.send(chat('mei'), 'another chat');
  await vi.runAllTimersAsync();
  rig.queue.retry(rig.queue.replies.slice(-1));
  await vi.runAllTimersAsync();
  expect([...rig.stored.values()].map(([, text]) => text)).toEqual(['another chat', 'one', 'two']);
});

test('a refusal is final and keeps the text, also over a restart', async () => {
  const rig = await device(['not_holder']);
  rig.queue.send(chat('tom'), 'Too late');
  await vi.runAllTimersAsync();
  await rig.restart();
  expect(rig.calls).toBe(1);
  expect(rig.queue.replies).toMatchObject([
    { text: 'Too late', state: 'failed', reason: 'not_holder' },
  ]);
});

test('whatever the network does, no reply is lost, stored twice or out of order', async () => {
  const fate = fc.constantFrom(
    'answered',
    'answer lost',
    'unreachable',
    'unavailable',
    'unauthenticated',
  );
  const step = fc.constantFrom(
    'tom',
    'mei',
    'flip network',
    'retry',
    'retry last',
    'wait',
    'restart',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fate),
      fc.array(step, { minLength: 8 }),
      async ([...fates], steps) => {
        const rig = await device(fates);
        const written = [];
        for (const [index, action] of steps.entries()) {
          if (action === 'flip network') rig.isOnline = !rig.isOnline;
          else if (action === 'retry') rig.queue.retry(rig.queue.replies);
          else if (action === 'retry last') rig.queue.retry(rig.queue.replies.slice(-1));
          else if (action === 'wait') await vi.advanceTimersByTimeAsync(1500);
          else if (action === 'restart') await rig.restart();
          else {
            written.push([action, `reply ${index}`]);
            rig.queue.send(chat(action), `reply ${index}`);
          }
        }
        await vi.runAllTimersAsync();
        fates.length = 0;
        rig.isOnline = true;
        rig.queue.retry(rig.queue.replies);
        await vi.runAllTimersAsync();

        const byChat = ([a], [b]) => a.localeCompare(b);
        expect([...rig.stored.values()].sort(byChat)).toEqual(written.sort(byChat));
        expect([rig.queue.replies, [...rig.saved]]).toEqual([[], []]);
      },
    ),
    { numRuns: 300 },
  );
});
