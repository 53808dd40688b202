import { coversAllergen } from '@/domain/allergens';
import type { FoodReference, TrialFood } from '@/domain/records';
import { analyzeFood, summarizeFood } from '@/domain/verdict';
import type { Diet } from '@/services/database/diets';

import { listRunningChallenges } from './dietDays';

/** `name` identifies the food only when both references are null. */
export type DietFood = FoodReference & { name?: string };

export type TrialFoodStatus = 'trialFood' | 'outsideDiet';

function isFreeText({ productBarcode, personalFoodId }: FoodReference): boolean {
  return !productBarcode && !personalFoodId;
}

function isSameName(firstName: string, secondName = ''): boolean {
  return firstName.trim().toLowerCase() === secondName.trim().toLowerCase();
}

export function findTrialFood({ trialFoods }: Diet, food: DietFood): TrialFood | undefined {
  return trialFoods.find(
    ({ productBarcode, personalFoodId, name }) =>
      (productBarcode !== null && productBarcode === food.productBarcode) ||
      (personalFoodId !== null && personalFoodId === food.personalFoodId) ||
      (isFreeText(food) && isSameName(name, food.name)),
  );
}

/** Whether `foodText` is the prescribed food's name, or names only ingredients that the diet allows today. */
function describesPlanFood(diet: Diet, foodText: string): boolean {
  const { protein, carb, prescribedFood } = diet.plan;
  if (prescribedFood && isSameName(prescribedFood, foodText)) return true;

  const allowedIds = [protein, carb, ...listRunningChallenges(diet).map((challenge) => challenge.allergenId)];
  const summary = summarizeFood(analyzeFood({ ingredientsText: foodText }));
  return (
    summary.isUnderstood &&
    summary.namedAllergenIds.length > 0 &&
    [...summary.namedAllergenIds, ...summary.possibleAllergenIds].every((id) =>
      allowedIds.some((allowedId) => allowedId !== null && coversAllergen(id, allowedId)),
    )
  );
}

/** Returns null without a diet. A product or saved food is a trial food only once the owner has marked it. */
export function getTrialFoodStatus(diet: Diet | null | undefined, food: DietFood): TrialFoodStatus | null {
  if (!diet) return null;
  const isTrialFood = findTrialFood(diet, food) ?? (isFreeText(food) && describesPlanFood(diet, food.name ?? ''));
  return isTrialFood ? 'trialFood' : 'outsideDiet';
}
