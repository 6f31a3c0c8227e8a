import type { DevicePlatform, Push } from '@shopbell/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { sessions, users } from './accounts';
import { instant } from './columns';
import { conversations } from './conversations';
import { projectReference } from './projects';

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    installId: text().notNull(),
    /** Null once signed out. The row stays a while, so the switches survive signing in again. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    platform: text().$type<DevicePlatform>().notNull(),
    /** Null once the push service has said that the subscription is gone. */
    pushToken: text(),
    soundedAt: instant(),
    remindedAt: instant(),
    registeredAt: instant().notNull(),
  },
  (table) => [
    unique('devices_install').on(table.userId, table.installId),
    index('devices_by_session').on(table.sessionId),
  ],
);

export const devicePrefs = pgTable(
  'device_prefs',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    projectId: projectReference(),
    handoffs: boolean().notNull(),
    orders: boolean().notNull(),
    alerts: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.projectId] })],
);

export type PushContent = Omit<Push, 'receiptId' | 'sound'>;

export const pushes = pgTable(
  'pushes',
  {
    receiptId: uuid().primaryKey(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    tag: text().notNull(),
    content: jsonb().$type<PushContent>().notNull(),
    sound: boolean().notNull(),
    /** The alert that it rang for. */
    alertId: uuid(),
    /** False once replaced or dealt with; only a relevant push is still worth delivering. */
    relevant: boolean().notNull(),
    createdAt: instant().notNull(),
    confirmedAt: instant(),
  },
  (table) => [
    index('pushes_by_device').on(table.deviceId, table.relevant, table.confirmedAt),
    index('pushes_by_tag')
      .on(table.tag)
      .where(sql`relevant`),
    index('pushes_by_alert').on(table.alertId),
  ],
);

/** One row, made when it is first needed. */
export const webPushKeys = pgTable('web_push_keys', {
  only: boolean().primaryKey().default(true),
  publicKey: text().notNull(),
  privateKey: text().notNull(),
});

/** How far the ringing for a waiting conversation has come. */
export const ladders = pgTable('ladders', {
  conversationId: uuid()
    .primaryKey()
    .references(() => conversations.id),
  alertId: uuid().notNull(),
  /** Null while the ringing waits for business hours. */
  rangAt: instant(),
  reminders: integer().notNull(),
  confirmBy: instant(),
  membersMailed: boolean().notNull(),
  reviewAt: instant(),
});

/** A mail is owed to a person while `requested` is ahead of `covered`. */
export const waitingMails = pgTable(
  'waiting_mails',
  {
    projectId: projectReference(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    requested: integer().notNull().default(1),
    covered: integer().notNull().default(0),
    sentAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.userId] })],
);
