import { analyzeFood } from '..';
import { checkFood, getColor } from './builders';

describe.each([
  ['empty', ['', ' \n ', '<p></p>']],
  [
    'notAList',
    [
      '400gr',
      'see packaging',
      'Ingredients:',
      'Ingredients: see back of pack',
      '100% natural',
      'Salmon flavour',
      'Salmon in jelly',
      'Acme Thunfisch',
      'First ingredient: lamb',
      'Saumon, riz - chat stérilisé',
      'Lamb & Rice 2kg',
      'Delicious lamb and rice dinner for adult dogs',
      'Made with real lamb, rice, carrots and peas',
      'Reich an Lamm, mit Reis',
      'Croquettes au saumon',
      'Salmon, grain free, hypoallergenic',
      'Contains: milk, soy',
      'May contain traces of soy.',
      'Varieties: salmon, tuna, cod',
      'Water, minerals',
      'Salmon',
      'Salmon and rice',
      'Fish, water',
      'Cereals, vegetables',
      'Lamb & Rice\n\n400 g',
      'Baked with the finest ingredients: lamb and rice',
      'Con i migliori ingredienti: agnello e riso',
    ],
  ],
  [
    'analysisOnly',
    [
      'Crude protein 32%, crude fat 14%, calcium 1.2%',
      'Protein 10%, fat 5%',
      'Additives: vitamin A 1000 IU, rosemary extract',
      'Vitamin A, taurine, zinc sulphate, rosemary extract',
    ],
  ],
  [
    'unsupportedLanguage',
    [
      'kurczak, ryż, olej z łososia',
      'курица, рис, морковь',
      'Arroz, batata, sal, frango',
      'Lam, ris, majs, kylling',
      'Lamb, rice, carrots, 鶏肉',
      'Lamb, rice. Состав: курица, рис, пшеница, жир, морковь',
      'Pui, orez, porumb, gluten de grâu, minerale. Ingredients: rosemary extract',
    ],
  ],
  [
    'unrecognizedIngredient',
    [
      'Zorblax, rice, minerals',
      'Rabbit and potato, zorblax',
      'lamb meal rice pea protein oil carrots pea fibre salt',
      'Agneau, riz, carottes, blÃ©, sel',
      'Agneau, riz, carottes, ma?s, sel',
      'rice lamb liver carrots salt',
      'Xqa xqb: ees de riz, huile de colza xqc',
      'Lamb, rice, dried zorblax, minerals',
      'Zorblax and rice, carrots, minerals',
      'Recipe 1: lamb, rice, minerals. Recipe 2: zorblax, rice, carrots, minerals.',
      'Dried lamb, brown rice, dried carrots, sea salt, xqa, xqb, xqc, xqd, xqe, minerals',
    ],
  ],
  [
    'incomplete',
    [
      'Lamb, rice, carrots, ...',
      'Lamb, rice, carrots… read more',
      'Lamb, rice, carrots, etc.',
      'Lamb, rice, carrots and',
      '...rice, carrots',
      'and rice, carrots',
      '4%), rice, carrots',
      'Ingredients: 60%, rice, carrots',
      'Agneau 4%, carottes 4%',
      '70% salmon',
      'Ingredients: salmon (70%)',
      'Lamb, rice, carrots, dried',
      'Lamb, rice, vitamins (vitamin E, niac',
    ],
  ],
])('the reason %s', (expectedReason, texts) => {
  it.each(texts)('is given for %j', (text) => {
    expect(checkFood(text, 'chicken')).toMatchObject({ color: 'unknown', unknownReason: expectedReason });
  });
});

describe('an allergen id that the catalogue lacks', () => {
  it.each(['unicorn', 'constructor'])('rules out a green: %s', (allergenId) => {
    expect(checkFood('Salmon, rice', 'chicken', allergenId)).toMatchObject({
      color: 'unknown',
      unknownReason: 'unknownAllergen',
    });
  });

  it("does not hide another allergy's hit", () => {
    expect(checkFood('Salmon, rice', 'rice', 'unicorn')).toMatchObject({ color: 'red', unknownReason: null });
  });
});

describe('a list that is not understood', () => {
  it.each([
    ['Zorblax, quux, chicken', 'red'],
    ['Zorblax, quux, poultry', 'orange'],
  ])('keeps the hit of "%s"', (text, expectedColor) => {
    expect(getColor(text, 'chicken')).toBe(expectedColor);
  });
});

describe('an understood list', () => {
  it.each([
    'Salmon, rice',
    'Ingredients: salmon and rice',
    'Dried salmon',
    'Salmon 98%',
    'Salmon. Analytical constituents: protein 60%',
    'Lamb (heart, liver)',
    'Terrine au saumon Viandes et sous-produits animaux de porc, riz, minéraux',
    'Maíz y/o trigo y/o arroz y/o harina de soja y/o salvado de maíz y/o salvado de trigo, sal',
    '100% beef. Sugar free Grain free Soya free Flavour free',
    'Peau de bœuf',
    '100% beef. Store in a cool place.',
    'Complete food for adult dogs. Lamb, rice, minerals.',
    'Acme Gold - for cats. Composition: lamb, rice',
    'Sans céréales, agneau 40%, pois, minéraux',
    'Agneau*, riz*, minéraux. *Ingrédients naturels',
    'Émincés au saumon, aux carottes et aux pois : saumon 40%, carottes, minéraux',
    'Ingredients: lamb, rice, minerals. Skład: jagnięcina, ryż, minerały.',
  ])('is green: "%s"', (text) => {
    expect(getColor(text, 'chicken')).toBe('green');
  });

  it('is green with an unrecognised ingredient after the third', () => {
    expect(getColor('Lamb, rice, carrots, dried zorblax, salt', 'chicken')).toBe('green');
  });

  it('marks its unrecognised ingredients', () => {
    const { displayText, unrecognizedRanges } = analyzeFood({
      ingredientsText: 'Lamb, rice, herbs (quux, mint), dried zorblax, salt',
    });

    expect(unrecognizedRanges.map(({ start, end }) => displayText.slice(start, end))).toEqual([
      'quux',
      'dried zorblax',
    ]);
  });
});
