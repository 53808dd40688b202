import { eq, gt } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import { openDataProducts } from '../openData/tables.js';
import { resolveProduct } from '../products/resolution.js';
import { communityProducts } from '../products/tables.js';
import type { CataloguePage, CatalogueQuery } from './schemas.js';
import { catalogueChanges } from './tables.js';

export async function getCataloguePage(database: Database, { cursor, limit }: CatalogueQuery): Promise<CataloguePage> {
  const rows = await database
    .select({ change: catalogueChanges, communityProduct: communityProducts, openDataProduct: openDataProducts })
    .from(catalogueChanges)
    .leftJoin(communityProducts, eq(communityProducts.barcode, catalogueChanges.barcode))
    .leftJoin(openDataProducts, eq(openDataProducts.barcode, catalogueChanges.barcode))
    .where(gt(catalogueChanges.revision, Number(cursor)))
    .orderBy(catalogueChanges.revision)
    .limit(limit + 1);

  const page: CataloguePage = { products: [], removedBarcodes: [], cursor, hasMore: rows.length > limit };
  for (const row of rows.slice(0, limit)) {
    const product = resolveProduct(row);
    if (product?.ingredientsText) {
      page.products.push(product);
    } else {
      page.removedBarcodes.push(row.change.barcode);
    }
    page.cursor = String(row.change.revision);
  }
  return page;
}
