import { AMOUNT_ROLES, hasRole, HEADING_ROLES, isSubstance, PROSE_ROLES } from './terms';
import type { Role } from './terms';
import type { Delimiter, Segment, Term, Token } from './types';

const HEADING_SUFFIX_ROLES: Role[] = [...AMOUNT_ROLES, 'descriptor', 'and'];

/** Tells "Ingredients: lamb" from "made with natural ingredients" and "no artificial additives". */
function isHeading(terms: Term[], index: number, isBeforeColon: boolean): boolean {
  const [previous, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  if (!hasRole(term, HEADING_ROLES) || hasRole(previous, ['negation', 'qualifier'])) return false;
  if (previous?.start === term?.start || next?.start === term?.start) return false;
  if (!hasRole(term, ['listHeading'])) return !hasRole(next, PROSE_ROLES);
  if (!next) return isBeforeColon || !previous;
  return isSubstance(next) || hasRole(next, ['percentage']) || (!previous && hasRole(next, HEADING_SUFFIX_ROLES));
}

/** Returns the delimiter that is missing before `terms[index]`, if any. */
function findMissingDelimiter(terms: Term[], index: number, isBeforeColon: boolean): Delimiter | undefined {
  if (isHeading(terms, index, isBeforeColon)) return 'sentenceEnd';
  if (isHeading(terms, index - 1, isBeforeColon)) return 'colon';
  const startsWord = terms[index - 1]?.start !== terms[index]?.start;
  return startsWord && hasRole(terms[index], ['constituent']) ? 'comma' : undefined;
}

function splitAtHeadings(segment: Segment, isBeforeColon: boolean): Segment[] {
  const { terms, tokens } = segment;
  const pieces: Segment[] = [];
  let tokenIndex = 0;
  terms.forEach((term, index) => {
    const delimiter = index === 0 ? segment.delimiter : findMissingDelimiter(terms, index, isBeforeColon);
    if (delimiter) pieces.push({ ...segment, start: term.start, terms: [], tokens: [], delimiter });
    const piece = pieces[pieces.length - 1] as Segment;
    piece.terms.push(term);
    piece.end = term.end;
    for (; (tokens[tokenIndex]?.end ?? Infinity) <= term.end; tokenIndex += 1)
      piece.tokens.push(tokens[tokenIndex] as Token);
  });
  return pieces.length === 1 ? [segment] : pieces;
}

/** Gives each heading a segment of its own, because labels often print one without punctuation around it. */
export function isolateHeadings(segments: Segment[]): Segment[] {
  const isolated: Segment[] = [];
  segments.forEach((segment, index) => {
    const canSplit =
      segment.terms.length > 1 &&
      segment.terms.some((term) => hasRole(term, HEADING_ROLES) || term.meaning.role === 'constituent');
    if (canSplit) isolated.push(...splitAtHeadings(segment, segments[index + 1]?.delimiter === 'colon'));
    else isolated.push(segment);
  });
  return isolated;
}

/** Returns the role of the heading that `segment` is, or undefined. */
export function getHeadingRole(segment: Segment | undefined): Role | undefined {
  const term = segment?.terms.length === 1 ? segment.terms[0] : undefined;
  return hasRole(term, HEADING_ROLES) && !term?.isNegated ? term?.meaning.role : undefined;
}
