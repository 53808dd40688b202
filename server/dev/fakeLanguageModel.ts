import type { LanguageModel } from '../src/modules/ai/languageModel.js';
import type { AllergenProposal } from '../src/modules/ai/schemas.js';

const FOOD_NAMES = [
  ...['beef', 'chicken', 'corn', 'dairy', 'duck', 'eggs?', 'fish', 'lamb', 'maize', 'milk', 'peas?', 'pork'],
  ...['poultry', 'rabbit', 'rice', 'salmon', 'soya?', '(?:sweet )?potato(?:es)?', 'tuna', 'turkey', 'wheat'],
  ...['ei', 'ente', 'fisch', 'geflügel', 'huhn', 'lachs', 'lamm', 'mais', 'milch', 'pute', 'reis', 'rind', 'weizen'],
];
const FOOD_NAME_PATTERN = new RegExp(`\\b(?:${FOOD_NAMES.join('|')})\\b`, 'gi');
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?;])\s+|\n+/;
const REACTION_PATTERN = /allerg|intoleran|react|sensitiv|flare|suspect|confirmed|avoid|reag|unverträglich|verdacht/i;
const TOLERANCE_PATTERN = /\b(no|tolerate[ds]|negative?|ruled out|keine?|vertragen|verträgt)\b/i;
const CONFIRMATION_PATTERN = /(?<!not |nicht )\b(confirmed|diagnosed|bestätigt|diagnostiziert)/i;

const LIST_HEADING_PATTERN = /(?:ingr[eé]dients|composition|zusammensetzung|zutaten)\s*:/i;
const NEXT_HEADING_PATTERN = /analytical|guaranteed analysis|feeding|analytische|fütterung|constituants analytiques/i;
const HYPHENATED_LINE_BREAK_PATTERN = /-\r?\n/g;
const WHITESPACE_PATTERN = /\s+/g;
/** A comma, semicolon or full stop that is neither a decimal separator nor inside brackets. */
const INGREDIENT_SEPARATOR_PATTERN = /[,;.](?!\d)(?![^()]*\))/;

function findAllergens(passage: string): AllergenProposal[] {
  if (!REACTION_PATTERN.test(passage) || TOLERANCE_PATTERN.test(passage)) {
    return [];
  }
  const status = CONFIRMATION_PATTERN.test(passage) ? 'confirmed' : 'suspected';
  return [...passage.matchAll(FOOD_NAME_PATTERN)].map(([name]) => ({ name, status, passage }));
}

function findIngredients(text: string): string[] {
  const [textBeforeHeading = '', textAfterHeading] = text.split(LIST_HEADING_PATTERN);
  const [listText = ''] = (textAfterHeading ?? textBeforeHeading).split(NEXT_HEADING_PATTERN);
  return listText
    .replace(HYPHENATED_LINE_BREAK_PATTERN, '')
    .replace(WHITESPACE_PATTERN, ' ')
    .split(INGREDIENT_SEPARATOR_PATTERN)
    .map((ingredient) => ingredient.trim())
    .filter(Boolean);
}

/** Reads English and German text with keyword rules. */
export const fakeLanguageModel: LanguageModel = {
  extractAllergens: (text) => Promise.resolve(text.split(SENTENCE_BOUNDARY_PATTERN).flatMap(findAllergens)),
  extractIngredients: (text) => Promise.resolve(findIngredients(text)),
};
