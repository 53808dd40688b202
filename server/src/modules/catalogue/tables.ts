import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

/** The latest change of each barcode that is or was in the catalogue. */
export const catalogueChanges = pgTable('catalogue_changes', {
  barcode: text().primaryKey(),
  revision: bigint({ mode: 'number' }).notNull().unique(),
});
