import type { ConversationStatus } from '@shopbell/contracts';
import type { Tone } from '@shopbell/design';

export const statusLooks: Record<ConversationStatus, { label: string; tone: Tone }> = {
  ai: { label: 'AI', tone: 'soft' },
  handoff: { label: 'Handoff', tone: 'waiting' },
  human: { label: 'Human', tone: 'accent' },
  closed: { label: 'Closed', tone: 'muted' },
};
