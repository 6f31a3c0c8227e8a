import { LINK_TOKEN, type Push } from '@shopbell/contracts';
import { focusManager } from '@tanstack/react-query';

import { allowsUpdates, isUpdate, type PushChannel, type Tray } from '../native/capabilities';
import type { Account } from '../state/account';

/** Pushes over Shopbell's own socket, which arrive for as long as the app is running. */
export function createLinkChannel({ api, link }: Account, tray: Tray): PushChannel {
  const handlers = new Set<(push: Push) => void>();
  const shownButUnconfirmed = new Set<string>();
  let inOrder = Promise.resolve();

  async function mayShow(push: Push): Promise<boolean> {
    const permission = await tray.permission();
    return isUpdate(push) ? allowsUpdates(permission) : permission === 'granted';
  }

  /** True if the user can see it: in the tray, or as the banner of an open app. */
  async function present(push: Push): Promise<boolean> {
    handlers.forEach((handler) => handler(push));
    if (push.action === 'withdraw') await tray.remove(({ tag }) => tag === push.tag);
    else if (await mayShow(push)) await tray.show(push);
    else return focusManager.isFocused() && push.type !== 'test';
    return true;
  }

  async function receive(push: Push): Promise<void> {
    const { receiptId } = push;
    if (!shownButUnconfirmed.has(receiptId) && !(await present(push))) return;
    shownButUnconfirmed.add(receiptId);
    api.notifications
      .confirmPush({ receiptId })
      .then(() => shownButUnconfirmed.delete(receiptId), leaveUnconfirmed);
  }

  // The server sends it again on the next connection, and mails if nobody confirms.
  function leaveUnconfirmed(): void {}

  // One at a time, so that a withdrawal cannot finish before the push that it withdraws.
  link.socket.on('push', (push) => {
    inOrder = inOrder.then(() => receive(push)).catch(leaveUnconfirmed);
  });

  return {
    register: async () => LINK_TOKEN,
    unregister: () => inOrder,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    onOpen: tray.onTap,
  };
}
