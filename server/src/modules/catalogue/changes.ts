import { max, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/client.js';
import { catalogueChanges } from './tables.js';

/**
 * Serializes product writers until commit. Revisions therefore become visible in ascending order, and a cursor never
 * passes an uncommitted one. Call it before writing a product row, so that writers cannot deadlock.
 */
export async function lockCatalogue(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('catalogue'))`);
}

/** Moves `barcodes` to the end of the feed. The transaction must hold `lockCatalogue`. */
export async function recordCatalogueChanges(transaction: Transaction, barcodes: string[]): Promise<void> {
  if (barcodes.length === 0) {
    return;
  }
  const [latest] = await transaction.select({ revision: max(catalogueChanges.revision) }).from(catalogueChanges);
  // Revisions derive from the time in microseconds. After a restore, a sequence would be less than phones' cursors.
  const firstRevision = Math.max((latest?.revision ?? 0) + 1, Date.now() * 1000);
  await transaction
    .insert(catalogueChanges)
    .values(barcodes.map((barcode, index) => ({ barcode, revision: firstRevision + index })))
    .onConflictDoUpdate({ target: catalogueChanges.barcode, set: { revision: sql`excluded.revision` } });
}
