export interface ChatLine {
  id: string;
  conversationId: string;
  channelId: string;
  customerHandle: string;
  sender: 'customer' | 'ai' | 'operator';
  text: string;
  sentAt: string;
}

/** Stands in for WhatsApp and the other channels: what one project's customers see. */
export class CustomerChats {
  private readonly byId = new Map<string, ChatLine>();

  /** Where a real platform calls the channel's send API. */
  show(line: ChatLine): void {
    this.byId.set(line.id, line);
  }

  /** Oldest first. */
  get lines(): ChatLine[] {
    return [...this.byId.values()].sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
  }
}
