import { getAllergenKey, parseAllergenChoices } from '../allergenChoices';

it.each([
  ['chicken protein', ['chicken']],
  ['Hühnerfleisch', ['chicken']],
  ['beef and kiwi', ['beef', 'freeText:kiwi']],
  ['Storage mite', ['freeText:storage mite']],
])('parses %j as %j', (text, expectedKeys) => {
  expect(parseAllergenChoices(text).map(getAllergenKey)).toEqual(expectedKeys);
});
