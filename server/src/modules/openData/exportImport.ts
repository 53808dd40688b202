import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline, Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';
import type { Database } from '../../database/client.js';
import { SERVER_VERSION } from '../../version.js';
import { saveOpenDataProducts } from './cache.js';
import { parseProviderProduct } from './providerProduct.js';
import type { OpenDataProduct } from './tables.js';

const BATCH_SIZE = 500;

export interface ImportProgress {
  productCount: number;
  changedCount: number;
  /** Entries that are malformed or have no valid barcode. */
  skippedCount: number;
}

async function openSource(source: URL): Promise<Readable> {
  if (source.protocol === 'file:') {
    return createReadStream(source);
  }
  const response = await fetch(source, { headers: { 'User-Agent': `Bowlwise/${SERVER_VERSION}` } });
  if (!response.ok || !response.body) {
    throw new Error(`${source.href} answered ${response.status}`);
  }
  return Readable.fromWeb(response.body as ReadableStream);
}

function parseLine(line: string, lineNumber: number): unknown {
  try {
    return JSON.parse(line);
  } catch (cause) {
    throw new Error(`Line ${lineNumber} is not JSON. Expected a complete UTF-8 .jsonl or .jsonl.gz file`, { cause });
  }
}

async function* readEntries(source: URL): AsyncGenerator<unknown> {
  const stream = await openSource(source);
  // pipeline passes an error on to its last stream, where the loop below receives it.
  const input = source.pathname.toLowerCase().endsWith('.gz') ? pipeline(stream, createGunzip(), () => {}) : stream;
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      lineNumber += 1;
      if (line.trim()) {
        yield parseLine(line.trim(), lineNumber);
      }
    }
  } finally {
    input.destroy();
  }
}

/**
 * Streams the provider's JSONL export into the cache, one transaction per batch. It removes no product, because a
 * file that was cut at a line break cannot be told from a complete one.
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

  for await (const entry of readEntries(source)) {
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
