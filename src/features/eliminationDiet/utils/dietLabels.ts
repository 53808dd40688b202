import { getAllergen } from '@/domain/allergens';
import type { EliminationPlan } from '@/domain/records';
import { formatAllergen, formatInlineLabel } from '@/i18n/allergens';
import { formatList } from '@/i18n/format';

/** Formats a catalogue id for the middle of a sentence. Free text stays as it was typed. */
export function formatInlineIngredient(ingredient: string): string {
  return getAllergen(ingredient) ? formatInlineLabel(formatAllergen(ingredient)) : ingredient;
}

/** Returns "rabbit and potato", or the name of the prescribed food. */
export function formatPlanFood(plan: Pick<EliminationPlan, 'protein' | 'carb' | 'prescribedFood'>): string {
  const ingredients = [plan.protein, plan.carb].filter((ingredient) => ingredient !== null);
  return plan.prescribedFood ?? formatList(ingredients.map(formatInlineIngredient));
}
