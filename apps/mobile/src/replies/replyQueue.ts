import type { Api, Conversation, Message } from '@shopbell/contracts';
import { v4 as newId } from 'uuid';
import { createStore } from 'zustand';

import { hasCode, mayPass, messageOf } from '../api/ApiError';
import type { Shelf } from '../state/storage';

export interface UnsentReply {
  clientId: string;
  conversationId: string;
  projectId: string;
  text: string;
  /** The conversation's version when it was written. */
  version: number;
  writtenAt: number;
  /** `waiting` needs a tap to go on. `failed` was turned down, for the reason given. */
  state: 'sending' | 'waiting' | 'failed';
  reason?: string;
}

interface QueueParts {
  shelf: Shelf<UnsentReply>;
  post: Api['messages']['reply'];
  isOnline(): boolean;
  onStored(message: Message): void;
}

const PAUSES_MS = [1000, 2000, 4000];

/**
 * Replies that the server has not yet confirmed. Each keeps one client id, so none is doubled, and
 * none overtakes an earlier one to the same chat.
 */
export class ReplyQueue {
  readonly state = createStore<{ replies: UnsentReply[] }>(() => ({ replies: [] }));
  private readonly busyChats = new Set<string>();
  private readonly saving = new Map<string, Promise<void>>();
  private isStopped = false;

  constructor(private readonly parts: QueueParts) {}

  get replies(): UnsentReply[] {
    return this.state.getState().replies;
  }

  async restore(): Promise<void> {
    const saved = (await this.parts.shelf.entries()).map(([, reply]) => reply);
    this.hold(
      saved.map((each) => (each.state === 'sending' ? { ...each, state: 'waiting' } : each)),
    );
  }

  /** Takes on what another tab has saved or dropped. One that it is still sending is left to it. */
  mirror(clientId: string, reply: UnsentReply | undefined): void {
    if (reply?.state === 'sending') return;
    const others = this.replies.filter((each) => each.clientId !== clientId);
    this.hold(reply ? [...others, reply] : others);
  }

  /** Leaves what is saved as it is, for the next time that this account signs in. */
  stop(): void {
    this.isStopped = true;
  }

  send({ id, projectId, version }: Conversation, text: string): void {
    const canGo = this.parts.isOnline() && this.inChat(id, 'waiting').length === 0;
    const reply: UnsentReply = {
      clientId: newId(),
      conversationId: id,
      projectId,
      text,
      version,
      writtenAt: Math.max(Date.now(), ...this.replies.map(({ writtenAt }) => writtenAt + 1)),
      state: canGo ? 'sending' : 'waiting',
    };
    this.hold([...this.replies, reply]);
    this.save(reply);
    void this.sendInOrder(id);
  }

  /** Sends these, each after any that are waiting ahead of it. */
  retry(replies: UnsentReply[]): void {
    for (const reply of replies) {
      const waiting = this.inChat(reply.conversationId, 'waiting');
      const ahead = waiting.filter(({ writtenAt }) => writtenAt < reply.writtenAt);
      for (const { clientId } of [...ahead, reply]) this.mark(clientId, 'sending');
    }
    for (const { conversationId } of replies) void this.sendInOrder(conversationId);
  }

  /** Forgets a reply, because the user discarded it or the server turned out to have it. */
  drop(clientId: string | null): void {
    if (clientId === null || !this.find(clientId) || this.isStopped) return;
    this.hold(this.replies.filter((reply) => reply.clientId !== clientId));
    void Promise.resolve(this.saving.get(clientId)).then(() => this.parts.shelf.remove(clientId));
    this.saving.delete(clientId);
  }

  private hold(replies: UnsentReply[]): void {
    this.state.setState({ replies: replies.sort((a, b) => a.writtenAt - b.writtenAt) });
  }

  private inChat(id: string, state: UnsentReply['state']): UnsentReply[] {
    return this.replies.filter((reply) => reply.conversationId === id && reply.state === state);
  }

  private find(clientId: string): UnsentReply | undefined {
    return this.replies.find((reply) => reply.clientId === clientId);
  }

  private save(reply: UnsentReply): void {
    // With a full disk, sending is the reply's best chance.
    this.saving.set(
      reply.clientId,
      this.parts.shelf.set(reply.clientId, reply).catch(() => {}),
    );
  }

  private mark(clientId: string, state: UnsentReply['state'], reason?: string): void {
    const before = this.find(clientId);
    if (!before || this.isStopped) return;
    const after = { ...before, state, reason };
    this.hold(this.replies.map((each) => (each === before ? after : each)));
    this.save(after);
  }

  private async sendInOrder(conversationId: string): Promise<void> {
    if (this.busyChats.has(conversationId)) return;
    this.busyChats.add(conversationId);
    const line = (): UnsentReply[] => this.inChat(conversationId, 'sending');

    for (let [next] = line(); next && !this.isStopped; [next] = line()) {
      const isSettled = await this.deliver(next);
      // Those behind it wait too, or they would overtake it.
      if (!isSettled) line().forEach(({ clientId }) => this.mark(clientId, 'waiting'));
    }
    this.busyChats.delete(conversationId);
  }

  /** False when it could be neither stored nor turned down. */
  private async deliver({
    conversationId: id,
    clientId,
    text,
    version,
  }: UnsentReply): Promise<boolean> {
    await this.saving.get(clientId);
    for (const pauseMs of [0, ...PAUSES_MS]) {
      if (pauseMs > 0) await new Promise<void>((resume) => setTimeout(resume, pauseMs));
      if (!this.find(clientId)) return true;
      if (this.isStopped || !this.parts.isOnline()) return false;
      try {
        this.parts.onStored(await this.parts.post({ id, body: { clientId, text, version } }));
        this.drop(clientId);
        return true;
      } catch (error) {
        if (hasCode(error, 'unauthenticated')) return false;
        if (mayPass(error)) continue;
        this.mark(clientId, 'failed', messageOf(error));
        return true;
      }
    }
    return !this.find(clientId);
  }
}
