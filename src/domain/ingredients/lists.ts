import { hasIngredient } from './sections';
import {
  CONJUNCTION_ROLES,
  containsRole,
  getHeadingRole,
  hasForeignWord,
  hasRole,
  isAsserted,
  isFood,
  isMeatSource,
  isSubstance,
  isUnknown,
  isVagueTerm,
  ORIGIN_ROLES,
  PROSE_ROLES,
} from './terms';
import type { Role } from './terms';
import type { Segment, Term } from './types';

/** Consecutive ingredients of the section `list`. A multipack has one for each recipe. */
export interface IngredientList {
  segments: Segment[];
  hasHeading: boolean;
}

const MIN_INGREDIENT_WORD_LENGTH = 3;
/** A row of varieties ("salmon, tuna, cod") has none of these, and is shorter than this. */
const RECIPE_ROLES: Role[] = ['vague', 'material', 'additive', 'percentage'];
const MIN_LONG_LIST_FOOD_COUNT = 5;
const MIN_RECIPE_ENTRY_COUNT = 3;
const MIN_TITLED_RECIPE_ENTRY_COUNT = 2;
/** A brand, a pack size, "number one ingredient". */
const NAME_ROLES: Role[] = ['unknown', 'unit', 'listHeading'];
const MARKETING_ROLES: Role[] = [...PROSE_ROLES, 'negationSuffix'];

function groupLists(segments: Segment[]): IngredientList[] {
  const lists: IngredientList[] = [];
  let current: IngredientList | undefined;
  for (const segment of segments) {
    const hasHeading = getHeadingRole(segment) === 'listHeading';
    if (segment.depth === 0 && (segment.section !== 'list' || hasHeading)) current = undefined;
    if (segment.section !== 'list') continue;
    if (!current) {
      current = { segments: [], hasHeading };
      lists.push(current);
    }
    if (!hasHeading) current.segments.push(segment);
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
  const minLetterCount = terms.length === 1 ? 1 : MIN_INGREDIENT_WORD_LENGTH;
  for (const term of terms) {
    if (hasRole(term, CONJUNCTION_ROLES) || hasRole(term, ['with'])) {
      if (!hasSubstance && unknownLetterCount >= minLetterCount) return true;
      unknownLetterCount = 0;
      hasSubstance = false;
    }
    if (isUnknown(term)) unknownLetterCount += term.end - term.start;
    hasSubstance ||= isKnownSubstance(term);
  }
  return !hasSubstance && unknownLetterCount >= minLetterCount;
}

export function listEntries({ segments }: IngredientList): Segment[] {
  const topDepth = segments[0]?.depth ?? 0;
  return segments.filter(
    ({ depth, terms }) => depth <= topDepth && terms.some((term) => isKnownSubstance(term) || isUnknown(term)),
  );
}

function countFoods({ segments }: IngredientList): number {
  return segments.filter((segment) => hasIngredient(segment) && !containsRole(segment, ['healthClaim'])).length;
}

/** "chicken with vegetables", "beef flavour". */
function isDishName({ terms }: Segment): boolean {
  return terms.some(
    (term, index) => isVagueTerm(term, ['flavouring']) || (isSubstance(term) && hasRole(terms[index - 1], ['with'])),
  );
}

/** "Chicken", "salmon and rice". A food of one ingredient says more: "chicken breast", "100% chicken". */
function isBareAnimalName({ terms }: Segment): boolean {
  const alternates = terms.every((term, index) => (index % 2 === 0 ? isFood(term) : hasRole(term, ['and'])));
  return alternates && terms.some(isMeatSource);
}

/** One or two foods without an amount, among the words of a pack's front, name a variety: "Salmon. For adult cats". */
function isVarietyName(list: IngredientList, allSegments: Segment[]): boolean {
  const [entry, ...otherEntries] = listEntries(list).filter(({ terms }) =>
    terms.some((term) => isKnownSubstance(term) && isAsserted(term)),
  );
  if (!entry || otherEntries.length > 1) return false;
  if (list.segments.some((segment) => containsRole(segment, ['percentage']))) return false;
  if (otherEntries.length === 1)
    return list.segments.some((segment) => segment.depth === 0 && containsRole(segment, PROSE_ROLES));
  const hasDeclarationDetail = allSegments.some(({ parent, section }) => parent === entry || section === 'analysis');
  return (
    isDishName(entry) ||
    (listEntries(list).length === 1 && isBareAnimalName(entry) && !hasDeclarationDetail) ||
    containsRole(entry, NAME_ROLES) ||
    allSegments.some((segment) => containsRole(segment, MARKETING_ROLES))
  );
}

/** Whether a list without a heading is an ingredient list, and not a few foods that other text mentions. */
function looksLikeRecipe(list: IngredientList): boolean {
  const { segments } = list;
  const entries = listEntries(list);
  if (countFoods(list) >= MIN_LONG_LIST_FOOD_COUNT) return true;
  if (hasForeignWord(segments) && entries.length >= MIN_RECIPE_ENTRY_COUNT) return true;
  if (entries.slice(0, 2).some((entry) => containsRole(entry, [...PROSE_ROLES, 'negation']))) return false;
  const minEntryCount = segments[0]?.delimiter === 'colon' ? MIN_TITLED_RECIPE_ENTRY_COUNT : MIN_RECIPE_ENTRY_COUNT;
  return entries.length >= minEntryCount && segments.some((segment) => containsRole(segment, RECIPE_ROLES));
}

/** Returns the ingredient lists in a text. A very short one counts only under a heading, or as the text's opening. */
export function findRecipes(segments: Segment[]): IngredientList[] {
  const lists = groupLists(segments).filter((list) => countFoods(list) > 0 || hasForeignWord(list.segments));
  const hasHeadedList = lists.some(({ hasHeading }) => hasHeading);
  const isOpening = (list: IngredientList): boolean =>
    !hasHeadedList && list.segments[0] === segments[0] && !isVarietyName(list, segments);
  return lists.filter((list) => list.hasHeading || looksLikeRecipe(list) || isOpening(list));
}
