import { getColor, getIngredientColor } from './builders';

describe('a named allergen', () => {
  it.each([
    ['chicken meal', 'chicken'],
    ['chicken fat', 'chicken'],
    ['chicken broth', 'chicken'],
    ['chicken flavour', 'chicken'],
    ['hydrolysed chicken', 'chicken'],
    ['salmon oil', 'salmon'],
    ['potato starch', 'potato'],
    ['pea fibre', 'pea'],
    ['chondroitin (bovine)', 'beef'],
  ])('is red in any form: "%s" for %s', (ingredient, allergenId) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe('red');
  });

  it.each([
    ['beef', ['veal', 'ox liver', 'bovine plasma', 'Angus']],
    ['lamb', ['mutton', 'sheep fat']],
    ['pork', ['ham', 'bacon', 'lard', 'wild boar']],
    ['dairy', ["goat's milk", 'whey', 'casein', 'cheese', 'yoghurt', 'lactose', 'colostrum']],
    ['wheat', ['spelt', 'durum', 'triticale']],
    ['corn', ['maize']],
    ['egg', ['chicken egg']],
    ['fish', ['fish', 'herring oil', 'tilapia']],
    ['poultry', ['poultry', 'duck fat']],
    ['grain', ['cereals', 'sorghum', 'gluten']],
    ['gluten', ['gluten', 'barley']],
  ])('%s includes %j', (allergenId, ingredients) => {
    expect(ingredients.filter((ingredient) => getIngredientColor(ingredient, allergenId) !== 'red')).toEqual([]);
  });

  it.each([
    ['anchovies', 'anchovy'],
    ['getrocknete Eier', 'egg'],
    ['œufs déshydratés', 'egg'],
    ['aardappelen', 'potato'],
    ['aringhe', 'herring'],
    ['codornices', 'quail'],
  ])('matches the inflection "%s" for %s', (ingredient, allergenId) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe('red');
  });

  it.each([
    ['Hühnerleber', 'chicken'],
    ['Huehnerleber', 'chicken'],
    ['Hühner- und Putenfleisch', 'chicken'],
    ['Rinderherzen', 'beef'],
    ['Eierschalenpulver', 'egg'],
    ['Gänseei', 'egg'],
    ['kippenvet', 'chicken'],
    ['kippenlevertjes', 'chicken'],
    ['sojaeiwitten', 'soy'],
    ['weipoeder', 'dairy'],
    ['fishmeal', 'fish'],
    ['buttermilk', 'dairy'],
  ])('matches the compound "%s" for %s', (ingredient, allergenId) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe('red');
  });

  it('matches a compound whose other part is unknown', () => {
    expect(getColor('Pferd, Hirse, Karotten, Deichlamm', 'lamb')).toBe('red');
  });

  it('matches in a text that mixes languages', () => {
    expect(getColor('Lamb, Kartoffeln, graisse de poulet, zalmolie', 'chicken')).toBe('red');
  });

  it.each(['chicken', 'egg'])('reads the ambiguous "Hühnereiweiß" as %s', (allergenId) => {
    expect(getIngredientColor('Hühnereiweiß', allergenId)).toBe('red');
  });
});

describe('a synonym inside an unrelated word or phrase', () => {
  it.each([
    ['eggplant', 'egg'],
    ['pearled barley', 'pea'],
    ['peanut', 'pea'],
    ['licorice', 'rice'],
    ['milk thistle', 'dairy'],
    ['pork rind', 'beef'],
    ['sweet potato', 'potato'],
    ['chickpeas', 'pea'],
    ['chick peas', 'chicken'],
    ['buckwheat', 'wheat'],
    ['chicken egg', 'chicken'],
    ["goat's milk", 'goat'],
    ['coconut milk', 'dairy'],
    ['peanut butter', 'dairy'],
    ['butternut squash', 'dairy'],
    ['peppercorns', 'corn'],
    ['shellfish', 'fish'],
    ['fish eggs', 'egg'],
    ['Reis', 'egg'],
    ['Kartoffeleiweiß', 'egg'],
    ['Eisensulfat', 'egg'],
    ['Seelachs', 'salmon'],
    ['Preiselbeeren', 'rice'],
    ['Süßkartoffelflocken', 'potato'],
    ['Buchweizenmehl', 'wheat'],
    ['Milchsäurebakterien', 'dairy'],
    ['Weidenrinde', 'beef'],
    ['Perlhuhn', 'chicken'],
    ['Truthahnfleisch', 'chicken'],
    ['Schafskäse', 'lamb'],
    ['bœuf', 'egg'],
    ['pommes de terre', 'apple'],
    ['pois chiches', 'pea'],
    ['blé noir', 'wheat'],
    ['zoete aardappel', 'potato'],
    ['aardappeleiwit', 'egg'],
    ['grano saraceno', 'wheat'],
    ['patate dolci', 'potato'],
    ['trigo sarraceno', 'wheat'],
  ])('"%s" is green for %s', (ingredient, allergenId) => {
    expect(getIngredientColor(ingredient, allergenId)).toBe('green');
  });
});

describe('a word with different meanings in two languages', () => {
  it.each([
    ['Agnello, grano, minerali', 'wheat', 'red'],
    ['Cordero, grano de maíz, minerales', 'wheat', 'green'],
    ['Wild salmon, rice, minerals', 'venison', 'green'],
    ['Premium Wild, Kartoffeln, Mineralstoffe', 'venison', 'orange'],
    ['Lam, rijst, vet, mineralen', 'chicken', 'orange'],
    ['Lamb, long grain rice, minerals. Ask your vet.', 'chicken', 'green'],
    ['Lamb, rice, minerals. Store at room temperature.', 'dairy', 'green'],
  ])('"%s" for %s is %s', (text, allergenId, expectedColor) => {
    expect(getColor(text, allergenId)).toBe(expectedColor);
  });
});
