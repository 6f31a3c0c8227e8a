import { EventEmitter } from 'node:events';

/** The part of a Socket.IO client that the app uses. */
class Socket {
  active = false;
  connected = false;
  rooms = new Set();
  #listeners = new EventEmitter();

  constructor(server, auth) {
    this.server = server;
    this.auth = auth;
  }

  on(name, listener) {
    this.#listeners.on(name, listener);
    return this;
  }

  off() {
    this.#listeners.removeAllListeners();
    return this;
  }

  connect() {
    this.active = true;
    setTimeout(() => {
      if (!this.active || this.connected) return;
      this.active = this.connected = this.server.sessions.has(this.auth.token);
      if (this.connected) this.hear('connect');
      else this.hear('connect_error', new Error('unauthenticated'));
    });
    return this;
  }

  disconnect() {
    const wasConnected = this.connected;
    this.active = this.connected = false;
    this.rooms.clear();
    if (wasConnected) this.hear('disconnect');
    return this;
  }

  emit(name, projectId, acknowledge) {
    const ok = name === 'project:join' && this.server.canOpen(projectId);
    if (ok) this.rooms.add(projectId);
    else this.rooms.delete(projectId);
    setTimeout(() => acknowledge?.({ ok }));
  }

  hear(name, payload) {
    this.#listeners.emit(name, payload);
  }
}

/** Stands in for Socket.IO. Tests can listen here for what any project's room is sent. */
export class Emitter extends EventEmitter {
  #sockets = [];

  constructor(server) {
    super();
    this.server = server;
  }

  io = (_url, { auth }) => {
    const socket = new Socket(this.server, auth);
    this.#sockets.push(socket);
    return socket;
  };

  toProject(projectId, name, record) {
    this.emit(name, record);
    this.#send(({ rooms }) => rooms.has(projectId), name, record);
  }

  toDevice(installId, name, payload) {
    this.#send(({ auth }) => auth.installId === installId, name, payload);
  }

  forgetSockets() {
    this.#sockets = [];
  }

  #send(isAddressed, name, payload) {
    for (const socket of this.#sockets) {
      if (socket.connected && isAddressed(socket)) socket.hear(name, { ...payload });
    }
  }
}
