import { z } from 'zod';
import { productSchema } from '../products/schemas.js';

const CURSOR_PATTERN = /^\d{1,16}$/;

export const catalogueQuerySchema = z.object({
  cursor: z.string().regex(CURSOR_PATTERN).default('0').describe("The previous page's cursor. Omit it to start."),
  limit: z.coerce.number().int().min(1).max(1000).default(500),
});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;

export const cataloguePageSchema = z
  .object({
    products: z.array(productSchema),
    removedBarcodes: z.array(z.string()).describe('Products that were deleted or have lost their ingredients'),
    cursor: z.string().describe('Store it with the page, also when hasMore is false'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'CataloguePage' });
export type CataloguePage = z.infer<typeof cataloguePageSchema>;
