import { getAllergen } from '@/domain/allergens';
import { analyzeFood, computeVerdict, findLostTerms, listCautions, type VerdictAllergy } from '@/domain/verdict';

import { formatAllergen, formatAllergy, formatInlineLabel } from './allergens';

/**
 * Returns the inline labels of the terms in `originalText` that `editedText` lacks: allergens, vague terms,
 * toxic ingredients, and the free-text allergies among `allergies`.
 */
export function listLostTermLabels(
  originalText: string,
  editedText: string,
  allergies: VerdictAllergy[] = [],
): string[] {
  const { allergenIds, vagueIngredients } = findLostTerms(originalText, editedText);
  const original = analyzeFood({ ingredientsText: originalText });
  const edited = analyzeFood({ ingredientsText: editedText });

  const retainedToxins = listCautions(edited).filter((caution) => caution.kind === 'toxicIngredient');
  const lostToxins = listCautions(original)
    .filter((caution) => caution.kind === 'toxicIngredient')
    .filter(({ toxinId }) => !retainedToxins.some((retained) => retained.toxinId === toxinId));

  const freeTextAllergies = allergies.filter(({ freeText }) => freeText);
  const retainedHits = computeVerdict(edited, freeTextAllergies).hits;
  const lostHits = computeVerdict(original, freeTextAllergies).hits.filter(
    ({ allergy }) => !retainedHits.some((retained) => retained.allergy === allergy),
  );

  // A group repeats its vague term: "grain and cereals".
  const distinctIds = allergenIds.filter((id) => vagueIngredients.length === 0 || !getAllergen(id)?.memberIds.length);
  const labels = [
    ...distinctIds.map(formatAllergen),
    ...lostHits.map(({ allergy }) => formatAllergy(allergy)),
    ...vagueIngredients,
    ...lostToxins.map(({ ingredient }) => ingredient),
  ];
  return [...new Set(labels.map(formatInlineLabel))];
}
