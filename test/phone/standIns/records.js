import { randomUUID } from 'node:crypto';

import { totalOf } from '@shopbell/contracts';

export const now = () => new Date().toISOString();

// An endpoint's schema strips whichever of these its record does not have.
export function record(fields) {
  return { id: randomUUID(), createdAt: now(), updatedAt: now(), version: 1, ...fields };
}

const nulls = (...names) => Object.fromEntries(names.map((name) => [name, null]));

export function messageIn(chat, fields) {
  return record({
    ...nulls('operatorId', 'operatorName', 'clientId', 'attachment', 'failureReason'),
    conversationId: chat.id,
    position: chat.version,
    sentAt: now(),
    deliveryState: 'sent',
    ...fields,
  });
}

export function handoffAlert(chat) {
  return record({
    ...nulls('acknowledgedBy', 'acknowledgedByName'),
    projectId: chat.projectId,
    type: 'handoff',
    severity: 'urgent',
    title: `${chat.customerName} needs a human`,
    detail: chat.lastMessagePreview,
    targetType: 'conversation',
    targetId: chat.id,
  });
}

function chatOn(channel, customerName) {
  return record({
    ...nulls('assigneeId', 'assigneeName', 'lastMessageOperatorId', 'lastAttachmentKind'),
    ...nulls('handoffReason', 'handoffMatch', 'handoffAt'),
    projectId: channel.projectId,
    channelId: channel.id,
    channelKind: channel.kind,
    customerName,
    customerHandle: '+447700900123',
    status: 'ai',
    lastMessageAt: now(),
    lastCustomerMessageAt: now(),
    lastMessagePreview: 'Good morning',
    lastMessageSender: 'customer',
  });
}

function orderOf({ id: catalogItemId, projectId, name, price, currency }) {
  const id = randomUUID();
  const items = [record({ orderId: id, catalogItemId, name, unitPrice: price, qty: 300 })];
  return record({
    ...nulls('conversationId', 'channelKind', 'cancelReason'),
    ...{ id, projectId, items, currency, total: totalOf(items), timeline: [] },
    ...{ externalId: 'order-1', number: '1001', customerName: 'Lena Fischer', status: 'new' },
  });
}

/** Two projects with a chat each, and in the first, one of everything else. */
export function sampleRecords() {
  const projects = ['Bakery North', 'Florist South'].map((name) =>
    record({ name, timezone: 'Europe/Berlin', status: 'active', openHandoffs: 0 }),
  );
  const projectId = projects[0].id;
  const inFirst = (fields) => record({ projectId, ...fields });
  const user = record({
    email: 'ada@example.com',
    displayName: 'Ada Okafor',
    isSuperAdmin: true,
    lastProjectId: projectId,
  });
  const channels = projects.map(({ id }) =>
    record({ projectId: id, kind: 'whatsapp', label: 'Shop number', connected: true }),
  );
  const loaf = inFirst({
    ...{ type: 'product', name: 'Rye loaf', description: '', photoUrl: null },
    ...{ price: '4.50', currency: 'EUR', available: true },
  });
  const created = inFirst({
    ...{ actorId: user.id, actorName: user.displayName, action: 'project.created', at: now() },
    ...{ targetType: 'project', targetId: projectId, targetName: projects[0].name, detail: null },
  });
  return {
    user,
    projects,
    channels,
    conversations: [chatOn(channels[0], 'Mia Keller'), chatOn(channels[1], 'Omar Haddad')],
    messages: [],
    alerts: [],
    catalog: [loaf],
    orders: [orderOf(loaf)],
    partners: [inFirst({ name: 'Old Mill', kind: 'Supplier', contactNote: '', active: true })],
    journeys: [inFirst({ key: 'hi', name: 'Greeting', trigger: 'First message', enabled: true })],
    members: [inFirst({ ...user, userId: user.id, role: 'super_admin', invited: false })],
    activity: [created],
  };
}
