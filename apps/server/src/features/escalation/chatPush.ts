import {
  channelKindNames,
  conversationTag,
  type Conversation,
  type PushType,
} from '@shopbell/contracts';

import type { ProjectRow, PushContent } from '../../core/db/schema';

interface Wording {
  type: PushType;
  title: string;
  /** What the customer wrote. */
  words: string;
}

/** Everything about one conversation shares a tag, and so one tray entry. */
export function chatPush(
  project: ProjectRow,
  { id, channelKind }: Conversation,
  { type, title, words }: Wording,
): PushContent {
  return {
    action: 'show',
    tag: conversationTag(id),
    type,
    title,
    body: `${project.name} · ${channelKindNames[channelKind]} · ${words}`,
    projectId: project.id,
    targetType: 'conversation',
    targetId: id,
  };
}
