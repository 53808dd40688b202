import { analyzeFood, joinRecognizedText } from '..';
import { checkFood, getColor } from './builders';

describe('the ingredient of a hit', () => {
  it.each([
    ['Rice, Chicken Meal, salt', 'Chicken Meal'],
    ['RICE; CHICKEN FAT; SALT', 'CHICKEN FAT'],
    ['Salmon, broth (chicken)', 'chicken'],
    ['Rind 40,5 %, Hühnerleber 12,5 %, Reis', 'Hühnerleber 12,5 %'],
    ['Fleisch (u.a. 4% Huhn), Reis', 'u.a. 4% Huhn'],
    ['Composition: chicken, rice', 'chicken'],
    ['Ingredients dried chicken, rice', 'dried chicken'],
    ['Rice\nChicken fat\nSalt', 'Chicken fat'],
    ['Rice, dried\nchicken, salt', 'dried\nchicken'],
    ['Rice, chick-\nen fat, salt', 'chicken fat'],
    ['Rice, C H I C K E N  F A T, salt', 'CHICKEN FAT'],
    ['Rice, chicken with vitamins A D E, salt', 'chicken with vitamins A D E'],
    ['Rice, _chicken_ fat*, salt', 'chicken fat'],
    ['<p>Rice, <span class="allergen">chicken</span> fat</p>', 'chicken fat'],
    ['Reis &amp; Mais, H&uuml;hnerfett', 'Hühnerfett'],
    ['Reis, Hüh- nerleber, Salz', 'Hüh- nerleber'],
    ['Rice, <1% chicken, >4% beef', '1% chicken'],
  ])('in %j is %j', (text, expectedIngredient) => {
    const start = analyzeFood({ ingredientsText: text }).displayText.indexOf(expectedIngredient);

    const { hits } = checkFood(text, 'chicken');

    expect(hits[0]).toMatchObject({
      kind: 'match',
      ingredient: expectedIngredient,
      range: { start, end: start + expectedIngredient.length },
    });
  });
});

describe('the whole text', () => {
  it.each([
    ['a footnote', 'Lamb*, rice, minerals. *with 4% chicken'],
    ['a later recipe', 'With lamb: lamb, rice, minerals. Protein 10%, fat 5%.\nWith duck: duck, chicken, minerals.'],
    ['a sentence after the list', 'Lamb, rice, minerals. Your dog will love our chicken coating.'],
    ['the additives', 'Lamb, rice. Additives: vitamin A, chicken flavour'],
    ['decomposed accents', 'Lamm, Reis, Hu\u0308hnerleber'],
  ])('is searched: %s', (_description, text) => {
    expect(getColor(text, 'chicken')).toBe('red');
  });
});

describe('a line break', () => {
  it.each([
    'Turkey\nLiver\nRice',
    '- Turkey\n- Liver\n- Rice',
    'Rice\nTurkey\nLiver (dried, ground)',
    'Turkey\nLiver\nRice\nProtein 10%, fat 5%',
  ])('separates the ingredients of %j', (text) => {
    expect(getColor(text, 'beef')).toBe('orange');
  });

  it('is a wrap in a list with commas', () => {
    expect(getColor('Rice, turkey\nliver, salt', 'beef')).toBe('green');
  });
});

describe('text that is not an ingredient', () => {
  it.each([
    'Analytical constituents: crude protein 10%, crude oils and fats 5%.',
    'Protein 10%, fat 5%, fibre 1%, starch 20%',
    'Fat 5%, protein 10%',
    'Rohprotein 10 %, Rohfett 5 %',
    'Protéines : 10 %, matières grasses : 5 %',
    'Ruw eiwit 10%, ruw vet 5%',
    '(proteine 14% - grassi 2%)',
    'Proteína bruta 10%, aceites y grasas brutos 5%',
    'For healthy skin, strong bones and heart.',
    'Low in fat and full of flavour.',
    'www.example.com',
  ])('gives no hit: "%s"', (sentence) => {
    expect(getColor(`Lamb, millet, minerals. ${sentence}`, 'chicken', 'corn')).toBe('green');
  });

  it.each([
    'Lamb, rice, oils and fats Analytical constituents: protein 10%',
    'Lamb, rice, oils and fats protein 10% fat 5%',
    'Lamb, mountain ash, oils and fats',
    'Lamb, rice. Analysis: protein 10%, moisture 80%. Oils and fats, duck, minerals.',
    'Lamb, rice. A healthy treat with liver for your dog.',
  ])('does not hide the vague term of "%s"', (text) => {
    expect(getColor(text, 'chicken')).toBe('orange');
  });
});

describe('joinRecognizedText', () => {
  it.each([
    ['joins wrapped lines', ['Lamb, sweet', 'potato, salt'], 'Lamb, sweet potato, salt'],
    ['joins the lines of a block', ['Lamb, sweet\npotato,', ' ', 'salt '], 'Lamb, sweet potato, salt'],
    ['rejoins a hyphenated word', ['Reis, Hühner-', 'leber, Salz'], 'Reis, Hühnerleber, Salz'],
    ['keeps the hyphen of an omitted word part', ['Reis, Hühner-', 'und Putenleber'], 'Reis, Hühner- und Putenleber'],
    ['keeps the break after a sentence', ['Lamb, rice.', 'Protein 10%, fat 5%'], 'Lamb, rice.\nProtein 10%, fat 5%'],
    ['keeps the breaks of a list without commas', ['Turkey 0,5 %', 'Liver'], 'Turkey 0,5 %\nLiver'],
    ['returns an empty text for no blocks', [], ''],
  ])('%s', (_description, blocks, expectedText) => {
    expect(joinRecognizedText(blocks)).toBe(expectedText);
  });
});
