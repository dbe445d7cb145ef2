import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns.js';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** Trimmed and lowercased. */
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  /** Maintained by pushes, under this row's lock. Deleting a shoot does not lower it. */
  cleanRunCount: integer('clean_run_count').notNull().default(0),
  /** The greatest `synced_at` among this user's records and tombstones. */
  lastSyncedAt: epochMilliseconds('last_synced_at').notNull().default(0),
});

/** The owner column of every table that holds account data. Deleting the user deletes the rows. */
export const ownerColumn = () =>
  uuid('owner_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    ownerId: ownerColumn(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_owner_index').on(table.ownerId)],
);
