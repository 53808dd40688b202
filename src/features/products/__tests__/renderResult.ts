import type { Product } from '@/services/database/products';
import { buildProduct } from '@dev/testing/builders';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { buildAllergicPets } from '@dev/testing/scanBuilders';

export const BARCODE = '0042100005264';

/** Opens the result of a new scan of BARCODE. The server knows no product for it if `product` is null. */
export function renderResult(product: Partial<Product> | null, options: Parameters<typeof renderApp>[0] = {}) {
  const { services = createTestServices() } = options;
  if (product) services.server.state.products.set(BARCODE, buildProduct({ barcode: BARCODE, ...product }));
  return renderApp({
    route: { name: 'ScanResult', params: { barcode: BARCODE, isNewScan: true } },
    records: buildAllergicPets(),
    ...options,
    services,
  });
}
