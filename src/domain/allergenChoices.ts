import { coversAllergen, findAllergenByName, getAllergen } from './allergens';
import type { Allergy } from './records';
import { analyzeFood } from './verdict';

const LIST_SEPARATOR_PATTERN = /[,;/&+]|\s(?:and|or|und|oder)\s/i;

/** A catalogue allergen or free text. */
export type AllergenChoice = Pick<Allergy, 'allergenId' | 'freeText'>;

export function getAllergenKey({ allergenId, freeText }: AllergenChoice): string {
  return allergenId ?? `freeText:${freeText?.toLowerCase()}`;
}

export function coversChoice(allergy: AllergenChoice, choice: AllergenChoice): boolean {
  if (allergy.allergenId && choice.allergenId) return coversAllergen(allergy.allergenId, choice.allergenId);
  return getAllergenKey(allergy) === getAllergenKey(choice);
}

/** Free text matches literally, so "beef, kiwi" as one allergy would match no label. */
export function splitAllergenNames(text: string): string[] {
  return [...new Set(text.split(LIST_SEPARATOR_PATTERN).map((name) => name.trim()))].filter(Boolean);
}

/** Reads `name` like an ingredient, because "chicken protein" as free text would not match "chicken meal". */
export function findAllergenIds(name: string): string[] {
  const allergen = getAllergen(name) ?? findAllergenByName(name);
  if (allergen) return [allergen.id];
  const mentionedIds = analyzeFood({ ingredientsText: name })
    .ingredients.flatMap(({ mentions }) => mentions)
    .flatMap(({ cause, groupId, allergenIds }) => groupId ?? (cause === 'vagueTerm' ? [] : allergenIds));
  return [...new Set(mentionedIds)];
}

/** Resolves each name in `text` to catalogue allergens, or else keeps it as free text. */
export function parseAllergenChoices(text: string): AllergenChoice[] {
  return splitAllergenNames(text).flatMap((name): AllergenChoice[] => {
    const allergenIds = findAllergenIds(name);
    if (allergenIds.length === 0) return [{ allergenId: null, freeText: name }];
    return allergenIds.map((allergenId) => ({ allergenId, freeText: null }));
  });
}
