import type { LanguageMask, Lemma, Sense } from './types';
import { VOCABULARIES } from '../vocabulary';
import { FOREIGN_WORDS } from '../vocabulary/foreignWords';
import { getBaseForm, splitWordList } from '../vocabulary/spelling';
import type { Inflection, Meaning, WordList } from '../vocabulary/types';

/** A node of a trie whose edges are words. */
export interface PhraseNode {
  /** The meanings of the phrase that ends here. */
  senses: Sense[];
  children?: Map<string, PhraseNode>;
}

interface SharedInflection extends Inflection {
  languageMask: LanguageMask;
}

interface Lexicon {
  root: PhraseNode;
  /** Every word of every entry. */
  languageMasksByWord: Map<string, LanguageMask>;
  languageMasksByPrefix: Map<string, LanguageMask>;
  inflectionsByLastLetter: Map<string, SharedInflection[]>;
}

const PREFIX_LENGTH = 3;
const ALL_LANGUAGES_MASK = ~0;
const FOREIGN_LANGUAGE_MASK = 1 << VOCABULARIES.length;

/** One mask for each language that writes compounds as one word. */
export const COMPOUND_LANGUAGE_MASKS = VOCABULARIES.flatMap(({ hasCompounds }, index) =>
  hasCompounds ? 1 << index : [],
);

let cachedLexicon: Lexicon | undefined;

function addEntries(lexicon: Lexicon, wordList: WordList, meaning: Meaning, languageMask: LanguageMask): void {
  for (const entry of splitWordList(wordList)) {
    let node = lexicon.root;
    for (const word of entry.split(' ')) {
      lexicon.languageMasksByWord.set(word, (lexicon.languageMasksByWord.get(word) ?? 0) | languageMask);
      node.children ??= new Map();
      const child = node.children.get(word) ?? { senses: [] };
      node.children.set(word, child);
      node = child;
    }
    const sense = node.senses.find((other) => other.meaning.role === meaning.role && other.meaning.id === meaning.id);
    if (sense) sense.languageMask |= languageMask;
    else node.senses.push({ meaning, languageMask });
  }
}

/** Merges the inflections that languages share, so that a word is looked up once for each. */
function indexInflections(): Map<string, SharedInflection[]> {
  const inflectionsByLastLetter = new Map<string, SharedInflection[]>();
  VOCABULARIES.forEach((vocabulary, index) => {
    for (const { ending, baseEnding } of vocabulary.inflections) {
      const inflections = inflectionsByLastLetter.get(ending.slice(-1)) ?? [];
      const shared = inflections.find((other) => other.ending === ending && other.baseEnding === baseEnding);
      if (shared) shared.languageMask |= 1 << index;
      else inflections.push({ ending, baseEnding, languageMask: 1 << index });
      inflectionsByLastLetter.set(ending.slice(-1), inflections);
    }
  });
  return inflectionsByLastLetter;
}

function buildLexicon(): Lexicon {
  const lexicon: Lexicon = {
    root: { senses: [] },
    languageMasksByWord: new Map(),
    languageMasksByPrefix: new Map(),
    inflectionsByLastLetter: indexInflections(),
  };
  const addTable = (
    table: 'allergens' | 'vagueTerms' | 'toxins' | 'words',
    createMeaning: (key: string) => object,
  ): void => {
    VOCABULARIES.forEach((vocabulary, index) => {
      for (const [key, wordList] of Object.entries(vocabulary[table])) {
        addEntries(lexicon, wordList, createMeaning(key) as Meaning, 1 << index);
      }
    });
  };
  addTable('allergens', (id) => ({ role: 'allergen', id }));
  addTable('vagueTerms', (id) => ({ role: 'vague', id }));
  addTable('toxins', (id) => ({ role: 'toxin', id }));
  addTable('words', (role) => ({ role, id: undefined }));
  addEntries(lexicon, FOREIGN_WORDS, { role: 'foreign', id: undefined }, FOREIGN_LANGUAGE_MASK);
  for (const [word, languageMask] of lexicon.languageMasksByWord) {
    const prefix = word.slice(0, PREFIX_LENGTH);
    lexicon.languageMasksByPrefix.set(prefix, (lexicon.languageMasksByPrefix.get(prefix) ?? 0) | languageMask);
  }
  return lexicon;
}

/** Builds the lookup tables on first use, to keep them out of the app's start-up. */
export function getLexicon(): Lexicon {
  cachedLexicon ??= buildLexicon();
  return cachedLexicon;
}

export function getSenses(word: string): Sense[] {
  return getLexicon().root.children?.get(word)?.senses ?? [];
}

/** Returns the vocabulary words in `allowedMask` that the folded `word` is or inflects, the exact one first. */
export function findLemmas(word: string, allowedMask: LanguageMask = ALL_LANGUAGES_MASK): Lemma[] {
  const { languageMasksByWord, inflectionsByLastLetter } = getLexicon();
  const exactMask = (languageMasksByWord.get(word) ?? 0) & allowedMask;
  const lemmas: Lemma[] = exactMask === 0 ? [] : [{ text: word, languageMask: exactMask }];
  for (const inflection of inflectionsByLastLetter.get(word.slice(-1)) ?? []) {
    const text = (inflection.languageMask & allowedMask) === 0 ? undefined : getBaseForm(word, inflection);
    if (text === undefined) continue;
    const languageMask = (languageMasksByWord.get(text) ?? 0) & inflection.languageMask & allowedMask;
    if (languageMask !== 0) lemmas.push({ text, languageMask });
  }
  return lemmas;
}

/** Whether a vocabulary word in `languageMask` has the same first letters as `text`. */
export function hasKnownPrefix(text: string, languageMask: LanguageMask): boolean {
  const { languageMasksByPrefix } = getLexicon();
  const shortWordMask = languageMasksByPrefix.get(text.slice(0, PREFIX_LENGTH - 1)) ?? 0;
  return ((shortWordMask | (languageMasksByPrefix.get(text.slice(0, PREFIX_LENGTH)) ?? 0)) & languageMask) !== 0;
}
