import { act, screen } from '@testing-library/react-native';

import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildScan } from '@dev/testing/diaryBuilders';
import { setIsConnected } from '@dev/testing/netInfoMock';
import { renderApp } from '@dev/testing/renderApp';

const cat = buildPet();
const dog = buildPet({ name: 'Bruno', species: 'dog' });

function renderHistory(...scanFields) {
  return renderApp({
    route: { name: 'ScanHistory' },
    records: {
      pet: [cat, dog],
      allergy: [buildAllergy({ petId: cat.id }), buildAllergy({ petId: dog.id, allergenId: 'corn' })],
      scan: scanFields.map((fields) => buildScan({ scannedPetId: cat.id, ...fields })),
    },
  });
}

describe('ScanHistoryScreen', () => {
  it.each([
    ['chicken', cat.id, 'Contains chicken · Mila'],
    ['chicken', dog.id, 'Contains corn · Bruno'],
    ['chicken', 'deleted pet', 'Contains chicken · Mila'],
    ['salmon', cat.id, 'Nothing listed · Mila'],
    ['garlic', dog.id, 'No match, but a caution · Bruno'],
    ['withoutIngredients', cat.id, 'The ingredients are missing · Mila'],
  ])('describes the %s product, scanned for %s, as "%s"', async (productKey, scannedPetId, expectedText) => {
    await renderHistory({ scannedPetId, productBarcode: SAMPLE_PRODUCTS[productKey].barcode });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('changes a verdict when the feed brings a correction', async () => {
    const { salmon } = SAMPLE_PRODUCTS;
    const { services } = await renderHistory({ productBarcode: salmon.barcode });
    await screen.findByText('Nothing listed · Mila');

    services.server.state.products.set(salmon.barcode, { ...salmon, ingredientsText: 'Salmon, rice, chicken fat' });
    act(() => setIsConnected(false));
    act(() => setIsConnected(true));

    expect(await screen.findByText('Contains chicken · Mila')).toBeOnTheScreen();
  });

  it('opens the result for the pet of the scan', async () => {
    const { user } = await renderHistory({ scannedPetId: dog.id, productBarcode: SAMPLE_PRODUCTS.chicken.barcode });

    await user.press(await screen.findByText('Tender Bites Adult'));

    expect(await screen.findByText('Not for Bruno')).toBeOnTheScreen();
  });

  it('restores a removed scan on undo', async () => {
    const { user } = await renderHistory({ name: 'Duck Stew' });
    await user.press(await screen.findByRole('button', { name: 'Remove Duck Stew from the history' }));
    await screen.findByText('No scans yet');

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('Duck Stew')).toBeOnTheScreen();
  });
});
