import { buildAllergy } from '@dev/testing/builders';
import { buildChallenge, buildDiet, buildPlan, buildTrialFood } from '@dev/testing/dietBuilders';

import { findMatchingAllergy, listUnrecordedAllergies, parseIngredient } from '../utils/ingredients';
import { getTrialFoodStatus } from '../utils/trialFoods';

const petId = 'pet';
const plan = buildPlan({ petId });
const NO_REFERENCE = { productBarcode: null, personalFoodId: null };

describe('getTrialFoodStatus', () => {
  it.each([
    [{ productBarcode: '12345670' }, 'trialFood'],
    [{ productBarcode: '96385074', name: 'Rabbit and potato' }, 'outsideDiet'],
    [{ personalFoodId: 'other', name: 'Rabbit Dinner' }, 'outsideDiet'],
    [{ name: ' rabbit dinner' }, 'trialFood'],
    [{ name: 'Boiled rabbit and potato' }, 'trialFood'],
    [{ name: 'Kaninchen mit Kartoffeln' }, 'trialFood'],
    [{ name: 'Rabbit and cheese' }, 'outsideDiet'],
    [{ name: 'Dental stick' }, 'outsideDiet'],
    [{ name: 'Rabbit treats' }, 'outsideDiet'],
    [{}, 'outsideDiet'],
  ])('classifies %j as %s', (food, expected) => {
    const diet = buildDiet({ plan, trialFoods: [buildTrialFood(plan, { productBarcode: '12345670' })] });

    expect(getTrialFoodStatus(diet, { ...NO_REFERENCE, ...food })).toBe(expected);
  });

  it('allows the ingredient of a running challenge', () => {
    const diet = buildDiet({ plan, challenges: [buildChallenge(plan, { allergenId: 'chicken' })] });

    expect(getTrialFoodStatus(diet, { ...NO_REFERENCE, name: 'Chicken' })).toBe('trialFood');
  });

  it('recognises the prescribed food by its name', () => {
    const diet = buildDiet({ plan: { ...plan, protein: null, carb: null, prescribedFood: 'Hydro Care' } });

    expect(getTrialFoodStatus(diet, { ...NO_REFERENCE, name: 'hydro care' })).toBe('trialFood');
  });
});

describe('ingredients', () => {
  it.each([
    [' sweet POTATO ', 'sweetPotato'],
    ['Känguru', 'kangaroo'],
    ['Wild boar', 'Wild boar'],
  ])('parses %j as %j', (typedText, expected) => {
    expect(parseIngredient(typedText)).toBe(expected);
  });

  it.each([
    ['Duck', { allergenId: 'poultry' }],
    ['wild boar', { allergenId: 'pork' }],
    ['crocodile', { allergenId: null, freeText: 'Crocodile' }],
  ])('matches %j with the allergy %j', (typedText, fields) => {
    const allergy = buildAllergy({ petId, ...fields });

    expect(findMatchingAllergy(typedText, [allergy])).toBe(allergy);
  });

  it.each([
    ['duck', []],
    ['Cheese', [{ allergenId: 'dairy', freeText: null }]],
    ['Salmon fillet', [{ allergenId: 'salmon', freeText: null }]],
    ['Zorbit', [{ allergenId: null, freeText: 'Zorbit' }]],
  ])('lists the unrecorded allergies for %j', (ingredient, expected) => {
    expect(listUnrecordedAllergies(ingredient, [buildAllergy({ petId, allergenId: 'poultry' })])).toEqual(expected);
  });
});
