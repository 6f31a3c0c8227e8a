import { sql } from 'drizzle-orm';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  /** What colleagues see: the address stands in until a name has been given. */
  shownName: text()
    .notNull()
    .generatedAlwaysAs(sql`coalesce(nullif(display_name, ''), email)`),
  isSuperAdmin: boolean().notNull().default(false),
  lastProjectId: uuid(),
  hasSignedIn: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const sessions = pgTable('sessions', {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  tokenHash: text().notNull().unique('sessions_token'),
  lastUsedAt: instant().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  wrongTries: integer().notNull(),
  expiresAt: instant().notNull(),
});
