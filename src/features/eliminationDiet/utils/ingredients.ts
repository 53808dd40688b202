import { type AllergenChoice, coversChoice, parseAllergenChoices } from '@/domain/allergenChoices';
import { ALLERGENS } from '@/domain/allergens';
import type { Allergy } from '@/domain/records';
import { analyzeFood, computeVerdict, type VerdictAllergy } from '@/domain/verdict';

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

/** Returns the allergies that a reaction to `ingredient` suggests and that `allergies` does not cover yet. */
export function listUnrecordedAllergies(ingredient: string, allergies: Allergy[]): AllergenChoice[] {
  return parseAllergenChoices(ingredient).filter(
    (choice) => !allergies.some((allergy) => coversChoice(allergy, choice)),
  );
}

/** Returns the first of `allergies` for which a label that lists `typedText` would be red or orange. */
export function findMatchingAllergy(typedText: string, allergies: Allergy[]): VerdictAllergy | undefined {
  return computeVerdict(analyzeFood({ ingredientsText: typedText }), allergies).hits.at(0)?.allergy;
}
