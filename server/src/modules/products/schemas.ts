import { z } from 'zod';
import { MAX_LINE_LENGTH } from '../../http/schemas.js';
import { productSpecies } from './tables.js';

export const barcodeTextSchema = z
  .string()
  .max(MAX_LINE_LENGTH)
  .describe('EAN-13, EAN-8, UPC-A, UPC-E or GTIN-14. Spaces and hyphens are ignored.');

export const barcodeParamsSchema = z.object({ barcode: barcodeTextSchema });

export const productSpeciesSchema = z.enum(productSpecies.enumValues);

export const productSchema = z
  .object({
    barcode: z.string().describe('Normalized: UPC-E expanded, leading zeros stripped, padded to 8 or 13 digits'),
    name: z.string().describe('Empty if unknown'),
    brand: z.string().describe('Empty if unknown'),
    species: productSpeciesSchema.nullable(),
    ingredientsText: z.string().describe('Empty if unknown'),
    otherIngredientsTexts: z.array(z.string()).describe('The texts in other languages. A hit in any of them counts.'),
    countries: z.array(z.string()).describe('ISO 3166-1 alpha-2 codes, in upper case'),
    source: z.enum(['openData', 'community']),
    sourceUrl: z.url().nullable().describe("The product's page at Open Pet Food Facts"),
    status: z.enum(['pending', 'approved']).describe("Pending for the caller's own unreviewed submission"),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;
