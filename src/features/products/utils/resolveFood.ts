import type { FoodReference, PersonalFood } from '@/domain/records';
import { analyzeFood, type FoodAnalysis } from '@/domain/verdict';
import { i18n } from '@/i18n';
import { buildFoodInput, type FoodSources } from '@/services/database/foodSources';
import type { Product } from '@/services/database/products';

export interface ResolvedFood {
  reference: FoodReference;
  /** Empty if no source names the food. */
  name: string;
  product: Product | null;
  savedFood: PersonalFood | null;
  /** The checked list, until it is saved. */
  unsavedText: string | null;
  analysis: FoodAnalysis;
}

/** Combines what the phone has stored with a list that the user has just checked. Returns null if there is neither. */
export function resolveFood(
  { barcode, product, personalFoods }: FoodSources,
  checkedText?: string,
): ResolvedFood | null {
  const savedFood = personalFoods[0] ?? null;
  const unsavedText = checkedText && checkedText !== savedFood?.ingredientsText ? checkedText : null;
  if (!product && !savedFood && !unsavedText) return null;

  const ownLists = unsavedText ? [{ name: '', ingredientsText: unsavedText }, ...personalFoods] : personalFoods;
  return {
    reference: { productBarcode: barcode, personalFoodId: savedFood?.id ?? null },
    name:
      savedFood?.name ??
      (product ? product.name || product.brand || i18n.t('products.barcode.value', { barcode }) : ''),
    product,
    savedFood,
    unsavedText,
    analysis: analyzeFood(buildFoodInput({ product, personalFoods: ownLists })),
  };
}
