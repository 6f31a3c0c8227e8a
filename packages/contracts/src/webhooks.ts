import type { ChannelKind } from './channels';
import type { ConversationStatus } from './conversationRules';
import type { Journey } from './journeys';
import type { OrderDetail } from './orders';

interface CustomerAddress {
  conversationId: string;
  channelId: string;
  customerHandle: string;
}

export interface WebhookData {
  'reply.created': CustomerAddress & { messageId: string; channelKind: ChannelKind; text: string };
  'conversation.status_changed': CustomerAddress & {
    status: ConversationStatus;
    version: number;
    opensAt?: string;
  };
  'order.status_changed': OrderDetail;
  'journey.toggled': Journey;
  'webhook.test': { projectId: string };
}

export type WebhookEvent = {
  [Type in keyof WebhookData]: { type: Type; data: WebhookData[Type] };
}[keyof WebhookData];

export type WebhookBody = WebhookEvent & { timestamp: string };
