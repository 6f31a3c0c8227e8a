import { randomUUID } from 'node:crypto';

import { canMove, inboxFilterStatuses, isHeldBy, limits } from '@shopbell/contracts';

import { testPush } from './pushes';
import { now } from './records';

export const SIGN_IN_CODE = '271828';

export function refuse(code, message, more) {
  throw Object.assign(new Error(message), { refusal: { code, message, ...more } });
}

const page = (items) => ({ items, nextCursor: null });

function conversationRoutes(server) {
  const { user, conversations, messages } = server.records;
  const chatOf = (id) => server.find('conversations', id);
  return {
    'conversations.list': ({ id, query }) =>
      page(
        conversations.filter(
          ({ projectId, status }) =>
            projectId === id && inboxFilterStatuses[query.filter].includes(status),
        ),
      ),
    'conversations.take'({ id }) {
      const chat = chatOf(id);
      const { assigneeName: holderName } = chat;
      if (canMove(chat.status, 'take')) server.assign(chat, user);
      if (!isHeldBy(chat, user.id)) refuse('taken', `Taken by ${holderName}`, { holderName });
      return chat;
    },
    'conversations.markSeen'() {},
    'conversations.ringing': ({ id }) => ({
      ...{ conversationId: id, nextRingAt: null, opensAt: null, mailed: false },
      devices: server.devices.size,
      confirmed: server.unconfirmed.size === 0 ? server.devices.size : 0,
    }),
    'activity.ofConversation': () => page([]),
    'messages.list': ({ id }) => page(messages.filter((each) => each.conversationId === id)),
    'messages.reply'({ id, body: { clientId, text } }) {
      const stored = messages.find((each) => each.clientId === clientId);
      if (stored) return stored;
      if (!isHeldBy(chatOf(id), user.id)) refuse('not_holder', 'You do not hold this chat.');
      const author = { sender: 'operator', operatorId: user.id, operatorName: user.displayName };
      return server.append(chatOf(id), { ...author, clientId, text });
    },
  };
}

function deviceRoutes(server) {
  const { devices, unconfirmed } = server;
  return {
    'notifications.registerDevice'({ installId, body }) {
      devices.set(installId, { installId, lastTest: null, ...body });
      return devices.get(installId);
    },
    'notifications.getDevice': ({ installId }) => devices.get(installId),
    'notifications.getPrefs': () => ({ handoffs: true, orders: true, alerts: true }),
    'notifications.sendTest'({ installId }) {
      const { receiptId } = server.push(testPush());
      devices.get(installId).lastTest = { receiptId, sentAt: now(), confirmedAt: null };
      return { receiptId };
    },
    'notifications.confirmPush'({ receiptId }) {
      unconfirmed.delete(receiptId);
      for (const { lastTest } of devices.values()) {
        if (lastTest?.receiptId === receiptId) lastTest.confirmedAt = now();
      }
    },
  };
}

/** Answers, by the endpoint's name in the contracts. A plain `list` or `get` needs none here. */
export function routesOf(server) {
  const { records, sessions, devices } = server;
  const within = (kind, id) => records[kind].filter(({ projectId }) => projectId === id);
  const plainReads = Object.keys(records).flatMap((kind) => [
    [`${kind}.list`, ({ id }) => page(within(kind, id))],
    [`${kind}.get`, ({ id }) => server.find(kind, id)],
  ]);

  return {
    ...Object.fromEntries(plainReads),
    ...conversationRoutes(server),
    ...deviceRoutes(server),
    'system.health': () => ({ service: 'shopbell', status: 'ok' }),
    'system.choices': () => ({ timezones: ['Europe/Berlin'], currencies: ['EUR', 'USD'] }),
    'auth.requestCode'() {},
    'auth.signIn'({ body }) {
      if (body.code !== SIGN_IN_CODE) refuse('wrong_code', 'That code is not right.');
      const token = randomUUID();
      sessions.add(token);
      return { token, user: records.user };
    },
    'auth.signOut'({ token }) {
      sessions.delete(token);
      devices.clear();
    },
    'auth.me': () => records.user,
    'auth.updateMe': ({ body }) => Object.assign(records.user, body),
    'projects.list': () => page(records.projects.filter(({ id }) => server.canOpen(id))),
    'orders.list': ({ id, query }) => page(query.conversationId ? [] : within('orders', id)),
    'overview.get': ({ id }) => ({
      counts: {
        openChats: within('conversations', id).length,
        openHandoffs: within('conversations', id).filter(({ handoffAt }) => handoffAt).length,
        openOrders: within('orders', id).length,
        unacknowledgedAlerts: within('alerts', id).length,
      },
      ...{ oldestHandoffAt: null, version: 1, activity: within('activity', id) },
    }),
    'settings.get': ({ id }) => ({
      ...server.find('projects', id),
      ...{ projectId: id, businessHours: null, handoffKeywords: ['refund'] },
      remindAfterSeconds: limits.remindAfterSeconds.standard,
    }),
    'platformConnection.get': () => ({ keyCreatedAt: null, webhook: null, lastDelivery: null }),
  };
}
