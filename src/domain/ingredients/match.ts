import { MIN_STRONG_LENGTH } from './guesses';
import { findLemmas, getLexicon, getSenses } from './lexicon';
import type { LanguageMask, PhraseNode, Sense } from './lexicon';
import type { Guess, Segment, Term, Token } from './types';
import { createRoleMorpheme, getMorphemes } from './words';
import type { Morpheme } from './words';

interface Unit {
  token: Token;
  morpheme: Morpheme;
}

interface Match {
  unitCount: number;
  senses: (Sense & { guess?: Guess })[];
}

/** The languages that at least one word belongs to exclusively. */
interface LanguageEvidence {
  inText: LanguageMask;
  /** In the segment and the two beside it. */
  nearby: LanguageMask;
}

/** The number of words on each side that decide the language of a false friend. */
const CONTEXT_RADIUS = 2;
const UNKNOWN_MATCH: Match = {
  unitCount: 1,
  senses: [{ meaning: { role: 'unknown', id: undefined }, languageMask: 0 }],
};

const MORPHEMES_BY_SYMBOL_KIND = {
  number: [createRoleMorpheme('number')],
  percentage: [createRoleMorpheme('percentage')],
  conjunction: [createRoleMorpheme('and')],
};

function createUnits({ tokens }: Segment): Unit[] {
  const units: Unit[] = [];
  for (const token of tokens) {
    const morphemes = token.kind === 'word' ? getMorphemes(token.text) : MORPHEMES_BY_SYMBOL_KIND[token.kind];
    for (const morpheme of morphemes) units.push({ token, morpheme });
  }
  return units;
}

function canCauseHit({ meaning }: Sense): boolean {
  return meaning.role === 'allergen' || meaning.role === 'vague';
}

/** Returns the longest phrase that continues from `node`, which `unitCount` units have reached, at `index`. */
function matchPhrase(units: Unit[], index: number, node: PhraseNode, unitCount: number): Match | undefined {
  let longest: Match | undefined =
    unitCount > 1 && node.senses.length > 0 ? { unitCount, senses: node.senses } : undefined;
  const unit = units[index];
  if (!unit || !node.children) return longest;
  for (const lemma of unit.morpheme.lemmas) {
    const child = node.children.get(lemma.text);
    const match = child && matchPhrase(units, index + 1, child, unitCount + 1);
    if (match && match.unitCount > (longest?.unitCount ?? 0)) longest = match;
  }
  return longest;
}

/**
 * Resolves a false friend ("wild salmon", "Wild") by the language of its neighbours. A sense that can cause a hit
 * wins a tie, and is never given up for a harmless one while its language is in use nearby.
 */
function selectSenses(units: Unit[], index: number, senses: Sense[], { nearby }: LanguageEvidence): Sense[] {
  if (senses.length === 1) return senses;
  const neighbors = units
    .slice(Math.max(0, index - CONTEXT_RADIUS), index + 1 + CONTEXT_RADIUS)
    .filter((unit) => unit !== units[index]);
  const unitSense = senses.find(({ meaning }) => meaning.role === 'unit');
  if (unitSense && neighbors.some(({ token }) => token.kind === 'number' || token.text === '/')) return [unitSense];

  const isNearby = ({ languageMask }: Sense): boolean => (languageMask & nearby) !== 0;
  const countVotes = (sense: Sense): number =>
    Number(isNearby(sense)) +
    neighbors.filter(({ morpheme }) => (morpheme.languageMask & sense.languageMask) !== 0).length;
  const hitSenses = senses.filter((sense) => canCauseHit(sense) && (isNearby(sense) || units.length === 1));
  const selected = (hitSenses.length > 0 ? hitSenses : senses).reduce((best, sense) =>
    countVotes(sense) > countVotes(best) ? sense : best,
  );
  // One word can name two allergens: "Hühnereiweiß" is chicken protein or egg white.
  if (selected.meaning.role !== 'allergen') return [selected];
  return senses.filter(
    ({ meaning, languageMask }) => meaning.role === 'allergen' && (languageMask & selected.languageMask) !== 0,
  );
}

/** Matches a synonym that a stray space has broken into two words, of which one is unknown: "sal mon". */
function matchBrokenWord(first: Unit, second: Unit | undefined): Match | undefined {
  if (!second || second.token === first.token) return undefined;
  const [firstSenses, secondSenses] = [first.morpheme.senses, second.morpheme.senses];
  if (
    (firstSenses.length > 0 && secondSenses.length > 0) ||
    firstSenses.some(canCauseHit) ||
    secondSenses.some(canCauseHit)
  )
    return undefined;
  const word = first.token.text + second.token.text;
  const guess: Guess = { kind: 'misspelling', isWeak: word.length < MIN_STRONG_LENGTH };
  const senses = findLemmas(word)
    .flatMap((lemma) => getSenses(lemma.text))
    .filter(canCauseHit);
  return senses.length > 0 ? { unitCount: 2, senses: senses.map((sense) => ({ ...sense, guess })) } : undefined;
}

function matchWord(units: Unit[], index: number, { morpheme }: Unit, evidence: LanguageEvidence): Match {
  if (morpheme.senses.length > 0)
    return { unitCount: 1, senses: selectSenses(units, index, morpheme.senses, evidence) };
  // A short synonym needs its language in the text, or Italian "parzialmente" would end in German "Ente".
  const senses = morpheme.guessedSenses
    .filter(({ guess, languageMask }) => !guess.isWeak || (languageMask & evidence.inText) !== 0)
    .filter((sense, position, all) => all.findIndex(({ meaning }) => meaning.id === sense.meaning.id) === position);
  return senses.length > 0 ? { unitCount: 1, senses } : UNKNOWN_MATCH;
}

function matchUnits(units: Unit[], evidence: LanguageEvidence): Term[] {
  const { root } = getLexicon();
  const terms: Term[] = [];
  let index = 0;
  for (let unit = units[0]; unit; unit = units[index]) {
    const match =
      matchPhrase(units, index, root, 0) ??
      matchBrokenWord(unit, units[index + 1]) ??
      matchWord(units, index, unit, evidence);
    index += match.unitCount;
    const { end } = (units[index - 1] ?? unit).token;
    for (const { meaning, guess = null } of match.senses) {
      terms.push({ start: unit.token.start, end, meaning, guess, isNegated: false, isTrace: false });
    }
  }
  return terms;
}

function detectLanguages(units: Unit[]): LanguageMask {
  const hasOneLanguage = (mask: LanguageMask): boolean => (mask & (mask - 1)) === 0;
  return units.reduce(
    (mask, { morpheme }) => (hasOneLanguage(morpheme.languageMask) ? mask | morpheme.languageMask : mask),
    0,
  );
}

/** Sets the `terms` of each segment. */
export function matchTerms(segments: Segment[]): void {
  const unitsBySegment = segments.map(createUnits);
  const masks = unitsBySegment.map(detectLanguages);
  const inText = masks.reduce((union, mask) => union | mask, 0);
  segments.forEach((segment, index) => {
    const nearby = (masks[index - 1] ?? 0) | (masks[index] ?? 0) | (masks[index + 1] ?? 0);
    segment.terms = matchUnits(unitsBySegment[index] ?? [], { inText, nearby });
  });
}
