import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../users/tables.js';
import { foodReferenceColumns, isoTimestamp, syncColumns } from './columns.js';

const userRecordColumns = {
  ...syncColumns,
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const personalFoods = pgTable(
  'personal_foods',
  { ...userRecordColumns, name: text().notNull(), barcode: text(), ingredientsText: text().notNull() },
  (table) => [
    primaryKey({ name: 'personal_foods_pkey', columns: [table.userId, table.id] }),
    index('personal_foods_synced_at_index').on(table.userId, table.syncedAt),
  ],
);

export const scans = pgTable(
  'scans',
  {
    ...userRecordColumns,
    ...foodReferenceColumns,
    scannedPetId: uuid(),
    name: text().notNull(),
    scannedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ name: 'scans_pkey', columns: [table.userId, table.id] }),
    index('scans_synced_at_index').on(table.userId, table.syncedAt),
  ],
);
