import { analyzeFood, listCautions } from '@/domain/verdict';

import { selectMascotMood } from '../utils/selectMascotMood';

describe('selectMascotMood', () => {
  it.each([
    ['happy', 'no caution', { ingredientsText: 'Lamb, rice' }, false],
    ['worried', 'a toxic ingredient', { ingredientsText: 'Lamb, garlic' }, false],
    ['idle', 'a food for the other species', { ingredientsText: 'Lamb, rice', species: 'dog' }, false],
    ['idle', 'a food outside the diet', { ingredientsText: 'Lamb, rice' }, true],
  ] as const)('returns %s on green with %s', (expected, _situation, food, isOutsideDiet) => {
    expect(selectMascotMood('green', listCautions(analyzeFood(food), 'cat'), isOutsideDiet)).toBe(expected);
  });
});
