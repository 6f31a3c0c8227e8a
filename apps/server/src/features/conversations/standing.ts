import type { Conversation } from '@shopbell/contracts';

/** Says why a conversation's status rules something out. */
export function whereItStands({ status, assigneeName }: Conversation): string {
  switch (status) {
    case 'ai':
      return 'The AI has this conversation.';
    case 'handoff':
      return 'This conversation is waiting for someone to take over.';
    case 'human':
      return `${assigneeName} holds this conversation.`;
    case 'closed':
      return 'This conversation is closed.';
  }
}
