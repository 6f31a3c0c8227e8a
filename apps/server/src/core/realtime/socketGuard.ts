import { externalIdField, id, type ErrorCode } from '@shopbell/contracts';

import { resumeSession, type Session } from '../access/sessions';
import { HOUR, type Clock } from '../clock';
import type { Db } from '../db/database';
import type { RateLimits } from '../http/rateLimits';
import type { Log } from '../log';
import { deviceRoom, projectRoom, type SocketServer, type UserSocket } from './rooms';

export interface GuardParts {
  db: Db;
  clock: Clock;
  rates: RateLimits;
  log: Log;
}

const refusal = (code: ErrorCode): Error => new Error(code);

/** Lets a socket in with a live session, and into a project's room only while it has access. */
export class SocketGuard {
  constructor(
    private readonly io: SocketServer,
    private readonly parts: GuardParts,
  ) {
    io.use((socket, next) => {
      this.identify(socket).then(
        (isKnown) => next(isKnown ? undefined : refusal('unauthenticated')),
        () => next(refusal('unavailable')),
      );
    });
    io.on('connection', (socket) => this.serve(socket));
  }

  async recheckUser(userId: string): Promise<void> {
    const sockets = [...this.io.sockets.sockets.values()];
    await Promise.all(
      sockets
        .filter((socket) => socket.data.userId === userId)
        .map(async (socket) => {
          await this.inTurn(socket, () => this.recheck(socket));
          socket.emit('access:changed');
        }),
    );
  }

  private lookUp(token: string, projectId: string | null): Promise<Session | undefined> {
    const { db, clock } = this.parts;
    return resumeSession(db, clock.now(), token, { collection: 'projects', recordId: projectId });
  }

  private async identify(socket: UserSocket): Promise<boolean> {
    const { token, installId } = socket.handshake.auth as Record<string, unknown>;
    if (typeof token !== 'string') return false;
    const session = await this.lookUp(token, null);
    if (!session) return false;
    socket.data = {
      token,
      userId: session.user.id,
      sessionId: session.sessionId,
      installId: externalIdField.safeParse(installId).data,
      projectIds: new Set(),
      checks: Promise.resolve(),
    };
    return true;
  }

  private serve(socket: UserSocket): void {
    const { sessionId, installId } = socket.data;
    if (installId !== undefined) void socket.join(deviceRoom({ sessionId, installId }));

    socket.use((_, next) => {
      this.parts.rates.spend('socketEvents', socket.id).then(
        () => next(),
        () => socket.conn.close(),
      );
    });
    socket.on('project:join', (projectId, acknowledge) => {
      void this.inTurn(socket, async () => {
        const ok = await this.settleRoom(socket, id.safeParse(projectId).data);
        if (typeof acknowledge === 'function') acknowledge({ ok });
      });
    });
    socket.on('project:leave', (projectId) => {
      void this.inTurn(socket, () => this.leave(socket, projectId));
    });

    // A phone on duty may make no call for weeks, and its session must not lapse meanwhile.
    const keepAlive = setInterval(() => void this.inTurn(socket, () => this.recheck(socket)), HOUR);
    socket.on('disconnect', () => clearInterval(keepAlive));
  }

  // One at a time, so a join that was allowed just before a removal cannot land after its recheck.
  private inTurn(socket: UserSocket, check: () => Promise<void>): Promise<void> {
    socket.data.checks = socket.data.checks.then(check).catch((err: unknown) => {
      this.parts.log.warn({ err }, 'A socket could not be checked, and will reconnect');
      socket.conn.close();
    });
    return socket.data.checks;
  }

  private async settleRoom(socket: UserSocket, projectId: string | undefined): Promise<boolean> {
    if (projectId === undefined) return false;
    const session = await this.lookUp(socket.data.token, projectId);
    if (!session?.project || !session.hasAccess) {
      await this.leave(socket, projectId);
      return false;
    }
    socket.data.projectIds.add(projectId);
    await socket.join(projectRoom(projectId));
    return true;
  }

  private async leave(socket: UserSocket, projectId: string): Promise<void> {
    if (socket.data.projectIds.delete(projectId)) await socket.leave(projectRoom(projectId));
  }

  private async recheck(socket: UserSocket): Promise<void> {
    for (const projectId of [...socket.data.projectIds]) await this.settleRoom(socket, projectId);
    if (!(await this.lookUp(socket.data.token, null))) socket.disconnect(true);
  }
}
