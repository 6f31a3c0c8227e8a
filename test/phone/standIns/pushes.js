import { randomUUID } from 'node:crypto';

function newPush(fields) {
  return {
    ...{ receiptId: randomUUID(), action: 'show', sound: true },
    ...{ projectId: null, targetType: null, targetId: null },
    ...fields,
  };
}

export function pushOfAlert({ type, title, detail: body, projectId, targetType, targetId }) {
  const tag = `${targetType}:${targetId}`;
  return newPush({ tag, type, title, body, projectId, targetType, targetId });
}

export function testPush() {
  return newPush({ type: 'test', tag: 'test', title: 'Test notification', body: 'It works.' });
}
