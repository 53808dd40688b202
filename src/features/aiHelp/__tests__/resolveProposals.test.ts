import { resolveProposals } from '../utils/resolveProposals';

function buildProposal(name, status = 'suspected') {
  return { name, status, passage: `A reaction to ${name} is ${status}.` };
}

describe('resolveProposals', () => {
  it.each([
    ['Eggs', ['egg']],
    ['chicken protein', ['chicken']],
    ['Hühnerfleisch', ['chicken']],
    ['Rindereiweiß', ['beef']],
    ['cow’s milk', ['dairy']],
    ['dairy products', ['dairy']],
    ['poultry meat', ['poultry']],
    ['fish oil', ['fish']],
    ['sweet potatoes', ['sweetPotato']],
    ['beef and wheat', ['beef', 'wheat']],
    ['protéines de bœuf', ['beef']],
  ])('maps %j to %j', (name, expectedIds) => {
    const { newProposals } = resolveProposals([buildProposal(name)], []);

    expect(newProposals.map(({ allergenId }) => allergenId)).toEqual(expectedIds);
  });

  it.each(['dragon fruit', 'animal fat'])('keeps %j as free text', (name) => {
    expect(resolveProposals([buildProposal(name)], []).newProposals).toMatchObject([
      { allergenId: null, freeText: name },
    ]);
  });

  it('merges synonyms and keeps the confirmed passage', () => {
    const confirmed = buildProposal('maize', 'confirmed');

    const { newProposals } = resolveProposals([confirmed, buildProposal('corn')], []);

    expect(newProposals).toMatchObject([{ allergenId: 'corn', status: 'confirmed', passage: confirmed.passage }]);
  });

  it.each([
    ['chicken', { allergenId: 'chicken', freeText: null }, 0],
    ['chicken', { allergenId: 'poultry', freeText: null }, 0],
    ['Dragon Fruit', { allergenId: null, freeText: 'dragon fruit' }, 0],
    ['poultry', { allergenId: 'chicken', freeText: null }, 1],
  ])('for %j and the allergy %j leaves %i new', (name, allergy, expectedCount) => {
    expect(resolveProposals([buildProposal(name)], [allergy]).newProposals).toHaveLength(expectedCount);
  });
});
