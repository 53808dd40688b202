import { hasCompounds, isCompoundPart, MAX_COMPOUND_LENGTH } from './compounds';
import { findLemmas, getLexicon } from './lexicon';
import type { Guess, GuessedSense, Sense } from './types';
import { isOneEditApart, listBaseForms } from '../vocabulary/spelling';
import type { Meaning } from '../vocabulary/types';

interface Synonym extends Sense {
  text: string;
}

interface SynonymIndex {
  /** Keyed by the first `AFFIX_LENGTH` letters. */
  byPrefix: Map<string, Synonym[]>;
  /** Keyed by the last `AFFIX_LENGTH` letters. */
  bySuffix: Map<string, Synonym[]>;
  byShape: Map<string, Synonym[]>;
  /** One edit can change both affixes of a short synonym, so those are also keyed by `listShortKeys`. */
  byShortKey: Map<string, Synonym[]>;
}

const GUESSED_ROLES: Meaning['role'][] = ['allergen', 'vague', 'toxin', 'animalOrigin', 'plantOrigin'];
const AFFIX_LENGTH = 3;
const MAX_SHORT_LENGTH = 2 * AFFIX_LENGTH;
const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_FRAGMENT_LENGTH = 3;
const MIN_MISSPELLED_LENGTH = 4;
const MIN_EMBEDDED_LENGTH = 5;
const MIN_JOINED_WORD_LENGTH = 2;
/** A guess from a shorter synonym is weak. */
export const MIN_STRONG_LENGTH = 7;
const MIN_CERTAIN_COMPOUND_PART_LENGTH = 4;
const CONFUSABLE_GLYPH_PATTERN = /rn|vv|[l013589]/g;
const SHAPES_BY_GLYPH: Record<string, string> = {
  rn: 'm',
  vv: 'w',
  l: 'i',
  0: 'o',
  1: 'i',
  3: 'e',
  5: 's',
  8: 'b',
  9: 'g',
};

let cachedIndex: SynonymIndex | undefined;

/** Maps the glyphs that text recognition confuses to one of them, so that "s0y" and "com" equal "soy" and "corn". */
function getShape(word: string): string {
  return word.replace(CONFUSABLE_GLYPH_PATTERN, (glyph) => SHAPES_BY_GLYPH[glyph] ?? glyph);
}

/** One edit leaves the first letter or the last two letters of a word intact. */
function listShortKeys(word: string): string[] {
  return [word.slice(0, 1), word.slice(-2)];
}

function addToIndex(synonymsByKey: Map<string, Synonym[]>, key: string, synonym: Synonym): void {
  const synonyms = synonymsByKey.get(key);
  if (synonyms) synonyms.push(synonym);
  else synonymsByKey.set(key, [synonym]);
}

function buildIndex(): SynonymIndex {
  const index: SynonymIndex = { byPrefix: new Map(), bySuffix: new Map(), byShape: new Map(), byShortKey: new Map() };
  getLexicon().root.children?.forEach(({ senses }, text) => {
    for (const sense of senses.filter(({ meaning }) => GUESSED_ROLES.includes(meaning.role))) {
      const synonym = { text, meaning: sense.meaning, languageMask: sense.languageMask };
      addToIndex(index.byPrefix, text.slice(0, AFFIX_LENGTH), synonym);
      addToIndex(index.bySuffix, text.slice(-AFFIX_LENGTH), synonym);
      addToIndex(index.byShape, getShape(text), synonym);
      if (text.length > MAX_SHORT_LENGTH) continue;
      for (const key of listShortKeys(text)) addToIndex(index.byShortKey, key, synonym);
    }
  });
  return index;
}

function getIndex(): SynonymIndex {
  cachedIndex ??= buildIndex();
  return cachedIndex;
}

function filterCandidates(word: string, predicate: (synonym: Synonym) => boolean): Synonym[] {
  const { byPrefix, bySuffix } = getIndex();
  const prefixMatches = byPrefix.get(word.slice(0, AFFIX_LENGTH))?.filter(predicate) ?? [];
  return prefixMatches.concat(bySuffix.get(word.slice(-AFFIX_LENGTH))?.filter(predicate) ?? []);
}

/** Too many words are one edit from a three-letter word, so there only an allergen's lost or added letter counts. */
function isMisspellingOf(word: string, { text, meaning }: Synonym): boolean {
  const length = meaning.role === 'allergen' ? Math.max(word.length, text.length) : Math.min(word.length, text.length);
  return length >= MIN_MISSPELLED_LENGTH && isOneEditApart(word, text);
}

/** "chlcken", "s0y", "crn". */
function findMisspelledSynonyms(word: string): Synonym[] {
  const { byShape, byShortKey } = getIndex();
  const sameShape = byShape.get(getShape(word));
  if (sameShape) return sameShape;
  const isMisspelled = (synonym: Synonym): boolean => isMisspellingOf(word, synonym);
  const shortKeys = word.length <= MAX_SHORT_LENGTH ? listShortKeys(word) : [];
  return filterCandidates(word, isMisspelled).concat(
    ...shortKeys.map((key) => byShortKey.get(key)?.filter(isMisspelled) ?? []),
  );
}

/** "Salzwiesenlamm", "Hühnerklein". */
function findCompoundSynonyms(word: string): Synonym[] {
  return filterCandidates(
    word,
    ({ text, languageMask }) =>
      Math.min(text.length, word.length - text.length) >= MIN_COMPOUND_PART_LENGTH &&
      (word.startsWith(text) || word.endsWith(text)) &&
      hasCompounds(languageMask),
  );
}

/** A compound of a misspelled synonym and a known word: "Mllchpulver". */
function findMisspelledParts(word: string): Synonym[] {
  const synonyms: Synonym[] = [];
  if (word.length > MAX_COMPOUND_LENGTH) return synonyms;
  for (let offset = MIN_COMPOUND_PART_LENGTH; offset <= word.length - MIN_COMPOUND_PART_LENGTH; offset += 1) {
    const [head, tail] = [word.slice(0, offset), word.slice(offset)];
    if (head.length > MIN_MISSPELLED_LENGTH && isCompoundPart(tail)) synonyms.push(...findMisspelledSynonyms(head));
    if (tail.length > MIN_MISSPELLED_LENGTH && isCompoundPart(head)) synonyms.push(...findMisspelledSynonyms(tail));
  }
  return synonyms;
}

/** A word that the edge of a photo has cut: "chick", "icken". */
function findTruncatedSynonyms(word: string): Synonym[] {
  if (word.length < MIN_FRAGMENT_LENGTH) return [];
  const maxLength = word.length === MIN_FRAGMENT_LENGTH ? word.length + 1 : 2 * word.length;
  return filterCandidates(
    word,
    ({ text }) => text.length <= maxLength && (text.startsWith(word) || text.endsWith(word)),
  );
}

/** Words that have lost their spaces: "farinedepoulet". */
function findEmbeddedSynonyms(word: string): Synonym[] {
  const synonyms = new Set<Synonym>();
  for (let offset = 0; offset + MIN_EMBEDDED_LENGTH <= word.length; offset += 1) {
    for (const synonym of getIndex().byPrefix.get(word.slice(offset, offset + AFFIX_LENGTH)) ?? []) {
      if (synonym.text.length >= MIN_EMBEDDED_LENGTH && word.startsWith(synonym.text, offset)) synonyms.add(synonym);
    }
  }
  return [...synonyms];
}

/** Two words that have lost their space, of which the synonym is too short for `findEmbeddedSynonyms`: "rizcomplet". */
function findJoinedSynonyms(word: string): Synonym[] {
  return filterCandidates(word, ({ text, languageMask }) => {
    if (!word.startsWith(text) && !word.endsWith(text)) return false;
    const remainder = word.replace(text, '');
    return remainder.length >= MIN_JOINED_WORD_LENGTH && findLemmas(remainder, languageMask).length > 0;
  });
}

/** Removes a synonym that is part of another, so that "Bergbuchweizen" is not also "Weizen". */
function keepLongest(synonyms: Synonym[]): Synonym[] {
  return synonyms.filter(({ text }) => !synonyms.some((other) => other.text !== text && other.text.includes(text)));
}

function createSense({ text, meaning, languageMask }: Synonym, word: string, kind: Guess['kind']): GuessedSense {
  return { meaning, languageMask, guess: { kind, isWeak: Math.min(text.length, word.length + 1) < MIN_STRONG_LENGTH } };
}

/** Returns what the folded `word`, which is not in the vocabulary, may stand for. */
export function guessSenses(word: string): GuessedSense[] {
  const inflections = getLexicon().inflectionsByLastLetter.get(word.slice(-1)) ?? [];
  const baseForms = listBaseForms(
    word,
    inflections.filter(({ languageMask }) => hasCompounds(languageMask)),
  );

  // A short word without its ending is one edit from too many synonyms, so it loses only a plural "s".
  const stems = baseForms.filter((form) => form.length >= MIN_STRONG_LENGTH - 1 || `${form}s` === word);
  const misspelled = [word, ...stems].flatMap(findMisspelledSynonyms);
  if (misspelled.length > 0) return misspelled.map((synonym) => createSense(synonym, word, 'misspelling'));

  const compoundParts = keepLongest([word, ...baseForms].flatMap(findCompoundSynonyms));
  const fragments = [
    ...keepLongest([...findEmbeddedSynonyms(word), ...findJoinedSynonyms(word)]),
    ...findTruncatedSynonyms(word),
    ...findMisspelledParts(word),
  ];
  return [
    ...compoundParts.map((synonym) =>
      createSense(synonym, word, synonym.text.length >= MIN_CERTAIN_COMPOUND_PART_LENGTH ? 'compound' : 'misspelling'),
    ),
    ...fragments.map((synonym) => createSense(synonym, word, 'misspelling')),
  ];
}
