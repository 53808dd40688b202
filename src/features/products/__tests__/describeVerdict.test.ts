import { analyzeFood, computeVerdict } from '@/domain/verdict';
import { buildAllergy } from '@dev/testing/builders';

import { describeVerdict } from '../utils/describeVerdict';

describe('describeVerdict', () => {
  it.each([
    ['Chicken, cereals', ['chicken', 'wheat'], 'red', 'Contains chicken'],
    ['Chicken, wheat, egg', ['chicken', 'wheat'], 'red', 'Contains chicken and wheat'],
    ['Chicken, wheat, egg, beef', ['chicken', 'wheat', 'egg', 'beef'], 'red', 'Contains chicken, wheat and 2 more'],
    ['Lamb, cereals', ['chicken', 'wheat'], 'orange', 'May contain wheat'],
    ['Lamb, rice', ['chicken'], 'green', 'Nothing Mila reacts to is listed'],
    ['See packaging', ['chicken'], 'grey', 'Plum can’t tell from this list'],
    ['', ['chicken'], 'grey', 'The ingredients are missing'],
    ['Lamb, rice', [], 'grey', 'No allergies recorded for Mila'],
  ])('describes "%s" for allergies %j as %s', (ingredientsText, allergenIds, level, title) => {
    const allergies = allergenIds.map((allergenId) => buildAllergy({ petId: 'pet', allergenId }));
    const verdict = computeVerdict(analyzeFood({ ingredientsText }), allergies);

    expect(describeVerdict(verdict, { name: 'Mila', allergies })).toMatchObject({ level, title });
  });
});
