import type { ActivityEntry } from './activity';
import type { Alert } from './alerts';
import type { Conversation } from './conversations';
import type { Message } from './messages';
import type { Push } from './notifications';
import type { OrderDetail } from './orders';
import type { CountsChange } from './overview';

/** What a project's room hears. */
export interface ProjectEvents {
  'conversation:updated': Conversation;
  'message:created': Message;
  'message:updated': Message;
  'order:updated': OrderDetail;
  'alert:created': Alert;
  'alert:updated': Alert;
  'counts:changed': CountsChange;
  'activity:created': ActivityEntry;
}

export type ServerEvents = {
  [Name in keyof ProjectEvents]: (record: ProjectEvents[Name]) => void;
} & {
  push: (push: Push) => void;
  /** The user's role or projects have changed. */
  'access:changed': () => void;
};

export interface ClientEvents {
  'project:join': (projectId: string, acknowledge: (answer: { ok: boolean }) => void) => void;
  'project:leave': (projectId: string) => void;
}
