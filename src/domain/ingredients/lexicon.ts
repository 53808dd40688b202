import { VOCABULARIES } from '../vocabulary';
import { FOREIGN_WORDS } from '../vocabulary/foreignWords';
import { listBaseForms, splitWordList } from '../vocabulary/spelling';
import type { Meaning, WordList } from '../vocabulary/types';

/** A set of languages: bit `n` stands for `VOCABULARIES[n]`. */
export type LanguageMask = number;

export interface Sense {
  meaning: Meaning;
  languageMask: LanguageMask;
}

/** A word as the vocabulary lists it. */
export interface Lemma {
  text: string;
  languageMask: LanguageMask;
}

/** A node of a trie whose edges are words. */
export interface PhraseNode {
  /** The meanings of the phrase that ends here. */
  senses: Sense[];
  children?: Map<string, PhraseNode>;
}

interface Lexicon {
  root: PhraseNode;
  /** Every word of every entry. */
  languageMasksByWord: Map<string, LanguageMask>;
}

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

function buildLexicon(): Lexicon {
  const lexicon: Lexicon = { root: { senses: [] }, languageMasksByWord: new Map() };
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

/** Returns the vocabulary words in `languageMask` that the folded `word` is or inflects, the exact one first. */
export function findLemmas(word: string, languageMask: LanguageMask = ALL_LANGUAGES_MASK): Lemma[] {
  const { languageMasksByWord } = getLexicon();
  const lemmas: Lemma[] = [];
  const addLemma = (text: string, allowedMask: LanguageMask): void => {
    const lemmaMask = (languageMasksByWord.get(text) ?? 0) & allowedMask;
    if (lemmaMask !== 0) lemmas.push({ text, languageMask: lemmaMask });
  };
  addLemma(word, languageMask);
  VOCABULARIES.forEach((vocabulary, index) => {
    if ((languageMask & (1 << index)) === 0) return;
    for (const baseForm of listBaseForms(word, vocabulary)) addLemma(baseForm, 1 << index);
  });
  return lemmas;
}
