import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';
import { users } from '../users/tables.js';

/** The cursors (`since` values) returned to each user. A missing one has expired or was lost in a restore. */
export const issuedTimestamps = pgTable(
  'issued_timestamps',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    since: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ name: 'issued_timestamps_pkey', columns: [table.userId, table.since] })],
);
