import type { Database } from '../../database/client.js';
import { saveOpenDataProducts } from './cache.js';
import { readExportEntries } from './exportReader.js';
import { parseProviderProduct } from './providerProduct.js';
import type { OpenDataProduct } from './tables.js';

const BATCH_SIZE = 500;

export interface ImportProgress {
  productCount: number;
  changedCount: number;
  /** Entries that are malformed or have no valid barcode. */
  skippedCount: number;
}

/**
 * Streams the provider's JSONL export into the cache, one transaction per batch. It removes no product, because a
 * file truncated at a line break is indistinguishable from a complete one.
 */
export async function importProducts(
  database: Database,
  source: URL,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportProgress> {
  const progress: ImportProgress = { productCount: 0, changedCount: 0, skippedCount: 0 };
  let batch: OpenDataProduct[] = [];

  async function flushBatch(): Promise<void> {
    progress.changedCount += await saveOpenDataProducts(database, batch, new Date());
    progress.productCount += batch.length;
    batch = [];
    onProgress?.({ ...progress });
  }

  for await (const entry of readExportEntries(source)) {
    const product = parseProviderProduct(entry);
    if (product) {
      batch.push(product);
    } else {
      progress.skippedCount += 1;
    }
    if (batch.length === BATCH_SIZE) {
      await flushBatch();
    }
  }
  if (batch.length > 0) {
    await flushBatch();
  }
  if (progress.productCount === 0) {
    throw new Error(`${source.href} holds no product with a valid "code"`);
  }
  return progress;
}
