import { computeChartDomain } from '../utils/computeChartDomain';
import { formatWeight, formatWeightChange, parseWeight } from '../utils/weights';

it.each([
  ['4,2', 'kg', 4.2],
  ['4.2', 'kg', 4.2],
  [' 4,250 KG ', 'kg', 4.25],
  [',5', 'kg', 0.5],
  ['12.', 'kg', 12],
  ['10', 'lb', 4.536],
  ['10 lbs', 'kg', 4.536],
  ['4.2kg', 'lb', 4.2],
])('parses %j with the default unit %s', (text, unit, expectedKg) => {
  expect(parseWeight(text, unit)).toBe(expectedKg);
});

it.each(['', ',', '-4', '4,2,1', '4 2', '1e2', 'heavy'])('returns null for %j', (text) => {
  expect(parseWeight(text, 'kg')).toBeNull();
});

it.each(['0.25', '9.25', '71.3', '264.55'])('shows %s lb unchanged after storing it in kilograms', (text) => {
  expect(formatWeight(parseWeight(text, 'lb'), 'lb')).toBe(`${text} lb`);
});

it.each([
  [4.4 - 4.2, '+0.2 kg'],
  [-0.15, '−0.15 kg'],
  [-0.001, '±0 kg'],
])('formats a change of %d kg', (changeKg, expectedText) => {
  expect(formatWeightChange(changeKg, 'kg')).toBe(expectedText);
});

it.each([
  [[10, 10], { min: 9.5, max: 10.5 }],
  [[2, 30], { min: 2, max: 30 }],
])('gives %j an axis of at least a tenth of the weight', (weights, expectedDomain) => {
  expect(computeChartDomain(weights)).toEqual(expectedDomain);
});
