import { analyzeFood, computeVerdict, findLostTerms, listCautions } from '..';
import { checkFood, getColor } from './builders';

function checkFreeText(ingredientsText, freeText) {
  return computeVerdict(analyzeFood({ ingredientsText }), [{ allergenId: null, freeText, status: 'suspected' }]);
}

describe('hits', () => {
  it('lists matches before possible hits', () => {
    const { hits } = checkFood('Poultry fat, rice, chicken meal', 'chicken');

    expect(hits).toMatchObject([
      { ingredient: 'chicken meal', kind: 'match', cause: 'named' },
      { ingredient: 'Poultry fat', kind: 'possible', cause: 'vagueTerm' },
    ]);
  });

  it('counts a suspected allergy and returns it with the hit', () => {
    const allergy = { allergenId: 'rice', freeText: null, status: 'suspected' };

    const verdict = computeVerdict(analyzeFood({ ingredientsText: 'Salmon, rice' }), [allergy]);

    expect(verdict).toMatchObject({ color: 'red', hits: [{ allergy }] });
  });

  it('lists every allergen that a vague term may cover', () => {
    const { hits } = checkFood('Lamb, lecithin', 'soy');

    expect(hits[0].coveredAllergenIds).toEqual(['soy', 'egg', 'sunflower', 'rapeseed']);
  });

  it('has none for a pet without allergies', () => {
    expect(checkFood('Meat, cereals, minerals')).toMatchObject({ color: 'green', hits: [] });
  });

  it('has none for a related allergen', () => {
    expect(getColor('Lamb, duck, rice', 'beef', 'chicken')).toBe('green');
  });
});

describe('flags', () => {
  it.each([
    ['Lamb, natural flavor', true],
    ['Lamb, animal fat, natural flavor', false],
    ['Chicken, natural flavor', false],
  ])('"%s" sets isFlavoringOnly to %s', (text, expected) => {
    expect(checkFood(text, 'chicken').isFlavoringOnly).toBe(expected);
  });

  it.each([
    ['Rice, hydrolysed chicken liver', true],
    ['Reis, Hühnerleberhydrolysat', true],
    ['Reis, Hühnerprotein (hydrolysiert)', true],
    ['Rice, hydrolysed protein (chicken)', true],
    ['Hydrolysed chicken, chicken fat', true],
    ['Hydrolysed soy, chicken fat', false],
  ])('"%s" sets hasHydrolyzedMatch to %s', (text, hasHydrolyzedMatch) => {
    expect(checkFood(text, 'chicken')).toMatchObject({ hasHydrolyzedMatch });
  });
});

describe('a free-text allergy', () => {
  it.each([
    ['Lamb, ROSEMARY extract', ' rosemary '],
    ['Agneau, céleri', 'Celeri'],
    ['Lamb, guar-gum', 'guar gum'],
    ['Lamb, colour (E120)', 'e120'],
    ['Lamb, colour (E 120)', 'E120'],
    ['Lamb, colour (E120)', 'E-120'],
    ['Lamb, BHT', 'BHA, BHT'],
    ['Lamb, Red 40', 'red 40'],
  ])('is red on "%s" for "%s"', (text, freeText) => {
    expect(checkFreeText(text, freeText)).toMatchObject({ color: 'red', hits: [{ cause: 'freeText' }] });
  });

  it.each([
    ['Lamb, rosemary', 'rose'],
    ['Lamb, rice, vitamin E 120 mg', 'E120'],
    ['Lamm, Huhn', 'chicken'],
    ['Lamb, rice. No added carrageenan.', 'carrageenan'],
  ])('is green on "%s" for "%s"', (text, freeText) => {
    expect(checkFreeText(text, freeText).color).toBe('green');
  });

  it('is orange in a trace statement', () => {
    expect(checkFreeText('Lamb, rice. May contain sesame.', 'sesame').color).toBe('orange');
  });

  it('rules out a green when it has no word', () => {
    expect(checkFreeText('Lamb, rice', '.*').color).toBe('unknown');
  });
});

describe("the product's name", () => {
  it('gives a possible hit for an allergen that the list lacks', () => {
    const { hits } = checkFood({ name: 'Adult, with Chicken', ingredientsText: 'Lamb, rice' }, 'chicken');

    expect(hits).toMatchObject([
      { ingredient: 'Adult, with Chicken', range: null, kind: 'possible', cause: 'productName' },
    ]);
  });

  it('adds no hit for an allergen that the list names', () => {
    expect(checkFood({ name: 'Chicken', ingredientsText: 'Chicken, rice' }, 'chicken').hits).toHaveLength(1);
  });

  it.each([
    ['Poultry feast', 'chicken', 'orange'],
    ['Chicken-free lamb', 'chicken', 'green'],
    ['Meaty bones', 'chicken', 'green'],
    ['Ocean fish', 'salmon', 'green'],
    ['Grain free', 'wheat', 'green'],
  ])('"%s" on a list of lamb and tuna makes %s %s', (name, allergenId, expectedColor) => {
    expect(getColor({ name, ingredientsText: 'Lamb, tuna' }, allergenId)).toBe(expectedColor);
  });
});

describe('texts in other languages', () => {
  it('add their hits without a range', () => {
    const { hits } = checkFood(
      { ingredientsText: 'Lamb, rice', otherIngredientsTexts: ['Lamm, Hühnerfett'] },
      'chicken',
    );

    expect(hits).toMatchObject([{ ingredient: 'Hühnerfett', range: null, source: 'otherText', kind: 'match' }]);
  });

  it('do not repeat a hit of the displayed text', () => {
    expect(checkFood({ ingredientsText: 'Chicken', otherIngredientsTexts: ['Huhn'] }, 'chicken').hits).toHaveLength(1);
  });

  it.each([null, 'jagnięcina, ryż'])('replace the unreadable text %j', (ingredientsText) => {
    const analysis = analyzeFood({ ingredientsText, otherIngredientsTexts: ['400g', 'Lamm, Reis'] });

    expect(analysis).toMatchObject({ displayText: 'Lamm, Reis', unknownReason: null });
  });
});

describe('listCautions', () => {
  it.each([
    ['Zwiebelpulver', 'onion'],
    ['ui', 'onion'],
    ['garlic', 'garlic'],
    ['pépins de raisin', 'grape'],
    ['rozijnen', 'raisin'],
    ['cioccolato', 'chocolate'],
    ['xilitol', 'xylitol'],
    ['macadamia nuts', 'macadamia'],
  ])('reports "%s" as %s', (ingredient, toxinId) => {
    const analysis = analyzeFood({ ingredientsText: `Quinoa, ${ingredient}, ${ingredient}` });

    expect(listCautions(analysis, 'dog')).toMatchObject([{ kind: 'toxicIngredient', toxinId, ingredient }]);
  });

  it.each([
    'Lamb, grapefruit',
    'Lamb, rice. No onion or garlic.',
    'Agneau, vitamine A 200 UI',
    'Agneau, vitamines (UI/kg)',
  ])('reports nothing for "%s"', (ingredientsText) => {
    expect(listCautions(analyzeFood({ ingredientsText }), 'dog')).toEqual([]);
  });

  it.each([
    ['dog', [{ kind: 'otherSpecies', foodSpecies: 'dog' }]],
    ['cat', []],
    ['both', []],
    [null, []],
  ])('for a cat and a food for %s returns %j', (species, expectedCautions) => {
    expect(listCautions(analyzeFood({ species, ingredientsText: 'Lamb' }), 'cat')).toEqual(expectedCautions);
  });

  it('leaves the verdict green', () => {
    expect(getColor('Lamb, rice, garlic', 'chicken')).toBe('green');
  });
});

describe('findLostTerms', () => {
  it.each([
    ['a dropped allergen', 'Lamb, broth (chicken)', 'Lamb, broth', ['chicken'], []],
    ['a dropped trace', 'Lamb. May contain soy.', 'Lamb', ['soy'], []],
    ['a vague term made specific', 'Meat (4% beef), rice', 'Beef, rice', [], ['Meat']],
    ['nothing in a corrected list', 'Lamm, chlcken, Getreide. Rohfett 5%', 'Lamb, chicken, cereals', [], []],
  ])('finds %s', (_description, originalText, editedText, allergenIds, vagueIngredients) => {
    expect(findLostTerms(originalText, editedText)).toEqual({ allergenIds, vagueIngredients });
  });
});
