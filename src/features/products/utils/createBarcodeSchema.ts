import { string, type StringSchema } from 'yup';

import { findBarcodeDefect } from '@/domain/barcodes';
import { i18n } from '@/i18n';

/** The rule for an optional barcode field. Add `.required(t('products.barcode.required'))` for a required one. */
export function createBarcodeSchema(): StringSchema {
  return string()
    .trim()
    .test((text, context) => {
      const defect = text ? findBarcodeDefect(text) : null;
      return defect === null || context.createError({ message: i18n.t(`products.barcode.${defect}`) });
    });
}
