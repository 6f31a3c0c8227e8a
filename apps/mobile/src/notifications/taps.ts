import { createStore } from 'zustand';

import type { Tap } from '../native/capabilities';
import type { Shelf } from '../state/storage';

/** Holds the latest tap on a notification until there is a screen, and a user, to open it for. */
export class Taps {
  readonly state = createStore<{ tap?: Tap }>(() => ({}));
  private lastReceiptId: string | undefined;

  constructor(private readonly shelf: Shelf<string>) {}

  /** The system can report a tap twice, even on a later launch. It counts once. */
  async report(tap: Tap): Promise<void> {
    const { receiptId } = tap.push;
    if (this.lastReceiptId === receiptId) return;
    this.lastReceiptId = receiptId;
    if ((await this.shelf.get('last')) === receiptId) return;
    this.state.setState({ tap });
    await this.shelf.set('last', receiptId);
  }

  take(): Tap | undefined {
    const { tap } = this.state.getState();
    if (tap) this.state.setState({ tap: undefined });
    return tap;
  }
}
