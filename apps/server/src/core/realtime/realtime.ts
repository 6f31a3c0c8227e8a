import type { Server as HttpServer } from 'node:http';

import type { ProjectEvents, Push } from '@shopbell/contracts';
import { Server } from 'socket.io';

import type { Log } from '../log';
import { deviceRoom, projectRoom, type DeviceAddress, type SocketServer } from './rooms';
import { SocketGuard, type GuardParts } from './socketGuard';

/** The sockets of this process: what is sent to them, and who stays connected. */
export class Realtime {
  readonly io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    destroyUpgrade: false,
  });
  isOpen = true;
  private readonly guard: SocketGuard;
  private readonly log: Log;

  constructor(parts: GuardParts) {
    this.guard = new SocketGuard(this.io, parts);
    this.log = parts.log;
  }

  attach(server: HttpServer): void {
    this.io.attach(server);
  }

  emit<Name extends keyof ProjectEvents>(
    projectId: string,
    name: Name,
    record: ProjectEvents[Name],
  ): void {
    // Socket.IO cannot tie a generic name to its record; this method's signature does.
    this.io.to(projectRoom(projectId)).emit<keyof ProjectEvents>(name, record as never);
  }

  push(device: DeviceAddress, push: Push): void {
    this.io.to(deviceRoom(device)).emit('push', push);
  }

  /** Sends a device whatever `missedBy` finds for it, each time that it connects. */
  catchUpDevices(missedBy: (device: DeviceAddress) => Promise<Push[]>): void {
    this.io.on('connection', (socket) => {
      const { sessionId, installId } = socket.data;
      if (installId === undefined) return;
      missedBy({ sessionId, installId }).then(
        (pushes) => pushes.forEach((push) => socket.emit('push', push)),
        (err: unknown) => {
          this.log.warn({ err }, 'A device could not be caught up, and will reconnect');
          socket.conn.close();
        },
      );
    });
  }

  recheckUser(userId: string): Promise<void> {
    return this.guard.recheckUser(userId);
  }

  /** After a gap in which events may have been lost: clients reconnect, are checked, and refetch. */
  reconnectAll(): void {
    for (const socket of this.io.sockets.sockets.values()) socket.conn.close();
  }

  /** Also closes the HTTP server, once its requests have been answered. */
  async close(): Promise<void> {
    await this.io.close();
    this.isOpen = false;
  }
}
