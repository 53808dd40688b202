import { findRecipes, isUnrecognized, listEntries } from './lists';
import type { IngredientList } from './lists';
import { AMOUNT_ROLES, containsRole, hasRole, isFood, isUnknown } from './terms';
import type { Label, ListDefect, Segment } from './types';

const LEADING_ENTRY_COUNT = 3;
const MAX_UNKNOWN_WORD_RATIO = 0.4;
/** Above both limits a list is too damaged to trust, since an allergen can be among the lost words. */
const MAX_DAMAGED_WORD_RATIO = 0.2;
const MAX_DAMAGED_WORD_COUNT = 4;
/** An ellipsis, but not the dotted line that leads to an amount. */
const ELLIPSIS_PATTERN = /^[\s,;)\]]*(?:…|\.\.\.)(?![.…\s]*\d)(?!\.)/;
const ELLIPSIS_WINDOW_LENGTH = 12;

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

function isDamaged(list: IngredientList): boolean {
  const { wordCount, unknownWordCount } = countWords(listEntries(list));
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

function hasOmission({ segments }: IngredientList, text: string): boolean {
  return segments.some((segment) => {
    const { depth, end } = segment;
    if (depth === 0 && containsRole(segment, ['omission'])) return true;
    return (depth === 0 || text[end] === ')') && ELLIPSIS_PATTERN.test(text.slice(end, end + ELLIPSIS_WINDOW_LENGTH));
  });
}

/** Whether the text stops within the list: in an open bracket, after "and", or after an adjective such as "dried". */
function isCutOff({ segments }: IngredientList, text: string): boolean {
  const last = segments.at(-1);
  if (last?.end !== text.length) return false;
  if (text.lastIndexOf('(') > text.lastIndexOf(')')) return true;
  if (hasRole(last.terms.at(-1), ['and', 'or', 'with', 'of'])) return last.terms.some(isFood);
  return (
    segments.length > LEADING_ENTRY_COUNT &&
    last.delimiter === 'comma' &&
    last.terms.length === 1 &&
    hasRole(last.terms[0], ['descriptor']) &&
    last.end - last.start > 2
  );
}

function hasUnrecognizedStart(list: IngredientList): boolean {
  return listEntries(list).slice(0, LEADING_ENTRY_COUNT).some(isUnrecognized);
}

function findDefect(mainList: IngredientList, recipes: IngredientList[], text: string): ListDefect | null {
  if (!isSupportedLanguage(mainList.segments)) return 'unsupportedLanguage';

  if (startsWithAdditives(mainList)) return 'analysisOnly';
  if (isDamaged(mainList) || recipes.some(hasUnrecognizedStart)) return 'unrecognizedIngredient';
  return recipes.some((list) => hasOmission(list, text) || isCutOff(list, text)) ? 'incomplete' : null;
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
