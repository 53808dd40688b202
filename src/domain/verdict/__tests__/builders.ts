import { analyzeFood, computeVerdict } from '..';
import type { FoodInput, Verdict, VerdictAllergy, VerdictColor } from '..';

export function buildAllergy(allergenId: string): VerdictAllergy {
  return { allergenId, freeText: null, status: 'confirmed' };
}

export function checkFood(food: string | FoodInput, ...allergenIds: string[]): Verdict {
  const analysis = analyzeFood(typeof food === 'string' ? { ingredientsText: food } : food);
  return computeVerdict(analysis, allergenIds.map(buildAllergy));
}

export function getColor(food: string | FoodInput, ...allergenIds: string[]): VerdictColor {
  return checkFood(food, ...allergenIds).color;
}

/** Returns the colour of an otherwise harmless list whose fourth entry is `ingredient`. */
export function getIngredientColor(ingredient: string, allergenId: string): VerdictColor {
  return getColor(`Quinoa, tapioca, krill, ${ingredient}, taurine`, allergenId);
}
