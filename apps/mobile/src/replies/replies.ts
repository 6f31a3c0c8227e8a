import { focusManager, onlineManager } from '@tanstack/react-query';
import { v4 as newId } from 'uuid';
import { useStore } from 'zustand';

import { counted } from '../common/words';
import type { Tray, Unsubscribe } from '../native/capabilities';
import type { Account } from '../state/account';
import { requiredContext } from '../state/contexts';
import { Drafts } from './drafts';
import { ReplyQueue, type UnsentReply } from './replyQueue';

const UNSENT_TAG = 'unsent-replies';

export interface Replies {
  queue: ReplyQueue;
  drafts: Drafts;
  stop(): void;
}

export const [RepliesContext, useReplies] = requiredContext<Replies>('replies');

export function useUnsentReplies(): UnsentReply[] {
  return useStore(useReplies().queue.state).replies;
}

export function needsAttention({ state }: UnsentReply): boolean {
  return state !== 'sending';
}

export function unsentCount(count: number): string {
  return counted(count, 'unsent reply', 'unsent replies');
}

/** Unsent replies wait for a tap, so someone whose phone is in a pocket has to be told. */
function remindInBackground(queue: ReplyQueue, tray: Tray): Unsubscribe[] {
  let countShown = 0;

  function review(): void {
    const isDue = onlineManager.isOnline() && !focusManager.isFocused();
    const unsent = isDue ? queue.replies.filter(needsAttention) : [];
    if (unsent.length === countShown) return;
    countShown = unsent.length;

    const [first] = unsent;
    const change = first
      ? tray.show({
          receiptId: newId(),
          action: 'show',
          tag: UNSENT_TAG,
          type: 'system',
          sound: false,
          title: unsentCount(unsent.length),
          body: 'You are online. Open Shopbell to retry.',
          projectId: first.projectId,
          targetType: 'conversation',
          targetId: first.conversationId,
        })
      : tray.remove(({ tag }) => tag === UNSENT_TAG);
    // Without permission there is still the bar in the app.
    change.catch(() => {});
  }

  return [onlineManager, focusManager, queue.state].map((source) => source.subscribe(review));
}

export async function startReplies(
  { api, cache, link, shelf }: Account,
  tray: Tray,
): Promise<Replies> {
  const savedDrafts = shelf.shelf<string>('drafts');
  const savedReplies = shelf.shelf<UnsentReply>('replies');
  const drafts = new Drafts(savedDrafts);
  const queue = new ReplyQueue({
    shelf: savedReplies,
    post: api.messages.reply,
    isOnline: () => onlineManager.isOnline(),
    onStored: (message) => cache.put('message:created', message),
  });
  await Promise.all([drafts.restore(), queue.restore()]);

  // The event settles a reply whose answer was lost on the way back.
  link.socket.on('message:created', (message) => {
    if (!queue.replies.some(({ clientId }) => clientId === message.clientId)) return;
    cache.put('message:created', message);
    queue.drop(message.clientId);
  });
  const stops = [
    () => queue.stop(),
    savedDrafts.watch((id, text) => drafts.mirror(id, text)),
    savedReplies.watch((id, reply) => queue.mirror(id, reply)),
    ...remindInBackground(queue, tray),
  ];
  return { queue, drafts, stop: () => stops.forEach((stop) => stop()) };
}
