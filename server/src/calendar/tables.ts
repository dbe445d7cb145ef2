import { pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../auth/tables.js';

export const calendarLinks = pgTable('calendar_links', {
  ownerId: ownerColumn().primaryKey(),
  encryptedRefreshToken: text('encrypted_refresh_token').notNull(),
});
