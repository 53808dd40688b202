import { addLocalDays, getToday } from '@/domain/dates';
import type { Challenge, DailyCheck, EliminationPlan, TrialFood } from '@/domain/records';
import type { Diet } from '@/services/database/diets';

import { buildSyncFields } from './builders';

/** Today is day `dayNumber` of the plan. */
export function buildPlan({
  dayNumber = 23,
  ...fields
}: Partial<EliminationPlan> & { petId: string; dayNumber?: number }): EliminationPlan {
  return {
    ...buildSyncFields(),
    protein: 'rabbit',
    carb: 'potato',
    prescribedFood: null,
    startDate: addLocalDays(getToday(), 1 - dayNumber),
    lengthDays: 56,
    phase: 'elimination',
    challengeAllergenId: null,
    completedOn: null,
    ...fields,
  };
}

/** Each character is one day's score from day 1 on. A dot in `itchScores` is a missed day, and stool defaults to 0. */
export function buildChecks(plan: EliminationPlan, itchScores: string, stoolScores = ''): DailyCheck[] {
  return [...itchScores].flatMap((itch, index) => {
    if (itch === '.') return [];
    return {
      ...buildSyncFields(),
      petId: plan.petId,
      planId: plan.id,
      date: addLocalDays(plan.startDate, index),
      itch: Number(itch),
      stool: Number(stoolScores[index] ?? 0),
      appetite: 'normal',
      note: null,
    };
  });
}

export function buildChallenge(plan: EliminationPlan, fields: Partial<Challenge> = {}): Challenge {
  return {
    ...buildSyncFields(),
    petId: plan.petId,
    planId: plan.id,
    allergenId: 'beef',
    startDate: getToday(),
    endDate: null,
    outcome: null,
    ...fields,
  };
}

export function buildTrialFood(plan: EliminationPlan, fields: Partial<TrialFood> = {}): TrialFood {
  return {
    ...buildSyncFields(),
    petId: plan.petId,
    planId: plan.id,
    productBarcode: null,
    personalFoodId: null,
    name: 'Rabbit Dinner',
    ...fields,
  };
}

export function buildDiet(fields: Partial<Diet> & Pick<Diet, 'plan'>): Diet {
  return { trialFoods: [], checks: [], challenges: [], ...fields };
}
