import { screen } from '@testing-library/react-native';

import { buildAllergy, buildPet } from '@dev/testing/builders';
import { deliverRemoteEdit } from '@dev/testing/deliverRemoteEdit';
import { renderApp } from '@dev/testing/renderApp';

function renderProfile({ isReadOnly = false } = {}) {
  const pet = buildPet();
  return renderApp({
    route: { name: 'AllergyProfile', params: { petId: pet.id } },
    records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id, allergenId: 'beef' })] },
    readOnlyPetIds: isReadOnly ? [pet.id] : [],
  });
}

async function chooseAllergen(user, searchText, rowName) {
  await user.press(screen.getByRole('button', { name: 'Add allergen' }));
  await user.paste(await screen.findByLabelText('Search in any label language'), searchText);
  await user.press(screen.getByRole('button', { name: rowName }));
}

describe('allergy screens', () => {
  it('adds an allergen found in another language, with status and note', async () => {
    const { user } = await renderProfile();

    await chooseAllergen(user, 'poulet', 'Chicken');
    await user.press(screen.getByRole('radio', { name: 'Vet-confirmed' }));
    await user.paste(screen.getByLabelText('Note'), 'Itchy ears');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Vet-confirmed · Itchy ears')).toBeOnTheScreen();
  });

  it('adds free text', async () => {
    const { user } = await renderProfile();

    await chooseAllergen(user, 'Storage mite', /Add “Storage mite”/);
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Suspected · Matches this exact word only')).toBeOnTheScreen();
  });

  it('edits an allergen that is chosen a second time', async () => {
    const { user } = await renderProfile();

    await chooseAllergen(user, 'beef', /Beef/);
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Mila’s allergies');

    expect(screen.getAllByText('Beef')).toHaveLength(1);
  });

  it('restores a removed allergy on Undo', async () => {
    const { user } = await renderProfile();
    await user.press(screen.getByRole('button', { name: /Beef/ }));
    await user.press(screen.getByRole('button', { name: 'Remove allergen' }));
    await screen.findByText('What does Mila react to?');

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('Beef')).toBeOnTheScreen();
  });

  it('keeps a typed note when closing the sheet is cancelled', async () => {
    const { user } = await renderProfile();
    await user.press(screen.getByRole('button', { name: /Beef/ }));
    await user.paste(screen.getByLabelText('Note'), 'Itchy ears');

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Itchy ears');
  });

  it('keeps a status that another phone changed while the note was typed', async () => {
    const pet = buildPet();
    const allergy = buildAllergy({ petId: pet.id, status: 'suspected' });
    const app = await renderApp({
      route: { name: 'AllergyProfile', params: { petId: pet.id } },
      records: { pet: [pet], allergy: [allergy] },
    });
    await app.user.press(screen.getByRole('button', { name: /Chicken/ }));
    await app.user.paste(screen.getByLabelText('Note'), 'Itchy ears');
    await deliverRemoteEdit(app, { allergy: [{ ...allergy, status: 'confirmed' }] });

    await app.user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Vet-confirmed · Itchy ears')).toBeOnTheScreen();
  });

  it('offers no Add button for a read-only pet', async () => {
    await renderProfile({ isReadOnly: true });

    expect(screen.getByText('Beef')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add allergen' })).not.toBeOnTheScreen();
  });
});
