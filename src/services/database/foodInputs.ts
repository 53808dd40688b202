import type { AllergenId } from '@/domain/allergens';
import type { FoodReference } from '@/domain/records';
import { analyzeFood, type FoodInput, summarizeFood } from '@/domain/verdict';

import type { SqlReader } from './Database';
import type { DiaryFood } from './diaryEntries';
import { findRecord } from './records';

/** Returns null for free text, and for a food that is not on this phone, such as one that a partner saved. */
export async function findFoodInput(reader: SqlReader, reference: FoodReference): Promise<FoodInput | null> {
  const { personalFoodId } = reference;
  const personalFood = personalFoodId ? await findRecord(reader, 'personalFood', personalFoodId) : null;
  return personalFood;
}

/** Returns the allergens that the food's ingredient list or the entry's own text names, with their groups. */
export async function listNamedAllergenIds(reader: SqlReader, food: DiaryFood): Promise<AllergenId[]> {
  const inputs = [{ ingredientsText: food.foodText }, await findFoodInput(reader, food)];
  return [...new Set(inputs.flatMap((input) => (input ? summarizeFood(analyzeFood(input)).namedAllergenIds : [])))];
}
