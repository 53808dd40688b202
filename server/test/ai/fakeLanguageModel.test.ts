import { describe, expect, it } from 'vitest';
import { fakeLanguageModel } from '../../dev/fakeLanguageModel.js';

describe('fakeLanguageModel', () => {
  it.each([
    ['Chicken allergy was confirmed.', [{ name: 'Chicken', status: 'confirmed' }]],
    ['Seen today. We suspect beef.', [{ name: 'beef', status: 'suspected', passage: 'We suspect beef.' }]],
    ['An egg allergy is not confirmed.', [{ name: 'egg', status: 'suspected' }]],
    ['Verdacht auf Allergie gegen Rind und Weizen.', [{ name: 'Rind' }, { name: 'Weizen' }]],
    ['No reaction to salmon. She eats rice.', []],
  ])('extracts the allergens of %j', async (text, expected) => {
    expect(await fakeLanguageModel.extractAllergens(text)).toMatchObject(expected);
  });

  it('extracts the list between the headings', async () => {
    const text =
      'Tasty! Composition: beef (heart, liver), chick-\nen fat 0,5 %,\nrice. Analytical constituents: fat 5%';

    expect(await fakeLanguageModel.extractIngredients(text)).toEqual([
      'beef (heart, liver)',
      'chicken fat 0,5 %',
      'rice',
    ]);
  });
});
