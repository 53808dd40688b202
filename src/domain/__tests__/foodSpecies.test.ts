import { inferFoodSpecies } from '../foodSpecies';

describe('inferFoodSpecies', () => {
  it.each([
    ['Puppy Chunks', 'dog'],
    ['Hundefutter mit Rind', 'dog'],
    ['Croquettes pour chiens', 'dog'],
    ['Hondenbrokken lam', 'dog'],
    ['Bocconcini per cani', 'dog'],
    ['Pienso para perros', 'dog'],
    ['ADULT CAT Salmon', 'cat'],
    ['Feines für Kätzchen', 'cat'],
    ['Pâtée pour chaton', 'cat'],
    ['Kattenvoer met zalm', 'cat'],
    ['Crocchette per gatti', 'cat'],
    ['Comida para gatos', 'cat'],
    ['Salmon oil for dogs and cats', 'both'],
  ])('reads the name "%s" as %s', (name, expectedSpecies) => {
    expect(inferFoodSpecies({ name, brand: '' })).toBe(expectedSpecies);
  });

  it.each([
    'Catfish pellets',
    'Filet de poisson-chat',
    'Hot dog treats',
    'Sugar cane sticks',
    'Terrine aux châtaignes',
    'Royal Canin Sensible',
    'Katzenstreu aus Mais',
    'Wheat cat litter',
  ])('infers nothing from "%s"', (name) => {
    expect(inferFoodSpecies({ name, brand: '' })).toBeNull();
  });

  it.each([
    ['Whiskas', 'cat'],
    ['Lucky Dog', 'dog'],
    ['Cats & Dogs', null],
  ])('reads the brand "%s" as %s', (brand, expectedSpecies) => {
    expect(inferFoodSpecies({ name: 'Terrine', brand })).toBe(expectedSpecies);
  });

  it('prefers the name to the brand', () => {
    expect(inferFoodSpecies({ name: 'Kitten Terrine', brand: 'Lucky Dog' })).toBe('cat');
  });
});
