import { formatDisplayDate, formatDisplayNumber, formatList } from '../format';
import { getSystemLanguage, i18n } from '../index';
import { resources } from '../resources';

const PLACEHOLDER_PATTERN = /\{\{(?!count)\w+/g;

function listPlaceholders(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(PLACEHOLDER_PATTERN) ?? []).map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

afterEach(() => i18n.changeLanguage('en'));

it('uses the same placeholders in German and English', () => {
  expect(new Set(listPlaceholders(resources.de))).toEqual(new Set(listPlaceholders(resources.en)));
});

it.each([
  [['de', 'en'], 'de'],
  [['fr', 'de'], 'de'],
  [['fr'], 'en'],
])('resolves the phone languages %j to %s', (languageCodes, expectedLanguage) => {
  expect(getSystemLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expectedLanguage);
});

it.each([
  ['a date', () => formatDisplayDate('2027-03-01', 'long'), '1. März 2027'],
  ['a number', () => formatDisplayNumber(4.2), '4,2'],
  ['a list', () => formatList(['Huhn', 'Rind', 'Ei']), 'Huhn, Rind und Ei'],
])('formats %s in German', async (_description, formatValue, expectedText) => {
  await i18n.changeLanguage('de');

  expect(formatValue()).toBe(expectedText);
});
