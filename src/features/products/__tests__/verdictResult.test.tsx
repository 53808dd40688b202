import { screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';

import { buildPet } from '@dev/testing/builders';
import { buildAllergicPets } from '@dev/testing/scanBuilders';

import { BARCODE, renderResult } from './renderResult';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

const CHICKEN_FOOD = { ingredientsText: 'Rice, chicken meal (18%), animal fat, minerals' };

beforeEach(() => jest.clearAllMocks());

describe('the verdict on the result', () => {
  it('highlights each flagged ingredient and gives its reason', async () => {
    await renderResult(CHICKEN_FOOD);

    expect(await screen.findByRole('link', { name: 'chicken meal' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'animal fat' })).toBeOnTheScreen();
    expect(screen.getByText('Matches chicken · vet-confirmed')).toBeOnTheScreen();
    expect(screen.getByText('May contain chicken · vet-confirmed')).toBeOnTheScreen();
  });

  it('announces the verdict and plays its haptic once', async () => {
    await renderResult(CHICKEN_FOOD);
    await screen.findByText('Contains chicken');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not for Mila. Contains chicken');
    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['error']]);
  });

  it('shows another pet’s verdict on its switch, and in full when it is pressed', async () => {
    const { user } = await renderResult(CHICKEN_FOOD);

    await user.press(await screen.findByRole('radio', { name: 'Bruno: Nothing Bruno reacts to is listed' }));

    expect(screen.getByText('Nothing Bruno reacts to is listed')).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: 'chicken meal' })).not.toBeOnTheScreen();
  });

  it('explains what a highlighted vague term may cover', async () => {
    const { user } = await renderResult({ ingredientsText: 'Lamb, poultry meal, rice' });

    await user.press(await screen.findByRole('link', { name: 'poultry meal' }));

    expect(screen.getByText(/^Any of chicken, .*duck/)).toBeOnTheScreen();
    expect(screen.getByText('May be in it · vet-confirmed')).toBeOnTheScreen();
  });

  it.each([
    ['an unreadable list', { ingredientsText: 'See packaging' }, /isn’t an ingredient list/],
    ['a missing list', { ingredientsText: '' }, 'Add ingredients'],
    [
      'an unrecognized ingredient',
      { ingredientsText: 'Lamb, rice, peas, carrots, Vitalplex' },
      /underlined ingredient/,
    ],
    ['a flavouring', { ingredientsText: 'Lamb, rice, natural flavour' }, /Ask the maker/],
    ['a hydrolysed protein', { ingredientsText: 'Rice, hydrolysed chicken protein' }, /Vets prescribe/],
    ['a toxic ingredient', { ingredientsText: 'Lamb, rice, garlic, onion' }, 'Caution: garlic and onion'],
    ['a caution in a green header', { ingredientsText: 'Lamb, garlic' }, 'No match, but take care'],
    ['a food for the other species', { species: 'dog' as const }, 'Made for dogs'],
    ['an allergen in the name', { name: 'Chicken Dinner' }, /in the name$/],
    ['an allergen in a translation', { otherIngredientsTexts: ['Kaninchen, Huhn'] }, /in another list for this food$/],
  ])('points out %s', async (_situation, product, expectedText) => {
    await renderResult(product);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a breakdown that adds up to the score', async () => {
    const { user } = await renderResult({ ingredientsText: 'Lamb (60%), cereals, vegetables, sugar' });

    await user.press(await screen.findByRole('button', { name: 'Fair quality, 60 of 100' }));

    const points = within(screen.getByLabelText('Fair quality')).getAllByText(/^[+−]?\d+( of 100)?$/);
    expect(points.map((text) => text.children[0])).toEqual(['50', '+20', '+10', '−20', '−10', '+10', '60 of 100']);
  });

  it('shows the end of a long list on request', async () => {
    const { user } = await renderResult({ ingredientsText: `${'Lamb, rice, '.repeat(500)}chicken fat` });
    await screen.findByText('Contains chicken');
    expect(screen.queryByRole('link', { name: 'chicken fat' })).not.toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Show the whole list' }));

    expect(screen.getByRole('link', { name: 'chicken fat' })).toBeOnTheScreen();
  });

  it('links to the source of open data', async () => {
    const { user } = await renderResult({});

    await user.press(await screen.findByRole('link', { name: /Open Pet Food Facts/ }));

    expect(openURL).toHaveBeenCalledWith(`https://world.openpetfoodfacts.org/product/${BARCODE}`);
  });

  it('asks for a pet instead of giving a verdict when there is none', async () => {
    await renderResult({}, { records: {} });

    expect(await screen.findByText('Add a pet to get a verdict')).toBeOnTheScreen();
  });

  it('gives a verdict as soon as the pet’s first allergy is added', async () => {
    const { user } = await renderResult(CHICKEN_FOOD, { records: { pet: [buildPet()] } });
    await screen.findByText('No allergies recorded for Mila');

    await user.press(screen.getByRole('button', { name: /Add an allergy/ }));
    await user.press(await screen.findByRole('button', { name: 'Chicken' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
  });

  it('offers no diary entry for a read-only pet', async () => {
    const records = buildAllergicPets();
    await renderResult(CHICKEN_FOOD, { records, readOnlyPetIds: [records.pet[0].id] });
    await screen.findByText('Contains chicken');

    expect(screen.queryByRole('button', { name: 'Add to diary' })).not.toBeOnTheScreen();
  });
});
