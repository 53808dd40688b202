import type { AllergenId } from './catalogue';
import type { VagueTermId } from './vagueTerms';

/**
 * Words and phrases in their base form, separated by commas. Case, accents and hyphens are ignored.
 * The longest phrase wins, so "milk thistle" among the plants keeps "milk" from matching.
 */
export type WordList = string;

export type ToxinId = 'onion' | 'garlic' | 'grape' | 'raisin' | 'chocolate' | 'xylitol' | 'macadamia';

export type AllergenSynonyms = Record<AllergenId, WordList>;
export type VagueTermSynonyms = Partial<Record<VagueTermId, WordList>>;
export type ToxinSynonyms = Record<ToxinId, WordList>;

/** Ingredients that are not in the catalogue. */
export interface IngredientWords {
  /** Species that match the group allergen `fish` and none of its members. */
  otherFish: WordList;
  otherShellfish: WordList;
  otherMeat: WordList;
  /** Named plants. Like an allergen, one makes a vague term specific: "borage oil". */
  plant: WordList;
  /** Feed materials that are the source of nothing: water, salt, minerals. */
  material: WordList;
  sugar: WordList;
  /** Purified substances, which the quality score does not count as entries. */
  additive: WordList;
}

/** Words that name no ingredient. */
export interface GrammarWords {
  animalOrigin: WordList;
  plantOrigin: WordList;
  /** Starts the analytical constituents where their heading is missing: "crude", "moisture". */
  constituent: WordList;
  listHeading: WordList;
  additivesHeading: WordList;
  analysisHeading: WordList;
  /** Starts a trace statement: "may contain". */
  trace: WordList;
  /** Says that the list is not complete: "etc". */
  omission: WordList;
  and: WordList;
  or: WordList;
  /** Starts a new phrase within an ingredient: "with", "of which". */
  with: WordList;
  /** Introduces the parts of the food before it: "consisting of". */
  consistingOf: WordList;
  /** Links a part to its source: "of", "de". */
  of: WordList;
  /** Negates what follows: "without". */
  negation: WordList;
  /** Negates what precedes: "free". */
  negationSuffix: WordList;
  /** Cancels a negation that follows it: "not wheat-free". */
  denial: WordList;
  /** May stand between a negation and its object: "added", "artificial". */
  qualifier: WordList;
  /** Marks a sentence about the pet's body, whose "heart" and "bones" are not ingredients. */
  healthClaim: WordList;
  /** Occurs in marketing text and instructions, and not in a list: "delicious", "store". */
  prose: WordList;
  /** Its period does not end a sentence. */
  abbreviation: WordList;
  unit: WordList;
  /** Every other word of a list: "dried", "powder", "the". */
  descriptor: WordList;
}

export type WordRole = keyof IngredientWords | keyof GrammarWords;

/** Replaces a folded word's ending to give its base form: "ies" by "y". */
export interface Inflection {
  ending: string;
  baseEnding: string;
}

export interface Vocabulary {
  language: string;
  inflections: Inflection[];
  /** Whether the language writes compounds as one word. */
  hasCompounds: boolean;
  allergens: AllergenSynonyms;
  vagueTerms: VagueTermSynonyms;
  toxins: ToxinSynonyms;
  words: IngredientWords & GrammarWords;
}

export type Meaning =
  | { role: 'allergen'; id: AllergenId }
  | { role: 'vague'; id: VagueTermId }
  | { role: 'toxin'; id: ToxinId }
  | { role: WordRole | 'foreign' | 'unknown' | 'number' | 'percentage'; id?: undefined };
