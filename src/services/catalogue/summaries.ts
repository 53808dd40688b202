import { inferFoodSpecies, SPECIES_RULES_VERSION } from '@/domain/foodSpecies';
import { analyzeFood, ENGINE_VERSION, summarizeFood } from '@/domain/verdict';

import { foldSearchText } from './searchText';
import type { Database, SqlReader } from '../database/Database';
import type { ProductRow } from '../database/products';

export const SUMMARY_VERSION = `${ENGINE_VERSION}/${SPECIES_RULES_VERSION}`;

const MAX_BATCH_SIZE = 250;
/** Parsing yields to the event loop after this time. */
const TIME_SLICE_MS = 12;
/** Unlike `version <> ?`, this uses the index. */
const OUTDATED_CONDITION = `(version < '${SUMMARY_VERSION}' OR version > '${SUMMARY_VERSION}')`;

type OutdatedRow = ProductRow & { previousVersion: string };

function createSummaryRow(row: OutdatedRow): Record<string, unknown> {
  const otherIngredientsTexts = JSON.parse(row.otherIngredientsTexts) as string[];
  const summary = summarizeFood(analyzeFood({ ...row, otherIngredientsTexts }));
  return {
    barcode: row.barcode,
    previousVersion: row.previousVersion,
    searchText: foldSearchText(`${row.name} ${row.brand}`),
    species: row.species ?? inferFoodSpecies(row),
    countries: row.countries,
    allergenIds: [...summary.namedAllergenIds, ...summary.possibleAllergenIds],
    isRecommendable: summary.isUnderstood && !summary.hasToxicIngredient && row.name !== '',
    qualityScore: summary.qualityScore,
  };
}

async function createSummaryRows(productRows: OutdatedRow[]): Promise<Record<string, unknown>[]> {
  const summaryRows: Record<string, unknown>[] = [];
  let sliceStartTime = performance.now();
  for (const productRow of productRows) {
    if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartTime = performance.now();
    }
    summaryRows.push(createSummaryRow(productRow));
  }
  return summaryRows;
}

/**
 * Parses outside a transaction, so that no other query waits for it. The summary of a product that changes meanwhile
 * is discarded.
 */
async function summarizeBatch(database: Database, batchSize: number): Promise<void> {
  const productRows = await database.getAllAsync<OutdatedRow>(
    `SELECT products.*, version AS previousVersion FROM productSummaries CROSS JOIN products USING (barcode)
     WHERE ${OUTDATED_CONDITION} LIMIT ?`,
    [batchSize],
  );
  const summaryRows = await createSummaryRows(productRows);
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
