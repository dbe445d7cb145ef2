import { boolean, integer, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';

/** A row is written before its file and deleted after it, so the store holds no file without a row. */
export const photos = pgTable(
  'photos',
  {
    /** Has no foreign key: the rows of a deleted account must last until their files are deleted. */
    ownerId: uuid('owner_id').notNull(),
    id: uuid('id').notNull(),
    byteCount: integer('byte_count').notNull(),
    /** False until the store has confirmed the file. */
    isStored: boolean('is_stored').notNull().default(false),
    uploadedAt: timestamp('uploaded_at', { withTimezone: true }).notNull().defaultNow(),
    /** When a shoot item last dropped its reference. Other items may still hold one. */
    releasedAt: timestamp('released_at', { withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
