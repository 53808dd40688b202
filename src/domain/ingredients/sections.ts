import {
  AMOUNT_ROLES,
  containsRole,
  getHeadingRole,
  hasRole,
  HEADING_ROLES,
  isAsserted,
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
const MIN_PROSE_WORD_COUNT = 4;
const MAX_TITLE_SEGMENT_COUNT = 3;
const NON_TITLE_ROLES: Role[] = ['percentage', 'additive', ...HEADING_ROLES];

/** Whether `term` can be an analytical constituent as well as an ingredient. */
export function isNutrient(term: Term): boolean {
  return isVagueTerm(term, NUTRIENT_IDS);
}

/** Whether `segment` has a food that cannot be an analytical constituent. */
export function hasIngredient({ terms }: Segment): boolean {
  return terms.some((term) => ((isFood(term) && !isNutrient(term)) || hasRole(term, ORIGIN_ROLES)) && isAsserted(term));
}

function hasAmount(segment: Segment, next: Segment | undefined): boolean {
  return containsRole(segment, AMOUNT_ROLES) || hasRole(next?.terms[0], AMOUNT_ROLES);
}

/** "protein 10%", "10% protein", "protein: 10%". */
function isAmountOf(id: VagueTermId, { terms }: Segment, next: Segment | undefined): boolean {
  const wordIndex = terms.findIndex((term) => !hasRole(term, AMOUNT_ROLES));
  if (!isVagueTerm(terms[wordIndex], [id])) return false;
  const followingTerm = terms[wordIndex + 1];
  return followingTerm ? hasRole(followingTerm, AMOUNT_ROLES) : wordIndex > 0 || hasRole(next?.terms[0], AMOUNT_ROLES);
}

function startsAnalysis(segment: Segment, next: Segment | undefined): boolean {
  if (!containsRole(segment, ['constituent', 'vague'])) return false;
  const isConstituent = containsRole(segment, ['constituent']) || isAmountOf('protein', segment, next);
  // Fat can be an ingredient, so it needs a constituent after it.
  const isLeadingFat =
    next?.delimiter === 'comma' && isAmountOf('fat', segment, next) && startsAnalysis(next, undefined);
  return (isConstituent || isLeadingFat) && !hasIngredient(segment);
}

/** Whether a sentence that starts with `segment` is marketing text, an instruction, a claim or a recipe's title. */
function startsProse(segment: Segment, next: Segment | undefined): boolean {
  const { terms } = segment;
  if (containsRole(segment, PROSE_ROLES) || hasRole(terms[0], ['with'])) return true;
  const isTitle = next?.delimiter === 'colon' && !next.terms.every((term) => hasRole(term, AMOUNT_ROLES));
  if (terms.some((term) => isSubstance(term) && isAsserted(term))) {
    return (isTitle && containsRole(segment, ['with'])) || terms.filter(isUnknown).length >= MIN_PROSE_WORD_COUNT;
  }
  const isClaim = terms.some(({ isNegated, isTrace }) => isNegated || isTrace);
  return (
    isTitle ||
    isClaim ||
    containsRole(segment, ['listHeading']) ||
    (terms.length >= MIN_PROSE_WORD_COUNT && terms.some(isUnknown))
  );
}

/** Whether a recipe's title with commas starts at `index`: "Fillets with tuna, carrots and peas: tuna, water". */
function startsLongTitle(segments: Segment[], index: number): boolean {
  if (segments[index]?.delimiter !== 'sentenceEnd') return false;
  const following = segments.slice(index + 1, index + 1 + MAX_TITLE_SEGMENT_COUNT);
  const commaCount = following.findIndex(({ delimiter }) => delimiter !== 'comma');
  const firstEntry = following[commaCount];
  if (commaCount === 0 || firstEntry?.delimiter !== 'colon' || !hasIngredient(firstEntry)) return false;
  const title = segments.slice(index, index + 1 + commaCount);
  return (
    title.some((segment) => containsRole(segment, ['with'])) &&
    title.some((segment) => containsRole(segment, ['and'])) &&
    !title.some((segment) => containsRole(segment, NON_TITLE_ROLES))
  );
}

function classifySentence(segment: Segment, next: Segment | undefined): Section {
  return startsProse(segment, next) ? 'prose' : 'list';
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
  if (segment.depth > 0 && current !== 'analysis') return current;

  const isBeforeColon = next?.delimiter === 'colon';
  const startsSentence = segment.delimiter === 'sentenceEnd' || segment.delimiter === 'colon';
  switch (current) {
    case 'list':
      return isBeforeColon || (startsSentence && !getHeadingRole(previous)) ? classifySentence(segment, next) : current;
    case 'prose': {
      const followsClaim =
        previous?.terms.some(({ isNegated }) => isNegated) === true && !containsRole(previous, PROSE_ROLES);
      return startsSentence || followsClaim || isVagueTerm(segment.terms[0], ['animalDerivatives'])
        ? classifySentence(segment, next)
        : current;
    }
    case 'additives': {
      if (segment.delimiter !== 'sentenceEnd' && !isBeforeColon) return current;
      if (containsRole(segment, ['additive']) || hasRole(next?.terms[0], ['number'])) return current;
      return hasIngredient(segment) || containsRole(segment, PROSE_ROLES) ? classifySentence(segment, next) : current;
    }
    case 'analysis': {
      const isListedNutrient = isVagueTerm(segment.terms[0], ['oilsAndFats', 'starch']) && !hasAmount(segment, next);
      const isOtherText =
        isListedNutrient || hasIngredient(segment) || (startsSentence && containsRole(segment, PROSE_ROLES));
      return isOtherText ? classifySentence(segment, next) : current;
    }
  }
}

/** Sets the `section` of each segment. A section that starts within a bracket ends with it. */
export function assignSections(segments: Segment[]): void {
  const openSections: { depth: number; section: Section }[] = [];
  segments.forEach((segment, index) => {
    while ((openSections[openSections.length - 1]?.depth ?? 0) > segment.depth) openSections.pop();
    const current = openSections[openSections.length - 1]?.section ?? 'list';
    segment.section = startsLongTitle(segments, index)
      ? 'prose'
      : selectSection(current, segments[index - 1], segment, segments[index + 1]);
    if (segment.section !== current) openSections.push({ depth: segment.depth, section: segment.section });
  });
}
