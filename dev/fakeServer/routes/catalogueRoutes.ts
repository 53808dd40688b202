import type { ApiSchemas } from '@/types/ApiSchemas';

import type { FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

export function createCatalogueRoutes({ products }: FakeServerState): FakeRoute[] {
  const sentBarcodes = new Set<string>();

  /** Every page holds the whole catalogue, whatever the cursor. */
  function getCataloguePage(): ApiSchemas['CataloguePage'] {
    const visibleProducts = [...products.values()].filter((product) => product.ingredientsText);
    visibleProducts.forEach(({ barcode }) => sentBarcodes.add(barcode));
    const removedBarcodes = [...sentBarcodes].filter((barcode) => !products.get(barcode)?.ingredientsText);
    return { products: visibleProducts, removedBarcodes, cursor: '1', hasMore: false };
  }

  return [{ method: 'get', path: '/catalogue', handle: getCataloguePage }];
}
