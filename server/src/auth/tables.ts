import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEpochMillisecondsColumn } from '../database/columns.js';

/** An account signs in with a password or with Apple, never both. */
export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Trimmed and lowercased. Null if Apple gave no verified address. */
    email: text('email'),
    passwordHash: text('password_hash'),
    /** The `sub` claim of Apple's identity token. */
    appleSubject: text('apple_subject').unique(),
    encryptedAppleRefreshToken: text('encrypted_apple_refresh_token'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    /** Maintained by pushes, under this row's lock. Deleting a shoot does not lower it. */
    cleanRunCount: integer('clean_run_count').notNull().default(0),
    /** The greatest `synced_at` among this user's records and tombstones. */
    lastSyncedAt: createEpochMillisecondsColumn('last_synced_at').notNull().default(0),
  },
  (table) => [
    // The email of a password account is unverified, so it must not block an Apple account that has the same one.
    uniqueIndex('users_password_email_index')
      .on(table.email)
      .where(sql`${table.passwordHash} is not null`),
    check(
      'users_sign_in_method_check',
      sql`(${table.passwordHash} is null) <> (${table.appleSubject} is null)`,
    ),
  ],
);

/** The owner column of every table that holds account data. Deleting the user deletes the rows. */
export const createOwnerColumn = () =>
  uuid('owner_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    ownerId: createOwnerColumn(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_owner_index').on(table.ownerId)],
);

/** All that remains of a deleted account. It tells that account's other devices to erase their copy. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text('token_hash').primaryKey(),
});

export const passwordResetCodes = pgTable(
  'password_reset_codes',
  {
    ownerId: createOwnerColumn(),
    codeHash: text('code_hash').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.codeHash] })],
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: createEpochMillisecondsColumn('expire'),
});
