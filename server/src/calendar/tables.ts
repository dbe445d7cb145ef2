import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../auth/tables.js';

export const calendarLinks = pgTable('calendar_links', {
  ownerId: ownerColumn().primaryKey(),
  encryptedRefreshToken: text('encrypted_refresh_token').notNull(),
});

/** The authorization that a user has started and not completed. A new one replaces it. */
export const calendarLinkStates = pgTable('calendar_link_states', {
  ownerId: ownerColumn().primaryKey(),
  stateHash: text('state_hash').notNull(),
  encryptedCodeVerifier: text('encrypted_code_verifier').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
