import { decodeHTMLStrict } from 'entities';
import { z } from 'zod';
import { normalizeBarcode } from '../products/barcode.js';
import { convertCountryTags } from './countries.js';
import type { OpenDataProduct } from './tables.js';

/** The label languages that the app's verdict reads. */
const SUPPORTED_LANGUAGES = ['en', 'de', 'fr', 'nl', 'it', 'es'];
const LANGUAGE_SUFFIX_PATTERN = /^_[a-z]{2}$/;
const WHITESPACE_PATTERN = /\s+/g;
const DOG_CATEGORY_PATTERN = /^en:(.+-)?(dog|puppy)-(food|biscuit|treat)s?$/;
const CAT_CATEGORY_PATTERN = /^en:(.+-)?(cat|kitten)-(food|biscuit|treat)s?$/;
/** The parent of both species' categories. It does not mean that a food suits both. */
const PARENT_CATEGORY = 'en:dog-and-cat-food';
const MAX_UNIX_TIME_SECONDS = 2 ** 32;

const providerProductSchema = z.looseObject({
  code: z.coerce.string(),
  lang: z.string().nullish(),
  categories_tags: z.array(z.string()).nullish(),
  countries_tags: z.array(z.string()).nullish(),
  last_modified_t: z.coerce.number().min(0).max(MAX_UNIX_TIME_SECONDS).default(0),
});
type ProviderProduct = z.infer<typeof providerProductSchema>;

function readText(value: unknown): string {
  return typeof value === 'string' ? value.replaceAll('\0', '').trim() : '';
}

/** The provider stores names with HTML entities and line breaks. The app's parser decodes ingredient text itself. */
function decodeName(name: string): string {
  return decodeHTMLStrict(name).replace(WHITESPACE_PATTERN, ' ');
}

/** Returns the distinct non-empty values of `field` and `field_<language>`, those in a supported language first. */
function readTranslations(product: ProviderProduct, field: string): string[] {
  const mainKeys = [field, `${field}_${product.lang}`];
  const supportedKeys = SUPPORTED_LANGUAGES.map((language) => `${field}_${language}`);
  const translationKeys = Object.keys(product)
    .filter((key) => key.startsWith(field) && LANGUAGE_SUFFIX_PATTERN.test(key.slice(field.length)))
    .sort();
  const keys = SUPPORTED_LANGUAGES.includes(product.lang ?? 'en')
    ? [...mainKeys, ...supportedKeys, ...translationKeys]
    : [...supportedKeys, ...mainKeys, ...translationKeys];
  return [...new Set(keys.map((key) => readText(product[key])).filter(Boolean))];
}

function readSpecies(categoryTags: string[]): OpenDataProduct['species'] {
  const tags = categoryTags.filter((tag) => tag !== PARENT_CATEGORY);
  const isForDogs = tags.some((tag) => DOG_CATEGORY_PATTERN.test(tag));
  const isForCats = tags.some((tag) => CAT_CATEGORY_PATTERN.test(tag));
  if (isForDogs && isForCats) return 'both';
  if (isForDogs) return 'dog';
  return isForCats ? 'cat' : null;
}

/** Converts a product of the provider's API or export. Returns undefined if it is malformed or has no valid barcode. */
export function parseProviderProduct(json: unknown): OpenDataProduct | undefined {
  const { data: product } = providerProductSchema.safeParse(json);
  const barcode = product && normalizeBarcode(product.code);
  if (!product || !barcode) {
    return undefined;
  }
  const [name = ''] = readTranslations(product, 'product_name');
  const [ingredientsText = '', ...otherIngredientsTexts] = readTranslations(product, 'ingredients_text');
  const brands = readText(product.brands).split(',').map(readText).filter(Boolean);
  return {
    barcode,
    providerCode: product.code,
    name: decodeName(name),
    brand: decodeName(brands.join(', ')),
    species: readSpecies(product.categories_tags ?? []),
    ingredientsText,
    otherIngredientsTexts,
    countries: convertCountryTags(product.countries_tags ?? []),
    updatedAt: new Date(product.last_modified_t * 1000),
  };
}
