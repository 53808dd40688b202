import { screen } from '@testing-library/react-native';

import { selectRecords } from '@/services/database/records';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { deliverRemoteEdit } from '@dev/testing/deliverRemoteEdit';
import { renderApp } from '@dev/testing/renderApp';

function renderEditor(pet, options = {}) {
  const records = { pet: [pet], allergy: [buildAllergy({ petId: pet.id })] };
  return renderApp({ route: { name: 'PetEditor', params: { petId: pet.id } }, records, ...options });
}

describe('PetEditorScreen', () => {
  it('leads to the allergy profile after saving a new pet', async () => {
    const { user } = await renderApp({ route: { name: 'PetEditor' } });

    await user.paste(screen.getByLabelText('Name'), ' Mila ');
    await user.press(screen.getByRole('radio', { name: 'Cat' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('What does Mila react to?')).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'Enter your pet’s name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
    ['Mila', 'Choose dog or cat.'],
  ])('with the name %j and no species shows %j', async (name, expectedMessage) => {
    const { user } = await renderApp({ route: { name: 'PetEditor' } });

    await user.paste(screen.getByLabelText('Name'), name);
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows an edit in the Pet List', async () => {
    const { user } = await renderEditor(buildPet());

    await user.paste(screen.getByLabelText('Name'), 'Luna');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Luna')).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    const { user, getSession } = await renderEditor(buildPet());
    await user.paste(screen.getByLabelText('Name'), 'Luna');
    jest.spyOn(getSession().database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText(/Check that it has free space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Luna');
  });

  it('asks before discarding changes', async () => {
    const { user } = await renderEditor(buildPet());

    await user.paste(screen.getByLabelText('Name'), 'Luna');
    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes the pet with its records after confirmation', async () => {
    const { user, getSession } = await renderEditor(buildPet());

    await user.press(screen.getByRole('button', { name: 'Delete pet' }));
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('Add your first pet')).toBeOnTheScreen();
    expect(await selectRecords(getSession().database, 'allergy', 'TRUE')).toEqual([]);
  });

  it('keeps a field that another phone changed while the form was open', async () => {
    const pet = buildPet();
    const app = await renderEditor(pet);
    await app.user.paste(screen.getByLabelText('Name'), 'Luna');
    await deliverRemoteEdit(app, { pet: [{ ...pet, vetPhone: '020 7946 0142' }] });

    await app.user.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Luna is saved');

    const pets = await selectRecords(app.getSession().database, 'pet', 'TRUE');
    expect(pets).toMatchObject([{ name: 'Luna', vetPhone: '020 7946 0142' }]);
  });

  it('closes without a question after another phone deleted the pet', async () => {
    const pet = buildPet();
    const app = await renderEditor(pet);
    await app.user.paste(screen.getByLabelText('Name'), 'Luna');
    await deliverRemoteEdit(app, { pet: [{ ...pet, deletedAt: new Date().toISOString() }] });

    await app.user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Add your first pet')).toBeOnTheScreen();
  });

  it('offers no Save button for a read-only pet', async () => {
    const pet = buildPet();

    await renderEditor(pet, { readOnlyPetIds: [pet.id] });

    expect(screen.getByText('Mila is read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });
});

describe('a new pet of a household member', () => {
  const householdId = '00000000-0000-4000-8000-0000000000b0';

  async function saveNewPet({ user, getSession }) {
    await user.paste(screen.getByLabelText('Name'), 'Luna');
    await user.press(screen.getByRole('radio', { name: 'Cat' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('What does Luna react to?');
    const [pet] = await selectRecords(getSession().database, 'pet', 'name = ?', ['Luna']);
    return pet;
  }

  it('is shared by default, also beyond the member’s own limit', async () => {
    const app = await renderApp({ account: { householdId }, records: { pet: [buildPet(), buildPet()] } });
    await app.user.press(screen.getByRole('button', { name: 'Add a pet' }));

    const pet = await saveNewPet(app);

    expect(pet.ownerScope).toEqual({ householdId });
  });

  it('stays personal when sharing is switched off', async () => {
    const app = await renderApp({ account: { householdId }, route: { name: 'PetEditor' } });
    await app.user.press(screen.getByRole('switch', { name: /Share with your household/ }));

    const pet = await saveNewPet(app);

    expect(pet.ownerScope).toEqual({ userId: app.getSession().userId });
  });
});
