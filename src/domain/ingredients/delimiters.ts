import { createSegment } from './split';
import {
  AMOUNT_ROLES,
  containsRole,
  hasLineBreakBetween,
  hasRole,
  HEADING_ROLES,
  isSubstance,
  isVagueTerm,
  PROSE_ROLES,
} from './terms';
import type { Role } from './terms';
import type { Delimiter, Segment, Term } from './types';

/** A line that ends in one of these continues on the next. */
const OPEN_ENDED_ROLES: Role[] = ['and', 'or', 'with', 'of', 'consistingOf', 'negation', 'qualifier', 'trace'];
const SENTENCE_ROLES: Role[] = [...PROSE_ROLES, 'negation', 'negationSuffix', 'trace'];
const SPLITTING_ROLES: Role[] = [...HEADING_ROLES, ...SENTENCE_ROLES, 'constituent', 'with'];
const CAPITAL_PATTERN = /[A-ZÀ-Þ]/;

/** Tells "Ingredients: lamb" from "made with natural ingredients" and "no artificial additives". */
function isHeading(terms: Term[], index: number, isBeforeColon: boolean): boolean {
  const [previous, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  if (!hasRole(term, HEADING_ROLES) || hasRole(previous, OPEN_ENDED_ROLES)) return false;
  if (previous?.start === term?.start || next?.start === term?.start) return false;
  if (!hasRole(term, ['listHeading'])) return !hasRole(next, PROSE_ROLES);
  if (!next) return isBeforeColon || !previous;
  const firstItem = hasRole(next, ['descriptor', ...AMOUNT_ROLES]) ? terms[index + 2] : next;
  return isSubstance(firstItem) || (!previous && isBeforeColon);
}

/** Returns the delimiter that is missing before `terms[index]`, if any. */
function findMissingDelimiter(terms: Term[], index: number, isBeforeColon: boolean): Delimiter | undefined {
  if (isHeading(terms, index, isBeforeColon)) return 'sentenceEnd';
  if (isHeading(terms, index - 1, isBeforeColon)) return 'colon';
  const startsWord = terms[index - 1]?.start !== terms[index]?.start;
  return startsWord && hasRole(terms[index], ['constituent']) ? 'comma' : undefined;
}

/** Whether a new sentence starts at `term`: "meat and animal derivatives" after a title, or a capital on a new line. */
function isSentenceBoundary(previous: Term, term: Term, hasSentence: boolean, text: string): boolean {
  if (hasRole(previous, OPEN_ENDED_ROLES) || previous.start === term.start) return false;
  const isCapitalized = CAPITAL_PATTERN.test(text.charAt(term.start));
  if (isVagueTerm(term, ['animalDerivatives'])) return hasSentence || isCapitalized;
  return hasSentence && isCapitalized && hasLineBreakBetween(text, previous, term);
}

function splitSegment(segment: Segment, isBeforeColon: boolean, text: string): Segment[] {
  const { terms } = segment;
  const hasSentence = terms.some((term) => hasRole(term, SENTENCE_ROLES));
  const pieces: Segment[] = [];

  terms.forEach((term, index) => {
    const previous = terms[index - 1];
    let delimiter = previous ? findMissingDelimiter(terms, index, isBeforeColon) : segment.delimiter;
    if (previous && isSentenceBoundary(previous, term, hasSentence, text)) delimiter ??= 'sentenceEnd';
    if (delimiter) pieces.push(createSegment(term, delimiter, segment.depth, segment.parent));

    const piece = pieces[pieces.length - 1] as Segment;
    piece.terms.push(term);
    piece.end = term.end;
  });
  return pieces.length === 1 ? [segment] : pieces;
}

/** Splits where a label's layout, and not its punctuation, set a heading or a sentence apart from the list. */
export function restoreDelimiters(segments: Segment[], text: string): Segment[] {
  const restored: Segment[] = [];
  segments.forEach((segment, index) => {
    const isBeforeColon = segments[index + 1]?.delimiter === 'colon';
    if (containsRole(segment, SPLITTING_ROLES)) restored.push(...splitSegment(segment, isBeforeColon, text));
    else restored.push(segment);
  });
  return restored;
}
