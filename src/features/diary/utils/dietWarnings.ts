import { formatLocalDate } from '@/domain/dates';
import type { DiaryEntry, FoodReference, LocalDate } from '@/domain/records';
import { getTrialFoodStatus } from '@/features/eliminationDiet';
import type { Diet } from '@/services/database/diets';

/** Returns the diet with only the challenges that were running on `date`, or null if it had not started. */
function getDietOnDate(diet: Diet | null, date: LocalDate): Diet | null {
  if (!diet || date < diet.plan.startDate) return null;
  const challenges = diet.challenges
    .filter(({ startDate, endDate }) => startDate <= date && date <= (endDate ?? date))
    .map((challenge) => ({ ...challenge, endDate: null }));
  return { ...diet, challenges };
}

/** During a challenge a reaction is an expected outcome, so it raises no warning. */
export function isEliminationDate(diet: Diet | null, date: LocalDate): boolean {
  return getDietOnDate(diet, date)?.challenges.length === 0;
}

export function getEntryDate(entry: DiaryEntry): LocalDate {
  return formatLocalDate(new Date(entry.date));
}

export function isBadDuringElimination(diet: Diet | null, entry: DiaryEntry): boolean {
  return entry.tolerance === 'bad' && isEliminationDate(diet, getEntryDate(entry));
}

export function isOutsideDiet(diet: Diet | null, entry: DiaryEntry): boolean {
  const food = { ...entry, name: entry.foodText };
  return getTrialFoodStatus(getDietOnDate(diet, getEntryDate(entry)), food) === 'outsideDiet';
}

/** Whether the diet's status for `food` today, which TrialFoodNotice shows, also held on `date`. */
export function hasCurrentDietStatus(
  diet: Diet | null,
  food: FoodReference & { name: string },
  date: LocalDate,
): boolean {
  return diet !== null && getTrialFoodStatus(getDietOnDate(diet, date), food) === getTrialFoodStatus(diet, food);
}
