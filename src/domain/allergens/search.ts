import { ALLERGENS } from './allergens';
import type { Allergen } from './allergens';
import { VOCABULARIES } from '../vocabulary';
import { foldPhrase, isOneEditApart, listBaseForms, splitWordList } from '../vocabulary/spelling';
import type { Vocabulary } from '../vocabulary/types';

interface Synonym {
  text: string;
  allergen: Allergen;
  vocabulary: Vocabulary;
  isLabel: boolean;
}

const MIN_INFIX_QUERY_LENGTH = 3;
const MIN_APPROXIMATE_QUERY_LENGTH = 4;

let cachedSynonyms: Synonym[] | undefined;

function getSynonyms(): Synonym[] {
  cachedSynonyms ??= ALLERGENS.flatMap((allergen) => {
    const labels = Object.values(allergen.label).map(foldPhrase);
    return VOCABULARIES.flatMap((vocabulary) =>
      splitWordList(vocabulary.allergens[allergen.id]).map((text) => ({
        text,
        allergen,
        vocabulary,
        isLabel: labels.includes(text),
      })),
    );
  });
  return cachedSynonyms;
}

function isInflectionOf(query: string, { text, vocabulary }: Synonym): boolean {
  return query[0] === text[0] && listBaseForms(query, vocabulary.inflections).includes(text);
}

/** Whether `query` is `text` with one typing error, or contains it: "chiken", "chicken liver", "Hühnerleber". */
function isApproximateMatch(query: string, text: string): boolean {
  if (query.length < MIN_APPROXIMATE_QUERY_LENGTH) return false;
  if (text.length < MIN_APPROXIMATE_QUERY_LENGTH) return query.split(' ').includes(text);
  return isOneEditApart(query, text) || ` ${query}`.includes(` ${text}`);
}

/**
 * Searches the synonyms of every label language, ignoring case and accents, and returns the best match first.
 * An empty `typedText` returns the whole catalogue.
 */
export function searchAllergens(typedText: string): Allergen[] {
  if (typedText.trim() === '') return [...ALLERGENS];
  const query = foldPhrase(typedText);
  if (query === '') return [];

  const synonyms = getSynonyms();
  const matches = [
    ...synonyms.filter(({ text }) => text === query),
    ...synonyms.filter(({ text, isLabel }) => isLabel && text.startsWith(query)),
    ...synonyms.filter((synonym) => isInflectionOf(query, synonym)),
    ...synonyms.filter(({ text }) => text.startsWith(query) && text.includes(' ') === query.includes(' ')),
    ...synonyms.filter(
      ({ text, isLabel }) => isLabel && query.length >= MIN_INFIX_QUERY_LENGTH && text.includes(query),
    ),
  ];
  const results =
    matches.length > 0
      ? matches
      : synonyms.filter(({ text }) => text.startsWith(query) || isApproximateMatch(query, text));
  return [...new Set(results.map(({ allergen }) => allergen))];
}

/** Returns the allergen of which the whole of `typedText` is a synonym in any label language: "Hühner", "eggs". */
export function findAllergenByName(typedText: string): Allergen | undefined {
  const query = foldPhrase(typedText);
  const synonyms = getSynonyms();
  const match =
    synonyms.find(({ text }) => text === query) ?? synonyms.find((synonym) => isInflectionOf(query, synonym));
  return match?.allergen;
}
