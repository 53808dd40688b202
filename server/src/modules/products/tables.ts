import { pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';

export const productSpecies = pgEnum('product_species', ['dog', 'cat', 'both']);

/** The approved text of each barcode. It outlives the submission and the submitter's account. */
export const communityProducts = pgTable('community_products', {
  barcode: text().primaryKey(),
  name: text().notNull(),
  brand: text().notNull(),
  species: productSpecies().notNull(),
  ingredientsText: text().notNull(),
  updatedAt: timestamptz().notNull(),
});

export type CommunityProduct = typeof communityProducts.$inferSelect;
