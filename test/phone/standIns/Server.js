import { URL } from 'node:url';

import { endpoints, errorStatuses, LINK_TOKEN, moves } from '@shopbell/contracts';

import { Emitter } from './Emitter';
import { pushOfAlert } from './pushes';
import { handoffAlert, messageIn, now, sampleRecords } from './records';
import { refuse, routesOf } from './routes';

export const SERVER_HOST = 'shopbell.example.com';

const table = Object.entries(endpoints).flatMap(([domain, named]) =>
  Object.entries(named).map(([name, endpoint]) => ({
    ...endpoint,
    name: `${domain}.${name}`,
    pattern: new RegExp(`^${endpoint.method} ${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  })),
);

/** A server in memory, for one user. The contracts' schemas check what comes in and what goes out. */
export class Server {
  records = sampleRecords();
  sessions = new Set();
  devices = new Map();
  /** The receipt ids of pushes that no device has confirmed. */
  unconfirmed = new Set();
  forbiddenProjects = new Set();
  emitter = new Emitter(this);
  #routes = routesOf(this);

  fetch(address, request) {
    const url = new URL(address);
    if (url.origin !== `https://${SERVER_HOST}`) throw new TypeError('Network request failed');
    const { status, answer } = this.#answer(url, request);
    return { status, text: async () => JSON.stringify(answer) ?? '' };
  }

  canOpen(projectId) {
    return !this.forbiddenProjects.has(projectId);
  }

  find(kind, id) {
    const found = this.records[kind].find((each) => each.id === id);
    if (!found) refuse('not_found', 'This does not exist.');
    if (!this.canOpen(found.projectId ?? id)) refuse('forbidden', 'You have no access to this.');
    return found;
  }

  append(chat, fields) {
    this.#change(chat, { lastMessagePreview: fields.text, lastMessageSender: fields.sender });
    const message = messageIn(chat, fields);
    this.records.messages.unshift(message);
    this.emitter.toProject(chat.projectId, 'message:created', message);
    return message;
  }

  /** The customer asks for a person. Returns the push that this sends. */
  handOff(chat, { text = 'I want a refund', sound = true } = {}) {
    this.append(chat, { sender: 'customer', text });
    this.#change(chat, { status: moves.handOff.to, handoffAt: now() });
    const alert = handoffAlert(chat);
    this.records.alerts.unshift(alert);
    this.emitter.toProject(chat.projectId, 'alert:created', alert);
    return this.push({ ...pushOfAlert(alert), sound });
  }

  assign(chat, { id: assigneeId, displayName: assigneeName }) {
    this.#change(chat, { status: moves.take.to, assigneeId, assigneeName, handoffAt: null });
    this.push({ ...pushOfAlert(handoffAlert(chat)), action: 'withdraw', sound: false });
  }

  push(push) {
    this.unconfirmed.add(push.receiptId);
    for (const { installId, pushToken } of this.devices.values()) {
      if (pushToken === LINK_TOKEN) this.emitter.toDevice(installId, 'push', push);
    }
    return push;
  }

  #change(chat, fields) {
    Object.assign(chat, fields, { version: chat.version + 1 });
    this.emitter.toProject(chat.projectId, 'conversation:updated', chat);
  }

  #answer({ pathname, searchParams }, { method, headers, body }) {
    const call = `${method} ${pathname}`;
    const token = headers.authorization?.replace('Bearer ', '');
    try {
      const endpoint = table.find(({ pattern }) => pattern.test(call));
      if (endpoint.access !== 'public' && !this.sessions.has(token)) {
        refuse('unauthenticated', 'Sign in again.');
      }
      const result = this.#routes[endpoint.name]({
        ...endpoint.pattern.exec(call).groups,
        token,
        query: endpoint.query?.parse(Object.fromEntries(searchParams)),
        body: endpoint.body?.parse(JSON.parse(body)),
      });
      if (!endpoint.response) return { status: 204 };
      return { status: endpoint.creates ? 201 : 200, answer: endpoint.response.parse(result) };
    } catch (failure) {
      const { refusal: error } = failure;
      if (error) return { status: errorStatuses[error.code], answer: { error } };
      // The app would take this for a bad connection, and the test would not notice.
      console.error(call, failure);
      throw failure;
    }
  }
}
