import { COMPOUND_LANGUAGE_MASKS, findLemmas, getSenses, hasKnownPrefix } from './lexicon';
import type { LanguageMask, Lemma } from './types';
import type { Meaning } from '../vocabulary/types';

export const MAX_COMPOUND_LENGTH = 48;
const ANY_COMPOUND_LANGUAGE_MASK = COMPOUND_LANGUAGE_MASKS.reduce((union, mask) => union | mask);
const MIN_PART_LENGTH = 2;
/** A part this short occurs by chance, so it must be an ingredient: "Ei", "Öl". */
const SHORT_PART_LENGTH = 2;
const FUNCTION_WORD_ROLES: Meaning['role'][] = ['and', 'or', 'with', 'of', 'negation', 'unit', 'abbreviation'];

function canBePart({ text }: Lemma, precedingText: string): boolean {
  const roles = getSenses(text).map(({ meaning }) => meaning.role);
  if (text.length > SHORT_PART_LENGTH)
    return roles.length === 0 || roles.some((role) => !FUNCTION_WORD_ROLES.includes(role));
  // After "er", "ei" is a suffix and not an egg: "Fischerei".
  return roles.includes('vague') || (roles.includes('allergen') && !precedingText.endsWith('er'));
}

function splitInLanguage(word: string, languageMask: LanguageMask): Lemma[][] | undefined {
  const shortestSplitsByEnd: (Lemma[][] | undefined)[] = [[]];
  for (let start = 0; start < word.length; start += 1) {
    const parts = shortestSplitsByEnd[start];
    if (!parts || !hasKnownPrefix(word.slice(start), languageMask)) continue;
    for (let end = start + MIN_PART_LENGTH; end <= word.length; end += 1) {
      if ((shortestSplitsByEnd[end]?.length ?? Infinity) <= parts.length + 1) continue;
      const lemmas = findLemmas(word.slice(start, end), languageMask).filter((lemma) =>
        canBePart(lemma, word.slice(0, start)),
      );
      if (lemmas.length > 0) shortestSplitsByEnd[end] = [...parts, lemmas];
    }
  }
  return shortestSplitsByEnd[word.length];
}

/** Splits `word` into the fewest vocabulary words of one language, and returns the lemmas of each part. */
export function splitCompound(word: string): Lemma[][] | undefined {
  if (word.length > MAX_COMPOUND_LENGTH) return undefined;
  return COMPOUND_LANGUAGE_MASKS.map((languageMask) => splitInLanguage(word, languageMask))
    .filter((parts) => parts !== undefined)
    .sort((first, second) => first.length - second.length)[0];
}

export function isCompoundPart(text: string): boolean {
  return findLemmas(text, ANY_COMPOUND_LANGUAGE_MASK).some((lemma) => canBePart(lemma, ''));
}

export function hasCompounds(languageMask: LanguageMask): boolean {
  return (languageMask & ANY_COMPOUND_LANGUAGE_MASK) !== 0;
}
