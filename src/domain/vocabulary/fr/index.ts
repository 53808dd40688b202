import type { Vocabulary } from '../types';
import { ALLERGEN_SYNONYMS } from './allergens';
import { GRAMMAR_WORDS } from './grammar';
import { INGREDIENT_WORDS, TOXIN_SYNONYMS } from './ingredients';
import { VAGUE_TERM_SYNONYMS } from './vagueTerms';

export const FRENCH: Vocabulary = {
  language: 'fr',
  inflections: [
    { ending: 's', baseEnding: '' },
    { ending: 'x', baseEnding: '' },
    { ending: 'e', baseEnding: '' },
    { ending: 'es', baseEnding: '' },
    { ending: 'aux', baseEnding: 'al' },
  ],
  hasCompounds: false,
  allergens: ALLERGEN_SYNONYMS,
  vagueTerms: VAGUE_TERM_SYNONYMS,
  toxins: TOXIN_SYNONYMS,
  words: { ...INGREDIENT_WORDS, ...GRAMMAR_WORDS },
};
