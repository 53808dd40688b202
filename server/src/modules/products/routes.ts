import { defineRoute, type Route } from '../../http/route.js';
import { parseBarcode } from './barcode.js';
import { barcodeParamsSchema, productSchema } from './schemas.js';
import { getProduct } from './service.js';

export const productRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/products/{barcode}',
    summary: "Look up a product: the caller's pending submission, then community products, then the open data",
    params: barcodeParamsSchema,
    response: productSchema,
    errors: { 400: ['invalid_barcode'], 404: ['product_not_found'], 503: ['provider_unavailable'] },
    handler: ({ params, user }, dependencies) => getProduct(dependencies, user.id, parseBarcode(params.barcode)),
  }),
];
