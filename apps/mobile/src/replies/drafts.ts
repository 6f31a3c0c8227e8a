import { createStore } from 'zustand';

import type { Shelf } from '../state/storage';

const isBlank = (text: string): boolean => text.trim() === '';

/** What is typed but not sent, for each chat. */
export class Drafts {
  readonly texts = createStore<Record<string, string>>(() => ({}));

  constructor(private readonly shelf: Shelf<string>) {}

  get count(): number {
    return Object.values(this.texts.getState()).filter((text) => !isBlank(text)).length;
  }

  async restore(): Promise<void> {
    this.texts.setState(Object.fromEntries(await this.shelf.entries()));
  }

  of(conversationId: string): string {
    return this.texts.getState()[conversationId] ?? '';
  }

  keep(conversationId: string, text: string): void {
    this.texts.setState({ [conversationId]: text });
    void (isBlank(text) ? this.shelf.remove(conversationId) : this.shelf.set(conversationId, text));
  }

  /** Takes on what another tab has saved, so that a draft sent there is not offered again here. */
  mirror(conversationId: string, text = ''): void {
    this.texts.setState({ [conversationId]: text });
  }
}
