import { expect, test } from 'vitest';

import { describeActivity } from './sentences';

test.each([
  [{ action: 'conversation.taken', actorId: 'sam', targetName: 'Mei' }, '[You] took over Mei'],
  [
    { action: 'order.created', targetName: '#7', detail: '1046.50 EUR' },
    'New order [#7] · €1,046.50',
  ],
  [
    { action: 'conversation.keyword_matched', targetName: '{D} $&', detail: '{A}' },
    '[{D} $&] wrote “{A}”',
  ],
  [{ action: 'order.invented_later', actorName: 'Kim', targetName: '#7' }, '[Kim] changed #7'],
])('%j reads %j', (entry, sentence) => {
  const { before, subject, after } = describeActivity(entry, 'sam');
  expect(`${before}[${subject}]${after}`).toBe(sentence);
});
