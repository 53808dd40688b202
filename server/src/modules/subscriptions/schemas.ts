import { z } from 'zod';
import { STORE_NAMES } from './storeVerifier.js';

const MAX_PURCHASE_ID_LENGTH = 2000;
/** Printable ASCII without a leading dot: in the store's URL, "." and ".." would be relative path segments. */
const PURCHASE_ID_PATTERN = /^[\w-][!-~]*$/;

export const purchaseSchema = z
  .object({
    store: z.enum(STORE_NAMES),
    purchaseId: z
      .string()
      .max(MAX_PURCHASE_ID_LENGTH)
      .regex(PURCHASE_ID_PATTERN)
      .describe('An App Store transaction id or a Google Play purchase token'),
  })
  .meta({ id: 'StorePurchase' });
