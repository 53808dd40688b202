import { type AnyObjectSchema, object, string, type StringSchema } from 'yup';

import { createTextSchema } from '@/components';
import { findBarcodeDefect } from '@/domain/barcodes';
import { MAX_DOCUMENT_LENGTH, MAX_LINE_LENGTH } from '@/domain/limits';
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

export function createIngredientsSchema(): StringSchema {
  return createTextSchema(MAX_DOCUMENT_LENGTH).required(i18n.t('products.ingredients.required'));
}

export function createSavedFoodSchema(): AnyObjectSchema {
  return object({
    name: createTextSchema(MAX_LINE_LENGTH).required(i18n.t('products.savedFoods.nameRequired')),
    barcode: createBarcodeSchema(),
    ingredientsText: createIngredientsSchema(),
  });
}
