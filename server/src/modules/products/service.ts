import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/client.js';
import { cachePreparedQuery } from '../../database/preparedQuery.js';
import type { AppDependencies } from '../../dependencies.js';
import { HttpError } from '../../http/HttpError.js';
import { lockCatalogue, recordCatalogueChanges } from '../catalogue/changes.js';
import { fetchUncachedProduct, refreshStaleProduct } from '../openData/service.js';
import { openDataProducts } from '../openData/tables.js';
import { isPending, submissions } from '../submissions/tables.js';
import { resolveProduct } from './resolution.js';
import type { Product } from './schemas.js';
import { communityProducts, type CommunityProduct } from './tables.js';

const getProductSourcesQuery = cachePreparedQuery((database) => {
  const { barcode, name, brand, species, ingredientsText, updatedAt } = submissions;
  const requestedBarcode = sql`requested.barcode`;
  return database
    .select({
      pendingSubmission: { barcode, name, brand, species, ingredientsText, updatedAt },
      communityProduct: communityProducts,
      openDataProduct: openDataProducts,
    })
    .from(sql`(select ${sql.placeholder('barcode')}::text as barcode) as requested`)
    .leftJoin(
      submissions,
      and(eq(submissions.barcode, requestedBarcode), isPending, eq(submissions.submittedBy, sql.placeholder('userId'))),
    )
    .leftJoin(communityProducts, eq(communityProducts.barcode, requestedBarcode))
    .leftJoin(openDataProducts, eq(openDataProducts.barcode, requestedBarcode))
    .prepare('find_product_sources');
});

async function findProduct(
  dependencies: AppDependencies,
  userId: string,
  barcode: string,
): Promise<Product | undefined> {
  const [sources] = await getProductSourcesQuery(dependencies.database).execute({ barcode, userId });
  if (sources?.pendingSubmission || sources?.communityProduct) {
    return resolveProduct(sources);
  }
  const openDataProduct = sources?.openDataProduct
    ? await refreshStaleProduct(dependencies, sources.openDataProduct)
    : await fetchUncachedProduct(dependencies, barcode);
  return resolveProduct({ openDataProduct });
}

export async function getProduct(dependencies: AppDependencies, userId: string, barcode: string): Promise<Product> {
  const product = await findProduct(dependencies, userId, barcode);
  if (!product) {
    throw new HttpError(404, 'product_not_found', `No product has barcode ${barcode}`);
  }
  return product;
}

export async function publishCommunityProduct(transaction: Transaction, product: CommunityProduct): Promise<void> {
  await lockCatalogue(transaction);
  await transaction
    .insert(communityProducts)
    .values(product)
    .onConflictDoUpdate({ target: communityProducts.barcode, set: product });
  await recordCatalogueChanges(transaction, [product.barcode]);
}
