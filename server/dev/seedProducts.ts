import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { Database } from '../src/database/client.js';
import { saveOpenDataProducts } from '../src/modules/openData/cache.js';
import { productSchema } from '../src/modules/products/schemas.js';
import { publishCommunityProduct } from '../src/modules/products/service.js';
import { communityProducts } from '../src/modules/products/tables.js';
import { productDetailsSchema } from '../src/modules/submissions/schemas.js';

/** Stores the invented products. Their barcodes start with 200, a prefix that GS1 assigns to no manufacturer. */
export async function seedProducts(database: Database): Promise<void> {
  const json = await readFile(new URL('sampleProducts.json', import.meta.url), 'utf8');
  for (const { source, sourceUrl, status, ...product } of productSchema.array().parse(JSON.parse(json))) {
    const { barcode } = product;
    const updatedAt = new Date(product.updatedAt);
    if (source === 'openData') {
      await saveOpenDataProducts(database, [{ ...product, providerCode: barcode, updatedAt }], new Date());
    } else if ((await database.$count(communityProducts, eq(communityProducts.barcode, barcode))) === 0) {
      const details = productDetailsSchema.parse(product);
      await database.transaction((transaction) =>
        publishCommunityProduct(transaction, { ...details, barcode, updatedAt }),
      );
    }
  }
}
