import type { FoodReference, PersonalFood } from '@/domain/records';
import type { FoodInput } from '@/domain/verdict';

import type { SqlReader } from './Database';
import { findProduct, type Product } from './products';
import { findRecord, selectRecords } from './records';

/** Everything that the phone knows about one food. */
export interface FoodSources {
  barcode: string | null;
  product: Product | null;
  /** The referenced saved food first, then the others with its barcode, the newest first. */
  personalFoods: PersonalFood[];
}

export async function findFoodSources(
  reader: SqlReader,
  { productBarcode, personalFoodId }: FoodReference,
): Promise<FoodSources> {
  const personalFood = personalFoodId ? await findRecord(reader, 'personalFood', personalFoodId) : null;
  const barcode = personalFood?.barcode ?? productBarcode;
  if (!barcode) return { barcode, product: null, personalFoods: personalFood ? [personalFood] : [] };
  return {
    barcode,
    product: await findProduct(reader, barcode),
    personalFoods: await selectRecords(
      reader,
      'personalFood',
      '(barcode = ? OR id = ?) ORDER BY id IS ? DESC, updatedAt DESC',
      [barcode, personalFoodId, personalFoodId],
    ),
  };
}

/** Returns the argument of `analyzeFood`. The user's own list is displayed, and hits in every list and name count. */
export function buildFoodInput({
  product,
  personalFoods,
}: {
  product: Product | null;
  personalFoods: Pick<PersonalFood, 'name' | 'ingredientsText'>[];
}): FoodInput {
  const foods = product ? [...personalFoods, product] : personalFoods;
  const [ingredientsText = null, ...otherTexts] = foods.map((food) => food.ingredientsText);
  return {
    name: [...new Set(foods.map((food) => food.name))].filter(Boolean).join('; '),
    species: product?.species,
    ingredientsText,
    otherIngredientsTexts: [...otherTexts, ...(product?.otherIngredientsTexts ?? [])],
  };
}
