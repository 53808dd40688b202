import type { Label, ListDefect, Mention, TextRange } from '../ingredients/types';
import type { Allergy, Species } from '../records';
import type { AllergenId } from '../vocabulary/catalogue';
import type { ToxinId } from '../vocabulary/types';

export interface FoodInput {
  name?: string | null;
  species?: Species | 'both' | null;
  ingredientsText: string | null;
  /** The same product's lists in other languages. Their hits count too. */
  otherIngredientsTexts?: readonly string[] | null;
}

/** The displayed list, a list in another language, or the product's name. */
export type TextSource = 'displayText' | 'otherText' | 'productName';

export interface IngredientLocation {
  /** The ingredient exactly as printed: the text between two separators or brackets, or the whole product name. */
  ingredient: string;
  /** The ingredient's range in `displayText`, or null for another `source`. Two ranges are equal or disjoint. */
  range: TextRange | null;
  source: TextSource;
}

export interface AnalyzedIngredient {
  location: IngredientLocation;
  mentions: Mention[];
  /** The ingredient without its negated words. Free-text allergies are searched in it. */
  searchText: string;
  isTrace: boolean;
  isHydrolyzed: boolean;
}

export type Caution =
  ({ kind: 'toxicIngredient'; toxinId: ToxinId } & IngredientLocation) | { kind: 'otherSpecies'; foodSpecies: Species };

/** What a food's texts say, independent of any pet. Plain serializable data. */
export interface FoodAnalysis {
  /** The list to show, without markup: `ingredientsText`, or another language's text if only that one is readable. */
  displayText: string;
  /** The ranges in `displayText` of the ingredients that were not recognised, in order. */
  unrecognizedRanges: TextRange[];
  /** Why the list cannot earn a green, or null if it is understood. */
  unknownReason: ListDefect | null;
  species: Species | 'both' | null;
  /** The input of `computeVerdict`. */
  ingredients: AnalyzedIngredient[];
  /** The input of `listCautions`. */
  toxinCautions: Caution[];
  /** The input of `computeQualityScore`. */
  displayedLabel: Label;
}

export type VerdictColor = 'green' | 'orange' | 'red' | 'unknown';

/** `unknownAllergen`: the pet has an allergy whose id this version's catalogue lacks. */
export type UnknownReason = ListDefect | 'unknownAllergen';

export type VerdictAllergy = Pick<Allergy, 'allergenId' | 'freeText' | 'status'>;

/** `named` and `freeText` cause a match. The others cause a possible hit. */
export type HitCause = Mention['cause'] | 'freeText' | 'productName';

/** One ingredient that touches one allergy. */
export interface Hit extends IngredientLocation {
  /** The object that was passed to `computeVerdict`. */
  allergy: VerdictAllergy;
  kind: 'match' | 'possible';
  cause: HitCause;
  /** For the cause `vagueTerm`, every allergen that the ingredient may cover. Otherwise empty. */
  coveredAllergenIds: AllergenId[];
  /** Whether the hit rests on an unspecified flavouring alone. */
  isFlavoring: boolean;
  isHydrolyzed: boolean;
}

export interface Verdict {
  color: VerdictColor;
  /** Null unless `color` is `unknown`. */
  unknownReason: UnknownReason | null;
  /** Matches first, then in label order. Another text adds a hit only if it is more severe for that allergy. */
  hits: Hit[];
  /** The verdict is orange, and every hit is an unspecified flavouring: suggest asking the maker. */
  isFlavoringOnly: boolean;
  /** The verdict is red, and at least one match is a hydrolysed protein: vets prescribe such foods. */
  hasHydrolyzedMatch: boolean;
}

export interface QualityFacts {
  isNamedMeatFirst: boolean;
  /** The sum of the percentages declared on meat and fish entries. */
  meatPercentage: number;
  vagueEntryCount: number;
  hasSugar: boolean;
  entryCount: number;
}

/**
 * `base` +50, `namedMeatFirst` +20, `highMeatPercentage` +10, `vagueTerms` -10 each down to -30, `sugar` -10,
 * `shortList` +10. The sum lies between 10 and 90, so no term for a clamp to 0-100 exists.
 */
export type QualityTermId = 'base' | 'namedMeatFirst' | 'highMeatPercentage' | 'vagueTerms' | 'sugar' | 'shortList';

export type QualityLabel = 'poor' | 'fair' | 'good';

export interface QualityScore {
  score: number;
  label: QualityLabel;
  /** The terms that apply, `base` first. Their points add up to `score`. */
  terms: { id: QualityTermId; points: number }[];
  /** The figures behind the terms, for wording such as "4 vague terms". */
  facts: QualityFacts;
}

/**
 * What to store for a product, together with `ENGINE_VERSION`. For catalogue allergies, a food is red if one is in
 * `namedAllergenIds`, else orange if one is in `possibleAllergenIds`, else green if `isUnderstood`.
 * Group ids are included, so a query needs no expansion. A free-text allergy needs `computeVerdict`.
 */
export interface FoodSummary {
  namedAllergenIds: AllergenId[];
  /** Disjoint from `namedAllergenIds`. */
  possibleAllergenIds: AllergenId[];
  isUnderstood: boolean;
  hasToxicIngredient: boolean;
  qualityScore: number | null;
}

/** What an edited list no longer says. Both arrays are empty if nothing is lost. */
export interface LostTerms {
  /** Allergens that the original names, or declares as a trace, and the edited list does not. */
  allergenIds: AllergenId[];
  /** The original's vague ingredients, as printed, that may hide an allergen that the edited list rules out. */
  vagueIngredients: string[];
}
