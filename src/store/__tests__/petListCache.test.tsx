import { act } from '@testing-library/react-native';

import { buildAllergy, buildPet } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';

import { baseApi } from '../baseApi';

/** Returns the cached pets at the moment the mutation resolves. */
async function runMutation({ store }, endpointName, argument) {
  let pets;
  await act(async () => {
    await store.dispatch(baseApi.endpoints[endpointName].initiate(argument));
    pets = store.getState().api.queries['listPets(undefined)'].data;
  });
  return pets;
}

it('holds a new pet when savePet resolves', async () => {
  const pet = buildPet();

  const pets = await runMutation(await renderApp(), 'savePet', { id: pet.id, details: pet, householdId: null });

  expect(pets).toMatchObject([{ id: pet.id }]);
});

it('holds a new allergy when saveAllergy resolves', async () => {
  const pet = buildPet();
  const allergy = buildAllergy({ petId: pet.id });

  const pets = await runMutation(await renderApp({ records: { pet: [pet] } }), 'saveAllergy', allergy);

  expect(pets).toMatchObject([{ allergies: [{ id: allergy.id }] }]);
});
