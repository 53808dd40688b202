import { splitCompound } from './compounds';
import { guessSenses } from './guesses';
import { findLemmas, getLexicon, getSenses } from './lexicon';
import type { Lemma, Morpheme, Sense } from './types';
import { foldText } from '../vocabulary/spelling';
import type { Meaning } from '../vocabulary/types';

interface Word {
  foldedText: string;
  /** One, or one for each part of a compound. */
  morphemes: Morpheme[];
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

const wordsByPrintedText = new Map<string, Word>();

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
  const canStartPhrase = lemmas.some(({ text }) => getLexicon().root.children?.get(text)?.children !== undefined);
  return { lemmas, languageMask, canStartPhrase, senses: collectSenses(lemmas), guessedSenses: [] };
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
    canStartPhrase: false,
    senses: [{ meaning: { role, id: undefined }, languageMask: 0 }],
    guessedSenses: [],
  };
}

function analyzeWord(word: string): Morpheme[] {
  if (NON_LATIN_WORD_PATTERN.test(word)) return [createRoleMorpheme('foreign')];
  const umlautWord = word.replace(TRANSLITERATED_UMLAUT_PATTERN, '$1');
  const morphemes = findKnownMorphemes(word) ?? (umlautWord === word ? undefined : findKnownMorphemes(umlautWord));
  return (
    morphemes ?? [{ lemmas: [], languageMask: 0, canStartPhrase: false, senses: [], guessedSenses: guessSenses(word) }]
  );
}

/** The result is cached and shared, so it must not be changed. */
export function getWord(printedText: string): Word {
  let word = wordsByPrintedText.get(printedText);
  if (!word) {
    if (wordsByPrintedText.size >= MAX_CACHED_WORD_COUNT) wordsByPrintedText.clear();
    const foldedText = foldText(printedText);
    // Spellings that differ only in case or accents share one analysis.
    word = wordsByPrintedText.get(foldedText) ?? { foldedText, morphemes: analyzeWord(foldedText) };
    wordsByPrintedText.set(foldedText, word);
    wordsByPrintedText.set(printedText, word);
  }
  return word;
}
