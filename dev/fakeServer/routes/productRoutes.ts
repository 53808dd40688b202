import type { ApiSchemas } from '@/types/ApiSchemas';

import { FakeProblem, type FakeRequest, type FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

export function createProductRoutes({ products, pendingProducts }: FakeServerState): FakeRoute[] {
  function getProduct({ getAccount, parameters: { barcode = '' } }: FakeRequest): ApiSchemas['Product'] {
    const product = pendingProducts.get(`${getAccount().id}/${barcode}`) ?? products.get(barcode);
    if (!product) throw new FakeProblem(404, 'product_not_found');
    return product;
  }

  return [{ method: 'get', path: '/products/{barcode}', handle: getProduct }];
}
