import { index, pgTable } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';

/**
 * Every issued sync timestamp. A `since` that is missing here was lost in a restore from backup.
 * The index is not unique, because two scopes can issue the same value.
 */
export const issuedTimestamps = pgTable('issued_timestamps', { value: timestamptz().notNull() }, (table) => [
  index('issued_timestamps_value_index').on(table.value),
]);
