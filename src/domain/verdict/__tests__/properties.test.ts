import { array, assert, constantFrom, oneof, property, record, shuffledSubarray, string, tuple } from 'fast-check';

import { analyzeFood, computeQualityScore, computeSummaryColor, computeVerdict, summarizeFood } from '..';
import { buildAllergy, checkFood, getColor } from './builders';
import { VOCABULARIES } from '../../vocabulary';
import { ALLERGEN_IDS } from '../../vocabulary/catalogue';
import { splitWordList } from '../../vocabulary/spelling';

const OPTIONS = { seed: 20270109, numRuns: 300 };
const COLORS_BY_ASCENDING_SEVERITY = ['green', 'unknown', 'orange', 'red'];
const SYMBOLS = [',', ', ', '. ', ':', '(', ')', '\n', '-', ' - ', '4%', '0,5', '*', '_', '<b>', '…'];

const listEntries = (table) => Object.values(table).flatMap(splitWordList);

const allergenId = constantFrom(...ALLERGEN_IDS);
const allergenIds = array(oneof(allergenId, allergenId, allergenId, constantFrom('unicorn')), { maxLength: 3 });
const wordLists = VOCABULARIES.flatMap(({ allergens, vagueTerms, words }) =>
  [allergens, vagueTerms, words].flatMap(Object.values),
)
  .map(splitWordList)
  .filter((entries) => entries.length > 0);
const vocabularyWord = constantFrom(...wordLists).chain((entries) => constantFrom(...entries));
const labelText = array(oneof(vocabularyWord, vocabularyWord, constantFrom(...SYMBOLS)), {
  maxLength: 30,
  size: 'max',
}).map((pieces) => pieces.join(' '));
const anyText = oneof(labelText, labelText, string({ unit: 'binary', size: 'medium' }));
const food = record({
  name: anyText,
  ingredientsText: anyText,
  otherIngredientsTexts: array(anyText, { maxLength: 1 }),
});
const plainList = oneof(
  ...VOCABULARIES.map(({ allergens, vagueTerms }) =>
    array(constantFrom(...listEntries(allergens), ...listEntries(vagueTerms)), { minLength: 1 }),
  ),
);

function listHits(text) {
  const { hits } = checkFood(text, ...ALLERGEN_IDS);
  return hits
    .map(({ ingredient, allergy, kind }) => `${ingredient.toLowerCase()} ${allergy.allergenId} ${kind}`)
    .sort();
}

describe('for any text', () => {
  it('gives each hit the text of its range', () => {
    assert(
      property(anyText, (ingredientsText) => {
        const analysis = analyzeFood({ ingredientsText });

        const { hits } = computeVerdict(analysis, ALLERGEN_IDS.map(buildAllergy));

        expect(hits.map(({ range }) => analysis.displayText.slice(range.start, range.end))).toEqual(
          hits.map(({ ingredient }) => ingredient),
        );
      }),
      OPTIONS,
    );
  });

  it('does not throw', () => {
    assert(
      property(food, allergenIds, (input, ids) => {
        expect(() => checkFood(input, ...ids)).not.toThrow();
      }),
      OPTIONS,
    );
  });

  it('never gives a milder verdict after an allergy is added', () => {
    assert(
      property(food, allergenIds, allergenIds, (input, ids, addedIds) => {
        const severityBefore = COLORS_BY_ASCENDING_SEVERITY.indexOf(getColor(input, ...ids));

        const severityAfter = COLORS_BY_ASCENDING_SEVERITY.indexOf(getColor(input, ...ids, ...addedIds));

        expect(severityAfter).toBeGreaterThanOrEqual(severityBefore);
      }),
      OPTIONS,
    );
  });

  it('gives the same colour from the stored summary as from the analysis', () => {
    assert(
      property(food, allergenIds, (input, ids) => {
        const analysis = analyzeFood(input);
        const profiles = [ids, ...ALLERGEN_IDS.map((id) => [id])];

        const summary = JSON.parse(JSON.stringify(summarizeFood(analysis)));

        expect(profiles.map((profile) => computeSummaryColor(summary, profile))).toEqual(
          profiles.map((profile) => computeVerdict(analysis, profile.map(buildAllergy)).color),
        );
      }),
      OPTIONS,
    );
  });
});

describe('for a plain list', () => {
  it('gives the same hits in upper case', () => {
    assert(
      property(plainList, (entries) => {
        expect(listHits(entries.join(', ').toUpperCase())).toEqual(listHits(entries.join(', ')));
      }),
      OPTIONS,
    );
  });

  it('gives the same hits with other spacing', () => {
    assert(
      property(plainList, constantFrom(',', '  ,  ', ',\n', '\t;\u00a0'), (entries, separator) => {
        expect(listHits(entries.join(separator))).toEqual(listHits(entries.join(', ')));
      }),
      OPTIONS,
    );
  });

  it('gives the same hits in any order', () => {
    const twoOrders = plainList.chain((entries) =>
      tuple(constantFrom(entries), shuffledSubarray(entries, { minLength: entries.length })),
    );

    assert(
      property(twoOrders, ([entries, shuffledEntries]) => {
        expect(listHits(shuffledEntries.join(', '))).toEqual(listHits(entries.join(', ')));
      }),
      OPTIONS,
    );
  });

  it('is red after an allergen is appended in any language', () => {
    assert(
      property(plainList, allergenId, constantFrom(...VOCABULARIES), (entries, id, { allergens }) => {
        const [synonym] = splitWordList(allergens[id]);

        expect(getColor([...entries, synonym].join(', '), id)).toBe('red');
      }),
      OPTIONS,
    );
  });

  it('has quality terms that add up to a score from 0 to 100', () => {
    assert(
      property(plainList, (entries) => {
        const { score, terms } = computeQualityScore(
          analyzeFood({ ingredientsText: `Composition: ${entries.join(', ')}, quinoa` }),
        );

        expect(score).toBe(
          Math.min(
            100,
            Math.max(
              0,
              terms.reduce((sum, { points }) => sum + points, 0),
            ),
          ),
        );
      }),
      OPTIONS,
    );
  });
});
