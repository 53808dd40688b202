import type {
  AnalyzedIngredient,
  FoodAnalysis,
  Hit,
  HitCause,
  UnknownReason,
  Verdict,
  VerdictAllergy,
  VerdictColor,
} from './types';
import { getAllergen } from '../allergens';
import type { Allergen, AllergenId } from '../allergens';
import type { Mention } from '../ingredients/types';
import { foldPhrase } from '../vocabulary/spelling';

/** Owners type several allergens into one field: "BHA, BHT". A comma between digits separates nothing. */
const FREE_TEXT_SEPARATOR_PATTERN = /[;/]|,(?!\d)/;

function listCoveredAllergenIds({ mentions }: AnalyzedIngredient): AllergenId[] {
  const idLists = mentions.filter(({ cause }) => cause === 'vagueTerm').map(({ allergenIds }) => allergenIds);
  return idLists.reduce((union, ids) => union.concat(ids.filter((id) => !union.includes(id))), []);
}

function createHit(
  ingredient: AnalyzedIngredient,
  allergy: VerdictAllergy,
  listedCause: HitCause,
  mentions: Mention[],
): Hit {
  const { location } = ingredient;
  const cause = location.source === 'productName' ? 'productName' : listedCause;
  return {
    ingredient: location.ingredient,
    range: location.range,
    source: location.source,
    allergy,
    kind: cause === 'named' || cause === 'freeText' ? 'match' : 'possible',
    cause,
    coveredAllergenIds: cause === 'vagueTerm' ? listCoveredAllergenIds(ingredient) : [],
    isFlavoring: cause === 'vagueTerm' && mentions.every(({ vagueTermId }) => vagueTermId === 'flavouring'),
    isHydrolyzed: ingredient.isHydrolyzed,
  };
}

function findCatalogueHits({ ingredients }: FoodAnalysis, allergy: VerdictAllergy, allergen: Allergen): Hit[] {
  const coveredIds = new Set([allergen.id, ...allergen.memberIds]);
  const hits: Hit[] = [];
  for (const ingredient of ingredients) {
    if (ingredient.mentions.length === 0) continue;
    const mentions = ingredient.mentions.filter(({ allergenIds }) => allergenIds.some((id) => coveredIds.has(id)));
    const decisiveMention = mentions.find(({ cause }) => cause === 'named') ?? mentions[0];
    if (decisiveMention) hits.push(createHit(ingredient, allergy, decisiveMention.cause, mentions));
  }
  return hits;
}

function containsAnyPhrase(text: string, phrases: string[]): boolean {
  const paddedText = ` ${foldPhrase(text)} `;
  return phrases.some((phrase) => paddedText.includes(` ${phrase} `));
}

function findFreeTextHits({ ingredients }: FoodAnalysis, allergy: VerdictAllergy, phrases: string[]): Hit[] {
  return ingredients
    .filter(({ searchText }) => containsAnyPhrase(searchText, phrases))
    .map((ingredient) => createHit(ingredient, allergy, ingredient.isTrace ? 'trace' : 'freeText', []));
}

/** Returns null if `allergy` cannot be checked: its id is not in the catalogue, or its free text has no word. */
function findHits(analysis: FoodAnalysis, allergy: VerdictAllergy): Hit[] | null {
  if (allergy.allergenId) {
    const allergen = getAllergen(allergy.allergenId);
    return allergen ? findCatalogueHits(analysis, allergy, allergen) : null;
  }
  const phrases = (allergy.freeText ?? '')
    .split(FREE_TEXT_SEPARATOR_PATTERN)
    .map(foldPhrase)
    .filter((phrase) => phrase !== '');
  return phrases.length === 0 ? null : findFreeTextHits(analysis, allergy, phrases);
}

function isMatch(hit: Hit): boolean {
  return hit.kind === 'match';
}

/** Keeps one allergy's hits in the displayed text, and one from another text if that is more severe. */
function removeRedundantHits(hits: Hit[]): Hit[] {
  const severestHit = hits.find(isMatch) ?? hits[0];
  return hits.filter((hit) => hit.source === 'displayText' || hit === severestHit);
}

function getOffset(hit: Hit): number {
  return hit.range?.start ?? Number.MAX_SAFE_INTEGER;
}

function compareHits(first: Hit, second: Hit): number {
  return Number(isMatch(second)) - Number(isMatch(first)) || getOffset(first) - getOffset(second);
}

export function selectColor(facts: {
  hasMatch: boolean;
  hasPossibleHit: boolean;
  isUnderstood: boolean;
}): VerdictColor {
  if (facts.hasMatch) return 'red';
  if (facts.hasPossibleHit) return 'orange';
  return facts.isUnderstood ? 'green' : 'unknown';
}

/** Suspected and confirmed allergies count alike. Without allergies, an understood list is green. */
export function computeVerdict(analysis: FoodAnalysis, allergies: readonly VerdictAllergy[]): Verdict {
  const hitsByAllergy = allergies.map((allergy) => findHits(analysis, allergy));
  const hits = hitsByAllergy.flatMap((allergyHits) => removeRedundantHits(allergyHits ?? [])).sort(compareHits);
  const matches = hits.filter(isMatch);
  const unknownReason: UnknownReason | null =
    analysis.unknownReason ?? (hitsByAllergy.includes(null) ? 'unknownAllergen' : null);
  const color = selectColor({
    hasMatch: matches.length > 0,
    hasPossibleHit: hits.length > 0,
    isUnderstood: unknownReason === null,
  });

  return {
    color,
    unknownReason: color === 'unknown' ? unknownReason : null,
    hits,
    isFlavoringOnly: color === 'orange' && hits.every((hit) => hit.isFlavoring),
    hasHydrolyzedMatch: matches.some((hit) => hit.isHydrolyzed),
  };
}
