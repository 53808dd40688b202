import { BODY_PART_IDS } from './phrases';
import { containsRole, isSource, isSubstance, isVagueTerm, ORIGIN_ROLES } from './terms';
import type { Segment, Term } from './types';

/** The end of the text before a word whose first part is omitted: "Rinderherz, -leber und -lunge". */
const OMITTED_PREFIX_PATTERN = /(?:, ?- ?|[^\s,] -|\/-)$/;
const OMITTED_PREFIX_LENGTH = 4;

function isOwner(term: Term): boolean {
  return (isSource(term) || isVagueTerm(term, ['game'])) && !term.isNegated && term.guess?.kind !== 'misspelling';
}

/** Returns the food that `segment` is. A dish such as "chunks with beef" or "beef flavour" is not its food. */
function findSubject(segment: Segment): Term | undefined {
  const isDish =
    containsRole(segment, ['with', 'prose']) || segment.terms.some((term) => isVagueTerm(term, ['flavouring']));
  return isDish ? undefined : segment.terms.findLast(isOwner);
}

function listsOnlyBodyParts(segment: Segment): boolean {
  return (
    !containsRole(segment, ORIGIN_ROLES) &&
    segment.terms.every((term) => !isSubstance(term) || isVagueTerm(term, BODY_PART_IDS))
  );
}

/**
 * Returns, for each term that is listed under a food, that food: "beef (heart, liver)", "beef: heart, liver",
 * "Rind bestehend aus Herz, Leber", "Rinderherz, -leber".
 */
export function findOwners(segments: Segment[], text: string): Map<Term, Term> {
  const ownersByTerm = new Map<Term, Term>();
  const subjectsBySegment = new Map<Segment, Term>();
  let enumerationOwner: Term | undefined;
  let compoundOwner: Term | undefined;

  segments.forEach((segment, index) => {
    const { terms, parent, delimiter } = segment;
    const previous = segments[index - 1];
    const bracketOwner = parent ? subjectsBySegment.get(parent) : undefined;
    if (delimiter === 'colon' && previous) enumerationOwner = subjectsBySegment.get(previous);
    if (delimiter === 'sentenceEnd' || segment.depth < (previous?.depth ?? 0)) enumerationOwner = undefined;
    if (enumerationOwner && !listsOnlyBodyParts(segment)) enumerationOwner = undefined;
    const hasOwner = terms.some(isOwner);
    if (!hasOwner && !bracketOwner && !enumerationOwner && !compoundOwner) return;
    const subject = hasOwner ? findSubject(segment) : bracketOwner;
    if (subject) subjectsBySegment.set(segment, subject);

    terms.forEach((term, termIndex) => {
      if (term.meaning.role === 'consistingOf') enumerationOwner = subject;
      const hasOmittedPrefix =
        compoundOwner !== undefined &&
        OMITTED_PREFIX_PATTERN.test(text.slice(Math.max(0, term.start - OMITTED_PREFIX_LENGTH), term.start));
      const owner = hasOmittedPrefix ? compoundOwner : (enumerationOwner ?? bracketOwner);
      if (owner && owner !== term) ownersByTerm.set(term, owner);
      if (isOwner(term)) compoundOwner = terms[termIndex + 1]?.start === term.start ? term : undefined;
      else if (isSubstance(term) && !hasOmittedPrefix && term.start !== compoundOwner?.start) compoundOwner = undefined;
    });
  });
  return ownersByTerm;
}
