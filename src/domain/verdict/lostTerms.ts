import { analyzeFood } from './analysis';
import { summarizeFood } from './summary';
import type { LostTerms } from './types';
import type { AllergenId } from '../allergens';

/** Finds what would make a verdict on `editedText`, such as an AI-cleaned list, milder than one on `originalText`. */
export function findLostTerms(originalText: string, editedText: string): LostTerms {
  const { namedAllergenIds, possibleAllergenIds } = summarizeFood(analyzeFood({ ingredientsText: editedText }));
  const mentionedIds = [...namedAllergenIds, ...possibleAllergenIds];
  const allergenIds = new Set<AllergenId>();
  const vagueIngredients = new Set<string>();

  for (const { mentions, location } of analyzeFood({ ingredientsText: originalText }).ingredients) {
    for (const mention of mentions) {
      const retainedIds = mention.cause === 'named' ? namedAllergenIds : mentionedIds;
      for (const lostId of mention.allergenIds.filter((id) => !retainedIds.includes(id))) {
        if (mention.vagueTermId) vagueIngredients.add(location.ingredient);
        else allergenIds.add(lostId);
      }
    }
  }
  return { allergenIds: [...allergenIds], vagueIngredients: [...vagueIngredients] };
}
