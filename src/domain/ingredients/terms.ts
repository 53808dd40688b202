import type { Segment, Term } from './types';
import { CATALOGUE } from '../vocabulary/catalogue';
import type { AllergenFamily } from '../vocabulary/catalogue';
import type { Meaning } from '../vocabulary/types';
import { VAGUE_TERM_IDS_BY_GROUP } from '../vocabulary/vagueTerms';
import type { VagueTermId } from '../vocabulary/vagueTerms';

export type Role = Meaning['role'];

export const AMOUNT_ROLES: Role[] = ['number', 'percentage', 'unit', 'abbreviation'];
export const CONJUNCTION_ROLES: Role[] = ['and', 'or'];
export const HEADING_ROLES: Role[] = ['listHeading', 'additivesHeading', 'analysisHeading'];
export const ORIGIN_ROLES: Role[] = ['animalOrigin', 'plantOrigin'];
export const PROSE_ROLES: Role[] = ['prose', 'healthClaim'];
const PURE_SUBSTANCE_ROLES: Role[] = ['material', 'sugar', 'additive'];

export function hasRole(term: Term | undefined, roles: Role[]): boolean {
  return term !== undefined && roles.includes(term.meaning.role);
}

export function containsRole({ terms }: Segment, roles: Role[]): boolean {
  for (const { meaning } of terms) {
    if (roles.includes(meaning.role)) return true;
  }
  return false;
}

export function hasForeignWord(segments: Segment[]): boolean {
  return segments.some((segment) => containsRole(segment, ['foreign']));
}

export function isVagueTerm(term: Term | undefined, ids: VagueTermId[]): boolean {
  return term?.meaning.role === 'vague' && ids.includes(term.meaning.id);
}

/** Returns the family of the animal or plant that `term` names, or undefined if it names none. */
export function getSourceFamily({ meaning }: Term): AllergenFamily | undefined {
  switch (meaning.role) {
    case 'allergen':
      return CATALOGUE[meaning.id].family;
    case 'otherMeat':
      return 'mammal';
    case 'otherFish':
      return 'fish';
    case 'otherShellfish':
      return 'shellfish';
    case 'plant':
    case 'toxin':
      return 'other';
    default:
      return undefined;
  }
}

/** Whether `term` names a mammal, a bird or a fish. */
export function isMeatSource(term: Term): boolean {
  const family = getSourceFamily(term);
  return family === 'mammal' || family === 'poultry' || family === 'fish';
}

export function isSource(term: Term | undefined): boolean {
  return term !== undefined && getSourceFamily(term) !== undefined;
}

/** Whether `term` is a source or a vague term. */
export function isFood(term: Term | undefined): boolean {
  return isSource(term) || term?.meaning.role === 'vague';
}

/** Whether `term` is a food, or a pure substance such as salt or a vitamin. */
export function isSubstance(term: Term | undefined): boolean {
  return isFood(term) || hasRole(term, PURE_SUBSTANCE_ROLES);
}

export function isUnknown({ meaning, guess }: Term): boolean {
  return (
    meaning.role === 'unknown' || meaning.role === 'foreign' || (guess?.isWeak === true && guess.kind === 'misspelling')
  );
}

export function hasLineBreakBetween(text: string, first: Term, second: Term): boolean {
  return text.slice(first.end, second.start).includes('\n');
}

/** Whether `term` names a group allergen, such as "fish" or "cereals". */
export function isGroupWord({ meaning }: Term): boolean {
  return meaning.role === 'allergen' && VAGUE_TERM_IDS_BY_GROUP[meaning.id] !== undefined;
}

/** Returns the role of the heading that `segment` is, or undefined. */
export function getHeadingRole(segment: Segment | undefined): Role | undefined {
  const term = segment?.terms.length === 1 ? segment.terms[0] : undefined;
  return hasRole(term, HEADING_ROLES) && !term?.isNegated ? term?.meaning.role : undefined;
}

/** Whether `term` is certain and present: not a doubtful guess, not negated and not a trace. */
export function isAsserted(term: Term): boolean {
  return !term.isNegated && !term.isTrace && !isUnknown(term);
}

export function isPercentage(term: Term): boolean {
  return term.meaning.role === 'percentage';
}

export function parsePercentage({ start, end }: Term, text: string): number {
  return parseFloat(text.slice(start, end).replace(',', '.'));
}
