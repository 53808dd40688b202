import type { Vocabulary } from '../types';
import { ALLERGEN_SYNONYMS } from './allergens';
import { GRAMMAR_WORDS } from './grammar';
import { INGREDIENT_WORDS, TOXIN_SYNONYMS } from './ingredients';
import { VAGUE_TERM_SYNONYMS } from './vagueTerms';

export const DUTCH: Vocabulary = {
  language: 'nl',
  inflections: [
    ['e', ''],
    ['n', ''],
    ['s', ''],
    ['en', ''],
    ['je', ''],
    ['jes', ''],
    ['tje', ''],
    ['tjes', ''],
  ],
  hasCompounds: true,
  allergens: ALLERGEN_SYNONYMS,
  vagueTerms: VAGUE_TERM_SYNONYMS,
  toxins: TOXIN_SYNONYMS,
  words: { ...INGREDIENT_WORDS, ...GRAMMAR_WORDS },
};
