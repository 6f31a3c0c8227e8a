import { expect, test } from 'vitest';

import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://bell:hunter2@db.example.com/shopbell',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Shopbell <bell@example.com>',
  PUBLIC_URL: 'https://bell.example.com',
};

test('by default it listens on loopback, trusts no proxy and reaches no private host', () => {
  expect(readSettings({ ...required, PORT: '', REDIS_URL: ' ' })).toMatchObject({
    ...{ host: '127.0.0.1', port: 3000, redisUrl: undefined },
    ...{ allowedPrivateHosts: [], trustedProxies: [] },
  });
});

test('values are read as people write them', () => {
  const settings = readSettings({
    ...required,
    PUBLIC_URL: 'https://Bell.example.com/app/\r',
    FIRST_ADMIN_EMAIL: ' Ada@Example.com',
    ALLOWED_PRIVATE_HOSTS: 'Platform.internal, localhost:8080,',
    TRUSTED_PROXIES: '10.0.0.0/8 ::1',
  });
  expect(settings).toMatchObject({
    publicUrl: 'https://bell.example.com',
    firstAdminEmail: 'ada@example.com',
    allowedPrivateHosts: ['platform.internal', 'localhost:8080'],
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test('every missing setting is named at once', () => {
  const lines = Object.keys(required).map((name) => `${name} is required.`);
  expect(() => readSettings({})).toThrow(lines.join('\n'));
});

test.each([
  ['DATABASE_URL', 'mysql://bell:hunter2@db/shopbell'],
  ['SMTP_URL', 'hunter2@mail.example.com:587'],
  ['MAIL_FROM', 'Shopbell'],
  ['PUBLIC_URL', 'https://example.com/shopbell'],
  ['FIRST_ADMIN_EMAIL', 'ada'],
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['ALLOWED_PRIVATE_HOSTS', 'http://platform.internal'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['REDIS_URL', 'localhost:6379'],
])('%s=%s is refused by name, without being repeated', (name, value) => {
  const read = () => readSettings({ ...required, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must`));
  expect(read).not.toThrow(value);
});
