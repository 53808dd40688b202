import type { Vocabulary } from '../types';
import { ALLERGEN_SYNONYMS } from './allergens';
import { GRAMMAR_WORDS } from './grammar';
import { INGREDIENT_WORDS, TOXIN_SYNONYMS } from './ingredients';
import { VAGUE_TERM_SYNONYMS } from './vagueTerms';

export const GERMAN: Vocabulary = {
  language: 'de',
  inflections: [
    { ending: 'e', baseEnding: '' },
    { ending: 'n', baseEnding: '' },
    { ending: 's', baseEnding: '' },
    { ending: 'en', baseEnding: '' },
    { ending: 'er', baseEnding: '' },
    { ending: 'es', baseEnding: '' },
    { ending: 'em', baseEnding: '' },
    { ending: 'ern', baseEnding: '' },
  ],
  hasCompounds: true,
  allergens: ALLERGEN_SYNONYMS,
  vagueTerms: VAGUE_TERM_SYNONYMS,
  toxins: TOXIN_SYNONYMS,
  words: { ...INGREDIENT_WORDS, ...GRAMMAR_WORDS },
};
