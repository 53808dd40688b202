import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '@/services/database/records';
import { baseApi } from '@/store/baseApi';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { createTestServices } from '@dev/testing/createTestServices';
import { buildPlan } from '@dev/testing/dietBuilders';
import { installFakeTimers } from '@dev/testing/installFakeTimers';
import { setIsConnected } from '@dev/testing/netInfoMock';
import { renderApp } from '@dev/testing/renderApp';

const pet = buildPet();
const petId = pet.id;

function renderSearch(records = {}, services = undefined) {
  return renderApp({
    route: { name: 'FoodSearch', params: { petId } },
    records: { pet: [buildPet({ name: 'Bruno' }), pet], allergy: [buildAllergy({ petId })], ...records },
    services,
  });
}

describe('FoodSearchScreen', () => {
  it('lists only the green foods, and credits their source', async () => {
    await renderSearch();

    expect(await screen.findByText('Salmon & Rice')).toBeOnTheScreen();
    expect(screen.queryByText(/Tender Bites|Country Pâté|Farmhouse Stew/)).toBeNull();
    expect(screen.getByRole('link', { name: /Open Pet Food Facts/ })).toBeOnTheScreen();
  });

  it('opens a green result for the same pet', async () => {
    const { user } = await renderSearch();

    await user.press(await screen.findByText('Salmon & Rice'));

    expect(await screen.findByText('Nothing Mila reacts to is listed')).toBeOnTheScreen();
  });

  it('offers the ingredient-list check when no green food has the typed name', async () => {
    const { user } = await renderSearch();

    await user.paste(screen.getByLabelText('Search by name or brand'), 'tender');

    expect(await screen.findByText('Nothing green by that name')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check an ingredient list' })).toBeOnTheScreen();
  });

  it('drops a food when a new allergy arrives', async () => {
    const { getSession, store } = await renderSearch();
    await screen.findByText('Salmon & Rice');

    await act(async () => {
      const allergy = buildAllergy({ petId, allergenId: 'rice' });
      await getSession().database.runTransaction((transaction) => saveRecord(transaction, 'allergy', allergy));
      store.dispatch(baseApi.util.invalidateTags(['allergy']));
    });

    expect(await screen.findByText('No match on our shelves')).toBeOnTheScreen();
  });

  it('asks for an allergy before it lists foods', async () => {
    await renderSearch({ allergy: [] });

    expect(screen.getByRole('button', { name: 'Add allergen' })).toBeOnTheScreen();
    expect(screen.queryByText('Salmon & Rice')).toBeNull();
  });

  it('explains an allergen that it cannot check', async () => {
    await renderSearch({ allergy: [buildAllergy({ petId, allergenId: 'crocodile' })] });

    expect(await screen.findByText('Plum can’t check every allergen')).toBeOnTheScreen();
  });

  it('says that the foods are for after a running diet', async () => {
    await renderSearch({ eliminationPlan: [buildPlan({ petId })] });

    expect(await screen.findByText('Mila is on an elimination diet')).toBeOnTheScreen();
  });

  it('retries a download that failed while the phone stayed connected', async () => {
    installFakeTimers();
    const services = createTestServices();
    services.server.setSwitches({ isOffline: true });
    await renderSearch({}, services);
    await screen.findByText('The foods aren’t here yet');

    services.server.setSwitches({ isOffline: false });
    await act(async () => jest.advanceTimersByTime(60_000));

    expect(await screen.findByText('Salmon & Rice')).toBeOnTheScreen();
  });

  it('loads the catalogue on reconnect after an offline first launch', async () => {
    const services = createTestServices();
    services.server.setSwitches({ isOffline: true });
    setIsConnected(false);
    await renderSearch({}, services);
    await screen.findByText('The foods aren’t here yet');

    services.server.setSwitches({ isOffline: false });
    act(() => setIsConnected(true));

    expect(await screen.findByText('Salmon & Rice')).toBeOnTheScreen();
  });
});
