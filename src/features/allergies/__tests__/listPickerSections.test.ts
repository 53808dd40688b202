import { listPickerSections } from '../utils/listPickerSections';

function listChoices(species, searchText) {
  return listPickerSections(species, searchText).flatMap((section) => section.choices);
}

describe('listPickerSections', () => {
  it.each([
    ['dog', ['beef', 'dairy', 'chicken']],
    ['cat', ['beef', 'fish', 'chicken']],
  ])('starts with the commonest allergens of a %s', (species, expectedIds) => {
    const firstChoices = listChoices(species, '').slice(0, 3);

    expect(firstChoices.map((choice) => choice.allergenId)).toEqual(expectedIds);
  });

  it('does not offer a catalogue synonym as free text', () => {
    expect(listChoices('cat', 'Huhn').filter((choice) => choice.freeText)).toEqual([]);
  });

  it('offers the catalogue allergen first for a longer ingredient name', () => {
    expect(listChoices('cat', 'chicken protein')[0].allergenId).toBe('chicken');
  });

  it('searches each term of a typed list', () => {
    const allergenIds = listChoices('cat', 'beef, wheat and soy').map((choice) => choice.allergenId);

    expect(allergenIds).toEqual(expect.arrayContaining(['beef', 'wheat', 'soy']));
  });
});
