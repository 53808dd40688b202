import {
  CONJUNCTION_ROLES,
  containsRole,
  hasRole,
  HEADING_ROLES,
  isFood,
  isGroupWord,
  isSource,
  isSubstance,
  ORIGIN_ROLES,
} from './terms';
import type { Role } from './terms';
import type { Segment, Term } from './types';

/** The objects that follow a negation within one segment. */
interface Enumeration {
  terms: Term[];
  lastConjunction: Role | null;
  reachesSegmentEnd: boolean;
}

/** Where a food that is present precedes a negation. The nearer it is, the less the negation covers. */
interface PrecedingFood {
  isInSegment: boolean;
  isInSentence: boolean;
  isInText: boolean;
}

const OBJECT_PREFIX_ROLES: Role[] = ['qualifier', 'of', ...ORIGIN_ROLES];
const OBJECT_SUFFIX_ROLES: Role[] = ['qualifier', ...ORIGIN_ROLES];
const NON_SUBSTANCE_OBJECT_ROLES: Role[] = ['unknown', 'prose', 'additivesHeading', 'listHeading'];
const CLAIM_ROLES: Role[] = ['negation', 'negationSuffix', 'trace'];
const SUFFIX_GAP_PATTERN = /^[-\u2010\u2011]? ?$/;
const MAX_DENIAL_DISTANCE = 3;
const OMITTED_SUFFIX_PATTERN = /^-[\s,/]/;

/** Returns the index after the one object that starts at `start` ("added soy", "farine de blé"), or `start`. */
function findObjectEnd(terms: Term[], start: number, canHaveSource: boolean): number {
  let index = start;
  while (hasRole(terms[index], OBJECT_PREFIX_ROLES)) index += 1;
  const head = terms[index];
  if (!head || !(isSubstance(head) || hasRole(head, NON_SUBSTANCE_OBJECT_ROLES))) return start;
  while (terms[index]?.start === head.start) index += 1;
  if (isSource(head) && terms[index]?.meaning.id === 'gluten') index += 1;
  if (terms[index]?.meaning.id === 'derivatives') index += 1;
  if (canHaveSource && hasRole(terms[index], ['of']) && isFood(terms[index + 1])) index += 2;
  while (hasRole(terms[index], OBJECT_SUFFIX_ROLES)) index += 1;
  // What has a declared share is present.
  return hasRole(terms[index], ['percentage']) ? start : index;
}

/** After the first object, another counts only if nothing describes it: "no soy and chicken 40%" leaves the chicken. */
function readEnumeration(terms: Term[], start: number, conjunctionRoles: Role[], canHaveSource: boolean): Enumeration {
  let end = findObjectEnd(terms, start, canHaveSource);
  let lastConjunction: Role | null = null;
  while (end > start && hasRole(terms[end], conjunctionRoles)) {
    const nextEnd = findObjectEnd(terms, end + 1, canHaveSource);
    const isBare = nextEnd === terms.length || hasRole(terms[nextEnd], CONJUNCTION_ROLES);
    if (nextEnd === end + 1 || !(isBare || hasRole(terms[end], ['or']))) break;
    lastConjunction = terms[end]?.meaning.role ?? null;
    end = nextEnd;
  }
  return { terms: terms.slice(start, end), lastConjunction, reachesSegmentEnd: end === terms.length };
}

/**
 * Returns the objects in the segments from `startIndex` on: "no soy, dairy or wheat". A conjunction must close them,
 * because "no added sugar, chicken, rice" is an ingredient list. After "Free from:" the sentence's end closes them.
 */
function readContinuation(
  segments: Segment[],
  startIndex: number,
  conjunctionRoles: Role[],
  isAfterColon: boolean,
): Term[] {
  const objects: Term[] = [];
  for (let index = startIndex; index < segments.length; index += 1) {
    const { terms, delimiter, depth } = segments[index] as Segment;
    if (delimiter === 'sentenceEnd') break;
    const expectedDelimiter = isAfterColon && index === startIndex ? 'colon' : 'comma';
    if (delimiter !== expectedDelimiter || depth !== segments[index - 1]?.depth) return [];
    const hasSerialComma = hasRole(terms[0], conjunctionRoles);
    const enumeration = readEnumeration(terms, hasSerialComma ? 1 : 0, conjunctionRoles, true);
    if (!enumeration.reachesSegmentEnd && enumeration.lastConjunction !== 'or') return [];
    objects.push(...enumeration.terms);
    const next = segments[index + 1];
    if ((hasSerialComma || enumeration.lastConjunction) && !hasRole(next?.terms[0], ['or'])) {
      return next?.delimiter === 'comma' && !containsRole(next, ['negation', 'negationSuffix', 'prose']) ? [] : objects;
    }
  }
  return isAfterColon ? objects : [];
}

function isDenied(terms: Term[], negationIndex: number): boolean {
  return terms
    .slice(Math.max(0, negationIndex - MAX_DENIAL_DISTANCE), negationIndex)
    .some((term) => hasRole(term, ['denial']));
}

function negateTerms(terms: Term[]): void {
  for (const term of terms) term.isNegated = true;
}

/** Returns what the negation at `segments[segmentIndex].terms[termIndex]` declares absent. */
function findNegatedTerms(segments: Segment[], segmentIndex: number, termIndex: number, food: PrecedingFood): Term[] {
  const { terms } = segments[segmentIndex] as Segment;
  // After a food, "and" ends the negation: "chicken without bones and rice".
  const conjunctionRoles: Role[] = food.isInSegment ? ['or'] : CONJUNCTION_ROLES;
  const enumeration = readEnumeration(terms, termIndex + 1, conjunctionRoles, !food.isInSegment);
  if (!enumeration.reachesSegmentEnd || food.isInSentence) return enumeration.terms;

  // Before the list, "no grain, chicken and rice" may be the list itself.
  const closingRoles: Role[] = food.isInText ? CONJUNCTION_ROLES : ['or'];
  const isAfterColon = enumeration.terms.length === 0;
  return enumeration.terms.concat(readContinuation(segments, segmentIndex + 1, closingRoles, isAfterColon));
}

/** "no added soy", "ohne Huhn". */
function markPrefixNegations(segments: Segment[]): void {
  let food: PrecedingFood = { isInSegment: false, isInSentence: false, isInText: false };
  segments.forEach(({ terms, delimiter }, segmentIndex) => {
    food.isInSegment = false;
    if (delimiter === 'sentenceEnd') food.isInSentence = false;
    terms.forEach((term, termIndex) => {
      if (isFood(term) && !term.isNegated) food = { isInSegment: true, isInSentence: true, isInText: true };
      if (term.meaning.role === 'negation' && !isDenied(terms, termIndex)) {
        negateTerms(findNegatedTerms(segments, segmentIndex, termIndex, food));
      }
    });
  });
}

/** "wheat-free", "getreidefrei", "mais-, soja- und glutenfrei"; but not "chicken free roaming". */
function markSuffixNegations(terms: Term[], text: string): void {
  terms.forEach((suffix, suffixIndex) => {
    if (suffix.meaning.role !== 'negationSuffix' || isDenied(terms, suffixIndex)) return;
    const [object, next] = [terms[suffixIndex - 1], terms[suffixIndex + 1]];
    if (!object || next?.start === suffix.start) return;
    const gap = text.slice(object.end, suffix.start);
    const describesObject =
      next?.start === suffix.end + 1 && hasRole(next, ['unknown', 'descriptor']) && !isGroupWord(object);
    if (!SUFFIX_GAP_PATTERN.test(gap) || (gap === ' ' && describesObject)) return;

    for (let index = suffixIndex - 1; index >= 0; index -= 1) {
      const term = terms[index] as Term;
      if (term.meaning.role === 'negationSuffix') break;
      const sharesSuffix = OMITTED_SUFFIX_PATTERN.test(text.slice(term.end, term.end + 2));
      if (term.start === object.start || sharesSuffix) term.isNegated = true;
      else if (!hasRole(term, CONJUNCTION_ROLES)) break;
    }
  });
}

/** A whole sentence of the form "Wheat and soy free". */
function markSharedSuffix({ terms, delimiter }: Segment): void {
  if (delimiter !== 'sentenceEnd' || !hasRole(terms[terms.length - 1], ['negationSuffix'])) return;
  const objects = terms.slice(0, -1);
  const isEnumeration = objects.every((term, index) =>
    index % 2 === 0 ? isSubstance(term) : hasRole(term, CONJUNCTION_ROLES),
  );
  if (isEnumeration) negateTerms(objects);
}

/** A trace statement runs to the end of its sentence or bracket. */
function markTraces(segments: Segment[]): void {
  let traceDepth = Infinity;
  for (const { terms, delimiter, depth } of segments) {
    if (delimiter === 'sentenceEnd' || depth < traceDepth) traceDepth = Infinity;
    for (const term of terms) {
      if (hasRole(term, HEADING_ROLES) && terms.length === 1) traceDepth = Infinity;
      if (term.meaning.role === 'trace') traceDepth = Math.min(traceDepth, depth);
      term.isTrace = depth >= traceDepth;
    }
  }
}

/** Sets `isNegated` on the terms in claims of absence, and `isTrace` on those in trace statements. */
export function markClaims(segments: Segment[], text: string): void {
  const claims = segments.filter((segment) => containsRole(segment, CLAIM_ROLES));
  if (claims.length === 0) return;
  markSuffixNegations(
    segments.flatMap(({ terms }) => terms),
    text,
  );
  claims.forEach(markSharedSuffix);
  markPrefixNegations(segments);
  markTraces(segments);
}
