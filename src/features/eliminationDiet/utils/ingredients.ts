import { ALLERGENS, coversAllergen, getAllergen } from '@/domain/allergens';
import type { Allergy } from '@/domain/records';
import { analyzeFood, computeVerdict, summarizeFood, type VerdictAllergy } from '@/domain/verdict';

export function isSameName(firstName: string, secondName: string | null | undefined): boolean {
  return firstName.trim().toLowerCase() === secondName?.trim().toLowerCase();
}

/**
 * Converts typed text to an ingredient: a catalogue id for a catalogue label, else the text. A synonym stays text,
 * because "wild boar" must not read "pork" on the emergency card.
 */
export function parseIngredient(typedText: string): string {
  const allergen = ALLERGENS.find(({ label }) => Object.values(label).some((name) => isSameName(name, typedText)));
  return allergen?.id ?? typedText.trim();
}

/** Returns the most specific allergens that `ingredient` names: "duck breast" is duck, and not poultry. */
export function listIngredientAllergenIds(ingredient: string): string[] {
  if (getAllergen(ingredient)) return [ingredient];
  const namedIds = summarizeFood(analyzeFood({ ingredientsText: ingredient })).namedAllergenIds;
  return namedIds.filter((id) => !namedIds.some((otherId) => otherId !== id && coversAllergen(id, otherId)));
}

/** Returns the allergies that a reaction to `ingredient` suggests and that `allergies` does not cover yet. */
export function listUnrecordedAllergies(
  ingredient: string,
  allergies: Allergy[],
): Pick<Allergy, 'allergenId' | 'freeText'>[] {
  const allergenIds = listIngredientAllergenIds(ingredient);
  if (allergenIds.length === 0) {
    const isRecorded = allergies.some(({ freeText }) => isSameName(ingredient, freeText));
    return isRecorded ? [] : [{ allergenId: null, freeText: ingredient }];
  }
  return allergenIds
    .filter((id) => !allergies.some(({ allergenId }) => allergenId !== null && coversAllergen(allergenId, id)))
    .map((allergenId) => ({ allergenId, freeText: null }));
}

/** Returns the first of `allergies` for which a label that lists `typedText` would be red or orange. */
export function findMatchingAllergy(typedText: string, allergies: Allergy[]): VerdictAllergy | undefined {
  return computeVerdict(analyzeFood({ ingredientsText: typedText }), allergies).hits.at(0)?.allergy;
}
