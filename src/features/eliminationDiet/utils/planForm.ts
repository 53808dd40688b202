import { type AnyObjectSchema, number, object, type StringSchema } from 'yup';

import { createTextSchema } from '@/components';
import { getToday } from '@/domain/dates';
import { MAX_LINE_LENGTH, MAX_PLAN_LENGTH_DAYS, MIN_PLAN_LENGTH_DAYS } from '@/domain/limits';
import type { EliminationPlan, LocalDate } from '@/domain/records';
import { i18n } from '@/i18n';
import { formatAllergen } from '@/i18n/allergens';
import type { RecordDraft } from '@/services/database/records';

import { RECOMMENDED_LENGTH_DAYS } from './dietRules';
import { parseIngredient } from './ingredients';

export const FOOD_TYPES = ['novel', 'prescribed'] as const;
type FoodType = (typeof FOOD_TYPES)[number];

export interface PlanFormValues {
  petId: string;
  foodType: FoodType;
  protein: string;
  carb: string;
  prescribedFood: string;
  startDate: LocalDate;
  lengthDays: string;
}

function createFoodSchema(foodType: FoodType, requiredMessage: string): StringSchema {
  return createTextSchema(MAX_LINE_LENGTH).when('foodType', {
    is: foodType,
    then: (schema) => schema.required(requiredMessage),
  });
}

export function createPlanSchema(): AnyObjectSchema {
  const lengthMessage = i18n.t('eliminationDiet.wizard.lengthInvalid', {
    min: MIN_PLAN_LENGTH_DAYS,
    max: MAX_PLAN_LENGTH_DAYS,
  });
  return object({
    protein: createFoodSchema('novel', i18n.t('eliminationDiet.wizard.proteinRequired')),
    carb: createFoodSchema('novel', i18n.t('eliminationDiet.wizard.carbRequired')),
    prescribedFood: createFoodSchema('prescribed', i18n.t('eliminationDiet.wizard.prescribedFoodRequired')),
    lengthDays: number()
      .typeError(lengthMessage)
      .required(lengthMessage)
      .integer(lengthMessage)
      .min(MIN_PLAN_LENGTH_DAYS, lengthMessage)
      .max(MAX_PLAN_LENGTH_DAYS, lengthMessage),
  });
}

export function createPlanFormValues(petId: string, restartedPlan: EliminationPlan | undefined): PlanFormValues {
  return {
    petId,
    foodType: restartedPlan?.prescribedFood ? 'prescribed' : 'novel',
    protein: formatAllergen(restartedPlan?.protein ?? ''),
    carb: formatAllergen(restartedPlan?.carb ?? ''),
    prescribedFood: restartedPlan?.prescribedFood ?? '',
    startDate: getToday(),
    lengthDays: String(restartedPlan?.lengthDays ?? RECOMMENDED_LENGTH_DAYS),
  };
}

export function parsePlanFormValues(id: string, values: PlanFormValues): RecordDraft<'eliminationPlan'> {
  const isPrescribed = values.foodType === 'prescribed';
  return {
    id,
    petId: values.petId,
    protein: isPrescribed ? null : parseIngredient(values.protein),
    carb: isPrescribed ? null : parseIngredient(values.carb),
    prescribedFood: isPrescribed ? values.prescribedFood.trim() : null,
    startDate: values.startDate,
    lengthDays: number().required().cast(values.lengthDays),
    phase: 'elimination',
    challengeAllergenId: null,
    completedOn: null,
  };
}
