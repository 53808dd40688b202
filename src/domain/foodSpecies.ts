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
/** Litter made of corn or wheat has an ingredient list that reads like a food's. */
const NON_FOOD_PATTERN =
  /\b(litter|la?itieres?|\w*streu|kattenbak\w*|lettiera|arena|shampoo\w*|champu|toothpaste|dentifric\w+|zahnpasta|tandpasta)\b/;
/** Brands that sell food for one species only. */
const DOG_BRAND_PATTERN =
  /\b(pedigree|cesar|frolic|beneful|chappi|dentastix|rinti|fido|canigou|alpo|wolf of wilderness)\b/;
const CAT_BRAND_PATTERN =
  /\b(whiskas|sheba|felix|kitekat|catisfactions?|dreamies|temptations|miamor|cosma|coshida|fancy feast|meow mix)\b/;

function matchSpecies(text: string, dogPattern: RegExp, catPattern: RegExp): Species | 'both' | null {
  const phrase = foldPhrase(text).replace(UNRELATED_PHRASE_PATTERN, '');
  const isForCats = catPattern.test(phrase);
  if (dogPattern.test(phrase)) return isForCats ? 'both' : 'dog';
  return isForCats ? 'cat' : null;
}

/** Returns the species that a food's name or brand makes clear. Returns null if neither does, or if it is no food. */
export function inferFoodSpecies({ name, brand }: { name: string; brand: string }): Species | 'both' | null {
  if (NON_FOOD_PATTERN.test(foldPhrase(name))) return null;
  const brandSpecies =
    matchSpecies(`${brand} ${name}`, DOG_BRAND_PATTERN, CAT_BRAND_PATTERN) ??
    matchSpecies(brand, DOG_WORD_PATTERN, CAT_WORD_PATTERN);
  // A brand that names both species says nothing about one of its products.
  return matchSpecies(name, DOG_WORD_PATTERN, CAT_WORD_PATTERN) ?? (brandSpecies === 'both' ? null : brandSpecies);
}
