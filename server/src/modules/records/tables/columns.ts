import { sql } from 'drizzle-orm';
import { check, customType, text, uuid, type CheckBuilder, type PgColumn } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../../database/columns.js';

/** A timestamp that is read and written in the wire format. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const syncColumns = {
  id: uuid().notNull(),
  createdAt: isoTimestamp().notNull(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
  /** Issued by the server at each write. A pull compares it with `since`. */
  syncedAt: timestamptz().notNull(),
};

/** Neither is a foreign key: a product may be unknown, and a personal food may belong to another member. */
export const foodReferenceColumns = { productBarcode: text(), personalFoodId: uuid() };

export function checkRange(name: string, column: PgColumn, minimum: number, maximum: number): CheckBuilder {
  return check(name, sql`${column} between ${minimum} and ${maximum}`.inlineParams());
}
