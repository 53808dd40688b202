import { inferFoodSpecies, SPECIES_RULES_VERSION } from '@/domain/foodSpecies';
import { analyzeFood, ENGINE_VERSION, summarizeFood } from '@/domain/verdict';

import { foldSearchText } from './searchText';
import type { Database, SqlReader, Transaction } from '../database/Database';
import type { Product } from '../database/products';

export const SUMMARY_VERSION = `${ENGINE_VERSION}/${SPECIES_RULES_VERSION}`;

const MAX_BATCH_SIZE = 25;
/** Half a frame at 60 Hz. A batch ends with the product that exceeds it. */
const BATCH_DURATION_MS = 8;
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

/** Reads and writes in one transaction, so that a product cannot change in between. Returns the product count. */
async function summarizeBatch(transaction: Transaction): Promise<number> {
  const productRows = await transaction.getAllAsync<ProductRow>(
    `SELECT * FROM products WHERE barcode IN (SELECT barcode FROM productSummaries WHERE ${OUTDATED_CONDITION} LIMIT ?)`,
    [MAX_BATCH_SIZE],
  );
  const deadline = performance.now() + BATCH_DURATION_MS;
  const summaryRows = [];
  for (const row of productRows) {
    summaryRows.push(createSummaryRow(row));
    if (performance.now() > deadline) break;
  }
  await transaction.runAsync(
    `REPLACE INTO productSummaries
       (barcode, version, searchText, species, countries, allergenIds, isRecommendable, qualityScore)
     SELECT value ->> 'barcode', ?, value ->> 'searchText', value ->> 'species', value ->> 'countries',
       value ->> 'allergenIds', value ->> 'isRecommendable', value ->> 'qualityScore'
     FROM json_each(?)`,
    [SUMMARY_VERSION, JSON.stringify(summaryRows)],
  );
  return summaryRows.length;
}

/** Recomputes outdated summaries in short transactions, until none is left or `limit` is reached. Returns their count. */
export async function refreshSummaries(database: Database, limit = Infinity): Promise<number> {
  let summaryCount = 0;
  while (summaryCount < limit && (await hasOutdatedSummaries(database))) {
    summaryCount += await database.runTransaction(summarizeBatch);
  }
  return summaryCount;
}

export async function hasOutdatedSummaries(reader: SqlReader): Promise<boolean> {
  return (
    (await reader.getFirstAsync(`SELECT 1 FROM productSummaries WHERE ${OUTDATED_CONDITION} LIMIT 1`, [])) !== null
  );
}
