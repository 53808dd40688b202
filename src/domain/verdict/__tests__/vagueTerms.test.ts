import { getColor, getIngredientColor } from './builders';

const BIRDS = ['chicken', 'turkey', 'duck'];
const MEATS = ['beef', 'lamb', 'pork', 'venison', 'rabbit', ...BIRDS];
const FISH = ['salmon', 'tuna'];
const GRAINS = ['wheat', 'corn', 'rice'];
const VEGETABLES = ['soy', 'pea', 'potato', 'tapioca', 'carrot'];
const CHECKED_IDS = [...MEATS, ...FISH, ...GRAINS, ...VEGETABLES, 'egg', 'dairy'];

describe.each([
  [BIRDS, ['poultry', 'fowl', 'feather meal', 'poultry liver', 'Geflügelfett', 'farine de volaille']],
  [
    ['pork', 'venison', 'rabbit', 'duck'],
    ['game', 'Wildfleisch', 'gibier', 'selvaggina'],
  ],
  [
    MEATS,
    [
      'meat',
      'meat meal',
      'animal derivatives',
      'meat by-products',
      'animal fat',
      'greaves',
      'liver',
      'blood',
      'plasma',
      'bone',
      'cartilage',
      'broth',
      'stock',
      'gelatine',
      'collagen',
      'tierische Nebenerzeugnisse',
      'farine de viande',
      'dierlijk vet',
      'carni e derivati',
      'grasas animales',
    ],
  ],
  [
    [...MEATS, ...FISH],
    [
      'animal protein',
      'digest',
      'protein hydrolysate',
      'natural flavour',
      'flavouring',
      'protéines animales transformées',
      'aromi',
    ],
  ],
  [
    [...MEATS, ...FISH, 'corn', 'soy'],
    ['oils and fats', 'Öle und Fette', 'aceites y grasas'],
  ],
  [[...MEATS, 'corn', 'soy'], ['animal and vegetable fats']],
  [
    ['corn', 'soy'],
    ['vegetable oil', 'pflanzliche Öle und Fette', 'oli vegetali'],
  ],
  [FISH, ['fish', 'fish meal', 'fish oil', 'ocean fish', 'vis en visbijproducten']],
  [GRAINS, ['cereals', 'grains', 'flour', 'bran', 'gluten', 'semolina', 'pasta', 'malt', 'Getreide', 'son']],
  [
    [...GRAINS, 'pea', 'potato', 'tapioca'],
    ['starch', 'amidon modifié'],
  ],
  [VEGETABLES, ['vegetables', 'legumes', 'Gemüse', 'ortaggi']],
  [
    [...GRAINS, ...VEGETABLES],
    [
      'derivatives of vegetable origin',
      'vegetable protein',
      'vegetable fibre',
      'oilseed cake',
      'pflanzliche Eiweißextrakte',
    ],
  ],
  [
    [...GRAINS, 'egg', 'dairy'],
    ['bakery products', 'breadcrumbs', 'Bäckereierzeugnisse'],
  ],
  [
    ['soy', 'egg'],
    ['lecithin', 'emulsifier (E322)'],
  ],
  [[], ['vitamins', 'tocopherols', 'glucosamine', 'chondroitin', 'dextrose', 'vegetable glycerine']],
])('orange for %j alone', (expectedIds, ingredients) => {
  it.each(ingredients)('%s', (ingredient) => {
    const colors = CHECKED_IDS.map((id) => [id, getColor(`Quinoa, krill, ${ingredient}, taurine`, id)]);

    expect(colors).toEqual(CHECKED_IDS.map((id) => [id, expectedIds.includes(id) ? 'orange' : 'green']));
  });
});

describe('a source', () => {
  it.each([
    ['lamb meat meal', 'chicken'],
    ['foie de porc', 'beef'],
    ['Lachsöl', 'chicken'],
    ['sunflower lecithin', 'soy'],
    ['cod liver oil', 'beef'],
    ['whole grain oats', 'wheat'],
    ['corn gluten meal', 'wheat'],
    ['menhaden fish meal', 'salmon'],
    ['grasa animal de pollo', 'beef'],
    ['lamb meat and bone meal', 'beef'],
    ['cœur et foie de porc', 'beef'],
  ])('in the same phrase makes "%s" green for %s', (ingredient, allergenId) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe('green');
  });

  it.each([
    'beef (heart, liver, lung)',
    'beef (70%) (offal (heart, liver), fat)',
    'beef 70%: heart, liver',
    'Rind bestehend aus Herz, Leber',
    'Rinderherz, -leber und -lunge',
  ])('owns the parts listed under it: "%s"', (ingredient) => {
    expect(getIngredientColor(ingredient, 'pork')).toBe('green');
  });

  it.each([
    ['meat and animal derivatives (4% beef)', 'chicken'],
    ['cereals (4% rice)', 'wheat'],
    ['broth (chicken)', 'beef'],
    ['viandes et sous-produits animaux dont bœuf 4%', 'chicken'],
    ['meat and animal derivatives beef 4%', 'chicken'],
    ['cereals - rice 4%', 'wheat'],
    ['Fleisch u.a. Huhn', 'beef'],
    ['meat mainly chicken', 'beef'],
  ])('given as an example leaves "%s" orange for %s', (ingredient, allergenId) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe('orange');
  });

  it.each([
    ['turkey, liver', 'pork'],
    ['chicken and liver', 'beef'],
    ['chicken in broth', 'beef'],
    ['tuna in oil', 'soy'],
    ['beef flavour broth', 'chicken'],
    ['salmon-style fish', 'tuna'],
    ['chicken (fat, flour)', 'wheat'],
    ['viande et huile de saumon', 'beef'],
  ])('in another phrase leaves "%s" orange for %s', (ingredient, allergenId) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe('orange');
  });

  it.each([
    ['chicken animal fat', 'beef'],
    ['liver chicken fat', 'beef'],
    ['sous-produits végétaux huiles et graisses', 'beef'],
    ['viandes huile de saumon', 'beef'],
    ['rice meat meal', 'beef'],
    ['brown rice natural flavor', 'chicken'],
    ['chicken bran', 'wheat'],
  ])('beside a lost comma leaves "%s" orange for %s', (ingredient, allergenId) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe('orange');
  });

  it.each([
    'Beef chunks (meat and animal derivatives, cereals), minerals',
    'With beef: meat, cereals, minerals',
    'Beef (heart, rice, meat meal, minerals',
  ])('does not own the meat of "%s"', (text) => {
    expect(getColor(text, 'chicken')).toBe('orange');
  });
});

describe('the additive code of lecithin', () => {
  it.each([
    ['emulsifier E 322', 'orange'],
    ['E-322', 'orange'],
    ['vitamin E 322 mg', 'green'],
  ])('makes "%s" %s for soy', (ingredient, expectedColor) => {
    expect(getIngredientColor(ingredient, 'soy')).toBe(expectedColor);
  });
});

it('reads Dutch malt rootlets as a cereal product, not as carrots', () => {
  expect(getIngredientColor('moutkiemwortels', 'barley')).toBe('orange');
});

describe('gravy', () => {
  it.each([
    ['gravy', 'chicken', 'orange'],
    ['vegetable gravy', 'soy', 'orange'],
    ['vegetable gravy', 'chicken', 'green'],
    ['duck gravy', 'chicken', 'green'],
    ['duck in gravy', 'chicken', 'green'],
  ])('makes "%s" for %s %s', (ingredient, allergenId, expectedColor) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe(expectedColor);
  });
});

describe('a damaged word', () => {
  it.each([
    ['Lamb, millet, carrots, chlcken, salt', 'chicken'],
    ['Lamb, millet, carrots, ch1cken, salt', 'chicken'],
    ['Lamb, millet, carrots, chic ken, salt', 'chicken'],
    ['Lamb, millet, carrots, chi©ken, salt', 'chicken'],
    ['Lamb, millet, carrots, crn syrup, salt', 'corn'],
    ['Agneau, riz, carottes, sjoa, sel', 'soy'],
    ['Agneau, pois, carottes, rniz, sel', 'rice'],
    ['Agneau, pois, carottes, rizcomplet, sel', 'rice'],
    ['Lamb, millet, carrots, s0y, salt', 'soy'],
    ['Lamb, millet, carrots, com, salt', 'corn'],
    ['Lamb, millet, carrots, rnilk powder, salt', 'dairy'],
    ['Lamb, millet, carrots, 8eef, salt', 'beef'],
    ['Agneau, riz, carottes, farinedepoulet, sel', 'chicken'],
    ['Agneau, riz, carottes, ceufs, sel', 'egg'],
    ['Agneau, riz, pommes de tcrre', 'potato'],
    ['Lamm, Reis, Karotten, Mllchpulver, Salz', 'dairy'],
    ['Lamm, Reis, Karotten, Kartoffclflocken, Salz', 'potato'],
    ['Lamm, Reis, Karotten, Getrcide, Salz', 'wheat'],
  ])('makes "%s" orange for %s', (text, allergenId) => {
    expect(getColor(text, allergenId)).toBe('orange');
  });

  it.each([
    ['beet', 'beef'],
    ['pear', 'pea'],
    ['mango', 'beef'],
    ['oats', 'goat'],
    ['steel cut oats', 'beef'],
  ])('is not assumed for the known word "%s" and %s', (ingredient, allergenId) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe('green');
  });
});
