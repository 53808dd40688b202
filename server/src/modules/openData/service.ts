import type { AppDependencies } from '../../dependencies.js';
import { DAY_MS, SECOND_MS } from '../../durations.js';
import { HttpError } from '../../http/HttpError.js';
import { compressToUpcE } from '../products/barcode.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits/service.js';
import { deleteOpenDataProduct, isCachedMiss, saveMiss, saveOpenDataProducts } from './cache.js';
import type { CachedOpenDataProduct, OpenDataProduct } from './tables.js';

const PRODUCT_TTL_MS = 7 * DAY_MS;
/** The provider allows 15 reads in any minute, and a minute overlaps at most three of these windows. */
const PROVIDER_RATE_LIMIT: RateLimit = { name: 'open_data', maxCount: 5, windowMs: 30 * SECOND_MS };
/** Refreshes get only part of the provider's limit, so that they cannot starve lookups of unknown barcodes. */
const REFRESH_RATE_LIMIT: RateLimit = { name: 'open_data_refresh', maxCount: 1, windowMs: 30 * SECOND_MS };
const RATE_LIMIT_KEY = 'global';

async function requestProduct(
  { database, openDataClient }: AppDependencies,
  barcode: string,
  providerCode: string,
): Promise<OpenDataProduct | undefined> {
  try {
    await consumeRateLimit(database, PROVIDER_RATE_LIMIT, RATE_LIMIT_KEY);
    const product = await openDataClient.fetchProduct(providerCode);
    if (product && product.barcode !== barcode) {
      throw new Error(`The provider sent product ${product.barcode} for barcode ${barcode}`);
    }
    return product;
  } catch (cause) {
    throw new HttpError(503, 'provider_unavailable', `The Open Pet Food Facts request for barcode ${barcode} failed`, {
      cause,
      retryAfterSeconds: cause instanceof HttpError ? cause.options.retryAfterSeconds : undefined,
    });
  }
}

/** Queries the provider for a barcode that has no cached product, and caches the hit or the miss. */
export async function fetchUncachedProduct(
  dependencies: AppDependencies,
  barcode: string,
): Promise<OpenDataProduct | undefined> {
  const { database, clock } = dependencies;
  if (await isCachedMiss(database, barcode, clock.now())) {
    return undefined;
  }
  // The provider does not expand UPC-E codes, so it can hold the product under either spelling.
  const providerCodes = [barcode, compressToUpcE(barcode)].filter((code) => code !== undefined);
  for (const providerCode of providerCodes) {
    const product = await requestProduct(dependencies, barcode, providerCode);
    if (product) {
      await saveOpenDataProducts(database, [product], clock.now());
      return product;
    }
  }
  await saveMiss(database, barcode, clock.now());
  return undefined;
}

/**
 * Returns `cachedProduct` while it is fresh or the provider is unavailable. Otherwise returns the provider's current
 * version, which is undefined for a product that it has deleted.
 */
export async function refreshStaleProduct(
  dependencies: AppDependencies,
  cachedProduct: CachedOpenDataProduct,
): Promise<OpenDataProduct | undefined> {
  const { database, clock, logger } = dependencies;
  const { barcode, providerCode, fetchedAt } = cachedProduct;
  if (clock.now().getTime() - fetchedAt.getTime() < PRODUCT_TTL_MS) {
    return cachedProduct;
  }

  let product: OpenDataProduct | undefined;
  try {
    await consumeRateLimit(database, REFRESH_RATE_LIMIT, RATE_LIMIT_KEY);
    product = await requestProduct(dependencies, barcode, providerCode);
  } catch (error) {
    logger.debug({ err: error, barcode }, 'Serving a stale product');
    return cachedProduct;
  }

  if (product) {
    await saveOpenDataProducts(database, [product], clock.now());
  } else {
    await deleteOpenDataProduct(database, barcode);
  }
  return product;
}
