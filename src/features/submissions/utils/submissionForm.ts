import { type AnyObjectSchema, boolean, object, string } from 'yup';

import { createTextSchema } from '@/components';
import { normalizeBarcode } from '@/domain/barcodes';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import { createBarcodeSchema, createIngredientsSchema } from '@/features/products';
import { i18n } from '@/i18n';
import type { Product } from '@/services/database/products';
import type { ProductDetails, Submission } from '@/services/database/submissions';
import type { SubmissionDraft } from '@/services/submissions/editSubmissions';
import type { RootStackParamList } from '@/types/navigation';

const COMPARED_FIELDS = ['barcode', 'name', 'brand', 'species', 'ingredientsText'] as const;

export type SubmissionParams = RootStackParamList['ProductSubmission'];

export interface ProductFormValues extends Omit<ProductDetails, 'species'> {
  species: ProductDetails['species'] | null;
}

export interface SubmissionFormValues extends ProductFormValues, Pick<SubmissionDraft, 'barcode' | 'photoUri'> {
  /** Undefined until text is recognized from a photo, which may have cut the list off. */
  isWholeList?: boolean;
}

export function createProductSchema(): AnyObjectSchema {
  return object({
    name: createTextSchema(MAX_LINE_LENGTH).required(i18n.t('submissions.form.nameRequired')),
    brand: createTextSchema(MAX_LINE_LENGTH),
    species: string().required(i18n.t('submissions.form.speciesRequired')),
    ingredientsText: createIngredientsSchema(),
  });
}

export function createSubmissionSchema(): AnyObjectSchema {
  return createProductSchema().shape({
    barcode: createBarcodeSchema().required(i18n.t('products.barcode.required')),
    isWholeList: boolean().isTrue(i18n.t('scanner.check.wholeListRequired')),
  });
}

export function createSubmissionFormValues(
  params: SubmissionParams,
  previous: Submission | null,
): SubmissionFormValues {
  const { barcode = '', name = '', brand = '', species = null, ingredientsText = '' } = previous ?? params;
  return { barcode, name, brand, species, ingredientsText, photoUri: params.photoUri };
}

export function parseProductFormValues({ name, brand, species, ingredientsText }: ProductFormValues): ProductDetails {
  if (!species) throw new Error('values.species is null: validate the form first');
  return { name: name.trim(), brand: brand.trim(), species, ingredientsText: ingredientsText.trim() };
}

export function parseSubmissionFormValues(values: SubmissionFormValues): Omit<SubmissionDraft, 'id'> {
  const barcode = normalizeBarcode(values.barcode);
  if (!barcode) throw new Error(`values.barcode ${values.barcode} is invalid: validate the form first`);
  return { ...parseProductFormValues(values), barcode, photoUri: values.photoUri };
}

/** Such a submission would correct nothing, and block real corrections while it is pending. */
export function repeatsProduct(draft: SubmissionDraft, product: Product): boolean {
  return !draft.photoUri && COMPARED_FIELDS.every((field) => draft[field] === product[field]);
}
