import { findOwners } from './parts';
import { resolveOrigin, resolveVagueTerm, specifiesVagueTerm } from './phrases';
import { isNutrient } from './sections';
import { containsRole, hasRole, isSubstance, ORIGIN_ROLES, PROSE_ROLES } from './terms';
import type { Role } from './terms';
import type { Mention, Segment, Term } from './types';
import type { AllergenId } from '../vocabulary/catalogue';
import { VAGUE_TERM_IDS_BY_GROUP, VAGUE_TERMS } from '../vocabulary/vagueTerms';
import type { VagueTermId } from '../vocabulary/vagueTerms';

interface Context {
  segment: Segment;
  ownersByTerm: Map<Term, Term>;
  isHealthClaim: boolean;
  hasProseWord: boolean;
  hasWithWord: boolean;
  substanceCount: number;
}

const MENTION_ROLES: Role[] = ['allergen', 'vague', 'otherFish', 'otherShellfish', ...ORIGIN_ROLES];

/** In prose these describe the food ("low in fat") and name no ingredient. */
const PROSE_NOUN_IDS: VagueTermId[] = ['fat', 'oil', 'bran', 'flavouring'];
/** In a health claim these are the pet's own: "for a healthy heart". */
const HEALTH_CLAIM_NOUN_IDS: VagueTermId[] = ['organ', 'tissue', 'fat'];

function getNamedAllergenId({ meaning }: Term): AllergenId | undefined {
  if (meaning.role === 'otherFish') return 'fish';
  if (meaning.role === 'otherShellfish') return 'shellfish';
  return meaning.role === 'allergen' ? meaning.id : undefined;
}

/** Whether the vague term `id`, at `index` in its segment, means an ingredient there. */
function isIngredientUse(id: VagueTermId, term: Term, index: number, context: Context): boolean {
  const { segment, isHealthClaim, hasProseWord, hasWithWord, substanceCount } = context;
  if (VAGUE_TERMS[id].isGeneric) {
    return segment.section === 'list' && segment.depth === 0 && substanceCount === 1 && !hasProseWord && !hasWithWord;
  }
  if (segment.section === 'analysis') return !isNutrient(term);
  // In a title, "fillets" are the shape of the pieces.
  const isShape = segment.section === 'prose' && id === 'tissue';
  if (isShape || (isHealthClaim && HEALTH_CLAIM_NOUN_IDS.includes(id)))
    return hasRole(segment.terms[index - 1], ['with']);
  const isDescription = segment.section === 'prose' && hasProseWord && !hasWithWord;
  return !(isDescription && PROSE_NOUN_IDS.includes(id));
}

function findVagueTermIds(term: Term, index: number, context: Context): VagueTermId[] {
  const { meaning } = term;
  const { terms, section } = context.segment;
  if (meaning.role === 'animalOrigin' || meaning.role === 'plantOrigin') {
    return section === 'list' ? resolveOrigin(terms, index, meaning.role) : [];
  }
  if (meaning.role !== 'allergen' && meaning.role !== 'vague') return [];
  const ownId = meaning.role === 'vague' ? meaning.id : VAGUE_TERM_IDS_BY_GROUP[meaning.id];
  if (!ownId) return [];
  const owner = context.ownersByTerm.get(term);
  return resolveVagueTerm(terms, index, ownId).filter(
    (id) =>
      !(VAGUE_TERMS[id].isPart && specifiesVagueTerm(owner, term, id)) && isIngredientUse(id, term, index, context),
  );
}

function selectCause(term: Term, plainCause: Mention['cause']): Mention['cause'] {
  if (term.isTrace) return 'trace';
  return term.guess?.kind === 'misspelling' ? 'misspelling' : plainCause;
}

function findMentions(context: Context): Mention[] {
  const mentions: Mention[] = [];
  context.segment.terms.forEach((term, index) => {
    if (term.isNegated || (term.guess?.isWeak && context.segment.section !== 'list')) return;
    const namedId = getNamedAllergenId(term);
    if (namedId) mentions.push({ cause: selectCause(term, 'named'), allergenIds: [namedId] });
    for (const vagueTermId of findVagueTermIds(term, index, context)) {
      const allergenIds = VAGUE_TERMS[vagueTermId].mayContain;
      mentions.push({ cause: selectCause(term, 'vagueTerm'), allergenIds, vagueTermId, groupId: namedId });
    }
  });
  return mentions;
}

/** Sets the `mentions` of each segment: the allergens that it names or may contain. */
export function classifySegments(segments: Segment[], text: string): void {
  const ownersByTerm = findOwners(segments, text);
  let isInHealthSentence = false;
  for (const segment of segments) {
    const hasHealthWord = containsRole(segment, ['healthClaim']);
    if (segment.section !== 'prose' || segment.delimiter === 'sentenceEnd') isInHealthSentence = false;
    if (segment.section === 'prose' && hasHealthWord) isInHealthSentence = true;
    if (!containsRole(segment, MENTION_ROLES)) continue;
    segment.mentions = findMentions({
      segment,
      ownersByTerm,
      isHealthClaim: isInHealthSentence || (hasHealthWord && segment.depth > 0),
      hasProseWord: containsRole(segment, PROSE_ROLES),
      hasWithWord: containsRole(segment, ['with']),
      substanceCount: segment.terms.filter(isSubstance).length,
    });
  }
}
