import type { ActivityEntry, Message } from '@shopbell/contracts';

import type { UnsentReply } from '../replies/replyQueue';

export type ThreadItem = { key: string } & (
  | { kind: 'day'; record: string }
  | { kind: 'event'; record: ActivityEntry }
  | { kind: 'message'; record: Message }
  | { kind: 'unsent'; record: UnsentReply }
);

interface ThreadParts {
  /** Newest first, as the server lists them. */
  messages: Message[];
  events: ActivityEntry[];
  unsent: UnsentReply[];
  hasOlderMessages: boolean;
}

// The thread itself already shows these.
const SELF_EVIDENT = /started|reply_failed|reply_retried/;

/** The thread from oldest to newest, with a heading for each day and unsent replies at the end. */
export function threadItems({
  messages,
  events,
  unsent,
  hasOlderMessages,
}: ThreadParts): ThreadItem[] {
  const horizon = (hasOlderMessages && messages[messages.length - 1]?.sentAt) || '';
  const timed: [at: string, item: ThreadItem][] = [];
  for (const record of events) {
    if (record.at < horizon || SELF_EVIDENT.test(record.action)) continue;
    timed.push([record.at, { kind: 'event', key: record.id, record }]);
  }
  for (const record of messages) {
    timed.push([record.sentAt, { kind: 'message', key: record.clientId ?? record.id, record }]);
  }
  // The sort is stable, so at the same instant a message stays ahead of the event that it caused.
  timed.reverse().sort(([a], [b]) => Number(a > b) - Number(a < b));

  const items: ThreadItem[] = [];
  let lastDay = '';
  for (const [at, item] of timed) {
    const day = new Date(at).toDateString();
    if (day !== lastDay) items.push({ kind: 'day', key: day, record: at });
    items.push(item);
    lastDay = day;
  }

  const stored = new Set(messages.map(({ clientId }) => clientId));
  for (const record of unsent) {
    if (!stored.has(record.clientId)) items.push({ kind: 'unsent', key: record.clientId, record });
  }
  return items;
}
