import { hasIngredient } from './sections';
import {
  CONJUNCTION_ROLES,
  containsRole,
  getHeadingRole,
  hasRole,
  isAsserted,
  isFood,
  isSubstance,
  isUnknown,
  isVagueTerm,
  ORIGIN_ROLES,
  PROSE_ROLES,
} from './terms';
import type { Role } from './terms';
import type { Ingredient, Segment, Term } from './types';

/** Consecutive ingredients of the section `list`. A multipack has one for each recipe. */
export interface IngredientList {
  ingredients: Ingredient[];
  hasHeading: boolean;
}

const MIN_INGREDIENT_WORD_LENGTH = 3;
/** A row of varieties ("salmon, tuna, cod") has none of these, and is shorter than this. */
const RECIPE_ROLES: Role[] = ['vague', 'material', 'additive', 'percentage'];
const MIN_LONG_LIST_FOOD_COUNT = 5;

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

/** Whether `segment`, or one side of a conjunction in it, has unknown words and no known substance. */
export function isUnrecognized({ terms }: Segment): boolean {
  let unknownLetterCount = 0;
  let hasSubstance = false;
  const isPhraseUnrecognized = (): boolean =>
    !hasSubstance && unknownLetterCount >= (terms.length === 1 ? 1 : MIN_INGREDIENT_WORD_LENGTH);
  for (const term of terms) {
    if (hasRole(term, CONJUNCTION_ROLES) || hasRole(term, ['with'])) {
      if (isPhraseUnrecognized()) return true;
      unknownLetterCount = 0;
      hasSubstance = false;
    }
    if (isUnknown(term)) unknownLetterCount += term.end - term.start;
    hasSubstance ||= isKnownSubstance(term);
  }
  return isPhraseUnrecognized();
}

export function listEntries({ ingredients }: IngredientList): Ingredient[] {
  const topDepth = ingredients[0]?.depth ?? 0;
  return ingredients.filter(
    ({ depth, terms }) => depth <= topDepth && terms.some((term) => isKnownSubstance(term) || isUnknown(term)),
  );
}

function countFoods({ ingredients }: IngredientList): number {
  return ingredients.filter((ingredient) => hasIngredient(ingredient) && !containsRole(ingredient, ['healthClaim']))
    .length;
}

/** "chicken with vegetables", "beef flavour". */
function isDishName({ terms }: Ingredient): boolean {
  return terms.some(
    (term, index) => isVagueTerm(term, ['flavouring']) || (isFood(term) && hasRole(terms[index - 1], ['with'])),
  );
}

/** One entry without an amount, beside marketing text or a pack size, names a variety: "Salmon. For adult cats". */
function isVarietyName(list: IngredientList, allIngredients: Ingredient[]): boolean {
  const [entry, secondEntry] = listEntries(list).filter(({ terms }) =>
    terms.some((term) => isKnownSubstance(term) && isAsserted(term)),
  );
  if (!entry || secondEntry || list.ingredients.some((ingredient) => containsRole(ingredient, ['percentage'])))
    return false;
  const isPackText = (ingredient: Ingredient): boolean =>
    containsRole(ingredient, ingredient === entry ? ['unit'] : PROSE_ROLES);
  return isDishName(entry) || allIngredients.some(isPackText);
}

/** Whether a list without a heading is an ingredient list, and not a few foods that other text mentions. */
function looksLikeRecipe(list: IngredientList): boolean {
  const { ingredients } = list;
  const entries = listEntries(list);
  if (countFoods(list) >= MIN_LONG_LIST_FOOD_COUNT) return true;
  if (entries.slice(0, 2).some((entry) => containsRole(entry, [...PROSE_ROLES, 'negation']))) return false;
  const minEntryCount = ingredients[0]?.delimiter === 'colon' ? 2 : 3;
  return entries.length >= minEntryCount && ingredients.some((ingredient) => containsRole(ingredient, RECIPE_ROLES));
}

/** Returns the ingredient lists in a text. A very short one counts only under a heading, or as the text's opening. */
export function findRecipes(ingredients: Ingredient[]): IngredientList[] {
  const lists = groupLists(ingredients).filter((list) => countFoods(list) > 0);
  const hasHeadedList = lists.some(({ hasHeading }) => hasHeading);
  const isOpening = (list: IngredientList): boolean =>
    !hasHeadedList && list.ingredients[0] === ingredients[0] && !isVarietyName(list, ingredients);
  return lists.filter((list) => list.hasHeading || looksLikeRecipe(list) || isOpening(list));
}
