import { isDeepStrictEqual } from 'node:util';
import { and, eq, getTableColumns, gt, inArray } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import { DAY_MS } from '../../durations.js';
import { lockCatalogue, recordCatalogueChanges } from '../catalogue/changes.js';
import { openDataMisses, openDataProducts, type OpenDataProduct } from './tables.js';

const MISS_TTL_MS = DAY_MS;

function shouldReplace(current: OpenDataProduct, candidate: OpenDataProduct): boolean {
  // The provider can list one product under two spellings of its barcode. The entry with ingredients wins.
  if (current.providerCode !== candidate.providerCode) {
    const isEquallyComplete = Boolean(current.ingredientsText) === Boolean(candidate.ingredientsText);
    return isEquallyComplete ? candidate.updatedAt > current.updatedAt : Boolean(candidate.ingredientsText);
  }
  return candidate.updatedAt >= current.updatedAt && !isDeepStrictEqual(current, candidate);
}

/** Returns at most one product per barcode: the one that replaces the stored row or is new. */
function selectChangedProducts(
  products: OpenDataProduct[],
  storedProducts: Map<string, OpenDataProduct>,
): OpenDataProduct[] {
  const changedProducts = new Map<string, OpenDataProduct>();
  for (const product of products) {
    const current = changedProducts.get(product.barcode) ?? storedProducts.get(product.barcode);
    if (!current || shouldReplace(current, product)) {
      changedProducts.set(product.barcode, product);
    }
  }
  return [...changedProducts.values()];
}

/** Marks all of `products` as fetched at `now`, stores the new and changed ones, and returns their count. */
export async function saveOpenDataProducts(
  database: Database,
  products: OpenDataProduct[],
  now: Date,
): Promise<number> {
  const { fetchedAt, ...productColumns } = getTableColumns(openDataProducts);
  const isInBatch = inArray(
    openDataProducts.barcode,
    products.map((product) => product.barcode),
  );

  return database.transaction(async (transaction) => {
    await lockCatalogue(transaction);
    const storedRows = await transaction
      .update(openDataProducts)
      .set({ fetchedAt: now })
      .where(isInBatch)
      .returning(productColumns);
    const storedProducts = new Map(storedRows.map((row) => [row.barcode, row]));
    const changedProducts = selectChangedProducts(products, storedProducts);
    if (changedProducts.length === 0) {
      return 0;
    }

    const replacedBarcodes = changedProducts
      .map(({ barcode }) => barcode)
      .filter((barcode) => storedProducts.has(barcode));
    await transaction.delete(openDataProducts).where(inArray(openDataProducts.barcode, replacedBarcodes));
    await transaction
      .insert(openDataProducts)
      .values(changedProducts.map((product) => ({ ...product, fetchedAt: now })));

    // The catalogue holds only products with ingredients, so losing them is a change too.
    const catalogueBarcodes = changedProducts
      .filter(({ barcode, ingredientsText }) => ingredientsText || storedProducts.get(barcode)?.ingredientsText)
      .map(({ barcode }) => barcode);
    await recordCatalogueChanges(transaction, catalogueBarcodes);
    return changedProducts.length;
  });
}

export async function deleteOpenDataProduct(database: Database, barcode: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockCatalogue(transaction);
    await transaction.delete(openDataProducts).where(eq(openDataProducts.barcode, barcode));
    await recordCatalogueChanges(transaction, [barcode]);
  });
}

export async function saveMiss(database: Database, barcode: string, now: Date): Promise<void> {
  const expiresAt = new Date(now.getTime() + MISS_TTL_MS);
  await database
    .insert(openDataMisses)
    .values({ barcode, expiresAt })
    .onConflictDoUpdate({ target: openDataMisses.barcode, set: { expiresAt } });
}

export async function isCachedMiss(database: Database, barcode: string, now: Date): Promise<boolean> {
  const isUnexpiredMiss = and(eq(openDataMisses.barcode, barcode), gt(openDataMisses.expiresAt, now));
  return (await database.$count(openDataMisses, isUnexpiredMiss)) > 0;
}
