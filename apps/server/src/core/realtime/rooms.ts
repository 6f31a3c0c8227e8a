import type { ClientEvents, ServerEvents } from '@shopbell/contracts';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

interface SocketData {
  token: string;
  userId: string;
  sessionId: string;
  installId: string | undefined;
  projectIds: Set<string>;
  /** The end of this socket's queue of access checks. */
  checks: Promise<void>;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type UserSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export interface DeviceAddress {
  sessionId: string;
  installId: string;
}

export function projectRoom(projectId: string): string {
  return `project:${projectId}`;
}

/** The session is part of the name, so an install id alone lets nobody listen. */
export function deviceRoom({ sessionId, installId }: DeviceAddress): string {
  return `device:${sessionId}:${installId}`;
}
