import { getLexicon, getSenses } from './lexicon';
import type { LanguageMask, PhraseNode, Sense } from './lexicon';
import type { Guess, Segment, Term, Token } from './types';
import { getMorphemes } from './words';
import type { Morpheme } from './words';

interface Unit {
  token: Token;
  morpheme: Morpheme;
}

interface Match {
  unitCount: number;
  senses: (Sense & { guess?: Guess })[];
}

/** The number of words on each side that decide the language of a false friend. */
const CONTEXT_RADIUS = 2;
const UNKNOWN_MATCH: Match = {
  unitCount: 1,
  senses: [{ meaning: { role: 'unknown', id: undefined }, languageMask: 0 }],
};

function createSymbolMorphemes(role: 'number' | 'percentage' | 'and'): Morpheme[] {
  return [
    { lemmas: [], languageMask: 0, senses: [{ meaning: { role, id: undefined }, languageMask: 0 }], guessedSenses: [] },
  ];
}

const MORPHEMES_BY_SYMBOL_KIND = {
  number: createSymbolMorphemes('number'),
  percentage: createSymbolMorphemes('percentage'),
  conjunction: createSymbolMorphemes('and'),
};

function createUnits({ tokens }: Segment): Unit[] {
  const units: Unit[] = [];
  for (const token of tokens) {
    const morphemes = token.kind === 'word' ? getMorphemes(token.text) : MORPHEMES_BY_SYMBOL_KIND[token.kind];
    for (const morpheme of morphemes) units.push({ token, morpheme });
  }
  return units;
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

/** Resolves a false friend ("pork rind", "Rind") by the language of its neighbours. A tie goes to the severest sense. */
function selectSenses(units: Unit[], index: number, senses: Sense[]): Sense[] {
  if (senses.length === 1) return senses;
  const neighbors = [
    ...units.slice(Math.max(0, index - CONTEXT_RADIUS), index),
    ...units.slice(index + 1, index + 1 + CONTEXT_RADIUS),
  ];
  const unitSense = senses.find(({ meaning }) => meaning.role === 'unit');
  if (unitSense && neighbors.some(({ token }) => token.kind === 'number' || token.text === '/')) return [unitSense];

  const countVotes = ({ languageMask }: Sense): number =>
    neighbors.filter(({ morpheme }) => (morpheme.languageMask & languageMask) !== 0).length;
  const selected = senses.reduce((best, sense) => (countVotes(sense) > countVotes(best) ? sense : best));
  // One word can name two allergens: triticale is wheat and rye.
  return selected.meaning.role === 'allergen'
    ? senses.filter(({ meaning }) => meaning.role === 'allergen')
    : [selected];
}

/** Matches a synonym that a stray space has broken into two words, of which one is unknown: "chic ken". */
function matchBrokenWord(first: Unit, second: Unit | undefined): Match | undefined {
  if (
    !second ||
    second.token === first.token ||
    (first.morpheme.senses.length > 0 && second.morpheme.senses.length > 0)
  )
    return undefined;
  const guess: Guess = { kind: 'misspelling', isWeak: false };
  const isRelevant = ({ meaning }: Sense): boolean => meaning.role === 'allergen' || meaning.role === 'vague';
  if (first.morpheme.senses.some(isRelevant) || second.morpheme.senses.some(isRelevant)) return undefined;
  const senses = getSenses(first.token.text + second.token.text).filter(isRelevant);
  return senses.length > 0 ? { unitCount: 2, senses: senses.map((sense) => ({ ...sense, guess })) } : undefined;
}

function matchWord(units: Unit[], index: number, { morpheme }: Unit, textLanguageMask: LanguageMask): Match {
  if (morpheme.senses.length > 0) return { unitCount: 1, senses: selectSenses(units, index, morpheme.senses) };
  // A compound needs its language in the text, or Italian "parzialmente" would end in German "Ente".
  const senses = morpheme.guessedSenses.filter(
    ({ guess, languageMask }) => guess.kind !== 'compound' || (languageMask & textLanguageMask) !== 0,
  );
  return senses.length > 0 ? { unitCount: 1, senses } : UNKNOWN_MATCH;
}

function matchUnits(units: Unit[], textLanguageMask: LanguageMask): Term[] {
  const { root } = getLexicon();
  const terms: Term[] = [];
  let index = 0;
  for (let unit = units[0]; unit; unit = units[index]) {
    const match =
      matchPhrase(units, index, root, 0) ??
      matchBrokenWord(unit, units[index + 1]) ??
      matchWord(units, index, unit, textLanguageMask);
    index += match.unitCount;
    const { end } = (units[index - 1] ?? unit).token;
    for (const { meaning, guess = null } of match.senses) {
      terms.push({ start: unit.token.start, end, meaning, guess, isNegated: false, isTrace: false });
    }
  }
  return terms;
}

/** Returns the languages that at least one word belongs to exclusively. */
function detectLanguages(unitsBySegment: Unit[][]): LanguageMask {
  let textLanguageMask = 0;
  for (const units of unitsBySegment) {
    for (const { morpheme } of units) {
      const hasOneLanguage = (morpheme.languageMask & (morpheme.languageMask - 1)) === 0;
      if (hasOneLanguage) textLanguageMask |= morpheme.languageMask;
    }
  }
  return textLanguageMask;
}

/** Sets the `terms` of each segment. */
export function matchTerms(segments: Segment[]): void {
  const unitsBySegment = segments.map(createUnits);
  const textLanguageMask = detectLanguages(unitsBySegment);
  segments.forEach((segment, index) => {
    segment.terms = matchUnits(unitsBySegment[index] ?? [], textLanguageMask);
  });
}
