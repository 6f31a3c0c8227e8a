import type { Shelf } from '../state/storage';

/** What is typed but not sent, for each chat. */
export class Drafts {
  private texts = new Map<string, string>();

  constructor(private readonly shelf: Shelf<string>) {}

  get count(): number {
    return this.texts.size;
  }

  async restore(): Promise<void> {
    this.texts = new Map(await this.shelf.entries());
  }

  of(conversationId: string): string {
    return this.texts.get(conversationId) ?? '';
  }

  keep(conversationId: string, text: string): void {
    if (text.trim() === '') {
      this.texts.delete(conversationId);
      void this.shelf.remove(conversationId);
    } else {
      this.texts.set(conversationId, text);
      void this.shelf.set(conversationId, text);
    }
  }
}
