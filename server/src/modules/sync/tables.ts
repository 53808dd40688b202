import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';
import { users } from '../users/tables.js';

/** Each `since` that was returned to a user. One that is missing here has expired or was lost in a restore. */
export const syncCursors = pgTable(
  'sync_cursors',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    since: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ name: 'sync_cursors_pkey', columns: [table.userId, table.since] })],
);
