import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { accountUpdated } from '@/store/sessionSlice';
import { FakeProblem } from '@dev/fakeServer/FakeRoute';
import { buildHousehold, buildHouseholdMember, TEST_MEMBER } from '@dev/testing/accountBuilders';
import { buildAccount, buildPet } from '@dev/testing/builders';
import { createTestServices } from '@dev/testing/createTestServices';
import { setIsConnected } from '@dev/testing/netInfoMock';
import { pressButtons } from '@dev/testing/pressButtons';
import { flushUpdates, launchApp, renderApp } from '@dev/testing/renderApp';

function renderPaywall(options = {}) {
  return renderApp({ route: { name: 'Paywall' }, ...options });
}

function getIsPro(store) {
  return store.getState().session.account.isPro;
}

describe('PaywallScreen', () => {
  it.each([
    ['petLimit', 'More than two pets need Pro.'],
    ['household', 'Inviting people needs Pro.'],
    ['aiHelp', 'AI help is part of Pro.'],
  ])('explains the reason %s', async (reason, expectedText) => {
    await renderApp({ route: { name: 'Paywall', params: { reason } } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('buys the selected offer for the signed-in account', async () => {
    const { user, services } = await renderPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');

    await user.press(await screen.findByRole('radio', { name: /Monthly/ }));
    await pressButtons(user, 'Start free trial');

    expect(purchase).toHaveBeenCalledWith('bowlwise_pro_monthly', TEST_MEMBER.id);
  });

  it('finishes the purchase and closes once the server has granted Pro', async () => {
    const { user, services, store } = await renderPaywall();

    await pressButtons(user, 'Start free trial');

    expect(getIsPro(store)).toBe(true);
    expect(await services.billing.getEntitlement()).toMatchObject({ isFinished: true });
    expect(screen.getByText('Your pets')).toBeOnTheScreen();
  });

  it('reports success when only finishPurchase fails', async () => {
    const { user, services } = await renderPaywall();
    jest.spyOn(services.billing, 'finishPurchase').mockRejectedValue(new Error('Service disconnected'));

    await pressButtons(user, 'Start free trial');

    expect(screen.getByText('Bowlwise Pro is active')).toBeOnTheScreen();
  });

  it('promises no trial to an ineligible user', async () => {
    const services = createTestServices();
    const offer = { id: 'yearly', period: 'yearly', displayPrice: '£19.99', trial: null };
    jest.spyOn(services.billing, 'getOffers').mockResolvedValue([offer]);

    await renderPaywall({ services });

    expect(await screen.findByText('£19.99 a year. Renews until you cancel.')).toBeOnTheScreen();
    expect(screen.queryByText(/trial|days free/)).not.toBeOnTheScreen();
  });

  it('loads the offers again after the store was unreachable', async () => {
    const services = createTestServices();
    jest.spyOn(services.billing, 'getOffers').mockRejectedValueOnce(new Error('Service unavailable'));
    const { user } = await renderPaywall({ services });
    await screen.findByText('Your store can’t be reached');

    await pressButtons(user, 'Try again');

    expect(screen.getByText('€24.99')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', 'The purchase didn’t go through'],
    ['pending', 'Waiting for the payment'],
  ])('explains the store outcome %s', async (outcome, expectedText) => {
    const { user, services } = await renderPaywall();
    services.billing.setOutcome(outcome);

    await pressButtons(user, 'Start free trial');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [404, 'purchase_not_found', 'Your store didn’t confirm this purchase'],
    [409, 'purchase_in_use', 'This subscription belongs to another account'],
    [429, 'rate_limited', 'That was a lot of tries'],
    [503, 'store_unavailable', 'Your purchase is safe'],
  ])('explains %i %s and leaves the purchase unfinished', async (status, code, expectedText) => {
    const { user, services } = await renderPaywall();
    const handle = () => Promise.reject(new FakeProblem(status, code));
    services.server.overrideRoute({ method: 'post', path: '/subscriptions', handle });

    await pressButtons(user, 'Start free trial');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(await services.billing.getEntitlement()).toMatchObject({ isFinished: false });
  });

  it('offers no second purchase while one is pending', async () => {
    const { user, services } = await renderPaywall();
    services.billing.setOutcome('pending');

    await pressButtons(user, 'Start free trial');

    expect(screen.queryByText('Start free trial')).not.toBeOnTheScreen();
  });

  it('reports no success for a 200 without Pro', async () => {
    const { user, services } = await renderPaywall();
    services.server.overrideRoute({ method: 'post', path: '/subscriptions', handle: () => buildAccount() });

    await pressButtons(user, 'Start free trial');

    expect(screen.getByText('That subscription isn’t active')).toBeOnTheScreen();
  });

  it('restores an earlier purchase', async () => {
    const { user, services, store } = await renderPaywall();
    await services.billing.purchase('bowlwise_pro_yearly', TEST_MEMBER.id);

    await pressButtons(user, 'Restore purchases');

    expect(getIsPro(store)).toBe(true);
  });

  it('says when there is nothing to restore', async () => {
    const { user } = await renderPaywall();

    await pressButtons(user, 'Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('offers a Pro user nothing to buy', async () => {
    await renderPaywall({ account: { isPro: true, proExpiresAt: '2020-01-01T00:00:00.000Z' } });

    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
    expect(screen.queryByText('€24.99')).not.toBeOnTheScreen();
  });

  it('tells a member that the shared pets follow the lapsed creator', async () => {
    const household = buildHousehold({ members: [buildHouseholdMember('Alex'), TEST_MEMBER], isCreatorPro: false });
    const services = createTestServices();
    services.server.overrideRoute({ method: 'get', path: '/households/{id}', handle: () => household });

    await renderPaywall({ services, account: { householdId: household.id } });

    expect(await screen.findByText(/Your own Pro doesn’t unlock them/)).toBeOnTheScreen();
  });
});

describe('usePurchaseDelivery', () => {
  async function purchaseDuringOutage() {
    const app = await renderPaywall();
    app.services.server.setSwitches({ isOffline: true });
    await pressButtons(app.user, 'Start free trial');
    app.services.server.setSwitches({ isOffline: false });
    return app;
  }

  it('delivers an unfinished purchase at launch', async () => {
    const { services } = await purchaseDuringOutage();

    const { store } = await launchApp(services);

    expect(getIsPro(store)).toBe(true);
  });

  it('delivers an unfinished purchase on reconnect', async () => {
    const { store } = await purchaseDuringOutage();

    await act(async () => [false, true].forEach(setIsConnected));
    await flushUpdates();

    expect(getIsPro(store)).toBe(true);
  });

  it('delivers an unfinished purchase on foreground', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { store } = await purchaseDuringOutage();

    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await flushUpdates();

    expect(getIsPro(store)).toBe(true);
  });

  it('delivers a pending purchase when it completes', async () => {
    const { user, services } = await renderPaywall();
    services.billing.setOutcome('pending');
    await pressButtons(user, 'Start free trial');

    await act(async () => services.billing.completePendingPurchase());

    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  });

  it('syncs the read-only pets when Pro ends', async () => {
    const pet = buildPet();
    const { services, store } = await renderApp({ account: { isPro: true }, records: { pet: [pet] } });
    services.server.state.readOnlyPetIds.push(pet.id);

    await act(async () => store.dispatch(accountUpdated(buildAccount({ isPro: false }))));

    expect(await screen.findByText('Read-only')).toBeOnTheScreen();
  });
});
