import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { createOwnerColumn } from '../auth/tables.js';

export const calendarLinks = pgTable('calendar_links', {
  ownerId: createOwnerColumn().primaryKey(),
  encryptedRefreshToken: text('encrypted_refresh_token').notNull(),
});

/** The authorization that a user has started and not completed. A new one replaces it. */
export const calendarLinkStates = pgTable('calendar_link_states', {
  ownerId: createOwnerColumn().primaryKey(),
  stateHash: text('state_hash').notNull(),
  encryptedCodeVerifier: text('encrypted_code_verifier').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
