import { expect, test } from 'vitest';

import { threadItems } from './threadItems';

const at = (day, minute) => new Date(2027, 0, day, 12, minute).toISOString();
const message = (id, sentAt, clientId = null) => ({ id, sentAt, clientId });
const event = (id, time, action = 'conversation.taken') => ({ id, at: time, action });

const parts = {
  messages: [
    message('stored', at(2, 5), 'reply'),
    message('ask', at(2, 0)),
    message('hi', at(1, 9)),
  ],
  events: [
    event('taken', at(2, 1)),
    event('handoff', at(2, 0)),
    event('older', at(1, 1)),
    event('started', at(1, 0), 'conversation.started'),
  ],
  unsent: [{ clientId: 'reply' }, { clientId: 'unsent' }],
};
const outline = (hasOlderMessages) =>
  threadItems({ ...parts, hasOlderMessages })
    .map(({ kind, key }) => (kind === 'day' ? '|' : key))
    .join(' ');

test('events stand between the messages, and a stored reply is not shown twice', () => {
  expect(outline(false)).toBe('| older hi | ask handoff taken reply unsent');
});

test('events wait for the page of messages that they belong to', () => {
  expect(outline(true)).toBe('| hi | ask handoff taken reply unsent');
});
