import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { AllergenId } from '@/domain/allergens';
import { addLocalDays, parseLocalDate } from '@/domain/dates';
import { getFoodKey } from '@/domain/foodKey';
import type { LocalDate, Species } from '@/domain/records';
import { type Meal, rankTriggers, type TriggerRanking } from '@/domain/triggers';
import { analyzeFood, summarizeFood } from '@/domain/verdict';

import type { SqlReader } from './Database';
import { type DiaryFood, listDiaryEntries, listDiaryFoods } from './diaryEntries';
import { buildFoodInput, findFoodSources } from './foodSources';

export const TRIGGER_PERIOD_DAYS = 180;

export interface TriggerQuery {
  petId: string;
  species: Species;
  today: LocalDate;
}

export interface TriggerReport extends TriggerRanking {
  /** The entries in whose food no allergen was recognised. */
  unknownEntryCount: number;
}

/** Returns the allergens that the food's ingredient list or the entry's own text names, with their groups. */
async function listNamedAllergenIds(reader: SqlReader, food: DiaryFood): Promise<AllergenId[]> {
  const inputs = [{ ingredientsText: food.foodText }, buildFoodInput(await findFoodSources(reader, food))];
  return [...new Set(inputs.flatMap((input) => summarizeFood(analyzeFood(input)).namedAllergenIds))];
}

export async function listDiaryAllergenIds(reader: SqlReader, petId: string): Promise<AllergenId[]> {
  const foods = await listDiaryFoods(reader, petId);
  const allergenIds = await Promise.all(foods.map((food) => listNamedAllergenIds(reader, food)));
  return [...new Set(allergenIds.flat())];
}

export async function createTriggerReport(
  reader: SqlReader,
  { petId, species, today }: TriggerQuery,
): Promise<TriggerReport> {
  const startDate = addLocalDays(today, 1 - TRIGGER_PERIOD_DAYS);
  const startOfPeriod = parseLocalDate(startDate);
  const allergenIdsByFood = new Map<string, AllergenId[]>();
  const meals: Meal[] = [];
  for (const entry of await listDiaryEntries(reader, { petId, startDate, endDate: today })) {
    const foodKey = getFoodKey(entry, entry.foodText);
    const allergenIds = allergenIdsByFood.get(foodKey) ?? (await listNamedAllergenIds(reader, entry));
    allergenIdsByFood.set(foodKey, allergenIds);
    const dayIndex = differenceInCalendarDays(new Date(entry.date), startOfPeriod);
    meals.push({ dayIndex, tolerance: entry.tolerance, allergenIds });
  }
  const unknownEntryCount = meals.filter((meal) => meal.allergenIds.length === 0).length;
  return { ...rankTriggers(meals, species), unknownEntryCount };
}
