import { checkFood, getColor, getIngredientColor } from './builders';

const LIST = 'Quinoa, tapioca, krill.';

describe('a claim of absence', () => {
  it.each([
    'Wheat-free.',
    'Wheat and soy free.',
    'Wheat-, corn- and soy-free.',
    'No added soy, dairy or wheat.',
    'Free from: soy, wheat, dairy.',
    'Free from soy, dairy, and wheat.',
    'Does not contain wheat flour.',
    'Grain free dry food.',
    'Ohne Soja, Weizen und Milchprodukte.',
    'Getreidefrei.',
    'Weizen- und sojafrei.',
    'Sans blé.',
    'Sans farine de blé.',
    'Sans soja, ni maïs, ni blé.',
    'Ne contient ni blé ni soja.',
    'Zonder soja, tarwe of zuivel.',
    'Tarwevrij.',
    'Senza soia, frumento e latticini.',
    'Sin soja, sin trigo.',
  ])('gives no hit: "%s"', (claim) => {
    expect(getColor(`${LIST} ${claim}`, 'wheat')).toBe('green');
  });

  it('covers a vague term', () => {
    expect(getColor(`${LIST} No artificial colours, flavours or preservatives.`, 'chicken')).toBe('green');
  });

  it.each([
    'chicken without bones',
    'viande sans os de poulet',
    'Reis ohne Zucker und Huhn',
    'no added sugar, chicken fat',
    'no preservatives, chicken or turkey fat',
    'no less than 4% chicken',
    'no menos de 4% de pollo',
    'chicken free range',
    'chicken free ranging',
    'antibiotic-free chicken',
    'Huhn frei von Antibiotika',
    'Huhn aus freier Haltung',
    'kip vrije uitloop',
    'chicken\nFree delivery',
  ])('does not cover the chicken of "%s"', (ingredient) => {
    expect(getIngredientColor(ingredient, 'chicken')).toBe('red');
  });

  it.each([
    'No grain, chicken and peas',
    'Grain free chicken, peas',
    'Ohne\nHuhn 70%, Karotten',
    'Sans céréales, poulet 40%, pois',
    `${LIST} Ohne Zucker, mit Huhn und Ei.`,
    `${LIST} Geen rund maar wel kip.`,
  ])('ends before the chicken of "%s"', (text) => {
    expect(getColor(text, 'chicken')).toBe('red');
  });

  it.each(['Not wheat-free.', 'Nicht weizenfrei.', 'Cannot be guaranteed free from wheat.'])(
    'is cancelled by a denial: "%s"',
    (claim) => {
      expect(getColor(`${LIST} ${claim}`, 'wheat')).toBe('red');
    },
  );

  it('does not make a vague term specific', () => {
    expect(getIngredientColor('gluten-free flour', 'rice')).toBe('orange');
  });
});

describe('a trace statement', () => {
  it.each([
    'May contain traces of egg, soy and nuts.',
    'Made in a factory that handles soy.',
    'Kann Spuren von Soja enthalten.',
    'Peut contenir du soja.',
    'Kan sporen van soja bevatten.',
    'Può contenere tracce di soia.',
    'Puede contener trazas de soja.',
  ])('gives a possible hit: "%s"', (statement) => {
    expect(checkFood(`${LIST} ${statement}`, 'soy').hits).toMatchObject([{ kind: 'possible', cause: 'trace' }]);
  });

  it.each([
    `${LIST} May contain soy. With 4% chicken.`,
    'Oats (may contain wheat), chicken',
    'Oats, trace elements, chicken',
  ])('does not reach the chicken of "%s"', (text) => {
    expect(getColor(text, 'chicken')).toBe('red');
  });
});
