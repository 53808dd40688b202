import { isCompoundPart, MAX_COMPOUND_LENGTH } from './compounds';
import { COMPOUND_LANGUAGE_MASKS, getLexicon } from './lexicon';
import type { Guess, GuessedSense, Sense } from './types';
import { VOCABULARIES } from '../vocabulary';
import { isOneEditApart, listBaseForms } from '../vocabulary/spelling';
import type { Meaning } from '../vocabulary/types';

interface Synonym extends Sense {
  text: string;
}

/** One edit leaves the first two or the last two letters of a long word intact, so those select the candidates. */
interface SynonymIndex {
  byPrefix: Map<string, Synonym[]>;
  bySuffix: Map<string, Synonym[]>;
  byShape: Map<string, Synonym[]>;
}

const GUESSED_ROLES: Meaning['role'][] = ['allergen', 'vague', 'toxin', 'animalOrigin', 'plantOrigin'];
const COMPOUNDING_VOCABULARIES = VOCABULARIES.filter(({ hasCompounds }) => hasCompounds);
const AFFIX_LENGTH = 2;
const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_FRAGMENT_LENGTH = 3;
const MIN_MISSPELLED_LENGTH = 4;
const MIN_EMBEDDED_LENGTH = 5;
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

function addToIndex(synonymsByKey: Map<string, Synonym[]>, key: string, synonym: Synonym): void {
  const synonyms = synonymsByKey.get(key);
  if (synonyms) synonyms.push(synonym);
  else synonymsByKey.set(key, [synonym]);
}

function buildIndex(): SynonymIndex {
  const index: SynonymIndex = { byPrefix: new Map(), bySuffix: new Map(), byShape: new Map() };
  getLexicon().root.children?.forEach(({ senses }, text) => {
    for (const sense of senses.filter(({ meaning }) => GUESSED_ROLES.includes(meaning.role))) {
      const synonym = { text, meaning: sense.meaning, languageMask: sense.languageMask };
      addToIndex(index.byPrefix, text.slice(0, AFFIX_LENGTH), synonym);
      addToIndex(index.bySuffix, text.slice(-AFFIX_LENGTH), synonym);
      addToIndex(index.byShape, getShape(text), synonym);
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

/** "chlcken", "s0y". */
function findMisspelledSynonyms(word: string): Synonym[] {
  const sameShape = getIndex().byShape.get(getShape(word));
  if (sameShape || word.length < MIN_MISSPELLED_LENGTH) return sameShape ?? [];
  return filterCandidates(word, ({ text }) => text.length >= MIN_MISSPELLED_LENGTH && isOneEditApart(word, text));
}

/** "Salzwiesenlamm", "Hühnerklein". */
function findCompoundSynonyms(word: string): Synonym[] {
  return filterCandidates(
    word,
    ({ text, languageMask }) =>
      Math.min(text.length, word.length - text.length) >= MIN_COMPOUND_PART_LENGTH &&
      (word.startsWith(text) || word.endsWith(text)) &&
      COMPOUND_LANGUAGE_MASKS.some((mask) => (mask & languageMask) !== 0),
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

/** Removes a synonym that is part of another, so that "Bergbuchweizen" is not also "Weizen". */
function keepLongest(synonyms: Synonym[]): Synonym[] {
  return synonyms.filter(({ text }) => !synonyms.some((other) => other.text !== text && other.text.includes(text)));
}

function createSense({ text, meaning, languageMask }: Synonym, word: string, kind: Guess['kind']): GuessedSense {
  return { meaning, languageMask, guess: { kind, isWeak: Math.min(text.length, word.length + 1) < MIN_STRONG_LENGTH } };
}

/** Returns what the folded `word`, which is not in the vocabulary, may stand for. */
export function guessSenses(word: string): GuessedSense[] {
  const baseForms = [...new Set(COMPOUNDING_VOCABULARIES.flatMap((vocabulary) => listBaseForms(word, vocabulary)))];

  // A short word without its ending is one edit from too many synonyms, so it loses only a plural "s".
  const stems = baseForms.filter((form) => form.length >= MIN_STRONG_LENGTH - 1 || `${form}s` === word);
  const misspelled = [word, ...stems].flatMap(findMisspelledSynonyms);
  if (misspelled.length > 0) return misspelled.map((synonym) => createSense(synonym, word, 'misspelling'));

  const compoundParts = keepLongest([word, ...baseForms].flatMap(findCompoundSynonyms));
  const fragments = [
    ...keepLongest(findEmbeddedSynonyms(word)),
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
