import type { ClientEvents, ErrorCode, ServerEvents } from '@shopbell/contracts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand';

import type { Credentials } from '../api/httpClient';
import type { Unsubscribe } from '../native/capabilities';

const RETRY_REFUSAL_MS = 2000;

/** The socket to the server, kept up for as long as someone is signed in. */
export class Link {
  readonly status = createStore<'connecting' | 'live' | 'lost'>(() => 'connecting');
  readonly socket: Socket<ServerEvents, ClientEvents>;
  private room: { projectId: string } | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stops: Unsubscribe[] = [];

  constructor(
    { serverUrl, token, onExpired }: Credentials,
    installId: string,
    /** Called once events flow again, since some may have been missed. */
    private readonly onListening: () => void,
  ) {
    this.socket = io(serverUrl, {
      transports: ['websocket'],
      auth: { token, installId },
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: 500,
    });
    this.socket.on('connect', () => this.listen());
    this.socket.on('disconnect', () => this.recover());
    this.socket.on('connect_error', ({ message }) => {
      if (message === ('unauthenticated' satisfies ErrorCode)) onExpired?.();
      else this.recover();
    });
  }

  open(): void {
    const follow = (): void => this.followNetwork();
    this.stops = [onlineManager.subscribe(follow), focusManager.subscribe(follow)];
    follow();
  }

  close(): void {
    this.stops.forEach((stop) => stop());
    clearTimeout(this.retry);
    this.socket.off().disconnect();
  }

  /** Hears a project's events until the returned function is called. */
  watchProject(projectId: string): Unsubscribe {
    const room = (this.room = { projectId });
    if (this.socket.connected) this.listen();
    return () => {
      if (this.room === room) this.room = undefined;
      if (this.room?.projectId !== projectId && this.socket.connected) {
        this.socket.emit('project:leave', projectId);
      }
    };
  }

  private followNetwork(): void {
    if (!onlineManager.isOnline()) this.socket.disconnect();
    // Disconnecting first skips what is left of a back-off.
    else if (!this.socket.connected) this.socket.disconnect().connect();
  }

  private listen(): void {
    const announce = (): void => {
      this.status.setState('live');
      this.onListening();
    };
    if (this.room) this.socket.emit('project:join', this.room.projectId, announce);
    else announce();
  }

  // Socket.IO reconnects by itself, except after the server has turned it away.
  private recover(): void {
    this.status.setState('lost');
    clearTimeout(this.retry);
    this.retry = setTimeout(() => this.socket.active || this.followNetwork(), RETRY_REFUSAL_MS);
  }
}
