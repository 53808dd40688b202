import { getHeadingRole } from './headings';
import {
  AMOUNT_ROLES,
  containsRole,
  hasRole,
  isFood,
  isSubstance,
  isUnknown,
  isVagueTerm,
  ORIGIN_ROLES,
  PROSE_ROLES,
} from './terms';
import type { Role } from './terms';
import type { Section, Segment, Term } from './types';
import type { VagueTermId } from '../vocabulary/vagueTerms';

const SECTIONS_BY_HEADING: Partial<Record<Role, Section>> = {
  listHeading: 'list',
  additivesHeading: 'additives',
  analysisHeading: 'analysis',
};
const NUTRIENT_IDS: VagueTermId[] = ['protein', 'fibre', 'fat', 'oil', 'oilsAndFats', 'starch'];
const MIN_PROSE_UNKNOWN_WORD_COUNT = 4;

/** Whether `term` can be an analytical constituent as well as an ingredient. */
export function isNutrient(term: Term): boolean {
  return isVagueTerm(term, NUTRIENT_IDS);
}

function isClaimed({ isNegated, isTrace }: Term): boolean {
  return isNegated || isTrace;
}

function hasIngredient({ terms }: Segment): boolean {
  return terms.some(
    (term) =>
      ((isFood(term) && !isNutrient(term)) || hasRole(term, ORIGIN_ROLES)) && !isClaimed(term) && !isUnknown(term),
  );
}

/** "crude ash", "moisture 80%", "protein: 10%". Fat alone can be an ingredient, so it starts nothing. */
function startsAnalysis(segment: Segment, next: Segment | undefined): boolean {
  const { terms } = segment;
  if (containsRole(segment, ['constituent'])) return !hasIngredient(segment);
  const wordIndex = terms.findIndex((term) => !hasRole(term, AMOUNT_ROLES));
  if (!isVagueTerm(terms[wordIndex], ['protein']) || hasIngredient(segment)) return false;
  const followingTerm = terms[wordIndex + 1];
  return followingTerm ? hasRole(followingTerm, AMOUNT_ROLES) : wordIndex > 0 || hasRole(next?.terms[0], AMOUNT_ROLES);
}

/** Whether a sentence that starts with `segment` is marketing text, an instruction, a claim or a recipe's title. */
function startsProse(segment: Segment, next: Segment | undefined): boolean {
  const { terms } = segment;
  if (containsRole(segment, PROSE_ROLES) || hasRole(terms[0], ['with'])) return true;
  if (terms.some((term) => isSubstance(term) && !isClaimed(term) && !isUnknown(term)))
    return terms.filter(isUnknown).length >= MIN_PROSE_UNKNOWN_WORD_COUNT;
  const isTitle = next?.delimiter === 'colon' && !next.terms.every((term) => hasRole(term, AMOUNT_ROLES));
  return isTitle || terms.some(isClaimed) || terms.length >= MIN_PROSE_UNKNOWN_WORD_COUNT;
}

function selectSection(
  current: Section,
  previous: Segment | undefined,
  segment: Segment,
  next: Segment | undefined,
): Section {
  const headingRole = getHeadingRole(segment);
  if (headingRole) return SECTIONS_BY_HEADING[headingRole] ?? current;
  if (startsAnalysis(segment, next)) return 'analysis';
  if (getHeadingRole(previous)) return current;

  const startsSentence = segment.depth === 0 && (segment.delimiter === 'sentenceEnd' || segment.delimiter === 'colon');
  const isProseOnly = containsRole(segment, PROSE_ROLES) && !segment.terms.some(isSubstance);
  switch (current) {
    case 'list':
      return (startsSentence || next?.delimiter === 'colon') && startsProse(segment, next) ? 'prose' : current;
    case 'prose': {
      const followsClaim =
        previous?.terms.some(({ isNegated }) => isNegated) === true && !containsRole(previous, PROSE_ROLES);
      return (startsSentence || followsClaim) && !startsProse(segment, next) ? 'list' : current;
    }
    case 'additives':
      if (segment.delimiter !== 'sentenceEnd' && next?.delimiter !== 'colon') return current;
      if (!hasIngredient(segment) && !isProseOnly) return current;
      if (startsProse(segment, next)) return 'prose';
      return segment.delimiter === 'sentenceEnd' && !containsRole(segment, ['additive', 'unit']) ? 'list' : current;
    case 'analysis':
      if (!hasIngredient(segment) && !(isProseOnly && startsSentence)) return current;
      return startsProse(segment, next) ? 'prose' : 'list';
  }
}

/** Sets the `section` of each segment. A section that starts within a bracket ends with it. */
export function assignSections(segments: Segment[]): void {
  const openSections: { depth: number; section: Section }[] = [];
  segments.forEach((segment, index) => {
    while ((openSections[openSections.length - 1]?.depth ?? 0) > segment.depth) openSections.pop();
    const current = openSections[openSections.length - 1]?.section ?? 'list';
    segment.section = selectSection(current, segments[index - 1], segment, segments[index + 1]);
    if (segment.section !== current) openSections.push({ depth: segment.depth, section: segment.section });
  });
}
