import { getLocalDate } from '@/domain/dates';
import type { DiaryEntry, FoodReference, LocalDate } from '@/domain/records';
import type { Diet } from '@/services/database/diets';

import { getDietOnDate } from './dietDays';
import { getTrialFoodStatus } from './trialFoods';

function findStartedDiet(diet: Diet | null, date: LocalDate): Diet | null {
  return diet && date >= diet.plan.startDate ? getDietOnDate(diet, date) : null;
}

/** During a challenge a reaction is an expected outcome, so it raises no warning. */
export function isEliminationDate(diet: Diet | null, date: LocalDate): boolean {
  return findStartedDiet(diet, date)?.challenges.length === 0;
}

export function isBadDuringElimination(diet: Diet | null, entry: DiaryEntry): boolean {
  return entry.tolerance === 'bad' && isEliminationDate(diet, getLocalDate(entry.date));
}

export function isOutsideDiet(diet: Diet | null, entry: DiaryEntry): boolean {
  const food = { ...entry, name: entry.foodText };
  return getTrialFoodStatus(findStartedDiet(diet, getLocalDate(entry.date)), food) === 'outsideDiet';
}

/** Whether the diet's status for `food` today, which TrialFoodNotice shows, also held on `date`. */
export function hasCurrentDietStatus(
  diet: Diet | null,
  food: FoodReference & { name: string },
  date: LocalDate,
): boolean {
  return diet !== null && getTrialFoodStatus(findStartedDiet(diet, date), food) === getTrialFoodStatus(diet, food);
}
