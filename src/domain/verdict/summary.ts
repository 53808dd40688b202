import { computeQualityScore } from './qualityScore';
import type { FoodAnalysis, FoodSummary, VerdictColor } from './types';
import { selectColor } from './verdict';
import { ALLERGENS, getAllergen } from '../allergens';
import type { AllergenId } from '../allergens';

/** Returns `ids` and the groups of which one is a member, in catalogue order. */
function addGroupIds(ids: Set<AllergenId>): AllergenId[] {
  return ALLERGENS.filter(({ id, memberIds }) => ids.has(id) || memberIds.some((memberId) => ids.has(memberId))).map(
    ({ id }) => id,
  );
}

export function summarizeFood(analysis: FoodAnalysis): FoodSummary {
  const namedIds = new Set<AllergenId>();
  const possibleIds = new Set<AllergenId>();
  for (const { mentions, location } of analysis.ingredients) {
    for (const { cause, allergenIds } of mentions) {
      const ids = cause === 'named' && location.source !== 'productName' ? namedIds : possibleIds;
      allergenIds.forEach((id) => ids.add(id));
    }
  }
  const namedAllergenIds = addGroupIds(namedIds);
  return {
    namedAllergenIds,
    possibleAllergenIds: addGroupIds(possibleIds).filter((id) => !namedAllergenIds.includes(id)),
    isUnderstood: analysis.unknownReason === null,
    hasToxicIngredient: analysis.toxinCautions.length > 0,
    qualityScore: computeQualityScore(analysis)?.score ?? null,
  };
}

/** Returns the colour that `computeVerdict` gives for allergies to `allergenIds`. */
export function computeSummaryColor(summary: FoodSummary, allergenIds: readonly string[]): VerdictColor {
  return selectColor({
    hasMatch: summary.namedAllergenIds.some((id) => allergenIds.includes(id)),
    hasPossibleHit: summary.possibleAllergenIds.some((id) => allergenIds.includes(id)),
    isUnderstood: summary.isUnderstood && allergenIds.every((id) => getAllergen(id) !== undefined),
  });
}
