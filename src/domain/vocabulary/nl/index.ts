import type { Vocabulary } from '../types';
import { ALLERGEN_SYNONYMS } from './allergens';
import { GRAMMAR_WORDS } from './grammar';
import { INGREDIENT_WORDS, TOXIN_SYNONYMS } from './ingredients';
import { VAGUE_TERM_SYNONYMS } from './vagueTerms';

export const DUTCH: Vocabulary = {
  language: 'nl',
  inflections: [
    { ending: 'e', baseEnding: '' },
    { ending: 'n', baseEnding: '' },
    { ending: 's', baseEnding: '' },
    { ending: 'en', baseEnding: '' },
    { ending: 'je', baseEnding: '' },
    { ending: 'jes', baseEnding: '' },
    { ending: 'tje', baseEnding: '' },
    { ending: 'tjes', baseEnding: '' },
  ],
  hasCompounds: true,
  allergens: ALLERGEN_SYNONYMS,
  vagueTerms: VAGUE_TERM_SYNONYMS,
  toxins: TOXIN_SYNONYMS,
  words: { ...INGREDIENT_WORDS, ...GRAMMAR_WORDS },
};
