import type { Vocabulary } from '../types';
import { ALLERGEN_SYNONYMS } from './allergens';
import { GRAMMAR_WORDS } from './grammar';
import { INGREDIENT_WORDS, TOXIN_SYNONYMS } from './ingredients';
import { VAGUE_TERM_SYNONYMS } from './vagueTerms';

export const ITALIAN: Vocabulary = {
  language: 'it',
  inflections: [
    { ending: 'i', baseEnding: 'o' },
    { ending: 'i', baseEnding: 'e' },
    { ending: 'e', baseEnding: 'a' },
    { ending: 'a', baseEnding: 'o' },
    { ending: 'e', baseEnding: 'o' },
    { ending: 'che', baseEnding: 'ca' },
    { ending: 'che', baseEnding: 'co' },
    { ending: 'chi', baseEnding: 'co' },
    { ending: 'ghe', baseEnding: 'ga' },
    { ending: 'ghi', baseEnding: 'go' },
  ],
  hasCompounds: false,
  allergens: ALLERGEN_SYNONYMS,
  vagueTerms: VAGUE_TERM_SYNONYMS,
  toxins: TOXIN_SYNONYMS,
  words: { ...INGREDIENT_WORDS, ...GRAMMAR_WORDS },
};
