import type { ActivityAction, Alert, TargetType } from '@shopbell/contracts';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { instant } from './columns';
import { projectReference } from './projects';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    projectId: projectReference(),
    type: text().$type<Alert['type']>().notNull(),
    severity: text().$type<Alert['severity']>().notNull(),
    title: text().notNull(),
    detail: text().notNull(),
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    acknowledgedBy: uuid().references(() => users.id),
    acknowledgedAt: instant(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('alerts_all').on(table.projectId, table.createdAt, table.id),
    index('alerts_unacknowledged')
      .on(table.projectId, table.createdAt, table.id)
      .where(sql`acknowledged_by is null`),
  ],
);

export const activity = pgTable(
  'activity',
  {
    id: uuid().primaryKey(),
    projectId: projectReference(),
    actorId: uuid().references(() => users.id),
    action: text().$type<ActivityAction>().notNull(),
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    targetName: text().notNull(),
    detail: text(),
    at: instant().notNull(),
  },
  (table) => [
    index('activity_all').on(table.projectId, table.at, table.id),
    index('activity_by_kind').on(table.projectId, table.targetType, table.at, table.id),
    index('activity_by_actor')
      .on(table.projectId, table.actorId, table.at, table.id)
      .where(sql`actor_id is not null`),
    index('activity_by_target').on(table.targetId, table.at, table.id),
  ],
);

/** A project's counts are the sums of its slots. One row would make every change queue for it. */
export const countSlots = pgTable(
  'count_slots',
  {
    projectId: projectReference(),
    slot: integer().notNull(),
    openChats: integer().notNull(),
    openHandoffs: integer().notNull(),
    openOrders: integer().notNull(),
    unacknowledgedAlerts: integer().notNull(),
    changes: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.slot] })],
);
