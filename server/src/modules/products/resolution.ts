import type { OpenDataProduct } from '../openData/tables.js';
import type { Product } from './schemas.js';
import type { CommunityProduct } from './tables.js';

const OPEN_DATA_PRODUCT_PAGE_URL = 'https://world.openpetfoodfacts.org/product/';

interface ProductSources {
  pendingSubmission?: CommunityProduct | null;
  communityProduct?: CommunityProduct | null;
  openDataProduct?: OpenDataProduct | null;
}

/** Selects the visible product for one barcode: their pending submission, else the approved text, else the open data. */
export function resolveProduct(sources: ProductSources): Product | undefined {
  const { pendingSubmission, communityProduct, openDataProduct } = sources;
  const contribution = pendingSubmission ?? communityProduct;
  const row = contribution ?? openDataProduct;
  if (!row) {
    return undefined;
  }
  const visibleOpenData = contribution ? undefined : openDataProduct;
  return {
    barcode: row.barcode,
    name: row.name,
    brand: row.brand,
    species: row.species,
    ingredientsText: row.ingredientsText,
    otherIngredientsTexts: visibleOpenData?.otherIngredientsTexts ?? [],
    countries: openDataProduct?.countries ?? [],
    source: visibleOpenData ? 'openData' : 'community',
    sourceUrl: visibleOpenData ? OPEN_DATA_PRODUCT_PAGE_URL + visibleOpenData.providerCode : null,
    status: pendingSubmission ? 'pending' : 'approved',
    updatedAt: row.updatedAt.toISOString(),
  };
}
