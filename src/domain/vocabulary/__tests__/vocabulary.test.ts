import { VOCABULARIES } from '..';
import { analyzeFood, listCautions, summarizeFood } from '../../verdict';
import { ALLERGEN_IDS } from '../catalogue';
import { FOREIGN_WORDS } from '../foreignWords';
import { splitWordList } from '../spelling';

const listEntries = (table) => Object.values(table).flatMap(splitWordList);
const analyzeEntry = (entry) => analyzeFood({ ingredientsText: `Taurine, ${entry}` });

describe.each(VOCABULARIES)('the vocabulary of $language', ({ allergens, vagueTerms, toxins, words }) => {
  it('has a synonym for each allergen', () => {
    expect(ALLERGEN_IDS.filter((id) => splitWordList(allergens[id]).length === 0)).toEqual([]);
  });

  it('names its allergen with each synonym', () => {
    const missedSynonyms = ALLERGEN_IDS.flatMap((id) =>
      splitWordList(allergens[id]).filter(
        (synonym) => !summarizeFood(analyzeEntry(synonym)).namedAllergenIds.includes(id),
      ),
    );

    expect(missedSynonyms).toEqual([]);
  });

  it('gives a possible allergen for each vague term', () => {
    const missedTerms = listEntries(vagueTerms).filter(
      (term) => summarizeFood(analyzeEntry(term)).possibleAllergenIds.length === 0,
    );

    expect(missedTerms).toEqual([]);
  });

  it('gives a caution for each toxin', () => {
    expect(listEntries(toxins).filter((toxin) => listCautions(analyzeEntry(toxin)).length === 0)).toEqual([]);
  });

  it('gives each entry one role, abbreviations aside', () => {
    const otherTables = [vagueTerms, toxins, { ...words, abbreviation: '' }];
    const entries = [...new Set(listEntries(allergens)), ...otherTables.flatMap(listEntries)];

    expect(entries.filter((entry, index) => entries.indexOf(entry) !== index)).toEqual([]);
  });

  it('has no word that is listed as foreign', () => {
    const entries = [allergens, vagueTerms, toxins, words].flatMap(listEntries);

    expect(splitWordList(FOREIGN_WORDS).filter((word) => entries.includes(word))).toEqual([]);
  });
});
