import type { BusinessHours, ChannelKind, DeliveryReport, Project } from '@shopbell/contracts';
import type { NotNull } from 'drizzle-orm';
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
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { instant } from './columns';

export const projects = pgTable('projects', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  timezone: text().notNull(),
  status: text().$type<Project['status']>().notNull().default('active'),
  businessHours: jsonb().$type<BusinessHours>(),
  handoffKeywords: jsonb().$type<string[]>().notNull().default([]),
  remindAfterSeconds: integer().notNull(),
  createdAt: instant().notNull(),
});
export type ProjectRow = typeof projects.$inferSelect;

export function projectReference(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => projects.id);
}

export const memberships = pgTable(
  'memberships',
  {
    projectId: projectReference(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.userId] })],
);

export const channels = pgTable(
  'channels',
  {
    id: uuid().primaryKey(),
    projectId: projectReference(),
    kind: text().$type<ChannelKind>().notNull(),
    label: text().notNull(),
    connected: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [index('channels_by_project').on(table.projectId)],
);

export const journeys = pgTable(
  'journeys',
  {
    id: uuid().primaryKey(),
    projectId: projectReference(),
    key: text().notNull(),
    name: text().notNull(),
    trigger: text().notNull(),
    enabled: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [unique('journeys_key').on(table.projectId, table.key)],
);

export const apiKeys = pgTable('api_keys', {
  projectId: projectReference().primaryKey(),
  keyHash: text().notNull().unique('api_keys_key'),
  createdAt: instant().notNull(),
});

export const webhooks = pgTable('webhooks', {
  projectId: projectReference().primaryKey(),
  url: text().notNull(),
  secret: text().notNull(),
  lastDelivery: jsonb().$type<DeliveryReport>(),
});
