import countries from 'i18n-iso-countries';

const DIACRITIC_PATTERN = /\p{Mark}/gu;
const NON_LETTERS_PATTERN = /[^a-z]+/g;

function convertNameToTag(countryName: string): string {
  const lowerCaseName = countryName.normalize('NFD').replace(DIACRITIC_PATTERN, '').toLowerCase();
  return `en:${lowerCaseName.replace(NON_LETTERS_PATTERN, '-')}`;
}

const countryCodesByTag = new Map([
  ...Object.entries(countries.getNames('en', { select: 'all' })).flatMap(([code, names]) =>
    names.map((name) => [convertNameToTag(name), code] as const),
  ),
  // The provider's names for these countries are not in the library.
  ['en:brunei', 'BN'],
  ['en:laos', 'LA'],
  ['en:moldova', 'MD'],
  ['en:saint-martin', 'MF'],
  ['en:syria', 'SY'],
  ['en:the-bahamas', 'BS'],
]);

/** Maps tags such as `en:united-kingdom` to ISO 3166-1 alpha-2 codes, and drops those that name no country. */
export function convertCountryTags(tags: string[]): string[] {
  return [...new Set(tags.flatMap((tag) => countryCodesByTag.get(tag) ?? []))];
}
