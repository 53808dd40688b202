import { pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';
import { productSpecies } from '../products/tables.js';

/** Rows from Open Pet Food Facts. They are under the ODbL, so they never share a table with community products. */
export const openDataProducts = pgTable('open_data_products', {
  barcode: text().primaryKey(),
  /** The barcode as the provider spells it, which can be an unexpanded UPC-E code. */
  providerCode: text().notNull(),
  name: text().notNull(),
  brand: text().notNull(),
  species: productSpecies(),
  ingredientsText: text().notNull(),
  otherIngredientsTexts: text().array().notNull(),
  countries: text().array().notNull(),
  /** The time of the last edit at the provider. */
  updatedAt: timestamptz().notNull(),
  fetchedAt: timestamptz().notNull(),
});

export type CachedOpenDataProduct = typeof openDataProducts.$inferSelect;
export type OpenDataProduct = Omit<CachedOpenDataProduct, 'fetchedAt'>;

/** Barcodes that the provider reported as unknown. */
export const openDataMisses = pgTable('open_data_misses', {
  barcode: text().primaryKey(),
  expiresAt: timestamptz().notNull(),
});
