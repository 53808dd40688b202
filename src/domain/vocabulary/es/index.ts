import type { Vocabulary } from '../types';
import { ALLERGEN_SYNONYMS } from './allergens';
import { GRAMMAR_WORDS } from './grammar';
import { INGREDIENT_WORDS, TOXIN_SYNONYMS } from './ingredients';
import { VAGUE_TERM_SYNONYMS } from './vagueTerms';

export const SPANISH: Vocabulary = {
  language: 'es',
  inflections: [
    { ending: 's', baseEnding: '' },
    { ending: 'es', baseEnding: '' },
    { ending: 'a', baseEnding: 'o' },
    { ending: 'as', baseEnding: 'o' },
    { ending: 'ces', baseEnding: 'z' },
  ],
  hasCompounds: false,
  allergens: ALLERGEN_SYNONYMS,
  vagueTerms: VAGUE_TERM_SYNONYMS,
  toxins: TOXIN_SYNONYMS,
  words: { ...INGREDIENT_WORDS, ...GRAMMAR_WORDS },
};
