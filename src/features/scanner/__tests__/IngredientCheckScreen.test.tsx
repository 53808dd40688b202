import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import type { PersonalFood } from '@/domain/records';
import { selectRecords } from '@/services/database/records';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp, type RenderedApp } from '@dev/testing/renderApp';
import { buildAllergicPets, buildPersonalFood } from '@dev/testing/scanBuilders';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const BARCODE = '0042100005264';

function renderPhotoCheck(recognizeText: () => Promise<string[]>) {
  const services = createTestServices();
  services.textRecognizer.recognizeText = recognizeText;
  services.server.setSwitches({ isOffline: true });
  return renderApp({
    route: { name: 'IngredientCheck', params: { photoUri: 'file:///label.jpg' } },
    records: buildAllergicPets(),
    services,
  });
}

function renderTypedCheck(barcode?: string, personalFood: PersonalFood[] = []) {
  return renderApp({
    route: { name: 'IngredientCheck', params: { barcode } },
    records: { ...buildAllergicPets(), personalFood },
  });
}

async function confirmList(user: RenderedApp['user']) {
  await user.press(await screen.findByRole('checkbox', { name: /This is the whole list/ }));
  await user.press(screen.getByRole('button', { name: 'Get the verdict' }));
}

describe('IngredientCheckScreen', () => {
  it('gives a verdict for a photographed list while offline', async () => {
    const { user } = await renderPhotoCheck(async () => ['Lamb, rice, chick-', 'en fat, minerals']);

    await confirmList(user);

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
  });

  it('gives no verdict until the list is confirmed as whole', async () => {
    const { user } = await renderPhotoCheck(async () => ['Lamb, rice']);

    await user.press(await screen.findByRole('button', { name: 'Get the verdict' }));

    expect(await screen.findByText('Confirm that no ingredient is missing.')).toBeOnTheScreen();
  });

  it('names an ingredient that was probably misread', async () => {
    await renderPhotoCheck(async () => ['Lamb, rice, peas, carrots, xqzvw']);

    expect(await screen.findByText('xqzvw')).toBeOnTheScreen();
  });

  it.each([
    ['Plum found no text', () => Promise.resolve([' '])],
    ['Plum couldn’t read the photo', () => Promise.reject(new Error('The recognition model is missing'))],
  ])('leads from "%s" to typing', async (title, recognizeText) => {
    const { user } = await renderPhotoCheck(recognizeText);
    await screen.findByText(title);

    await user.press(screen.getByRole('button', { name: 'Type or paste the list' }));

    expect(screen.getByLabelText('Ingredients')).toBeOnTheScreen();
  });

  it('pastes the list from the clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('Lamb, rice');
    const { user } = await renderTypedCheck();

    await user.press(screen.getByRole('button', { name: 'Paste' }));

    expect(await screen.findByDisplayValue('Lamb, rice')).toBeOnTheScreen();
  });

  it('asks before discarding a typed list', async () => {
    const { user } = await renderTypedCheck();
    await user.paste(screen.getByLabelText('Ingredients'), 'Lamb, rice');

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('gives a new verdict after a correction', async () => {
    const { user } = await renderPhotoCheck(async () => ['Lamb, rice']);
    await confirmList(user);

    await user.press(await screen.findByRole('button', { name: 'Correct the list' }));
    await user.paste(await screen.findByDisplayValue('Lamb, rice'), 'Lamb, rice, chicken');
    await user.press(screen.getByRole('button', { name: 'Get the verdict' }));

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
  });

  it('saves the list under a name and a normalized barcode', async () => {
    const { user, getSession } = await renderPhotoCheck(async () => ['Lamb, rice']);
    await confirmList(user);

    await user.press(await screen.findByRole('button', { name: /Save this food/ }));
    await user.paste(screen.getByLabelText('Name'), ' Market Lamb ');
    await user.paste(screen.getByLabelText('Barcode'), '0425 2614');
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Your saved list');

    expect(await selectRecords(getSession().database, 'personalFood', 'TRUE')).toMatchObject([
      { name: 'Market Lamb', barcode: BARCODE, ingredientsText: 'Lamb, rice' },
    ]);
  });

  it('replaces the list that is already saved for the barcode', async () => {
    const savedFood = buildPersonalFood({ barcode: BARCODE, ingredientsText: 'Rabbit, chicken' });
    const { user } = await renderTypedCheck(BARCODE, [savedFood]);
    await user.paste(screen.getByLabelText('Ingredients'), 'Rabbit, rice');
    await confirmList(user);

    await user.press(await screen.findByRole('button', { name: /Save this food/ }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Nothing Mila reacts to is listed')).toBeOnTheScreen();
  });
});
