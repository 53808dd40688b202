import type { AllergenId } from '../vocabulary/catalogue';
import type { Meaning } from '../vocabulary/types';
import type { VagueTermId } from '../vocabulary/vagueTerms';

/** UTF-16 offsets, as `text.slice(start, end)` takes them. */
export interface TextRange {
  start: number;
  end: number;
}

/** A set of languages: bit `n` stands for `VOCABULARIES[n]`. */
export type LanguageMask = number;

export interface Sense {
  meaning: Meaning;
  languageMask: LanguageMask;
}

/** A word as the vocabulary lists it. */
export interface Lemma {
  text: string;
  languageMask: LanguageMask;
}

export interface GuessedSense extends Sense {
  guess: Guess;
}

/** A word, or one part of a compound. */
export interface Morpheme {
  lemmas: Lemma[];
  languageMask: LanguageMask;
  canStartPhrase: boolean;
  /** What it means outside a phrase, the most severe meaning first. */
  senses: Sense[];
  /** What it may stand for, if `senses` is empty. */
  guessedSenses: GuessedSense[];
}

export interface Token extends TextRange {
  kind: 'word' | 'number' | 'percentage' | 'conjunction';
  /** Folded. */
  text: string;
  morphemes: Morpheme[];
}

/** How a word that is not in the vocabulary got its meaning. */
export interface Guess {
  /** `compound`: the word starts or ends with a synonym, and the rest is unknown. */
  kind: 'compound' | 'misspelling';
  /** Whether the synonym is so short that ordinary words resemble it. A weak guess is ignored in prose. */
  isWeak: boolean;
}

/** A vocabulary entry, an unknown word or an amount. The terms of a compound share the compound's range. */
export interface Term extends TextRange {
  meaning: Meaning;
  /** Null if the word is in the vocabulary. */
  guess: Guess | null;
  isNegated: boolean;
  isTrace: boolean;
}

export type Delimiter = 'comma' | 'colon' | 'open' | 'close' | 'sentenceEnd';

export type Section = 'list' | 'additives' | 'analysis' | 'prose';

/** The text between two delimiters: an ingredient, a heading or a clause. Each parsing step sets its own field. */
export interface Segment extends TextRange {
  tokens: Token[];
  terms: Term[];
  /** The number of enclosing bracket pairs. */
  depth: number;
  /** The segment before the innermost enclosing bracket. */
  parent: Segment | null;
  /** The delimiter before the segment. The first segment has `sentenceEnd`. */
  delimiter: Delimiter;
  section: Section;
  mentions: Mention[];
}

/** Allergens that an ingredient names or may contain. */
export interface Mention {
  cause: 'named' | 'vagueTerm' | 'trace' | 'misspelling';
  allergenIds: AllergenId[];
  vagueTermId?: VagueTermId;
  /** The group allergen whose word is the vague term. */
  groupId?: AllergenId;
}

/**
 * - `empty`: no text.
 * - `notAList`: text such as "400gr", "see packaging" or a slogan.
 * - `analysisOnly`: analytical constituents or additives without ingredients.
 * - `unsupportedLanguage`: too few words are in one of the six label languages.
 * - `unrecognizedIngredient`: one of the first three ingredients is wholly unrecognised, or the text is badly damaged.
 * - `incomplete`: the list is cut off, or says that it goes on ("...", "etc.").
 */
export type ListDefect =
  'empty' | 'notAList' | 'analysisOnly' | 'unsupportedLanguage' | 'unrecognizedIngredient' | 'incomplete';

export interface Label {
  /** The text without markup, to which all ranges refer. */
  text: string;
  segments: Segment[];
  /** The segments of the main list, bracket content included. In a multipack, those of the first recipe. */
  mainList: Segment[];
  unrecognizedRanges: TextRange[];
  defect: ListDefect | null;
}
