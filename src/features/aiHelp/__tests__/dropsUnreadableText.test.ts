import { dropsUnreadableText } from '../utils/dropsUnreadableText';

it.each([
  ['Lamb, rice, carrots, etc.', true],
  ['Kurczak, lamb, rice, carrots', true],
  ['Lamb rice carrots', false],
  ['Composition: Lamb, rice, carrots', false],
])('cleaning %j to "Lamb, rice, carrots" gives %s', (originalText, expected) => {
  expect(dropsUnreadableText(originalText, 'Lamb, rice, carrots')).toBe(expected);
});
