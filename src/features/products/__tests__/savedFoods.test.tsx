import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { buildAllergicPets, buildPersonalFood } from '@dev/testing/scanBuilders';

async function openEditor() {
  const app = await renderApp({
    route: { name: 'SavedFoods' },
    records: { ...buildAllergicPets(), personalFood: [buildPersonalFood()] },
  });
  await app.user.press(await screen.findByRole('button', { name: 'Edit Farm Shop Rabbit' }));
  await screen.findByLabelText('Ingredients');
  return app;
}

describe('saved foods', () => {
  it('gives the verdict for an edited list', async () => {
    const { user } = await openEditor();

    await user.paste(screen.getByLabelText('Ingredients'), 'Rabbit, chicken liver');
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await user.press(await screen.findByText('Rabbit, chicken liver'));

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
  });

  it.each([
    ['Name', ' ', 'Enter a name for this food.'],
    ['Barcode', '123', 'A barcode has 8 to 14 digits and no letters.'],
    ['Ingredients', 'a'.repeat(20_001), 'Use at most 20,000 characters.'],
  ])('refuses an invalid value in %s', async (label, text, expectedMessage) => {
    const { user } = await openEditor();

    await user.paste(screen.getByLabelText(label), text);
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('deletes a food with unsaved changes without asking about them', async () => {
    const { user } = await openEditor();
    await user.paste(screen.getByLabelText('Name'), 'Other name');

    await user.press(screen.getByRole('button', { name: 'Delete saved food' }));

    expect(await screen.findByText('No saved foods yet')).toBeOnTheScreen();
  });

  it('restores a deleted food on Undo', async () => {
    const { user } = await openEditor();
    await user.press(screen.getByRole('button', { name: 'Delete saved food' }));
    await screen.findByText('No saved foods yet');

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('Farm Shop Rabbit')).toBeOnTheScreen();
  });
});
