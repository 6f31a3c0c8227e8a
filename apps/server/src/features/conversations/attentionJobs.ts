import { defineJob } from '../../core/outbox/jobs';

// Conversations ask for these, and the escalation feature above them does the work.

export interface RingingReview {
  conversationId: string;
  /** Starts the ringing again if it had stopped before the job was made. */
  mayRestart?: boolean;
}

/** Brings the ringing for a conversation in line with its status. */
export const reviewRingingJob = defineJob<RingingReview>('review-ringing');

/** The same for a whole project, after it was archived or restored or its settings changed. */
export const reviewProjectJob = defineJob<{ projectId: string; isRestored?: boolean }>(
  'review-project',
);

/** Applies only while the holder has still not looked since `unseenSince`. */
export interface UnseenSpell {
  conversationId: string;
  unseenSince: string;
}

export const tellHolderJob = defineJob<UnseenSpell & { preview: string; beginsSpell: boolean }>(
  'tell-holder',
);
