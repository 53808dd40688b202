import { MIN_STRONG_LENGTH } from './guesses';
import { getLexicon, getSenses } from './lexicon';
import type { PhraseNode } from './lexicon';
import type { Guess, LanguageMask, Morpheme, Segment, Sense, Term, Token } from './types';
import { isOneEditApart } from '../vocabulary/spelling';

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

function createUnits({ tokens }: Segment): Unit[] {
  const units: Unit[] = [];
  for (const token of tokens) {
    for (const morpheme of token.morphemes) units.push({ token, morpheme });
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

function countVotes(units: Unit[], index: number, { languageMask }: Sense, { nearby }: LanguageEvidence): number {
  let voteCount = (languageMask & nearby) === 0 ? 0 : 1;
  for (let position = Math.max(0, index - CONTEXT_RADIUS); position <= index + CONTEXT_RADIUS; position += 1) {
    if (position !== index && ((units[position]?.morpheme.languageMask ?? 0) & languageMask) !== 0) voteCount += 1;
  }
  return voteCount;
}

/** Tells the unit in "200 UI" and "UI/kg" from the Dutch onion. */
function isBesideAmount(units: Unit[], index: number): boolean {
  return units
    .slice(Math.max(0, index - 1), index + 2)
    .some(({ token }) => token.kind === 'number' || token.text === '/');
}

/**
 * Resolves a false friend ("wild salmon", "Wild") by the language of its neighbours. A sense that can cause a hit
 * wins a tie, and is never given up for a harmless one while its language is in use nearby.
 */
function selectSenses(units: Unit[], index: number, senses: Sense[], evidence: LanguageEvidence): Sense[] {
  if (senses.length === 1) return senses;
  const unitSense = senses.find(({ meaning }) => meaning.role === 'unit');
  if (unitSense && isBesideAmount(units, index)) return [unitSense];

  const hitSenses = senses.filter(
    (sense) => canCauseHit(sense) && ((sense.languageMask & evidence.nearby) !== 0 || units.length === 1),
  );
  const selected = (hitSenses.length > 0 ? hitSenses : senses).reduce((best, sense) =>
    countVotes(units, index, sense, evidence) > countVotes(units, index, best, evidence) ? sense : best,
  );
  if (selected.meaning.role !== 'allergen') return [selected];
  // One word can name two allergens: "Hühnereiweiß" is chicken protein or egg white.
  return senses.filter(
    ({ meaning, languageMask }) => meaning.role === 'allergen' && (languageMask & selected.languageMask) !== 0,
  );
}

/** Matches a synonym that a stray space has broken into two words, of which one is unknown: "sal mon". */
function matchBrokenWord(first: Unit, second: Unit | undefined): Match | undefined {
  if (second?.token.kind !== 'word' || first.token.kind !== 'word' || second.token === first.token) return undefined;
  if (first.morpheme.senses.length > 0 && second.morpheme.senses.length > 0) return undefined;
  if (first.morpheme.senses.some(canCauseHit) || second.morpheme.senses.some(canCauseHit)) return undefined;
  const word = first.token.text + second.token.text;
  const senses = getSenses(word).filter(canCauseHit);
  if (senses.length === 0) return undefined;
  const guess: Guess = { kind: 'misspelling', isWeak: word.length < MIN_STRONG_LENGTH };
  return { unitCount: 2, senses: senses.map((sense) => ({ ...sense, guess })) };
}

/** Returns the allergens whose phrase continues from `node` at `index` with one misspelled word: "pomme de tcrre". */
function findDamagedPhraseSenses(
  units: Unit[],
  index: number,
  node: PhraseNode | undefined,
  isDamaged: boolean,
): Sense[] {
  const senses = isDamaged ? (node?.senses ?? []).filter(({ meaning }) => meaning.role === 'allergen') : [];
  const word = units[index]?.token.text;
  if (word === undefined) return senses;
  node?.children?.forEach((child, text) => {
    if (text === word || (!isDamaged && isOneEditApart(text, word))) {
      senses.push(...findDamagedPhraseSenses(units, index + 1, child, isDamaged || text !== word));
    }
  });
  return senses;
}

function matchKnownWord(units: Unit[], index: number, morpheme: Morpheme, evidence: LanguageEvidence): Match {
  const senses = selectSenses(units, index, morpheme.senses, evidence);
  if (!morpheme.canStartPhrase || senses[0]?.meaning.role !== 'allergen') return { unitCount: 1, senses };
  const guess: Guess = { kind: 'misspelling', isWeak: false };
  const guessedSenses = morpheme.lemmas
    .flatMap(({ text }) => findDamagedPhraseSenses(units, index + 1, getLexicon().root.children?.get(text), false))
    .map((sense) => ({ ...sense, guess }));
  return { unitCount: 1, senses: senses.concat(guessedSenses) };
}

function matchWord(units: Unit[], index: number, { morpheme }: Unit, evidence: LanguageEvidence): Match {
  if (morpheme.senses.length > 0) return matchKnownWord(units, index, morpheme, evidence);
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
      (unit.morpheme.canStartPhrase ? matchPhrase(units, index, root, 0) : undefined) ??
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
  let detectedMask = 0;
  for (const { morpheme } of units) {
    const hasOneLanguage = (morpheme.languageMask & (morpheme.languageMask - 1)) === 0;
    if (hasOneLanguage) detectedMask |= morpheme.languageMask;
  }
  return detectedMask;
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
