import { screen } from '@testing-library/react-native';

import { buildPlan } from '@dev/testing/dietBuilders';
import { buildAllergicPets, buildPersonalFood } from '@dev/testing/scanBuilders';

import { BARCODE, renderResult } from './renderResult';

function renderCheckedList() {
  const checkedList = { draftId: buildPersonalFood().id, ingredientsText: 'Lamb, rice', photoUri: 'file:///label.jpg' };
  return renderResult(null, { route: { name: 'ScanResult', params: { barcode: BARCODE, checkedList } } });
}

describe('the actions on the result', () => {
  it('prefills a diary entry with the product', async () => {
    const { user } = await renderResult({});

    await user.press(await screen.findByRole('button', { name: 'Add to diary' }));

    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.getByText('Rabbit Dinner')).toBeOnTheScreen();
  });

  it('saves a checked list before it is added to the diary', async () => {
    const { user } = await renderCheckedList();

    await user.press(await screen.findByRole('button', { name: 'Add to diary' }));
    await user.paste(screen.getByLabelText('Name'), 'Market Lamb');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
    expect(screen.getByText('Market Lamb')).toBeOnTheScreen();
  });

  it('prefills a submission with the checked list and its photo', async () => {
    const { user } = await renderCheckedList();

    await user.press(await screen.findByRole('button', { name: /Add this product/ }));

    expect(await screen.findByDisplayValue('Lamb, rice')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Photo of/)).toBeOnTheScreen();
  });

  it('prefills a correction with the product', async () => {
    const { user } = await renderResult({});

    await user.press(await screen.findByRole('button', { name: /The pack says something else/ }));

    expect(await screen.findByDisplayValue('Rabbit Dinner')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Rabbit (70%), potato, minerals')).toBeOnTheScreen();
  });

  it('leads from a red verdict to foods that suit the pet', async () => {
    const { user } = await renderResult({ ingredientsText: 'Chicken, rice' });

    await user.press(await screen.findByRole('button', { name: 'Find a food for Mila' }));

    expect(await screen.findByText('Salmon & Rice')).toBeOnTheScreen();
  });

  it('cautions about a food outside a running diet trial', async () => {
    const records = buildAllergicPets();

    await renderResult({}, { records: { ...records, eliminationPlan: [buildPlan({ petId: records.pet[0].id })] } });

    expect(await screen.findByText('Not part of Mila’s diet')).toBeOnTheScreen();
  });
});
