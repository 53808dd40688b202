import { z } from 'zod';
import type { Config } from '../../config.js';
import { SERVER_VERSION } from '../../version.js';
import { parseProviderProduct } from './providerProduct.js';
import type { OpenDataProduct } from './tables.js';

const DEFAULT_TIMEOUT_MS = 4000;

const responseSchema = z.object({
  result: z.object({
    id: z.enum(['product_found', 'product_not_found', 'product_found_with_a_different_product_type']),
  }),
  product: z.unknown().optional(),
});

export interface OpenDataClient {
  /** Resolves to undefined only if the provider reports the product as not found. Any other failure rejects. */
  fetchProduct: (providerCode: string) => Promise<OpenDataProduct | undefined>;
}

export function createOpenDataClient(config: Config, timeoutMs = DEFAULT_TIMEOUT_MS): OpenDataClient {
  return {
    fetchProduct: async (providerCode) => {
      // Some pet foods are filed as human food, and product_type=all redirects to them.
      const response = await fetch(`${config.OPEN_DATA_BASE_URL}/api/v3/product/${providerCode}?product_type=all`, {
        headers: { 'User-Agent': `Bowlwise/${SERVER_VERSION} (${config.MAIL_FROM})`, Accept: 'application/json' },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok && response.status !== 404) {
        await response.body?.cancel();
        throw new Error(`The provider returned status ${response.status} for product ${providerCode}`);
      }

      const body = responseSchema.parse(await response.json());
      if (body.result.id !== 'product_found') {
        return undefined;
      }
      const product = parseProviderProduct(body.product);
      if (!product) {
        throw new Error(`The provider sent a malformed product for ${providerCode}`);
      }
      return product;
    },
  };
}
