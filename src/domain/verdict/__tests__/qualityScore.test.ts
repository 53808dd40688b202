import { analyzeFood, computeQualityScore, getQualityLabel } from '..';

const TEN_ENTRIES = 'rice, oats, barley, peas, lentils, carrots, apples, spinach, parsley, salt';

function scoreText(ingredientsText) {
  return computeQualityScore(analyzeFood({ ingredientsText }));
}

function getPoints(ingredientsText, termId) {
  return scoreText(ingredientsText).terms.find(({ id }) => id === termId)?.points ?? 0;
}

describe('computeQualityScore', () => {
  it('starts at 50', () => {
    expect(scoreText(`${TEN_ENTRIES}, kelp`)).toMatchObject({ score: 50, terms: [{ id: 'base', points: 50 }] });
  });

  it.each([
    ['Chicken meal, rice', 20],
    ['Composition: saumon frais, riz', 20],
    ['Rice, chicken', 0],
    ['Poultry meal, rice', 0],
    ['Meat and animal derivatives (4% beef), rice', 0],
    ['Chicken broth, chicken', 0],
    ['Chicken fat, rice', 0],
  ])('gives "%s" %i points for its first ingredient', (text, expectedPoints) => {
    expect(getPoints(text, 'namedMeatFirst')).toBe(expectedPoints);
  });

  it.each([
    ['Beef 50%, rice', 10],
    ['Beef 49.9%, rice 50%', 0],
    ['Rind (16,7 %), 16,6 % Lachs, Huhn 16,7 %', 10],
    ['Meat (60%, of which 4% beef), rice', 10],
    ['Beef (heart, liver) 60%, rice', 10],
    ['Meat (60% beef), rice', 0],
    ['Beef 30% (heart 30%), rice', 0],
    ['Beef 30%, beef broth 30%, beef fat 30%', 0],
    ['Duck 40%, duck gravy 20%, rice', 0],
    ['Fillets with tuna, carrots and peas: tuna 60%, carrots, minerals', 10],
    ['With beef: beef 30%, minerals. With lamb: lamb 30%, minerals.', 0],
  ])('gives "%s" %i points for its meat percentage', (text, expectedPoints) => {
    expect(getPoints(text, 'highMeatPercentage')).toBe(expectedPoints);
  });

  it.each([
    ['Meat and animal derivatives (liver, poultry), rice', -10],
    ['Meat, cereals, minerals', -20],
    ['Meat, cereals, vegetables, oils and fats', -30],
    ['Beef, fish broth, poultry flavour, vegetable stock', 0],
    ['Meat in gravy, meat and broth', -20],
    ['Beef, natural flavour, gelatine, lecithin, broth', 0],
  ])('gives "%s" %i points for its vague terms', (text, expectedPoints) => {
    expect(getPoints(text, 'vagueTerms')).toBe(expectedPoints);
  });

  it.each([
    ['Beef, various sugars', -10],
    ['Beef, rice. Additives: caramel', -10],
    ['Beef, sugar beet pulp', 0],
    ['Rind, Zuckerrübenschnitzel', 0],
    ['Beef, rice, no added sugar', 0],
    ['Beef, rice. Sugar free.', 0],
  ])('gives "%s" %i points for sugar', (text, expectedPoints) => {
    expect(getPoints(text, 'sugar')).toBe(expectedPoints);
  });

  it.each([
    ['ten entries', TEN_ENTRIES, 10],
    ['eleven entries', `${TEN_ENTRIES}, kelp`, 0],
    ['bracket content', `${TEN_ENTRIES} (sea salt, kelp)`, 10],
    ['additives', `${TEN_ENTRIES}, taurine. Additives: rosemary extract`, 10],
    ['analytical constituents', `${TEN_ENTRIES}, protein 10%, fat 5%`, 10],
  ])('scores the length of a list with %s', (_description, text, expectedPoints) => {
    expect(getPoints(text, 'shortList')).toBe(expectedPoints);
  });

  it('ignores a toxic ingredient', () => {
    expect(scoreText('Beef, garlic').score).toBe(scoreText('Beef, parsley').score);
  });

  it('returns null for a list that is not understood', () => {
    expect(scoreText('Zorblax, chicken')).toBeNull();
  });
});

describe('getQualityLabel', () => {
  it.each([
    [39, 'poor'],
    [40, 'fair'],
    [69, 'fair'],
    [70, 'good'],
  ])('labels %i as %s', (score, expectedLabel) => {
    expect(getQualityLabel(score)).toBe(expectedLabel);
  });
});
