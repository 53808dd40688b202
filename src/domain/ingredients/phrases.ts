import {
  CONJUNCTION_ROLES,
  getSourceFamily,
  hasRole,
  isGroupWord,
  isSource,
  isSubstance,
  isUnknown,
  isVagueTerm,
  ORIGIN_ROLES,
  PROSE_ROLES,
} from './terms';
import type { Role } from './terms';
import type { Term } from './types';
import { VAGUE_TERMS } from '../vocabulary/vagueTerms';
import type { VagueTermId } from '../vocabulary/vagueTerms';

export const BODY_PART_IDS: VagueTermId[] = ['meat', 'organ', 'tissue'];

const MAX_PHRASE_RADIUS = 6;
/** An unknown word this short is a damaged "de" or "of". */
const MAX_PREPOSITION_LENGTH = 2;
/** Every other role ends a phrase: a conjunction, "with", a percentage, a negation. */
const PHRASE_ROLES: Role[] = ['vague', 'descriptor', 'of', 'unknown', ...ORIGIN_ROLES];

/** The terms on one side of a vague term, the nearest first, up to the first source or the phrase's end. */
interface PhraseSide {
  modifiers: Term[];
  source: Term | undefined;
}

function isUnknownWord(term: Term): boolean {
  return isUnknown(term) && term.end - term.start > MAX_PREPOSITION_LENGTH;
}

/** Whether `terms[sourceIndex]` belongs to something other than the vague term `terms[index]`. */
function isOtherIngredient(terms: Term[], index: number, sourceIndex: number, modifiers: Term[]): boolean {
  const term = terms[index] as Term;
  const isSourceAfter = sourceIndex > index;
  const nextWord = modifiers.find(
    (modifier) => hasRole(modifier, ['of', 'vague']) && !isVagueTerm(modifier, ['hydrolysate']),
  );

  // "beef flavour broth": the beef is only the flavour's.
  if (modifiers.some((modifier) => isVagueTerm(modifier, ['flavouring']))) return true;
  // "foie de porc", "Schweineleber".
  const isLinked = (isSourceAfter && hasRole(nextWord, ['of'])) || terms[sourceIndex]?.start === term.start;
  if (isLinked) return false;
  // "salmon-style fish".
  if (modifiers.some(isUnknownWord)) return true;
  // "whole grain corn", "hydrolysed salmon protein".
  if (isGroupWord(term) || isVagueTerm(term, ['hydrolysate'])) return false;

  // The remaining cases are two ingredients that have lost their comma.
  if (isSourceAfter) {
    // "liver chicken fat", "starch liver chicken".
    return hasRole(terms[sourceIndex + 1], ['vague']) || (nextWord !== undefined && nextWord.start !== term.start);
  }
  // "rice natural flavor".
  if (isVagueTerm(term, ['flavouring']) && hasRole(modifiers[0], ['descriptor'])) return true;
  // "graisse de porc foie".
  const hasOwnPart = hasRole(terms[sourceIndex - 1], ['of']) && hasRole(terms[sourceIndex - 2], ['vague']);
  return hasOwnPart && !hasRole(modifiers[0], ['of']);
}

function readPhraseSide(terms: Term[], index: number, step: 1 | -1): PhraseSide {
  const modifiers: Term[] = [];
  let position = index + step;
  for (; modifiers.length < MAX_PHRASE_RADIUS && hasRole(terms[position], PHRASE_ROLES); position += step) {
    modifiers.push(terms[position] as Term);
  }
  const candidate = terms[position];
  const isOwnSource =
    isSource(candidate) &&
    candidate !== undefined &&
    !isUnknown(candidate) &&
    !isOtherIngredient(terms, index, position, modifiers);
  return { modifiers, source: isOwnSource ? candidate : undefined };
}

/** Whether `other`, a source or a narrower vague term, says what `term`, whose vague sense is `id`, is made of. */
export function specifiesVagueTerm(other: Term | undefined, term: Term, id: VagueTermId): boolean {
  // A group word does not specify another: "cereal gluten".
  if (!other || (isGroupWord(term) && isGroupWord(other))) return false;
  const { specifiedBy, narrowedBy = [] } = VAGUE_TERMS[id];
  const family = getSourceFamily(other);
  return family ? specifiedBy.includes(family) : isVagueTerm(other, narrowedBy) && !other.isNegated;
}

function isLandAnimal(term: Term | undefined): boolean {
  return term !== undefined && ['mammal', 'poultry'].includes(getSourceFamily(term) ?? '');
}

/** A conjunction joins two parts of one animal: "lamb meat and bone meal", "cœur et foie de porc". */
function sharesSource(terms: Term[], index: number): boolean {
  if (hasRole(terms[index + 1], CONJUNCTION_ROLES) && isVagueTerm(terms[index + 2], BODY_PART_IDS)) {
    const { modifiers, source } = readPhraseSide(terms, index + 2, 1);
    if (isLandAnimal(source) && modifiers.some((modifier) => hasRole(modifier, ['of']))) return true;
  }
  const [source, part, conjunction] = [terms[index - 3], terms[index - 2], terms[index - 1]];
  const isOwnWord = source?.start !== part?.start;
  return (
    !isVagueTerm(terms[index], ['meat']) &&
    hasRole(conjunction, CONJUNCTION_ROLES) &&
    isVagueTerm(part, BODY_PART_IDS) &&
    isOwnWord &&
    isLandAnimal(source)
  );
}

/** Whether the origin at `index` may describe another term, which lies in the direction `step`. */
function hasOtherHead(terms: Term[], index: number, step: 1 | -1): boolean {
  const head = readPhraseSide(terms, index, step).modifiers.find((term) => hasRole(term, ['vague', ...ORIGIN_ROLES]));
  return hasRole(head, ['vague']) && !isVagueTerm(head, ['hydrolysate']);
}

/**
 * Returns the readings of the vague term `id` under the origin on one side of it: "vegetable oil". Where commas are
 * lost, an origin between two terms can describe either, so the reading without it is returned too.
 */
function applyOrigin(
  terms: Term[],
  index: number,
  id: VagueTermId,
  { modifiers }: PhraseSide,
  step: 1 | -1,
): VagueTermId[] {
  const distance = modifiers.findIndex((modifier) => hasRole(modifier, ORIGIN_ROLES));
  const role = modifiers[distance]?.meaning.role;
  const refinedId = role === 'animalOrigin' || role === 'plantOrigin' ? VAGUE_TERMS[id].byOrigin?.[role] : undefined;
  if (!refinedId) return [];
  if (id === 'hydrolysate' || hasRole(modifiers[0], ['of'])) return [refinedId];
  if (modifiers.slice(0, distance).some((modifier) => hasRole(modifier, ['vague']))) return [];
  return hasOtherHead(terms, index + step * (distance + 1), step) ? [refinedId, id] : [refinedId];
}

/** Returns what the vague term `id` at `terms[index]` stands for: nothing if a source makes it specific. */
export function resolveVagueTerm(terms: Term[], index: number, id: VagueTermId): VagueTermId[] {
  const term = terms[index] as Term;
  const left = readPhraseSide(terms, index, -1);
  const right = readPhraseSide(terms, index, 1);
  const originIds = applyOrigin(terms, index, id, left, -1).concat(applyOrigin(terms, index, id, right, 1));

  if (VAGUE_TERMS[id].isCategory || originIds.length > 0) {
    // Like a category, "animal fat" takes a source only by an explicit link: "grasa animal de pollo".
    const linkedSource = hasRole(right.modifiers.at(-1), ['of']) ? right.source : undefined;
    const ids = originIds.length > 0 ? originIds : [id];
    return ids.filter((categoryId) => !specifiesVagueTerm(linkedSource, term, categoryId));
  }
  const neighbors = [left.source, right.source, ...left.modifiers, ...right.modifiers];
  if (neighbors.some((other) => specifiesVagueTerm(other, term, id))) return [];
  return BODY_PART_IDS.includes(id) && sharesSource(terms, index) ? [] : [id];
}

/** Returns what an origin stands for whose own phrase has no substance: "animal and vegetable fats", "vegetable". */
export function resolveOrigin(terms: Term[], index: number, role: 'animalOrigin' | 'plantOrigin'): VagueTermId[] {
  const [left, right] = [readPhraseSide(terms, index, -1), readPhraseSide(terms, index, 1)];
  const phrase = terms.slice(Math.max(0, index - left.modifiers.length - 1), index + right.modifiers.length + 2);
  if (phrase.some((term) => isSubstance(term) || hasRole(term, PROSE_ROLES))) return [];

  const nearbyTerms = terms.slice(Math.max(0, index - MAX_PHRASE_RADIUS), index + MAX_PHRASE_RADIUS);
  const hasOtherOrigin = nearbyTerms.some((term) => hasRole(term, ORIGIN_ROLES) && term.meaning.role !== role);
  const sharedIds = nearbyTerms.flatMap(({ meaning }) =>
    meaning.role === 'vague' ? (VAGUE_TERMS[meaning.id].byOrigin?.[role] ?? []) : [],
  );
  if (hasOtherOrigin && sharedIds.length > 0) return sharedIds;
  if (role === 'animalOrigin') return ['animalDerivatives'];
  return phrase.some(isUnknown) ? ['vegetableDerivatives'] : ['vegetables'];
}
