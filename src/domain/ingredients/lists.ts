import { getHeadingRole } from './headings';
import {
  AMOUNT_ROLES,
  CONJUNCTION_ROLES,
  containsRole,
  hasRole,
  isFood,
  isSubstance,
  isUnknown,
  ORIGIN_ROLES,
  PROSE_ROLES,
} from './terms';
import type { Ingredient, Label, ListDefect, Segment, Term } from './types';

/** Consecutive ingredients of the section `list`. A multipack has one for each recipe. */
interface IngredientList {
  ingredients: Ingredient[];
  hasHeading: boolean;
}

const LEADING_ENTRY_COUNT = 3;
const MIN_KNOWN_WORD_RATIO = 0.6;
const MIN_INGREDIENT_WORD_LENGTH = 3;
/** An ellipsis, but not the dotted line that leads to an amount. */
const ELLIPSIS_PATTERN = /^[\s,;)\]]*(?:…|\.\.\.)(?![.…\s]*\d)(?!\.)/;
const ELLIPSIS_WINDOW_LENGTH = 12;
const NON_LATIN_LETTER_PATTERN = /[\u0370-\u1cff\u3040-\ud7ff]{2}/;

function groupLists(ingredients: Ingredient[]): IngredientList[] {
  const lists: IngredientList[] = [];
  let current: IngredientList | undefined;
  for (const ingredient of ingredients) {
    const hasHeading = getHeadingRole(ingredient) === 'listHeading';
    if (ingredient.depth === 0 && (ingredient.section !== 'list' || hasHeading)) current = undefined;
    if (ingredient.section !== 'list') continue;
    if (!current) {
      current = { ingredients: [], hasHeading };
      lists.push(current);
    }
    if (!hasHeading) current.ingredients.push(ingredient);
  }
  return lists;
}

function isKnownSubstance(term: Term): boolean {
  return (isSubstance(term) || hasRole(term, ORIGIN_ROLES)) && !isUnknown(term);
}

/** Whether `segment`, or one side of a conjunction in it, has an unknown word and no known substance. */
export function isUnrecognized({ terms }: Segment): boolean {
  let hasUnknownWord = false;
  let hasSubstance = false;
  for (const term of terms) {
    if (hasRole(term, CONJUNCTION_ROLES) || hasRole(term, ['with'])) {
      if (hasUnknownWord && !hasSubstance) return true;
      hasUnknownWord = hasSubstance = false;
    }
    hasUnknownWord ||= isUnknown(term) && (term.end - term.start >= MIN_INGREDIENT_WORD_LENGTH || terms.length === 1);
    hasSubstance ||= isKnownSubstance(term);
  }
  return hasUnknownWord && !hasSubstance;
}

function listEntries({ ingredients }: IngredientList): Ingredient[] {
  const topDepth = ingredients[0]?.depth ?? 0;
  return ingredients.filter(
    ({ depth, terms }) => depth <= topDepth && terms.some((term) => isKnownSubstance(term) || isUnknown(term)),
  );
}

function countFoods({ ingredients }: IngredientList): number {
  return ingredients.filter(({ terms }) =>
    terms.some((term) => isFood(term) && !term.isNegated && !term.isTrace && !isUnknown(term)),
  ).length;
}

function isSupportedLanguage(segments: Segment[]): boolean {
  const words = segments.flatMap(({ terms }) => terms).filter((term) => !hasRole(term, AMOUNT_ROLES));
  const knownWordCount = words.filter((term) => !isUnknown(term) && term.guess?.kind !== 'misspelling').length;
  return knownWordCount >= MIN_KNOWN_WORD_RATIO * words.length && !words.some((term) => hasRole(term, ['foreign']));
}

/** Prefers the first list under a heading, and without any heading the longest one. */
function selectMainList(lists: IngredientList[]): IngredientList | undefined {
  const headedLists = lists.filter(({ hasHeading, ingredients }) => hasHeading && ingredients.length > 0);
  const candidates =
    headedLists.length > 0 ? headedLists : [...lists].sort((first, second) => countFoods(second) - countFoods(first));
  return candidates.find((list) => countFoods(list) > 0);
}

function explainMissingList(ingredients: Ingredient[], text: string): ListDefect {
  if (ingredients.length === 0) return text === '' ? 'empty' : 'notAList';
  const looksLikeList =
    ingredients.filter(isUnrecognized).length >= LEADING_ENTRY_COUNT ||
    ingredients.some((ingredient) => containsRole(ingredient, ['foreign']));
  if (NON_LATIN_LETTER_PATTERN.test(text) || (looksLikeList && !isSupportedLanguage(ingredients)))
    return 'unsupportedLanguage';
  return ingredients.some(({ section }) => section === 'analysis' || section === 'additives')
    ? 'analysisOnly'
    : 'notAList';
}

/** One food without a heading or an amount, beside marketing text, is the name of a variety: "Salmon. For adult cats". */
function isVarietyName(list: IngredientList, ingredients: Ingredient[]): boolean {
  if (list.hasHeading || listEntries(list).filter(({ terms }) => terms.some(isKnownSubstance)).length > 1) return false;
  const hasAmount = list.ingredients.some((ingredient) => containsRole(ingredient, ['percentage']));
  return !hasAmount && ingredients.some((ingredient) => containsRole(ingredient, PROSE_ROLES));
}

function isIncomplete({ ingredients }: IngredientList, text: string): boolean {
  const last = ingredients[ingredients.length - 1];
  if (
    last?.end === text.length &&
    last.terms.length > 1 &&
    hasRole(last.terms.at(-1), [...CONJUNCTION_ROLES, 'with', 'of']) &&
    !containsRole(last, ['additive'])
  )
    return true;
  return ingredients.some(
    (ingredient) =>
      (ingredient.depth === 0 && containsRole(ingredient, ['omission'])) ||
      ((ingredient.depth === 0 || text[ingredient.end] === ')') &&
        ELLIPSIS_PATTERN.test(text.slice(ingredient.end, ingredient.end + ELLIPSIS_WINDOW_LENGTH))),
  );
}

function findDefect(
  mainList: IngredientList,
  recipes: IngredientList[],
  ingredients: Ingredient[],
  text: string,
): ListDefect | null {
  const hasUnrecognizedStart = (list: IngredientList): boolean =>
    listEntries(list).slice(0, LEADING_ENTRY_COUNT).some(isUnrecognized);
  if (!isSupportedLanguage(mainList.ingredients)) {
    const hasOneUnknownEntry =
      mainList.ingredients.filter(isUnrecognized).length === 1 &&
      !mainList.ingredients.some((ingredient) => containsRole(ingredient, ['foreign']));
    return hasOneUnknownEntry ? 'unrecognizedIngredient' : 'unsupportedLanguage';
  }
  if (isVarietyName(mainList, ingredients)) return 'notAList';
  if (recipes.some(hasUnrecognizedStart)) return 'unrecognizedIngredient';
  return recipes.some((list) => isIncomplete(list, text)) ? 'incomplete' : null;
}

/** Finds the ingredient lists among `ingredients`, and decides whether they are understood. */
export function assessLists(
  ingredients: Ingredient[],
  text: string,
): Pick<Label, 'mainList' | 'unrecognizedRanges' | 'defect'> {
  const lists = groupLists(ingredients);
  const mainList = selectMainList(lists);
  if (!mainList) return { mainList: [], unrecognizedRanges: [], defect: explainMissingList(ingredients, text) };

  const recipes = lists.filter(
    (list) => list === mainList || (countFoods(list) > 1 && isSupportedLanguage(list.ingredients)),
  );
  return {
    mainList: mainList.ingredients,
    unrecognizedRanges: recipes
      .flatMap((list) => list.ingredients.filter(isUnrecognized))
      .map(({ start, end }) => ({ start, end })),
    defect: findDefect(mainList, recipes, ingredients, text),
  };
}
