import type { ItemType, OrderStatus } from '@shopbell/contracts';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, numeric, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { bytes, instant } from './columns';
import { conversations } from './conversations';
import { channels, projectReference } from './projects';

export const uploads = pgTable('uploads', {
  id: uuid().primaryKey(),
  jpeg: bytes().notNull(),
  createdAt: instant().notNull(),
});

export const catalogItems = pgTable(
  'catalog_items',
  {
    id: uuid().primaryKey(),
    projectId: projectReference(),
    type: text().$type<ItemType>().notNull(),
    name: text().notNull(),
    description: text().notNull().default(''),
    searchText: text().notNull(),
    price: numeric({ precision: 12, scale: 2 }).notNull(),
    currency: text().notNull(),
    available: boolean().notNull().default(true),
    photoId: uuid().references(() => uploads.id),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('catalog_items_all').on(table.projectId, table.createdAt, table.id),
    index('catalog_items_by_photo').on(table.photoId),
  ],
);

export const partners = pgTable(
  'partners',
  {
    id: uuid().primaryKey(),
    projectId: projectReference(),
    name: text().notNull(),
    kind: text().notNull(),
    contactNote: text().notNull().default(''),
    searchText: text().notNull(),
    active: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [index('partners_all').on(table.projectId, table.createdAt, table.id)],
);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    projectId: projectReference(),
    externalId: text().notNull(),
    conversationId: uuid().references(() => conversations.id),
    channelId: uuid().references(() => channels.id),
    number: integer().notNull(),
    customerName: text().notNull(),
    status: text().$type<OrderStatus>().notNull().default('new'),
    total: numeric({ precision: 22, scale: 2 }).notNull(),
    currency: text().notNull(),
    cancelReason: text(),
    alertId: uuid().notNull(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique('orders_once').on(table.projectId, table.externalId),
    unique('orders_number').on(table.projectId, table.number),
    index('orders_all').on(table.projectId, table.createdAt, table.id),
    index('orders_open')
      .on(table.projectId, table.createdAt, table.id)
      .where(sql`status in ('new', 'confirmed', 'fulfilled')`),
    index('orders_by_status').on(table.projectId, table.status, table.createdAt, table.id),
    index('orders_by_conversation').on(table.conversationId),
  ],
);

export const orderItems = pgTable(
  'order_items',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** Not a foreign key: a finished order outlives its items. */
    catalogItemId: uuid().notNull(),
    name: text().notNull(),
    unitPrice: numeric({ precision: 12, scale: 2 }).notNull(),
    qty: integer().notNull(),
  },
  (table) => [
    index('order_items_by_order').on(table.orderId),
    index('order_items_by_item').on(table.catalogItemId),
  ],
);
