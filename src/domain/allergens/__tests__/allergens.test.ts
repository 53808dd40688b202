import {
  ALLERGENS,
  coversAllergen,
  findAllergenByName,
  getAllergenLabel,
  listCommonestAllergens,
  searchAllergens,
} from '..';

const listIds = (allergens) => allergens.map(({ id }) => id);

describe('the catalogue', () => {
  it('has at least 60 allergens', () => {
    expect(ALLERGENS.length).toBeGreaterThanOrEqual(60);
  });

  it.each([
    ['chicken', 'en', 'Chicken'],
    ['chicken', 'de-AT', 'Huhn'],
    ['chicken', 'fr', 'Chicken'],
    ['unicorn', 'de', 'unicorn'],
  ])('labels %s in %s as %s', (id, language, expectedLabel) => {
    expect(getAllergenLabel(id, language)).toBe(expectedLabel);
  });

  it.each([
    ['dog', ['beef', 'dairy', 'chicken']],
    ['cat', ['beef', 'fish', 'chicken']],
  ])('starts the commonest allergens of a %s with %j', (species, expectedIds) => {
    expect(listIds(listCommonestAllergens(species)).slice(0, 3)).toEqual(expectedIds);
  });

  it.each([
    ['fish', 'salmon', true],
    ['salmon', 'fish', false],
    ['grain', 'gluten', true],
    ['gluten', 'rice', false],
    ['beef', 'beef', true],
    ['unicorn', 'beef', false],
  ])('says whether %s covers %s: %s', (coveringId, coveredId, expected) => {
    expect(coversAllergen(coveringId, coveredId)).toBe(expected);
  });
});

describe('searchAllergens', () => {
  it.each([
    ['chi', 'chicken'],
    ['HÄHN', 'chicken'],
    ['boeuf', 'beef'],
    ['zalm', 'salmon'],
    ['uova', 'egg'],
    ['maiz', 'corn'],
    ['pea', 'pea'],
    ['sweet p', 'sweetPotato'],
    ['sweet', 'sweetPotato'],
    ['pomme de', 'potato'],
    ['chiken', 'chicken'],
    ['chicken liver', 'chicken'],
    ['Rindfleisch', 'beef'],
  ])('ranks first for "%s": %s', (typedText, expectedId) => {
    expect(searchAllergens(typedText)[0].id).toBe(expectedId);
  });

  it('finds a word within a label', () => {
    expect(listIds(searchAllergens('potato'))).toEqual(['potato', 'sweetPotato']);
  });

  it('returns the catalogue for a blank text', () => {
    expect(searchAllergens(' ')).toEqual(ALLERGENS);
  });

  it.each(['zorblax', '???'])('returns nothing for "%s"', (typedText) => {
    expect(searchAllergens(typedText)).toEqual([]);
  });
});

describe('findAllergenByName', () => {
  it.each([
    [' Eggs ', 'egg'],
    ['Hühner', 'chicken'],
    ['pomme de terre', 'potato'],
    ['chic', undefined],
    ['', undefined],
  ])('maps "%s" to %s', (typedText, expectedId) => {
    expect(findAllergenByName(typedText)?.id).toBe(expectedId);
  });

  it.each(['en', 'de'])('finds every allergen by its label in %s', (language) => {
    expect(ALLERGENS.map(({ label }) => findAllergenByName(label[language])?.id)).toEqual(listIds(ALLERGENS));
  });
});
