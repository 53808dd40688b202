import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';
import split2 from 'split2';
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
    throw new Error(`The server answered ${response.status}`);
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
  try {
    const decoders = source.pathname.toLowerCase().endsWith('.gz') ? [createGunzip()] : [];
    // Unlike node:readline, split2 does not split at U+2028, which a JSON string can hold.
    const lines = split2((line: string) => line.trim());
    // pipeline passes an error on to `lines`, so the loop receives it.
    pipeline([await openSource(source), ...decoders, lines], () => {});
    let lineNumber = 0;
    for await (const line of lines as AsyncIterable<string>) {
      lineNumber += 1;
      if (line) {
        yield parseLine(line, lineNumber);
      }
    }
  } catch (cause) {
    throw new Error(`Cannot read ${source.href}: ${(cause as Error).message}`, { cause });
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
