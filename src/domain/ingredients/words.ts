import { splitCompound } from './compounds';
import { guessSenses } from './guesses';
import type { GuessedSense } from './guesses';
import { findLemmas, getSenses } from './lexicon';
import type { LanguageMask, Lemma, Sense } from './lexicon';
import type { Meaning } from '../vocabulary/types';

/** A word, or one part of a compound. */
export interface Morpheme {
  lemmas: Lemma[];
  languageMask: LanguageMask;
  /** What it means outside a phrase, the most severe meaning first. */
  senses: Sense[];
  /** What it may stand for, if `senses` is empty. */
  guessedSenses: GuessedSense[];
}

const ROLES_BY_ASCENDING_SEVERITY: Meaning['role'][] = [
  'plant',
  'plantOrigin',
  'animalOrigin',
  'toxin',
  'vague',
  'otherShellfish',
  'otherFish',
  'allergen',
];
const TRANSLITERATED_UMLAUT_PATTERN = /([aou])e/g;
const NON_LATIN_WORD_PATTERN = /^[\u0370-\u1cff]{3}|^[\u3040-\ud7ff]/;
const MAX_CACHED_WORD_COUNT = 20_000;

const morphemesByWord = new Map<string, Morpheme[]>();

function getSeverity({ meaning }: Sense): number {
  return ROLES_BY_ASCENDING_SEVERITY.indexOf(meaning.role);
}

/** In each language only the first lemma with a meaning counts, so German "Rinde" is not also a form of "Rind". */
function collectSenses(lemmas: Lemma[]): Sense[] {
  const senses: Sense[] = [];
  for (const lemma of lemmas) {
    const explainedMask = senses.reduce((mask, sense) => mask | sense.languageMask, 0);
    for (const sense of getSenses(lemma.text)) {
      const languageMask = sense.languageMask & lemma.languageMask & ~explainedMask;
      if (languageMask !== 0) senses.push({ meaning: sense.meaning, languageMask });
    }
  }
  return senses.sort((first, second) => getSeverity(second) - getSeverity(first));
}

function createMorpheme(lemmas: Lemma[]): Morpheme {
  const languageMask = lemmas.reduce((mask, lemma) => mask | lemma.languageMask, 0);
  return { lemmas, languageMask, senses: collectSenses(lemmas), guessedSenses: [] };
}

function findKnownMorphemes(word: string): Morpheme[] | undefined {
  const lemmas = findLemmas(word);
  return lemmas.length > 0 ? [createMorpheme(lemmas)] : splitCompound(word)?.map(createMorpheme);
}

/** Returns a morpheme that belongs to no language and means only `role`. */
export function createRoleMorpheme(role: 'foreign' | 'number' | 'percentage' | 'and'): Morpheme {
  return {
    lemmas: [],
    languageMask: 0,
    senses: [{ meaning: { role, id: undefined }, languageMask: 0 }],
    guessedSenses: [],
  };
}

function analyzeWord(word: string): Morpheme[] {
  if (NON_LATIN_WORD_PATTERN.test(word)) return [createRoleMorpheme('foreign')];
  const umlautWord = word.replace(TRANSLITERATED_UMLAUT_PATTERN, '$1');
  const morphemes = findKnownMorphemes(word) ?? (umlautWord === word ? undefined : findKnownMorphemes(umlautWord));
  return morphemes ?? [{ lemmas: [], languageMask: 0, senses: [], guessedSenses: guessSenses(word) }];
}

/** Returns one morpheme for the folded `word`, or one for each of its parts. The result is shared: do not change it. */
export function getMorphemes(word: string): Morpheme[] {
  let morphemes = morphemesByWord.get(word);
  if (!morphemes) {
    if (morphemesByWord.size >= MAX_CACHED_WORD_COUNT) morphemesByWord.clear();
    morphemes = analyzeWord(word);
    morphemesByWord.set(word, morphemes);
  }
  return morphemes;
}
