import { isIncomplete } from './completeness';
import { findRecipes, isUnrecognized, listEntries } from './lists';
import type { IngredientList } from './lists';
import { AMOUNT_ROLES, containsRole, hasRole, isFood, isSubstance, isUnknown } from './terms';
import type { Label, ListDefect, Segment } from './types';

const LEADING_ENTRY_COUNT = 3;
const MAX_UNKNOWN_WORD_RATIO = 0.4;
/** Above both limits a list is too damaged to trust, since an allergen can be among the lost words. */
const MAX_DAMAGED_WORD_RATIO = 0.2;
const MAX_DAMAGED_WORD_COUNT = 4;
const MAX_ENTRY_SUBSTANCE_COUNT = 7;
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

function hasForeignWord(segments: Segment[]): boolean {
  return segments.some((segment) => containsRole(segment, ['foreign']));
}

/** Without its commas, a list no longer shows which source belongs to which vague term. */
function lacksSeparators(segment: Segment): boolean {
  const { terms } = segment;
  const substanceWords = terms.filter((term, index) => isSubstance(term) && terms[index - 1]?.start !== term.start);
  return substanceWords.length > MAX_ENTRY_SUBSTANCE_COUNT && containsRole(segment, ['vague']);
}

function isDamaged(list: IngredientList, text: string): boolean {
  const end = (list.segments.at(-1)?.end ?? 0) + 1;
  if (ENCODING_ERROR_PATTERN.test(text.slice(list.segments[0]?.start, end))) return true;
  const entries = listEntries(list);
  if (entries.some(lacksSeparators)) return true;
  const { wordCount, unknownWordCount } = countWords(entries);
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

function hasUnrecognizedStart(list: IngredientList): boolean {
  return listEntries(list).slice(0, LEADING_ENTRY_COUNT).some(isUnrecognized);
}

function findDefect(mainList: IngredientList, recipes: IngredientList[], text: string): ListDefect | null {
  if (!isSupportedLanguage(mainList.segments)) return 'unsupportedLanguage';

  if (startsWithAdditives(mainList)) return 'analysisOnly';
  if (isDamaged(mainList, text) || recipes.some(hasUnrecognizedStart)) return 'unrecognizedIngredient';
  return recipes.some((list) => isIncomplete(list, text)) ? 'incomplete' : null;
}

/** Finds the ingredient lists among `segments`, and decides whether they are understood. */
export function assessLists(
  segments: Segment[],
  text: string,
): Pick<Label, 'mainList' | 'unrecognizedRanges' | 'defect'> {
  const allRecipes = findRecipes(segments);
  // Beside a readable list, one in another language is taken for its translation.
  const readableRecipes = allRecipes.filter((list) => isSupportedLanguage(list.segments));
  const recipes = readableRecipes.length > 0 ? readableRecipes : allRecipes;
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
