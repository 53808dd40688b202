import { describe, expect, it } from 'vitest';
import { buildProviderProduct } from '../../dev/inventedProducts.js';
import { parseProviderProduct } from '../../src/modules/openData/providerProduct.js';

function parseFields(fields: object) {
  return parseProviderProduct(buildProviderProduct('2000000000015', fields));
}

describe('parseProviderProduct', () => {
  it('uses a translation when the main field is empty', () => {
    const product = parseFields({
      product_name: '',
      product_name_fr: 'Terrine',
      ingredients_text: ' ',
      ingredients_text_pl: 'Kaczka',
    });

    expect(product).toMatchObject({ name: 'Terrine', ingredientsText: 'Kaczka' });
  });

  it("keeps each other language's text once", () => {
    const product = parseFields({
      ingredients_text: 'Duck',
      ingredients_text_en: 'Duck',
      ingredients_text_de: 'Ente, Huhn',
      ingredients_text_fr: '',
      ingredients_text_with_allergens: '<span>Duck</span>',
      ingredients_text_de_ocr_1700000000: 'Entc',
    });

    expect(product?.otherIngredientsTexts).toEqual(['Ente, Huhn']);
  });

  it('shows a supported language before an unsupported main language', () => {
    const product = parseFields({ lang: 'pl', ingredients_text: 'Kaczka', ingredients_text_de: 'Ente' });

    expect(product).toMatchObject({ ingredientsText: 'Ente', otherIngredientsTexts: ['Kaczka'] });
  });

  it('does not truncate a long text', () => {
    const text = `${'rice, '.repeat(5000)}chicken`;

    expect(parseFields({ ingredients_text: text })?.ingredientsText).toBe(text);
  });

  it('turns names into one line of plain text', () => {
    const product = parseFields({ product_name: 'Junior\n  &lt;10kg', brands: 'Meadow &amp; Co,Fish&copy' });

    expect(product).toMatchObject({ name: 'Junior <10kg', brand: 'Meadow & Co, Fish&copy' });
  });

  it('removes U+0000', () => {
    expect(parseFields({ ingredients_text: 'Du\0ck' })?.ingredientsText).toBe('Duck');
  });

  it('accepts a product that has only a code', () => {
    expect(parseProviderProduct({ code: '2000000000015' })).toMatchObject({ name: '', brand: '', ingredientsText: '' });
  });

  it.each([
    [['en:dog-and-cat-food', 'en:dog-food'], 'dog'],
    [['en:dog-and-cat-food', 'en:cat-food'], 'cat'],
    [['en:dog-food', 'en:cat-food'], 'both'],
    [['en:kitten-food'], 'cat'],
    [['en:dog-treats'], 'dog'],
    [['en:dog-and-cat-food'], null],
    [['en:bird-food', 'en:hot-dogs'], null],
  ])('maps categories %j to species %s', (tags, expected) => {
    expect(parseFields({ categories_tags: tags })?.species).toBe(expected);
  });

  it('maps country tags to ISO codes', () => {
    const tags = ['en:united-kingdom', 'en:united-states', 'en:czech-republic', 'en:reunion', 'en:russia', 'en:world'];

    expect(parseFields({ countries_tags: tags })?.countries).toEqual(['GB', 'US', 'CZ', 'RE', 'RU']);
  });

  it.each([null, 'text', {}, { code: '123' }, { code: '2000000000015', last_modified_t: 1e30 }])(
    'refuses %j',
    (json) => {
      expect(parseProviderProduct(json)).toBeUndefined();
    },
  );
});
