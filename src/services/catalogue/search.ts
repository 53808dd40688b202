import type { Species } from '@/domain/records';
import { analyzeFood, computeQualityScore, computeVerdict, listCautions, type VerdictAllergy } from '@/domain/verdict';

import { listSearchWords } from './searchText';
import { refreshSummaries, SUMMARY_VERSION } from './summaries';
import type { Database, SqlReader, SqlValue } from '../database/Database';
import { buildFoodInput, findFoodSources } from '../database/foodSources';
import type { Product } from '../database/products';

const PAGE_SIZE = 20;
const CANDIDATE_BATCH_SIZE = 200;
/** Enough for the products that scans have cached. The background update handles a longer backlog. */
const SUMMARY_REFRESH_LIMIT = 25;

export type ProductListing = Pick<Product, 'barcode' | 'name' | 'brand' | 'source'>;

export interface SuitableFood extends ProductListing, Pick<Product, 'status'> {
  qualityScore: number;
  isSoldInRegion: boolean;
}

export interface FoodQuery {
  typedText: string;
  species: Species;
  allergies: VerdictAllergy[];
  /** An ISO 3166 alpha-2 code. */
  regionCode: string | null;
}

export interface ProductQuery extends Pick<FoodQuery, 'typedText' | 'species'> {
  limit: number;
}

export interface FoodPage {
  foods: SuitableFood[];
  /** The `offset` of the next page, or null on the last page. */
  nextOffset: number | null;
  /** Whether an allergy is one that this version cannot check, so that no food is green. */
  hasUnknownAllergen: boolean;
}

interface Candidate {
  barcode: string;
  isSoldInRegion: number;
}

function createTextFilter(typedText: string): { condition: string; parameters: SqlValue[] } {
  const words = listSearchWords(typedText);
  // The unary plus rules out the index on `version`, which nearly every row matches.
  const conditions = ['+version = ?', ...words.map(() => 'instr(searchText, ?)')];
  return { condition: conditions.join(' AND '), parameters: [SUMMARY_VERSION, ...words] };
}

function listCandidates(reader: SqlReader, query: FoodQuery, offset: number): Promise<Candidate[]> {
  const { condition, parameters } = createTextFilter(query.typedText);
  const quotedIds = query.allergies.flatMap(({ allergenId }) => (allergenId ? JSON.stringify(allergenId) : []));
  return reader.getAllAsync<Candidate>(
    `SELECT barcode, instr(countries, ?) > 0 AS isSoldInRegion FROM productSummaries
     WHERE isRecommendable AND species IN (?, 'both') AND ${condition}
       ${'AND NOT instr(allergenIds, ?) '.repeat(quotedIds.length)}
     ORDER BY isSoldInRegion DESC, qualityScore DESC, barcode LIMIT ? OFFSET ?`,
    [JSON.stringify(query.regionCode), query.species, ...parameters, ...quotedIds, CANDIDATE_BATCH_SIZE, offset],
  );
}

/**
 * Returns a page of the foods that are green, without a caution and made for the species. The summaries only narrow
 * and order the candidates. Each one then gets the same verdict as on Result, which also covers free-text allergies
 * and the user's own or pending list for its barcode.
 */
export async function findSuitableFoods(database: Database, query: FoodQuery, offset = 0): Promise<FoodPage> {
  if (offset === 0) await refreshSummaries(database, SUMMARY_REFRESH_LIMIT);
  const foods: SuitableFood[] = [];
  let nextOffset = offset;
  let candidates: Candidate[];
  do {
    candidates = await listCandidates(database, query, nextOffset);
    for (const { barcode, isSoldInRegion } of candidates) {
      if (foods.length === PAGE_SIZE) return { foods, nextOffset, hasUnknownAllergen: false };
      nextOffset += 1;
      const sources = await findFoodSources(database, { productBarcode: barcode, personalFoodId: null });
      const analysis = analyzeFood(buildFoodInput(sources));
      const verdict = computeVerdict(analysis, query.allergies);
      if (verdict.unknownReason === 'unknownAllergen') return { foods: [], nextOffset: null, hasUnknownAllergen: true };

      const quality = computeQualityScore(analysis);
      const isSuitable = verdict.color === 'green' && listCautions(analysis, query.species).length === 0;
      if (!isSuitable || !sources.product || !quality) continue;
      const { name, brand, source, status } = sources.product;
      foods.push({
        barcode,
        name,
        brand,
        source,
        status,
        qualityScore: quality.score,
        isSoldInRegion: isSoldInRegion === 1,
      });
    }
  } while (candidates.length === CANDIDATE_BATCH_SIZE);
  return { foods, nextOffset: null, hasUnknownAllergen: false };
}

/** Searches names and brands whatever the verdict. Foods made for `species` come first. */
export async function searchProducts(
  database: Database,
  { typedText, species, limit }: ProductQuery,
): Promise<ProductListing[]> {
  if (listSearchWords(typedText).length === 0) return [];
  await refreshSummaries(database, SUMMARY_REFRESH_LIMIT);
  const { condition, parameters } = createTextFilter(typedText);
  return database.getAllAsync<ProductListing>(
    `SELECT barcode, name, brand, source FROM productSummaries CROSS JOIN products USING (barcode)
     WHERE ${condition} AND name <> ''
     ORDER BY productSummaries.species IS ? DESC, length(searchText), barcode LIMIT ?`,
    [...parameters, species, limit],
  );
}
