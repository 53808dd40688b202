import type { FoodReference } from './records';

/** Returns a value that is equal for two mentions of the same food. `name` counts only for free text. */
export function getFoodKey({ productBarcode, personalFoodId }: FoodReference, name: string): string {
  if (personalFoodId) return `personalFood:${personalFoodId}`;
  return productBarcode ? `product:${productBarcode}` : `text:${name.trim().toLowerCase()}`;
}
