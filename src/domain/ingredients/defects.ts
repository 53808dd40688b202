import { isIncomplete } from './completeness';
import { findRecipes, isUnrecognized, listEntries } from './lists';
import type { IngredientList } from './lists';
import {
  AMOUNT_ROLES,
  CONJUNCTION_ROLES,
  containsRole,
  hasForeignWord,
  hasRole,
  isFood,
  isSubstance,
  isUnknown,
} from './terms';
import type { Label, ListDefect, Segment } from './types';

const LEADING_ENTRY_COUNT = 3;
const MAX_UNKNOWN_WORD_RATIO = 0.4;
const MIN_TRANSLATED_ENTRY_RATIO = 0.5;
/** Above both limits a list is too damaged to trust, since an allergen can be among the lost words. */
const MAX_DAMAGED_WORD_RATIO = 0.2;
const MAX_DAMAGED_WORD_COUNT = 4;
const MAX_ADJACENT_SUBSTANCE_COUNT = 6;
/** The limit in a list that has no comma at all. */
const MAX_UNPUNCTUATED_SUBSTANCE_COUNT = 3;
/** What a wrong character encoding leaves of an accented letter. */
const ENCODING_ERROR_PATTERN = /Ã[\u0080-\u00bf]|\ufffd|[a-z]\?[a-z,]|\?\?/;

function countWords(segments: Segment[]): { wordCount: number; unknownWordCount: number } {
  const counts = { wordCount: 0, unknownWordCount: 0 };
  for (const { terms } of segments) {
    terms.forEach((term, index) => {
      const isRepeatedGuess = term.guess !== null && terms[index - 1]?.start === term.start;
      if (isRepeatedGuess || hasRole(term, AMOUNT_ROLES)) return;
      counts.wordCount += 1;
      if (isUnknown(term) || term.guess?.kind === 'misspelling') counts.unknownWordCount += 1;
    });
  }
  return counts;
}

/** Returns the largest number of substance words in `segment` that no conjunction separates. */
function countAdjacentSubstances({ terms }: Segment): number {
  let maxCount = 0;
  let count = 0;
  terms.forEach((term, index) => {
    if (hasRole(term, CONJUNCTION_ROLES)) count = 0;
    else if (isSubstance(term) && !term.isNegated && terms[index - 1]?.start !== term.start) count += 1;
    maxCount = Math.max(maxCount, count);
  });
  return maxCount;
}

/** Without its commas, a list no longer shows which source belongs to which vague term. */
function lacksSeparators(entries: Segment[]): boolean {
  const hasComma = entries.some(({ delimiter }) => delimiter === 'comma');
  const maxCount = hasComma ? MAX_ADJACENT_SUBSTANCE_COUNT : MAX_UNPUNCTUATED_SUBSTANCE_COUNT;
  return entries.some((entry) => countAdjacentSubstances(entry) > maxCount && containsRole(entry, ['vague']));
}

function isDamaged(list: IngredientList, text: string): boolean {
  const end = (list.segments.at(-1)?.end ?? 0) + 1;
  if (ENCODING_ERROR_PATTERN.test(text.slice(list.segments[0]?.start, end))) return true;
  const entries = listEntries(list);
  if (lacksSeparators(entries)) return true;
  const { wordCount, unknownWordCount } = countWords(entries);
  const isFragment = !list.hasHeading && list.segments[0]?.start !== 0 && entries.length < LEADING_ENTRY_COUNT;
  if (isFragment) return unknownWordCount > 0;
  return unknownWordCount > Math.max(MAX_DAMAGED_WORD_COUNT, MAX_DAMAGED_WORD_RATIO * wordCount);
}

function isSupportedLanguage(segments: Segment[]): boolean {
  const { wordCount, unknownWordCount } = countWords(segments);
  return unknownWordCount <= Math.max(1, MAX_UNKNOWN_WORD_RATIO * wordCount) && !hasForeignWord(segments);
}

function explainMissingList(segments: Segment[], text: string): ListDefect {
  if (text === '') return 'empty';
  const looksLikeList = segments.filter(isUnrecognized).length >= LEADING_ENTRY_COUNT || hasForeignWord(segments);
  if (looksLikeList && !isSupportedLanguage(segments)) return 'unsupportedLanguage';
  return segments.some(({ section }) => section === 'analysis' || section === 'additives')
    ? 'analysisOnly'
    : 'notAList';
}

/** The additives, or the end of a list: "vitamin A, taurine, zinc sulphate, rosemary extract". */
function startsWithAdditives(list: IngredientList): boolean {
  const leadingEntries = listEntries(list).slice(0, LEADING_ENTRY_COUNT);
  return (
    !list.hasHeading &&
    leadingEntries.some((entry) => containsRole(entry, ['additive'])) &&
    !leadingEntries.some(({ terms }) => terms.some(isFood))
  );
}

/** A contributor's paraphrase of the label: "fish, water". A real list this short names its species or its share. */
function isParaphrase({ hasHeading, segments }: IngredientList): boolean {
  if (hasHeading || segments.length >= LEADING_ENTRY_COUNT) return false;
  const isVague = ({ mentions }: Segment): boolean => mentions.some(({ cause }) => cause === 'vagueTerm');
  const isGenericWord = (segment: Segment): boolean =>
    segment.tokens.length === 1 && (isVague(segment) || segment.mentions.length === 0);
  return segments.some(isVague) && segments.every(isGenericWord);
}

function hasUnrecognizedStart(list: IngredientList): boolean {
  return listEntries(list).slice(0, LEADING_ENTRY_COUNT).some(isUnrecognized);
}

function findDefect(mainList: IngredientList, recipes: IngredientList[], text: string): ListDefect | null {
  if (!isSupportedLanguage(mainList.segments)) return 'unsupportedLanguage';

  if (startsWithAdditives(mainList)) return 'analysisOnly';
  if (isParaphrase(mainList)) return 'notAList';
  if (isDamaged(mainList, text) || recipes.some(hasUnrecognizedStart)) return 'unrecognizedIngredient';
  return recipes.some((list) => isIncomplete(list, text)) ? 'incomplete' : null;
}

function getMaxEntryCount(lists: IngredientList[]): number {
  return Math.max(0, ...lists.map((list) => listEntries(list).length));
}

/**
 * Removes the lists in unsupported languages if a readable list is long enough to be their translation. Otherwise
 * the readable ones are fragments, such as a few Latin plant names, and only the unsupported ones are returned.
 */
function removeTranslations(recipes: IngredientList[]): IngredientList[] {
  const readable = recipes.filter((list) => isSupportedLanguage(list.segments));
  if (readable.length === recipes.length) return recipes;
  const unreadable = recipes.filter((list) => !isSupportedLanguage(list.segments));
  const isTranslated = getMaxEntryCount(readable) >= MIN_TRANSLATED_ENTRY_RATIO * getMaxEntryCount(unreadable);
  return isTranslated ? readable : unreadable;
}

/** Finds the ingredient lists among `segments`, and decides whether they are understood. */
export function assessLists(
  segments: Segment[],
  text: string,
): Pick<Label, 'mainList' | 'unrecognizedRanges' | 'defect'> {
  const recipes = removeTranslations(findRecipes(segments));
  const mainList = recipes.find(({ hasHeading }) => hasHeading) ?? recipes[0];
  if (!mainList) return { mainList: [], unrecognizedRanges: [], defect: explainMissingList(segments, text) };

  return {
    mainList: mainList.segments,
    unrecognizedRanges: recipes
      .flatMap((list) => list.segments.filter(isUnrecognized))
      .map(({ start, end }) => ({ start, end })),
    defect: findDefect(mainList, recipes, text),
  };
}
