import { findAllergenIds } from '@/domain/allergenChoices';
import { coversAllergen } from '@/domain/allergens';
import type { FoodReference, TrialFood } from '@/domain/records';
import { analyzeFood, summarizeFood } from '@/domain/verdict';
import type { Diet } from '@/services/database/diets';

import { listRunningChallenges } from './dietDays';
import { isSameName } from './ingredients';

/** `name` identifies the food only when both references are null. */
type DietFood = FoodReference & { name?: string };

type TrialFoodStatus = 'trialFood' | 'outsideDiet';

// A treat has more ingredients than its name says, and breaks a trial.
const TREAT_PATTERN = /treat|chew|snack|stick|biscuit|lecker|keks|\bkau/i;

function isFreeText({ productBarcode, personalFoodId }: FoodReference): boolean {
  return !productBarcode && !personalFoodId;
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
  if (TREAT_PATTERN.test(foodText)) return false;

  const ingredients = [protein, carb, ...listRunningChallenges(diet).map((challenge) => challenge.allergenId)];
  const allowedIds = ingredients.filter((ingredient) => ingredient !== null).flatMap(findAllergenIds);
  const analysis = analyzeFood({ ingredientsText: foodText });
  const summary = summarizeFood(analysis);
  return (
    analysis.unrecognizedRanges.length === 0 &&
    summary.namedAllergenIds.length > 0 &&
    [...summary.namedAllergenIds, ...summary.possibleAllergenIds].every((id) =>
      allowedIds.some((allowedId) => coversAllergen(id, allowedId)),
    )
  );
}

/** Returns null without a diet. A product or saved food is a trial food only once the owner has marked it. */
export function getTrialFoodStatus(diet: Diet | null | undefined, food: DietFood): TrialFoodStatus | null {
  if (!diet) return null;
  const isTrialFood = findTrialFood(diet, food) ?? (isFreeText(food) && describesPlanFood(diet, food.name ?? ''));
  return isTrialFood ? 'trialFood' : 'outsideDiet';
}
