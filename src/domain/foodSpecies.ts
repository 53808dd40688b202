import type { Species } from './records';
import { foldPhrase } from './vocabulary/spelling';

/** Increment this when a rule below changes, so that stored summaries are recomputed. */
export const SPECIES_RULES_VERSION = 1;

// The patterns match folded text, in English, German, French, Dutch, Italian and Spanish.
const DOG_WORD_PATTERN =
  /\b(dogs?|dogfood|pupp(y|ies)|canine|hund(e\w*)?|welpe\w*|chiens?|chiots?|hond(en\w*)?|(per|il|del) cane|cane adulto|cani|perros?)\b/;
const CAT_WORD_PATTERN =
  /\b(cats?|catfood|kitten\w*|feline|katze\w*|katzchen|chats?|chatons?|kat|katten\w*|gatt[oi]|gattin[oi]|gatos?|gatitos?)\b/;
/** Phrases in which an animal's name does not say whom the food is for. */
const UNRELATED_PHRASE_PATTERN =
  /\b(hot dogs?|cat fish|poissons? chats?|langues? de chat|katzen(wels|hai)\w*|pesce gatto|pez gato)\b/g;
/** Brands that sell food for one species only. */
const DOG_BRAND_PATTERN = /\b(pedigree|cesar|frolic|beneful|chappi|dentastix|rinti|fido|canigou)\b/;
const CAT_BRAND_PATTERN = /\b(whiskas|sheba|felix|kitekat|catisfactions?|dreamies|miamor|fancy feast|meow mix)\b/;

function matchSpecies(text: string, dogPattern: RegExp, catPattern: RegExp): Species | 'both' | null {
  const phrase = foldPhrase(text).replace(UNRELATED_PHRASE_PATTERN, '');
  const isForCats = catPattern.test(phrase);
  if (dogPattern.test(phrase)) return isForCats ? 'both' : 'dog';
  return isForCats ? 'cat' : null;
}

/** Returns the species that a product's name or single-species brand makes clear, else null. */
export function inferFoodSpecies({ name, brand }: { name: string; brand: string }): Species | 'both' | null {
  const namedSpecies = matchSpecies(name, DOG_WORD_PATTERN, CAT_WORD_PATTERN);
  const brandSpecies = matchSpecies(`${brand} ${name}`, DOG_BRAND_PATTERN, CAT_BRAND_PATTERN);
  return namedSpecies ?? (brandSpecies === 'both' ? null : brandSpecies);
}
