import { inferFoodSpecies, SPECIES_RULES_VERSION } from '@/domain/foodSpecies';
import { analyzeFood, ENGINE_VERSION, summarizeFood } from '@/domain/verdict';

import { foldSearchText } from './searchText';
import type { Database, SqlReader } from '../database/Database';
import type { Product } from '../database/products';

export const SUMMARY_VERSION = `${ENGINE_VERSION}/${SPECIES_RULES_VERSION}`;

const MAX_BATCH_SIZE = 100;
/** Unlike `version <> ?`, this uses the index. */
const OUTDATED_CONDITION = `(version < '${SUMMARY_VERSION}' OR version > '${SUMMARY_VERSION}')`;

type ProductRow = Omit<Product, 'otherIngredientsTexts' | 'countries'> &
  Record<'otherIngredientsTexts' | 'countries', string>;

function createSummaryRow(row: ProductRow): Record<string, unknown> {
  const otherIngredientsTexts = JSON.parse(row.otherIngredientsTexts) as string[];
  const summary = summarizeFood(analyzeFood({ ...row, otherIngredientsTexts }));
  return {
    barcode: row.barcode,
    searchText: foldSearchText(`${row.name} ${row.brand}`),
    species: row.species ?? inferFoodSpecies(row),
    countries: row.countries,
    allergenIds: [...summary.namedAllergenIds, ...summary.possibleAllergenIds],
    isRecommendable: summary.isUnderstood && !summary.hasToxicIngredient && row.name !== '',
    qualityScore: summary.qualityScore,
  };
}

/**
 * Reads one product at a time and outside a transaction, so that parsing holds up neither the JavaScript thread nor
 * the database for long. The summary of a product that changes meanwhile is discarded.
 */
async function summarizeBatch(database: Database, batchSize: number): Promise<void> {
  const outdatedRows = await database.getAllAsync<{ barcode: string; version: string }>(
    `SELECT barcode, version FROM productSummaries WHERE ${OUTDATED_CONDITION} LIMIT ?`,
    [batchSize],
  );
  const summaryRows: Record<string, unknown>[] = [];
  for (const { barcode, version } of outdatedRows) {
    const productRow = await database.getFirstAsync<ProductRow>('SELECT * FROM products WHERE barcode = ?', [barcode]);
    if (productRow) summaryRows.push({ ...createSummaryRow(productRow), previousVersion: version });
  }
  await database.runTransaction((transaction) =>
    transaction.runAsync(
      `REPLACE INTO productSummaries
         (barcode, version, searchText, species, countries, allergenIds, isRecommendable, qualityScore)
       SELECT value ->> 'barcode', ?, value ->> 'searchText', value ->> 'species', value ->> 'countries',
         value ->> 'allergenIds', value ->> 'isRecommendable', value ->> 'qualityScore'
       FROM json_each(?)
       WHERE value ->> 'previousVersion' = (SELECT version FROM productSummaries WHERE barcode = value ->> 'barcode')`,
      [SUMMARY_VERSION, JSON.stringify(summaryRows)],
    ),
  );
}

/** Recomputes up to `limit` outdated summaries. */
export async function refreshSummaries(database: Database, limit = Infinity): Promise<void> {
  for (let offset = 0; offset < limit && (await hasOutdatedSummaries(database)); offset += MAX_BATCH_SIZE) {
    await summarizeBatch(database, Math.min(MAX_BATCH_SIZE, limit - offset));
  }
}

export async function hasOutdatedSummaries(reader: SqlReader): Promise<boolean> {
  return (
    (await reader.getFirstAsync(`SELECT 1 FROM productSummaries WHERE ${OUTDATED_CONDITION} LIMIT 1`, [])) !== null
  );
}
